// Control characters, invisible spaces and direction overrides ride along with pasted text, and half
// an emoji cannot be stored. Joiners and direction marks stay: Arabic and Persian need them.
const UNWANTED =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u202a-\u202e\u2060-\u206f\ud800-\udfff\ufeff]/gu;
const VISIBLE = /[^\s\u061c\u115f\u1160\u180e\u200c-\u200f\u2800\u3164\uffa0\ufe00-\ufe0f]/;

const visibleText = (text) => {
  const kept = (text ?? '').replace(UNWANTED, '');
  return VISIBLE.test(kept) ? kept.trim() : '';
};

export const cleanLine = (text) => visibleText(text).replace(/\s+/g, ' ');

export const cleanParagraphs = (text) =>
  visibleText(text).replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');

/** Counts as Postgres does, so an emoji is one character. */
export const countCharacters = (text) =>
  (text ?? '').replace(/[\ud800-\udbff][\udc00-\udfff]/g, '.').length;

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const plural = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** "a", "a and b", "a, b and c". */
export const listInWords = (words) =>
  [words.slice(0, -1).join(', '), ...words.slice(-1)].filter(Boolean).join(' and ');

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** The message for text outside its limits, or undefined. */
export function lengthError(text, { min = 0, max }, whenEmpty) {
  const length = countCharacters(text);
  if (length > max) {
    return `Use at most ${formatCount(max)} characters (${formatCount(length - max)} too many)`;
  }
  if (length < min) return length === 0 ? whenEmpty : `Use at least ${min} characters`;
  return undefined;
}

/** Keeps the fields that have a message. */
export const onlyErrors = (messages) =>
  Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
