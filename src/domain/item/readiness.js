import { countCharacters, listInWords } from '../text.js';
import { isOver } from './deadlines.js';
import { isUndated } from './itemRules.js';
import { URL_LIMIT } from './links.js';

const NEEDS = {
  description: 'a description',
  date: 'a date',
  link: 'a link',
  long_link: 'a shorter link',
  over: 'a date that is still ahead',
};

/** What keeps a draft from being published. The twin of private.draft_readiness. */
export const draftLacks = (item, today) =>
  [
    !item.description?.trim() && 'description',
    isUndated(item) && 'date',
    item.links.length === 0 && 'link',
    item.links.some(({ url }) => countCharacters(url) > URL_LIMIT.max) && 'long_link',
    isOver(item, today) && 'over',
  ].filter(Boolean);

/** "Needs a description and a link". */
export const describeLacks = (lacks) => `Needs ${listInWords(lacks.map((lack) => NEEDS[lack]))}`;
