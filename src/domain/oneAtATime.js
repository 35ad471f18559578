/** Gives a function that runs async tasks one at a time, in the order they were handed in. */
export function oneAtATime() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/** Gives a function that runs `task`. Calls made during a run share one more run after it. */
export function sharingRuns(task) {
  const inOrder = oneAtATime();
  let next = null;
  return () =>
    (next ??= inOrder(() => {
      next = null;
      return task();
    }));
}

/** Gives a function that calls `make` the first time, and gives the same result ever after. */
export function once(make) {
  let result;
  return () => (result ??= make());
}
