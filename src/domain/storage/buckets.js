// Favorites are stored and compared in buckets: few enough to read at once, and small enough
// that one change writes and fetches little.
export const BUCKETS = Array.from({ length: 64 }, (_, bucket) => bucket);

/** The twin of `bucket` in private.stamped_favorites. */
export const bucketOf = (id) => parseInt(id.slice(-2), 16) & (BUCKETS.length - 1);

/** No stamp from the server equals this, so a row that has it is fetched again. */
export const NO_STAMP = -1;
