// A browser holds about 5 MB, and Android reads no value over 2 MB. The rest is the outbox's.
export const CACHE_BYTES = { feed: 500_000, favorites: 3_000_000, notices: 300_000 };

// On a full disk these keys give way, a group at a time from the first. Of format 1, `favorites`
// and `profile` go with the rows, and `unsentReads` are changes.
const GIVE_WAY = [
  /\/cache\/descriptions\//,
  /^device\/feed$|\/cache\/(?!(notes|rows|account|favorites|profile|unsentReads)\b)/,
  /\/cache\/notes\//,
  /\/cache\/(rows|account|favorites|profile)\b/,
];

/** A key gives way only to one of greater worth. What is no cache has the greatest. */
export function worthOf(path) {
  const place = GIVE_WAY.findIndex((group) => group.test(path));
  return place < 0 ? GIVE_WAY.length : place;
}

export const jsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

// Lists are stored again after each change, mostly with the same entries.
const sizes = new WeakMap();

function rememberedBytes(entry) {
  if (!sizes.has(entry)) sizes.set(entry, jsonBytes(entry));
  return sizes.get(entry);
}

/** The leading entries whose JSON fits in the given number of bytes. */
export function takeWithin(entries, bytes) {
  let left = bytes;
  const overflow = entries.findIndex((entry) => {
    left -= rememberedBytes(entry) + 1;
    return left < 1;
  });
  return overflow < 0 ? entries : entries.slice(0, overflow);
}

// An id, a tag and their punctuation.
const WRAPPING_BYTES = 90;

/**
 * Whose notes and descriptions fit beside the favorites' short rows, which are all kept.
 * `rows` run from the one that matters most. Gives two lists of ids.
 */
export function planFavoriteTexts(rows) {
  let left = rows.reduce(
    (bytes, row) => bytes - rememberedBytes(row) - WRAPPING_BYTES,
    CACHE_BYTES.favorites,
  );
  const take = (bytesOf) =>
    rows
      .filter((row) => bytesOf(row) !== undefined && (left -= bytesOf(row) + WRAPPING_BYTES) >= 0)
      .map((row) => row.item.id);
  const notes = take((row) => row.noteBytes);
  return { notes, descriptions: take((row) => row.item.textBytes) };
}
