// Control characters and invisible spaces ride along with pasted text. Joiners stay: scripts need them.
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b\u2060\ufeff]/g;

export const cleanLine = (text) => (text ?? '').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

export const cleanParagraphs = (text) =>
  (text ?? '').replace(INVISIBLE, '').replace(/\r\n?/g, '\n').trim();

/** Counts as Postgres does, so an emoji is one character. */
export const countCharacters = (text) => [...(text ?? '')].length;

export const plural = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** The message for text outside its limits, or undefined. */
export function lengthError(text, { min = 0, max }, whenEmpty) {
  const length = countCharacters(text);
  if (length > max) return `Use at most ${max} characters (${length - max} too many)`;
  if (length < min) return length === 0 ? whenEmpty : `Use at least ${min} characters`;
  return undefined;
}

/** Keeps the fields that have a message. */
export const onlyErrors = (messages) =>
  Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
