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

  function open(bucket) {
    const values = buckets[bucket];
    if (unparsed.delete(bucket)) {
      for (const [id, value] of Object.entries(stored.get(`${path}/${bucket}`, shaped({})) ?? {})) {
        if (!values.has(id) && isValid(value)) values.set(id, value);
      }
    }
    return values;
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
        return [`${path}/${bucket}`, values.size > 0 ? Object.fromEntries(values) : undefined];
      });
      changed.clear();
      return Object.fromEntries(writes);
    },
  };
}
