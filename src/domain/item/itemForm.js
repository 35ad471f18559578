import { isDay } from '../dates.js';
import { cleanItem, validateItem } from './itemRules.js';

export const BLANK_LINK = { label: '', url: '' };
export const DEFAULT_LINK_LABEL = 'Website';

const isFilled = (link) => link.label || link.url;
const withLabel = ({ label, url }) => ({ label: label || (url && DEFAULT_LINK_LABEL), url });

export const toFormValues = (item) => ({
  title: item?.title ?? '',
  category: item?.category ?? '',
  description: item?.description ?? '',
  organizer: item?.organizer ?? '',
  startDate: item?.startDate ?? '',
  endDate: item?.endDate ?? '',
  deadline: item?.deadline ?? '',
  links: item?.links.length ? item.links : [BLANK_LINK],
});

/** The item rules as the form applies them: blank link rows are skipped, and publishing needs a link. */
export function checkItemForm(typed, { publishing }) {
  const item = cleanItem(typed);
  item.links = item.links.map(withLabel);
  const errors = validateItem(item, { publishing });
  item.links.forEach((link, index) => {
    if (isFilled(link)) return;
    delete errors[`links.${index}.label`];
    delete errors[`links.${index}.url`];
  });
  const links = item.links.filter(isFilled);
  if (publishing && links.length === 0) errors['links.0.url'] = 'Add a link to publish';
  return { values: { ...item, links }, errors };
}

/** A half-filled form as an item that a card can draw. */
export function toPreview(typed) {
  const item = cleanItem(typed);
  const realDay = (day) => (isDay(day) ? day : null);
  return {
    ...item,
    title: item.title || 'Untitled opportunity',
    startDate: realDay(item.startDate),
    endDate: realDay(item.endDate),
    deadline: realDay(item.deadline),
  };
}
