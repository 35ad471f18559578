import { listInWords } from '../text.js';
import { closedOn } from './deadlines.js';
import { isUndated } from './itemRules.js';

const NEEDS = {
  description: 'a description',
  date: 'a date',
  link: 'a link',
  over: 'a date that is still ahead',
};

/** What keeps a draft from being published: some of 'description', 'date', 'link' and 'over'. */
export const draftLacks = (item, today) =>
  [
    !item.description?.trim() && 'description',
    isUndated(item) && 'date',
    item.links.length === 0 && 'link',
    closedOn(item, today) && 'over',
  ].filter(Boolean);

/** "Needs a description and a link". */
export const describeLacks = (lacks) => `Needs ${listInWords(lacks.map((lack) => NEEDS[lack]))}`;
