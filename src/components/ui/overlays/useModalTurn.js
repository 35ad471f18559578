import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';
import { duration } from '../../../config/theme';

const useTurn = create(() => ({ shown: null }));
let waiting = [];
let freeAt = 0;
let timer;

function showNewest() {
  clearTimeout(timer);
  const { shown } = useTurn.getState();
  const newest = waiting.at(-1) ?? null;
  if (shown === newest) return;
  if (shown) freeAt = performance.now() + duration.normal;
  const pause = newest ? freeAt - performance.now() : 0;
  useTurn.setState({ shown: pause > 0 ? null : newest });
  if (pause > 0) timer = setTimeout(showNewest, pause);
}

/**
 * Whether a modal may be shown now. iOS drops one that is presented while another is open or still
 * closing, so only the newest is shown, a moment after the one before it has gone.
 */
export function useModalTurn(wanted) {
  const id = useId();
  useLayoutEffect(() => {
    if (!wanted) return undefined;
    waiting = [...waiting, id];
    showNewest();
    return () => {
      waiting = waiting.filter((other) => other !== id);
      showNewest();
    };
  }, [id, wanted]);
  return useTurn(({ shown }) => shown === id);
}
