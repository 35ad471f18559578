import { shiftDay } from '../dates.js';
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

/** A waiting change lies over what the server confirmed. This drives every heart. */
export const isSaved = ({ confirmed, waiting }, id) => waiting[id]?.saved ?? id in confirmed;

/** Items by id, after the given changes. A version from the server wins over a tap's copy. */
export function applyChanges(itemsById, changes) {
  const result = { ...itemsById };
  for (const { item, saved } of changes) {
    if (saved) result[item.id] ??= item;
    else delete result[item.id];
  }
  return result;
}

export function groupFavorites(items, today) {
  const open = items.filter((item) => !closedOn(item, today)).sort(compareItems);
  const closed = items
    .filter((item) => closedOn(item, today))
    .sort((a, b) => compareText(closedOn(b, today), closedOn(a, today)) || compareItems(a, b));
  const upcoming = open.filter((item) => item.deadline && item.status === 'published');
  const weekEnd = shiftDay(today, 7);
  const closingThisWeek = upcoming.filter((item) => item.deadline <= weekEnd).length;
  return { open, closed, upcoming, closingThisWeek };
}

/** PostgreSQL stores neither a null character nor half an emoji. All else stays as typed. */
export const storableText = (text) => text.replace(/[\0\ud800-\udfff]/gu, '');
