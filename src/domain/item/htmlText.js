import { decodeHTMLStrict } from 'entities/decode';

const PARAGRAPHS = 'p|h[1-6]|ul|ol|dl|table|blockquote|pre|section|article|header|footer|hr';
const LINES = 'div|li|tr|dt|dd';
const INLINE =
  'a|b|i|u|s|em|strong|span|font|small|sub|sup|mark|code|abbr|time|img|center|details|summary' +
  '|td|th|thead|tbody|html|head|body|meta|o:p';
const NAMES = `${PARAGRAPHS}|${LINES}|${INLINE}|br`;

const TAG = new RegExp(`<(/?)(${NAMES})([\\s/][^<>]*)?>`, 'gi');
const UNSEEN = /<!--[^]*?(-->|$)|<(script|style)\b[^]*?(<\/\2>|$)|<!doctype[^<>]*>/gi;
const IS_PARAGRAPH = new RegExp(`^(${PARAGRAPHS})$`);
const IS_LINE = new RegExp(`^(${LINES})$`);
// Job boards escape their markup once or twice more.
const MAX_LAYERS = 3;

/** Whether a tag stands in a sentence as a word does: "close it with </div>, and". */
const isQuoted = ({ 0: tag, index, input }) =>
  /[ (`"'“‘]/.test(input.charAt(index - 1)) &&
  /^([.,;:?!)`"'”’]| [a-z]|$)/.test(input.slice(index + tag.length, index + tag.length + 2));

/** "a < b", "List<T>" and a lone tag are prose. Markup has a break, or a pair of tags, in use. */
function isMarkup(text) {
  const tags = [...text.matchAll(TAG)];
  const present = new Set(tags.map(([, closing, name]) => closing + name.toLowerCase()));
  const isWhole = (name) => name === 'br' || (present.has(name) && present.has(`/${name}`));
  return tags.some((tag) => isWhole(tag[2].toLowerCase()) && !isQuoted(tag));
}

function stripTags(html, keepAddresses) {
  let link = null;
  function textFor(tag, closing, anyCaseName, attributes, at, whole) {
    const name = anyCaseName.toLowerCase();
    if (name === 'a' && keepAddresses) {
      const opened = link;
      link = closing ? null : { from: at + tag.length, url: addressIn(attributes) };
      const isUnsaid = closing && opened?.url && !whole.slice(opened.from, at).includes(opened.url);
      return isUnsaid ? ` (${opened.url})` : '';
    }
    if (name === 'br') return '\n';
    if (IS_PARAGRAPH.test(name)) return '\n\n';
    if (IS_LINE.test(name)) return closing ? '\r' : `\r${name === 'li' ? '• ' : ''}`;
    return name === 'td' || name === 'th' ? ' ' : '';
  }
  // "\r" stands for "on a line of its own", so that several in a row make one break.
  return html
    .replace(/\r\n?/g, '\n')
    .replace(UNSEEN, '')
    .replace(TAG, textFor)
    .replace(/•\s+/g, '• ')
    .replace(/\s+/g, (gap) => (gap.includes('\r') && !gap.includes('\n\n') ? '\n' : gap));
}

const addressIn = (attributes = '') => /href=["']?(https?:[^"'\s]+)/i.exec(attributes)?.[1];

const tidy = (text) =>
  text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/\n\n•/g, '\n•')
    .trim();

/**
 * Markup as the text that a reader would see; anything else comes back as it is. With
 * `keepAddresses`, a link's address follows its words in brackets.
 */
export function htmlToText(source, { keepAddresses = false } = {}) {
  let text = source ?? '';
  for (let layer = 0; layer < MAX_LAYERS && /[<&]/.test(text); layer += 1) {
    if (isMarkup(text)) return tidy(decodeHTMLStrict(stripTags(text, keepAddresses)));
    text = decodeHTMLStrict(text);
  }
  return text;
}

/** An item from outside Foothold, with text in place of its markup. */
export const withoutMarkup = (raw) => ({
  ...raw,
  title: htmlToText(raw.title),
  description: htmlToText(raw.description, { keepAddresses: true }),
  organizer: htmlToText(raw.organizer),
  links: raw.links?.map((link) => ({ ...link, label: htmlToText(link.label) })),
});

/** A field's text `after` one edit, where only what that edit put in is read as markup. */
export function withPasteAsText(before, after, options) {
  const shortest = Math.min(before.length, after.length);
  let head = 0;
  let tail = 0;
  while (head < shortest && before[head] === after[head]) head += 1;
  while (head + tail < shortest && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  const added = after.slice(head, after.length - tail);
  const text = added.replace(added.trim(), (pasted) => htmlToText(pasted, options));
  return after.slice(0, head) + text + after.slice(after.length - tail);
}
