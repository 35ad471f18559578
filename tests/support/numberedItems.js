import { insertItems } from './backend.js';
import { inDays } from './records.js';

/** Stores "Camp no. 100" and onward, in the feed's order unless `overrides(index)` changes it. */
export const insertNumbered = (count, overrides) =>
  insertItems(
    Array.from({ length: count }, (_, index) => ({
      title: `Camp no. ${index + 100}`,
      deadline: inDays(20 + index),
      ...overrides?.(index),
    })),
  );
