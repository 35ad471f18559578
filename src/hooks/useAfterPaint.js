import { useEffect, useState } from 'react';

/** Runs a task once the next frame is painted and `delayMs` has passed. Gives a way to cancel. */
export function afterPaint(task, delayMs = 0) {
  let timer;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(task, delayMs);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** The value, one paint later: what a tap changed shows before the heavier work that it causes. */
export function useAfterPaint(value, initial = value) {
  const [painted, setPainted] = useState(initial);
  useEffect(() => afterPaint(() => setPainted(value)), [value]);
  return painted;
}
