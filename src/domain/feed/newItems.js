import { isOver } from '../item/deadlines.js';

// The server stops counting here.
const MOST_COUNTED = 100;

/** `since` is the server's time at the last visit. On a first visit it is null, and nothing is new. */
export const isNew = (item, since, today) =>
  since !== null && item.publishedAt > since && !isOver(item, today);

export const describeNewCount = (count) =>
  count < MOST_COUNTED ? String(count) : `${MOST_COUNTED - 1}+`;
