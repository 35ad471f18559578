// A member's changes that the server has not taken yet. Its promises are in docs/offline.md.
import { isRemoval, keyOf, KINDS, targetOf } from './changeKinds.js';
import { byOrder, createEntryWriter, readEntries } from './storedEntries.js';

const NONE = [];

const holdAmong = (entries) => entries.find(({ holdMs }) => holdMs)?.holdMs;

const cancelsOut = (entry) => !entry.sent && entry.value === entry.was;

/** What is worth sending of one target's entries. A removal takes the favorite's edits with it. */
function worthSending(entries) {
  const kept = entries.some(isRemoval) ? entries.filter(isRemoval) : entries;
  return kept.filter((entry) => !cancelsOut(entry));
}

/**
 * Holds one entry for each changed field: the change, its `order`, the value that the field `was`,
 * and whether it or a forerunner may have been `sent`. While one has `holdMs`, nothing of its
 * target is sent or dropped.
 */
export function createOutbox({ stored, folder, onChange, onDiskFailure }) {
  const byTarget = new Map();
  const { plan, isPlanned, store } = createEntryWriter(folder, onDiskFailure);
  let count = 0;
  let lastOrder = 0;

  const entriesOf = (target) => byTarget.get(target) ?? NONE;
  const findEntry = (change) =>
    entriesOf(targetOf(change)).find((entry) => keyOf(entry) === keyOf(change));

  function remember(target, entries) {
    count += entries.length - entriesOf(target).length;
    if (entries.length > 0) byTarget.set(target, entries);
    else byTarget.delete(target);
  }

  function setEntries(target, entries) {
    const before = entriesOf(target);
    const after = holdAmong(entries) ? entries : worthSending(entries);
    for (const entry of before) if (!after.includes(entry)) plan(keyOf(entry), undefined);
    for (const entry of after) if (!before.includes(entry)) plan(keyOf(entry), entry);
    remember(target, after);
  }

  /** Takes a Map from entries to what they become; null removes one. */
  function replace(replacements) {
    const targets = new Set([...replacements.keys()].map(targetOf));
    const replaced = (entry) => (replacements.has(entry) ? replacements.get(entry) : entry);
    targets.forEach((target) =>
      setEntries(target, entriesOf(target).map(replaced).filter(Boolean)),
    );
    return [...targets];
  }

  /** Takes what the disk has under these names, and gives the targets that changed. */
  function follow(read) {
    const names = new Set(read.names.filter((name) => !isPlanned(name)));
    const stale = [...byTarget.values()].flat().filter((entry) => names.has(keyOf(entry)));
    const fresh = readEntries({ ...read, names: [...names] });
    for (const entry of stale) {
      const others = entriesOf(targetOf(entry)).filter((other) => other !== entry);
      remember(targetOf(entry), others);
    }
    for (const entry of fresh) {
      remember(targetOf(entry), [...entriesOf(targetOf(entry)), entry].sort(byOrder));
      lastOrder = Math.max(lastOrder, entry.order);
    }
    return [...new Set([...stale, ...fresh].map(targetOf))];
  }

  follow(stored);
  // A kill may have come between storing a removal and removing the edits that it voids.
  byTarget.forEach((entries, target) => entries.some(isRemoval) && setEntries(target, entries));

  return {
    entriesOf,
    store,
    follow,
    holdOf: (target) => holdAmong(entriesOf(target)),
    count: () => count,
    targets: () => [...byTarget.keys()],

    add(change, confirmed) {
      const target = targetOf(change);
      const { read, carry } = KINDS[change.kind];
      const waiting = entriesOf(target);
      const previous = findEntry(change);
      const entry = {
        ...change,
        ...carry?.({ previous, waiting, confirmed }),
        order: previous?.order ?? (lastOrder += 1),
        was: read(confirmed, change),
        // An edit that went out has saved its favorite, so a removal must follow it.
        sent: isRemoval(change) ? waiting.some(({ sent }) => sent) : Boolean(previous?.sent),
      };
      // The server's value has moved since the first tap, so no later tap returns to it.
      if (previous && previous.was !== entry.was) delete entry.was;

      if (previous) replace(new Map([[previous, entry]]));
      else setEntries(target, [...waiting, entry]);
      store();
    },

    release(target) {
      const released = (entry) => (entry.holdMs ? { ...entry, holdMs: undefined } : entry);
      setEntries(target, entriesOf(target).map(released));
      store();
      onChange([target]);
    },

    /** Marks up to `size` entries as sent, and gives them. */
    takeBatch(size) {
      const ready = [...byTarget.values()]
        .flatMap((entries) => (holdAmong(entries) ? NONE : worthSending(entries)))
        .filter((entry) => KINDS[entry.kind].isReady?.(entry) ?? true)
        .slice(0, size);
      const marked = ready.map((entry) => [entry, entry.sent ? entry : { ...entry, sent: true }]);
      replace(new Map(marked));
      return marked.map(([, entry]) => entry);
    },

    isLatest: (entry) => entriesOf(targetOf(entry)).includes(entry),

    /** Removes a batch that the server has answered. A tap made while it was out stays. */
    finish(batch, refused) {
      const replacements = new Map(batch.map((entry) => [entry, null]));
      for (const entry of batch) {
        const { rebase } = KINDS[entry.kind];
        const newer = rebase && !refused.includes(entry) && findEntry(entry);
        if (newer && newer !== entry)
          replacements.set(newer, { ...newer, ...rebase(newer, entry) });
      }
      onChange(replace(replacements));
      return store();
    },
  };
}
