import { find } from 'linkifyjs';
import { DEFAULT_LINK_LABEL } from '../../item/itemForm.js';
import { MAX_LINKS } from '../../item/itemRules.js';
import { cleanUrl, isInsecure, URL_LIMIT, urlError, withHttps } from '../../item/links.js';
import { isBlank, quote } from './textCell.js';

const LONGEST_CELL = MAX_LINKS * URL_LIMIT.max;
const NEXT_ADDRESS = /[,;|](?=https?:\/\/)/gi;

/** The web addresses in a cell, cleaned. */
export function addressesIn(cell) {
  const text = cell.slice(0, LONGEST_CELL);
  // Among words, "Node.js" or "B.Sc" is no address.
  const found = /\s/.test(text)
    ? find(text.replace(/["<>]/g, ' '), 'url')
        .map(({ value }) => value)
        .filter((value) => /^www\.|\//i.test(value))
    : [text];
  return found.map(cleanUrl).filter((url) => /^https?:\/\//.test(url));
}

/** The label of a link that has none, by its column's heading. */
export const labelUnder = (heading) =>
  /appl(y|ication)|regist/i.test(heading) ? 'Apply' : DEFAULT_LINK_LABEL;

/**
 * A row's links, from its `{ text, label, usualLabel }` cells. `firstLinks` has the first one as it
 * is with and without leave to use https, or '' for none: an earlier import can have stored either.
 */
export function readLinks(cells, { https }, note) {
  const links = [];
  const addresses = [];
  const wordsOnly = [];
  for (const { text, label, usualLabel } of cells.filter((cell) => !isBlank(cell.text))) {
    // A label is for one address, which may well have another in its query.
    const found = addressesIn(label ? text : text.replace(NEXT_ADDRESS, ' '));
    if (found.length === 0) wordsOnly.push(text);
    if (found.length === 1 && /^http\S+ +[^\s(]/i.test(text)) {
      note('look', `Check the link: only the start of ${quote(text)} is an address`);
    }
    for (const typed of found) {
      const url = withHttps(typed);
      const error = urlError(url);
      if (!error) addresses.push(typed);
      if (!label && links.some((link) => link.url === url)) continue;
      if (error) note('look', `Link ${quote(typed)} is left out. ${error}`);
      else if (isInsecure(typed) && !https)
        note('http', `Link ${quote(typed)} is left out: it is not https`);
      else if (links.length === MAX_LINKS)
        note('look', `Link ${quote(typed)} is left out: an item has at most ${MAX_LINKS}`);
      else links.push({ label: label || usualLabel, url, isLabelled: Boolean(label) });
    }
  }
  if (addresses.length === 0) {
    wordsOnly.forEach((text) => note('look', `${quote(text)} is not a web address`));
  }
  const firstLinks = [
    withHttps(addresses[0] ?? ''),
    addresses.find((url) => !isInsecure(url)) ?? '',
  ];
  return { links, firstLinks: [...new Set(firstLinks)] };
}
