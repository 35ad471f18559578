import { closedOn } from '../item/deadlines.js';
import { compareItems, compareText } from '../feed/feed.js';
import { jsonBytes } from '../storage/cacheBudget.js';

export const MAX_FAVORITES = 5000;
export const TOO_MANY_FAVORITES = 'You can keep 5,000 favorites. Remove some to save more';

export const newFavorite = (item) => ({
  item,
  stage: 'saved',
  steps: [],
  note: '',
  otherNote: '',
  hasNote: false,
});

export const hasWork = ({ stage, steps, hasNote }) =>
  stage !== 'saved' || steps.length > 0 || hasNote;

/** An item without its description and links, but with the room that they take. */
export const shortItem = ({ description, links, ...rest }) => ({
  ...rest,
  textBytes: jsonBytes({ description, links }),
});

/** Open items in the feed's order, then closed ones from the last to close. */
export function compareFavoriteItems(a, b, today) {
  const [closedA, closedB] = [closedOn(a, today), closedOn(b, today)];
  return compareText(closedB ?? today, closedA ?? today) || compareItems(a, b);
}

/** PostgreSQL stores neither a null character nor half an emoji. All else stays as typed. */
export const storableText = (text) => text.replace(/[\0\ud800-\udfff]/gu, '');
