import { cleanLine, lengthError } from '../text.js';

export const URL_LIMIT = { max: 2048 };

const OPENERS = /^[\s([{<"'“”‘’«]+/;
const SENTENCE_ENDS = ' .,;:!…。>"\'“”‘’»';
const LONGEST_ENDING = 20;
const BRACKETS = { ')': '(', ']': '[', '}': '{' };
const MARKDOWN_LINK = /^\[[^\]]*\](?=\()/;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const BARE_ADDRESS = /^(\/\/)?([^\s./?#:@\\]+\.)+([^\s\d./?#:@\\]{2,}|xn--[\w-]+)(:\d+)?([/?#]|$)/;
const FILE_NAME = /^[^/]*\.(pdf|docx?|xlsx?|pptx?|html?|php|txt|csv|png|jpe?g)$/i;
// new URL() alone accepts hosts such as "." and "foo".
const FULL_HOST = /^https:\/\/[^./?#:@\\]+(\.[^./?#:@\\]+)+\.?(:\d+)?([/?#]|$)/;

const occurrences = (text, character) => text.split(character).length - 1;

function endsOutsideAddress(text) {
  const last = text.slice(-1);
  if (BRACKETS[last]) return occurrences(text, last) > occurrences(text, BRACKETS[last]);
  return last !== '' && SENTENCE_ENDS.includes(last);
}

/** Undoes what sentences, chats and phone keyboards do to a link, and supplies a missing https://. */
export function cleanUrl(text) {
  let url = cleanLine(text).replace(DIRECTION_MARKS, '');
  if (url.length > 2 * URL_LIMIT.max) return url;
  url = url.replace(MARKDOWN_LINK, '').replace(OPENERS, '');
  for (let cut = 0; cut < LONGEST_ENDING && endsOutsideAddress(url); cut += 1)
    url = url.slice(0, -1);
  if (BARE_ADDRESS.test(url) && !FILE_NAME.test(url)) return `https://${url.replace(/^\/\//, '')}`;
  return url.replace(/^https?:/i, (scheme) => scheme.toLowerCase());
}

/** Whether a cleaned link uses http, which `withHttps` mends once the editor agrees. */
export const isInsecure = (url) => url.startsWith('http://');

export const withHttps = (url) => url.replace(/^http:/, 'https:');

export const linkHost = (url) =>
  URL.canParse(url) ? new URL(url).hostname.replace(/^www\./, '') : url;

export function urlError(url) {
  if (!url) return 'Enter the link';
  const tooLong = url.length > URL_LIMIT.max && lengthError(url, URL_LIMIT);
  if (tooLong) return tooLong;
  if (!url.startsWith('https://')) return 'The link must start with https://';
  if (/\s/.test(url)) return 'A link cannot contain spaces';
  if (!FULL_HOST.test(url) || !URL.canParse(url)) {
    return 'Enter a full address, like https://example.org';
  }
  return undefined;
}
