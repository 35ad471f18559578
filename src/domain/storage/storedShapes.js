// What the device stored is checked before use: a damaged value reads as absent.
import { CATEGORIES } from '../categories.js';
import { isText, listOf, orNull, shaped } from '../shapes.js';

const isOptionalDay = orNull((value) => /^\d{4}-\d\d-\d\d$/.test(value));

export const isShortItem = shaped({
  id: isText,
  title: isText,
  category: (category) => CATEGORIES.includes(category),
  deadline: isOptionalDay,
  startDate: isOptionalDay,
  endDate: isOptionalDay,
});

export const hasDescription = shaped({
  description: isText,
  links: listOf(shaped({ label: isText, url: isText })),
});

export const isItem = (item) => isShortItem(item) && hasDescription(item);

export const isItemList = listOf(isItem);

export const isMember = shaped({ id: isText, email: isText });
