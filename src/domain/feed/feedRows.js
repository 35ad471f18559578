import { daysBetween, toDay } from '../dates.js';
import { timeHeading } from '../item/deadlines.js';
import { titleMatcher } from './search.js';

export const RELATED = 'Related';

function addedHeading(day, today) {
  const days = daysBetween(day, today);
  if (days <= 0) return 'Added today';
  if (days === 1) return 'Added yesterday';
  return days <= 7 ? 'Added in the past week' : 'Added earlier';
}

const SECTIONS = {
  closing: { dayOf: (item) => item.deadline, describe: timeHeading },
  newest: { dayOf: (item) => toDay(new Date(item.publishedAt)), describe: addedHeading },
  starting: { dayOf: (item) => item.startDate, describe: timeHeading },
};

/** Items in the feed's order, with a row `{ id, heading }` before each section. */
export function withHeadings(items, { today, view, search }) {
  const { dayOf, describe } = SECTIONS[view];
  const matchesTitle = titleMatcher(search);
  // A long list has few days, and working out a heading costs more than all else here.
  const headings = new Map();
  function headingOf(item) {
    if (!matchesTitle(item)) return RELATED;
    const day = dayOf(item);
    if (!headings.has(day)) headings.set(day, describe(day, today));
    return headings.get(day);
  }

  let current;
  return items.flatMap((item) => {
    const heading = headingOf(item);
    if (heading === current) return item;
    current = heading;
    return [{ id: heading, heading }, item];
  });
}
