import { useRef, useState } from 'react';
import { showError } from './toast';

/**
 * Gives `[running, run]`. `run(task, name)` ignores a second tap while a task is under way,
 * shows a failure, and sets `running` to the name meanwhile.
 */
export function useAction(onError = showError) {
  const [running, setRunning] = useState(false);
  const busy = useRef(false);

  async function run(task, name = true) {
    if (busy.current) return;
    busy.current = true;
    setRunning(name);
    try {
      await task();
    } catch (error) {
      onError(error);
    }
    busy.current = false;
    setRunning(false);
  }

  return [running, run];
}
