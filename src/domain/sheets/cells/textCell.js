import { cleanLine } from '../../text.js';

const PLACEHOLDER =
  /^([-–—?."`=*_]*|#?n\/a|na|nan|none|null|tb[acd]|unknown|not (available|specified))$/i;
const LONGEST_QUOTE = 60;

/** Whether a cell is empty, or only says that it is. */
export const isBlank = (cell) => PLACEHOLDER.test(cell);

/** A cell's opening words, for a message. */
export function quote(cell) {
  const cut = cell.length > LONGEST_QUOTE ? '…' : '';
  return `“${cleanLine(cell.slice(0, LONGEST_QUOTE))}${cut}”`;
}

/** `read`, run once for each text: a column repeats its dates and words many times. */
export function oncePerText(read) {
  const known = new Map();
  return (text) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text);
  };
}
