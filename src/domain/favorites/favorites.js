import { shiftDay } from '../dates.js';
import { closedOn } from '../item/deadlines.js';
import { compareItems, compareText } from '../feed/feed.js';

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
