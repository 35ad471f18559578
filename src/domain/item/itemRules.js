import { CATEGORIES } from '../categories.js';
import { isDay } from '../dates.js';
import { cleanUrl, urlError } from './links.js';
import { cleanLine, cleanParagraphs, lengthError, onlyErrors } from '../text.js';

export const MAX_LINKS = 5;
export const ITEM_LIMITS = {
  title: { min: 3, max: 140 },
  description: { max: 5000 },
  organizer: { max: 100 },
  linkLabel: { min: 1, max: 40 },
};

/** An item's content as it is stored: trimmed, with null for what was left out. */
export function cleanItem(raw) {
  return {
    title: cleanLine(raw.title),
    category: cleanLine(raw.category).toLowerCase() || null,
    description: cleanParagraphs(raw.description),
    organizer: cleanLine(raw.organizer) || null,
    startDate: cleanLine(raw.startDate) || null,
    endDate: cleanLine(raw.endDate) || null,
    deadline: cleanLine(raw.deadline) || null,
    rolling: raw.rolling === true,
    links: (raw.links ?? []).map((link) => ({
      label: cleanLine(link.label),
      url: cleanUrl(link.url),
    })),
  };
}

export const isUndated = (item) => !item.deadline && !item.startDate && !item.rolling;

const dayError = (day) => day && !isDay(day) && 'Enter a real date';

function endDateError({ startDate, endDate }) {
  const endsFirst = isDay(startDate) && isDay(endDate) && endDate < startDate;
  return dayError(endDate) || (endsFirst && 'End date must be on or after the start date');
}

const linkErrors = (link, index) => [
  [`links.${index}.label`, lengthError(link.label, ITEM_LIMITS.linkLabel, 'Enter a label')],
  [`links.${index}.url`, urlError(link.url)],
];

/** Messages by field path for a cleaned item; empty when it is valid. */
export function validateItem(item, { publishing = false } = {}) {
  return onlyErrors({
    title: lengthError(item.title, ITEM_LIMITS.title, 'Enter a title'),
    category: !CATEGORIES.includes(item.category) && 'Choose a category',
    description:
      lengthError(item.description, ITEM_LIMITS.description) ||
      (publishing && !item.description && 'Add a description to publish'),
    organizer: lengthError(item.organizer, ITEM_LIMITS.organizer),
    startDate: dayError(item.startDate),
    endDate: endDateError(item),
    deadline:
      dayError(item.deadline) ||
      (item.rolling && item.deadline && 'A rolling item has no deadline') ||
      (publishing && isUndated(item) && 'Add a deadline or a start date to publish'),
    links: item.links.length > MAX_LINKS && `Use at most ${MAX_LINKS} links`,
    ...Object.fromEntries(item.links.flatMap(linkErrors)),
  });
}
