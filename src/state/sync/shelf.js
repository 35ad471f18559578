import { once } from '../../domain/oneAtATime.js';
import { shaped } from '../../domain/shapes.js';
import { bucketOf, BUCKETS } from '../../domain/storage/buckets.js';

/** Values by item id, stored a bucket to a key under `path`. A bucket is parsed at its first use. */
export function createShelf(path, isValid) {
  const buckets = BUCKETS.map(() => new Map());
  const changed = new Set();
  // What gave way to the budget stays in memory, so that nothing goes from under the reader.
  const unbudgeted = new Map();
  let stored;
  let unparsed = new Set();

  const nameOf = (bucket) => `${path}/${bucket}`;
  const entriesIn = (read, bucket) =>
    Object.entries(read.get(nameOf(bucket), shaped({})) ?? {}).filter(([, value]) =>
      isValid(value),
    );

  function open(bucket) {
    if (unparsed.delete(bucket)) {
      buckets[bucket] = new Map([...entriesIn(stored, bucket), ...buckets[bucket]]);
    }
    return buckets[bucket];
  }

  /** Undefined removes the value. */
  function set(id, value) {
    const values = open(bucketOf(id));
    unbudgeted.delete(id);
    if (values.get(id) === value) return;
    if (value === undefined) values.delete(id);
    else values.set(id, value);
    changed.add(bucketOf(id));
  }

  return {
    open,
    set,
    get: (id) => open(bucketOf(id)).get(id) ?? unbudgeted.get(id),
    values: () => BUCKETS.flatMap((bucket) => [...open(bucket).values()]),
    size: () => BUCKETS.reduce((size, bucket) => size + open(bucket).size, 0),

    /** Takes what `readMany` gave. Values set before this win. */
    fill(read) {
      stored = read;
      unparsed = new Set(BUCKETS);
    },

    /** Takes what `readChanges` gave, and gives the ids whose value is different now. */
    follow: (read) =>
      BUCKETS.filter((bucket) => read.names.includes(nameOf(bucket))).flatMap((bucket) => {
        const [before, after] = [open(bucket), new Map(entriesIn(read, bucket))];
        buckets[bucket] = after;
        return [...new Set([...before.keys(), ...after.keys()])].filter(
          (id) => JSON.stringify(before.get(id)) !== JSON.stringify(after.get(id)),
        );
      }),

    /** Keeps only these on the disk. */
    keepOnly(ids) {
      const kept = new Set(ids);
      for (const [id, value] of unbudgeted) if (kept.has(id)) set(id, value);
      for (const [id, value] of BUCKETS.flatMap((bucket) => [...open(bucket)])) {
        if (kept.has(id)) continue;
        set(id, undefined);
        unbudgeted.set(id, value);
      }
    },

    /** The buckets that changed since the last call, as values for `folder.cache`. */
    takeWrites() {
      const writes = [...changed].map((bucket) => {
        const values = open(bucket);
        return [nameOf(bucket), values.size > 0 ? Object.fromEntries(values) : undefined];
      });
      changed.clear();
      return Object.fromEntries(writes);
    },
  };
}

/** A shelf that the start does not read. Until `read()`, it has only what was set. */
export function createLateShelf(path, isValid, { folder, onRead }) {
  const shelf = createShelf(path, isValid);
  let isRead = false;

  const read = once(async () => {
    const stored = await folder.readMany((name) => name.startsWith(`${path}/`));
    shelf.fill(stored);
    isRead = true;
    if (stored.names.length > 0) onRead();
  });

  return {
    ...shelf,
    read,
    follow: (changed) => (isRead ? shelf.follow(changed) : []),
    /** Gives whether the disk took it all. */
    store: () => read().then(() => folder.cache(shelf.takeWrites())),
  };
}
