// Android cannot read a stored value over 2 MB, and holds 6 MB in all. The rest is the queue's.
export const CACHE_BYTES = { feed: 500_000, favorites: 2_500_000, notices: 300_000 };

// Lists are stored again after each change, mostly with the same entries.
const sizes = new WeakMap();

function sizeOf(entry) {
  if (!sizes.has(entry)) sizes.set(entry, new TextEncoder().encode(JSON.stringify(entry)).length);
  return sizes.get(entry);
}

/** The leading entries whose JSON fits in the given number of bytes. */
export function takeWithin(entries, bytes) {
  let left = bytes;
  const overflow = entries.findIndex((entry) => {
    left -= sizeOf(entry) + 1;
    return left < 1;
  });
  return overflow < 0 ? entries : entries.slice(0, overflow);
}
