import Papa from 'papaparse';

// A spreadsheet runs a cell that starts so. An apostrophe in front makes it text; text that
// already has apostrophes there gets one more, so that taking one off always restores it.
const FORMULA = /^'*\s*[=+\-@＝＋－＠]/;
// Without this mark, Excel reads UTF-8 as the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';

/** A CSV file's text, in which no cell can run as a formula. Null is an empty cell. */
export const toCsv = (header, rows) =>
  `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { quotes: true, escapeFormulae: FORMULA })}\r\n`;

/** The text that `toCsv` wrote a cell from. */
export const unescapeCell = (cell) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
