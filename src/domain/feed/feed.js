// The twin of feed_page in the migrations: the same items in the same order, from the device's cache.
// Criteria are `{ today, view, category, organizer, search }`, of which only `today` is needed.
import { isOver } from '../item/deadlines.js';
import { cleanLine, countCharacters, lengthError } from '../text.js';
import { firstPassing } from './firstPassing.js';
import { relatedMatcher } from './related.js';
import { organizerMatcher, titleMatcher } from './search.js';

export const PAGE_SIZE = 20;
export const MAX_SEARCH_LENGTH = 140;
const MIN_SEARCH_LENGTH = 2;
const NO_DEADLINE = '9999-12-31';

export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

const newestFirst = (a, b) => compareText(b.publishedAt, a.publishedAt) || compareText(a.id, b.id);

/** The nearest deadline first, and items without one last. */
export const compareItems = (a, b) =>
  compareText(a.deadline ?? NO_DEADLINE, b.deadline ?? NO_DEADLINE) || newestFirst(a, b);

export const isPastDeadline = ({ deadline }, today) => (deadline ?? NO_DEADLINE) < today;

const VIEW_RULES = {
  closing: {
    lists: (item, today) => !isPastDeadline(item, today),
    compare: compareItems,
  },
  newest: {
    lists: (item, today) => !isOver(item, today),
    compare: newestFirst,
  },
  starting: {
    lists: (item, today) => (item.startDate ?? '') >= today && !isOver(item, today),
    compare: (a, b) => compareText(a.startDate, b.startDate) || newestFirst(a, b),
  },
};

export const VIEWS = Object.keys(VIEW_RULES);

/** What typed text searches for: nothing until it has two characters. */
export function searchTerm(typed) {
  const term = cleanLine(typed);
  return countCharacters(term) < MIN_SEARCH_LENGTH ? '' : term;
}

export const searchError = (search) => lengthError(search, { max: MAX_SEARCH_LENGTH });

/** The items that the criteria list: title matches first, then related ones. */
export function selectFeed(items, { today, view = 'closing', category, organizer, search }) {
  if (searchError(search)) return [];
  const { lists, compare } = VIEW_RULES[view];
  const matchesTitle = titleMatcher(search);
  const isRelated = relatedMatcher(search);
  const matchesOrganizer = organizer && organizerMatcher(organizer);

  const listed = items.filter(
    (item) =>
      (!category || item.category === category) &&
      lists(item, today) &&
      (!organizer || (matchesOrganizer(item) && !isOver(item, today))),
  );
  const related = listed.filter(
    (item) => !matchesTitle(item) && !isOver(item, today) && isRelated(item),
  );
  return [...listed.filter(matchesTitle).sort(compare), ...related.sort(compare)];
}

/** Gives the comparison behind selectFeed's order, for two items that it lists. */
export function feedOrder({ view = 'closing', search }) {
  const matchesTitle = titleMatcher(search);
  return (a, b) => matchesTitle(b) - matchesTitle(a) || VIEW_RULES[view].compare(a, b);
}

/** How many items of a list from selectFeed come no later than `last`. */
export function countUpTo(list, last, criteria) {
  const order = feedOrder(criteria);
  return firstPassing(list, (item) => order(item, last) > 0);
}

/** An item edited between two pages comes twice; its later version takes its first place. */
export const uniqueById = (rows) => [...new Map(rows.map((row) => [row.id, row])).values()];

export const nextCursor = (page) => (page.length < PAGE_SIZE ? undefined : page.at(-1));
