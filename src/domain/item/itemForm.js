import { isDay } from '../dates.js';
import { isOver } from './deadlines.js';
import { cleanItem, validateItem } from './itemRules.js';
import { urlError } from './links.js';

export const BLANK_LINK = { label: '', url: '' };
export const DEFAULT_LINK_LABEL = 'Website';

const isFilled = (link) => link.label || link.url;

export const toFormValues = (item) => ({
  title: item?.title ?? '',
  category: item?.category ?? '',
  description: item?.description ?? '',
  organizer: item?.organizer ?? '',
  startDate: item?.startDate ?? '',
  endDate: item?.endDate ?? '',
  deadline: item?.deadline ?? '',
  rolling: item?.rolling ?? false,
  links: item?.links.length ? item.links : [BLANK_LINK],
});

/** A stored link is not cleaned again: its last full stop may belong to it. */
export const hasLink = (item, url) => Boolean(item?.links.some((link) => link.url === url));

/** Keeps blank link rows, so that each error has the index of its row. */
function cleanForm(typed, stored) {
  const item = cleanItem({ ...typed, deadline: typed.rolling ? null : typed.deadline });
  const links = item.links.map(({ label, url }, index) => ({
    label: label || (url && DEFAULT_LINK_LABEL),
    url: hasLink(stored, typed.links[index].url) ? typed.links[index].url : url,
  }));
  return { ...item, links };
}

const withoutBlankLinks = (item) => ({ ...item, links: item.links.filter(isFilled) });

/** The same for any two forms or Items that would be stored alike. */
export const contentKey = (typed) => JSON.stringify(withoutBlankLinks(cleanForm(typed)));

/** The `[field, message]` for a draft that is over. */
export const overError = ({ deadline }) => [
  deadline ? 'deadline' : 'endDate',
  'This date has passed. Change it to publish.',
];

/**
 * The item rules as the form applies them. `publishing` is a draft's move to published, and
 * `stored` is the item as the server has it.
 */
export function checkItemForm(typed, { publishing, stored, today }) {
  const item = cleanForm(typed, stored);
  const values = withoutBlankLinks(item);
  const wasPublished = Boolean(stored) && stored.status !== 'draft';
  const errors = validateItem(item, { publishing: publishing || wasPublished });
  item.links.forEach((link, index) => {
    if (isFilled(link)) return;
    delete errors[`links.${index}.label`];
    delete errors[`links.${index}.url`];
  });

  if (values.links.length === 0) {
    if (publishing) errors['links.0.url'] = 'Add a link to publish';
    if (wasPublished && stored.links.length > 0) errors['links.0.url'] = 'Keep at least one link';
  }
  if (publishing && isOver(item, today)) {
    const [field, message] = overError(item);
    errors[field] ??= message;
  }
  return { values, errors };
}

/** A half-filled form as an item that a card and Detail can draw. */
export function toPreview(typed) {
  const item = cleanForm(typed);
  const realDay = (day) => (isDay(day) ? day : null);
  return {
    ...item,
    title: item.title || 'Untitled opportunity',
    startDate: realDay(item.startDate),
    endDate: realDay(item.endDate),
    deadline: realDay(item.deadline),
    links: item.links.filter(({ url }) => !urlError(url)),
  };
}
