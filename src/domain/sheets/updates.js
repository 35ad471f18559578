import { CATEGORY_LABELS } from '../categories.js';
import { formatFullDay } from '../dates.js';
import { MAX_LINKS } from '../item/itemRules.js';

const dayOrNothing = (day) => day && formatFullDay(day);

const SHOWN = {
  Title: (item) => item.title,
  Category: (item) => CATEGORY_LABELS[item.category],
  Organizer: (item) => item.organizer,
  Deadline: (item) => (item.rolling ? 'Rolling' : dayOrNothing(item.deadline)),
  'Start date': (item) => dayOrNothing(item.startDate),
  'End date': (item) => dayOrNothing(item.endDate),
  Description: (item) => item.description,
  Links: (item) => item.links.map(({ label, url }) => `${label}: ${url}`).join('\n'),
};

/** Where two cleaned items differ, as `{ label, from, to }` in words. */
export const changesBetween = (before, after) =>
  Object.entries(SHOWN)
    .map(([label, show]) => ({ label, from: show(before), to: show(after) }))
    .filter(({ from, to }) => from !== to);

// A new address takes the place of the one in its position. Links that the row leaves out stay.
function mergeLinks(stored, { item, says }) {
  const has = (links, url) => links.some((link) => link.url === url);
  const given = item.links.map((link, index) =>
    says.labels[index] ? link : (stored.find(({ url }) => url === link.url) ?? link),
  );
  const isReplaced = (index) => index < given.length && !has(stored, given[index].url);
  const links = [...given];
  stored.forEach((link, index) => {
    if (!has(given, link.url) && !isReplaced(index)) links.splice(index, 0, link);
  });
  return links.slice(0, MAX_LINKS);
}

/** A cleaned, stored item with what a row says of it. What the row leaves blank stays as it is. */
export function applyRow(stored, row) {
  const { item, says } = row;
  const { deadline, rolling } = item.deadline || item.rolling ? item : stored;
  return {
    title: item.title,
    category: says.category ? item.category : stored.category,
    description: says.description || !stored.description ? item.description : stored.description,
    organizer: item.organizer ?? stored.organizer,
    startDate: item.startDate ?? stored.startDate,
    endDate: item.endDate ?? stored.endDate,
    deadline,
    rolling,
    links: mergeLinks(stored.links, row),
  };
}
