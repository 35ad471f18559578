const listeners = new Set();

/** For a cache that holds items. Gives the function that stops listening. */
export function onItemChanges(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Tells every cache what the server now has: `[{ id, item }]`, with a null item for one that is gone.
 * A cache whose copy has the same `updatedAt` does nothing.
 */
export function announceItems(changes) {
  if (changes.length > 0) listeners.forEach((listener) => listener(changes));
}
