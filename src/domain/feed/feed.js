import { titleMatcher } from './search.js';
import { cleanLine, countCharacters } from '../text.js';

export const PAGE_SIZE = 20;
const MIN_SEARCH_LENGTH = 2;
const NO_DEADLINE = '9999-12-31';

export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** The server's order, so that cached items can be placed among fetched ones. */
export const compareItems = (a, b) =>
  compareText(a.deadline ?? NO_DEADLINE, b.deadline ?? NO_DEADLINE) ||
  compareText(b.publishedAt, a.publishedAt) ||
  compareText(a.id, b.id);

/** What typed text searches for: nothing until it has two characters. */
export function searchTerm(typed) {
  const term = cleanLine(typed);
  return countCharacters(term) < MIN_SEARCH_LENGTH ? '' : term;
}

function matcher({ today, category, search }) {
  const matchesTitle = titleMatcher(search);
  return (item) =>
    (item.deadline ?? NO_DEADLINE) >= today &&
    (!category || item.category === category) &&
    matchesTitle(item);
}

export const selectFeed = (items, filters) => items.filter(matcher(filters)).sort(compareItems);

/** An item edited between two pages comes twice; its later version takes its first place. */
export const uniqueById = (rows) => [...new Map(rows.map((row) => [row.id, row])).values()];

export const nextCursor = (page) => (page.length < PAGE_SIZE ? undefined : page.at(-1));

/**
 * Puts a fetched page at the front of the cached items. A cached item that belongs
 * within the page but is not on it was withdrawn or changed, so it goes.
 */
export function mergePage(cached, page, filters, after) {
  const matches = matcher(filters);
  const last = nextCursor(page);
  const fetched = new Set(page.map((item) => item.id));
  const belongsOnPage = (item) =>
    (!after || compareItems(item, after) > 0) &&
    (!last || compareItems(item, last) <= 0) &&
    matches(item);
  return [...page, ...cached.filter((item) => !fetched.has(item.id) && !belongsOnPage(item))];
}
