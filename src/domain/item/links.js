import { cleanLine } from '../text.js';

const WRAPPERS = /^[<"'“”‘’«\u200e\u200f\u202a-\u202e]+|[>"'“”‘’»\u200e\u200f\u202a-\u202e]+$/g;
// new URL() alone accepts hosts such as "." and "foo".
const FULL_HOST = /^https:\/\/[^./?#:@\\]+(\.[^./?#:@\\]+)+\.?(:\d+)?([/?#]|$)/;

/** Undoes what chats and phone keyboards do to a link: quotes, brackets, a capital H. */
export const cleanUrl = (text) =>
  cleanLine(text)
    .replace(WRAPPERS, '')
    .replace(/^https:/i, 'https:');

export const linkHost = (url) =>
  URL.canParse(url) ? new URL(url).hostname.replace(/^www\./, '') : url;

export function urlError(url) {
  if (!url) return 'Enter the link';
  if (!url.startsWith('https://')) return 'The link must start with https://';
  if (/\s/.test(url)) return 'A link cannot contain spaces';
  if (!FULL_HOST.test(url) || !URL.canParse(url)) {
    return 'Enter a full address, like https://example.org';
  }
  return undefined;
}
