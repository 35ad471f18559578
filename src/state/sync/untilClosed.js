const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/**
 * Wraps all that an account's data can reach. After `close`, work that is still under way sends,
 * stores and reports nothing, so none of it outlasts a sign-out or meets the next member.
 * `afterCall` is awaited between each call to the server and the use of its outcome.
 */
export function untilClosed(
  { folder, server: { isReachable, ...calls }, listeners },
  { afterCall },
) {
  let isOpen = true;
  let mayWrite = true;

  function requireOpen() {
    if (!isOpen) throw new Error('The account is closed.');
  }

  const whileOpen =
    (call) =>
    async (...args) => {
      requireOpen();
      const reply = await call(...args).finally(afterCall);
      requireOpen();
      return reply;
    };

  return {
    server: { ...mapValues(calls, whileOpen), isReachable: () => isOpen && isReachable() },
    listeners: mapValues(listeners, (listener) => (news) => isOpen && listener(news)),
    folder: {
      isShared: folder.isShared,
      readMany: folder.readMany,
      readChanges: (isWanted) => folder.readChanges((name) => isOpen && isWanted(name)),
      write: async (values) => mayWrite && folder.write(values),
      cache: async (values) => isOpen && folder.cache(values),
    },

    /** The outbox's `lastWrite` is let through. */
    async close(lastWrite) {
      isOpen = false;
      await lastWrite;
      mayWrite = false;
    },
  };
}
