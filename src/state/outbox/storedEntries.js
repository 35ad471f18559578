// Each entry of the outbox is one value on the disk: a tap writes little, and damage spares the rest.
import { sharingRuns } from '../../domain/oneAtATime.js';
import { isText } from '../../domain/shapes.js';
import { isShortItem } from '../../domain/storage/storedShapes.js';
import { KINDS } from './changeKinds.js';

const isEntry = (entry) =>
  Object.hasOwn(KINDS, entry.kind) &&
  isText(entry.id) &&
  entry.value !== undefined &&
  Number.isInteger(entry.order) &&
  (!entry.item || isShortItem(entry.item));

export const byOrder = (a, b) => a.order - b.order;

export const readEntries = (stored) =>
  stored.names
    .filter((name) => name.startsWith('queue/'))
    .flatMap((name) => stored.get(name, isEntry) ?? [])
    .sort(byOrder);

/** `onFailure` is called when the disk starts to refuse entries, and not again until it has taken some. */
export function createEntryWriter(folder, onFailure) {
  const planned = new Map();
  let isFailing = false;

  return {
    /** Undefined removes the entry. */
    plan: (key, entry) => planned.set(key, entry),
    isPlanned: (key) => planned.has(key),

    /** Resolves once the disk has all that was planned, or has failed. What failed stays planned. */
    store: sharingRuns(async () => {
      const writes = [...planned];
      if (writes.length === 0) return;
      try {
        await folder.write(Object.fromEntries(writes));
        for (const [key, entry] of writes) if (planned.get(key) === entry) planned.delete(key);
        isFailing = false;
      } catch {
        if (isFailing || !writes.some(([, entry]) => entry)) return;
        isFailing = true;
        onFailure();
      }
    }),
  };
}
