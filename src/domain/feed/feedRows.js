import { daysBetween, toDay } from '../dates.js';
import { timeHeading } from '../item/deadlines.js';
import { firstPassing } from './firstPassing.js';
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
  const headingOf = (item) => (matchesTitle(item) ? describe(dayOf(item), today) : RELATED);

  const parts = [];
  for (let from = 0; from < items.length;) {
    const heading = headingOf(items[from]);
    const to = firstPassing(items, (item) => headingOf(item) !== heading, from + 1);
    parts.push({ id: heading, heading }, items.slice(from, to));
    from = to;
  }
  return [].concat(...parts);
}
