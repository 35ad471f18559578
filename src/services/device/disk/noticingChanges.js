/** Adds `getChanged` to a storage that other browser tabs write to as well. */
export function noticingChanges(storage) {
  const known = new Map();

  async function multiGet(keys) {
    const pairs = await storage.multiGet(keys);
    for (const [key, text] of pairs) {
      if (text === null) known.delete(key);
      else known.set(key, text);
    }
    return pairs;
  }

  return {
    multiGet,
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => multiGet([key]).then(([[, text]]) => text),
    // They are read back, since a write can fail in part.
    multiSet: (pairs) => storage.multiSet(pairs).finally(() => multiGet(pairs.map(([key]) => key))),
    multiRemove: (keys) => storage.multiRemove(keys).finally(() => multiGet(keys)),

    /** The wanted pairs that are not as this tab last read or wrote them. A removed one has null. */
    async getChanged(isWanted) {
      const before = new Map(known);
      const keys = new Set([...known.keys(), ...(await storage.getAllKeys())]);
      const pairs = await multiGet([...keys].filter(isWanted));
      return pairs.filter(([key, text]) => text !== (before.get(key) ?? null));
    },
  };
}
