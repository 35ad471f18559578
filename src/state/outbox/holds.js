/**
 * Times the Undo of held entries. Another tab's hold is timed too, in case that tab dies, so
 * `followTabs` first finds out whether it still stands.
 */
export function createHolds({ outbox, followTabs, onEnd }) {
  const holds = new Map();

  function forget(target) {
    clearTimeout(holds.get(target)?.timer);
    holds.delete(target);
  }

  function end(target) {
    forget(target);
    outbox.release(target);
    onEnd();
  }

  /** Call it when the target's entries have changed. */
  function renew(target, { isOwn }) {
    forget(target);
    const holdMs = outbox.holdOf(target);
    if (!holdMs) return;
    const timer = setTimeout(async () => {
      await followTabs();
      if (holds.get(target)?.timer === timer) end(target);
    }, holdMs);
    holds.set(target, { timer, isOwn });
  }

  return {
    renew,
    endOwn: () => holds.forEach(({ isOwn }, target) => isOwn && end(target)),
    stop: () => holds.forEach((_, target) => forget(target)),
  };
}
