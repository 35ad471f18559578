import { decodeHTMLStrict } from 'entities/decode';

const PARAGRAPHS = 'p|h[1-6]|ul|ol|dl|table|blockquote|pre|section|article|header|footer|hr';
const LINES = 'div|li|tr|dt|dd';
const INLINE =
  'a|b|i|u|s|em|strong|span|font|small|sub|sup|mark|code|abbr|time|img|center|details|summary' +
  '|td|th|thead|tbody|html|head|body|meta|o:p';
const NAMES = `${PARAGRAPHS}|${LINES}|${INLINE}|br`;

// "a < b", "List<T>" and "the <div> tag" are prose. Only a closing tag or a break shows markup.
const MARKUP = new RegExp(`</(${NAMES})>|<br ?/?>`, 'i');
const TAG = new RegExp(`<(/?)(${NAMES})([\\s/][^<>]*)?>`, 'gi');
const UNSEEN = /<!--[^]*?(-->|$)|<(script|style)\b[^]*?(<\/\2>|$)|<!doctype[^<>]*>/gi;
const IS_PARAGRAPH = new RegExp(`^(${PARAGRAPHS})$`);
const IS_LINE = new RegExp(`^(${LINES})$`);
// Job boards escape their markup once or twice more.
const MAX_LAYERS = 3;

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
    text = MARKUP.test(text)
      ? tidy(decodeHTMLStrict(stripTags(text, keepAddresses)))
      : decodeHTMLStrict(text);
  }
  return text;
}
