import { cleanLine } from '../text.js';
import { isPlainDate } from './cells/dateCell.js';
import { addressesIn } from './cells/linkCell.js';
import { countNamedFields, meaningOf } from './columns/headings.js';
import { requireWithin, SheetError } from './limits.js';

/** The header is looked for in this many filled rows. */
export const HEADER_WITHIN = 30;
const LONGEST_NAME = 200;

const countFilled = (row) => row.cells.filter(Boolean).length;
const holdsData = (row) =>
  row.cells.some((cell) => /^(https?:\/\/|www\.)/i.test(cell) || isPlainDate(cell));

const letterOf = (index) =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

// "Chevening Scholarship" has a heading's word in it too, so a header needs more than that.
const isHeader = (row, top) =>
  !holdsData(row) &&
  (top.some(holdsData) ||
    row.cells.some((cell) => meaningOf(cell)?.weight === 3) ||
    row.cells.every((cell) => !cell.includes(' ')));

/** The row that a tab's table starts on, past any title and notes, and whether it is a header. */
export function findStart({ rows }, saidToHaveHeader) {
  const top = rows.slice(0, HEADER_WITHIN);
  const width = Math.max(...top.map(countFilled));
  requireWithin('columns', width);
  const firstWide = top.findIndex((row) => countFilled(row) > width / 2);
  // One further, since a wide row can be headings over groups of columns.
  const scores = top
    .slice(0, firstWide + 2)
    .map((row) => (holdsData(row) ? -1 : countNamedFields(row.cells)));
  const best = scores.indexOf(Math.max(...scores));
  const start = scores[best] >= (best > firstWide ? 3 : 2) ? best : firstWide;
  const hasHeader = saidToHaveHeader ?? isHeader(top[start], top);
  return { start: hasHeader ? start : 0, hasHeader };
}

// A link behind words such as "Apply here" gets a column of its own.
function linkedColumns(rows) {
  const hidesAddress = (row) => (column) => addressesIn(row.cells[column] ?? '').length === 0;
  const columns = rows.flatMap((row) => Object.keys(row.addresses ?? {}).filter(hidesAddress(row)));
  return [...new Set(columns)].map(Number).sort((a, b) => a - b);
}

/**
 * A tab as `{ columns, rows, headerRow, rowsAbove }`. A column is `{ name, heading }`. Each row has
 * a cell for every column, or else a `fault`.
 */
export function toTable(tab, { start, hasHeader }) {
  const header = hasHeader ? tab.rows[start].cells : null;
  const body = tab.rows.slice(hasHeader ? start + 1 : start);
  requireWithin('rows', body.length);
  if (body.length === 0) throw new SheetError('This sheet has no rows under its header.');

  const filledWidth = (row) => row.cells.findLastIndex(Boolean) + 1;
  const widest = Math.max(...tab.rows.slice(start).map(filledWidth));
  const width = Math.min(widest, header?.length ?? widest);
  requireWithin('columns', width);
  // Blank cells past the header are harmless only when every row ends in them.
  const mostCells = Math.max(
    tab.rows[start].cells.length,
    width,
    Math.min(...body.map((row) => row.cells.length)),
  );

  function faultOf(row) {
    if (row.cells.length > mostCells || filledWidth(row) > width) {
      return `Has ${row.cells.length} cells for ${header?.length ?? width} columns. Put quotation marks around any cell that holds the separator`;
    }
    const repeatsHeader = header?.every((name, index) => name === (row.cells[index] ?? ''));
    return repeatsHeader ? 'Repeats the header' : undefined;
  }

  const typed = Array.from({ length: width }, (_, index) => {
    const heading = cleanLine(header?.[index]?.slice(0, LONGEST_NAME));
    return { heading, name: heading || `Column ${letterOf(index)}` };
  });
  const linked = linkedColumns(body).filter((column) => column < width);
  return {
    columns: [
      ...typed,
      ...linked.map((column) => ({ heading: 'Link', name: `Link behind ${typed[column].name}` })),
    ],
    rows: body.map((row) => ({
      number: row.number,
      fault: faultOf(row),
      cells: [
        ...typed.map((_, index) => row.cells[index] ?? ''),
        ...linked.map((column) => row.addresses?.[column] ?? ''),
      ],
    })),
    headerRow: header && tab.rows[start].number,
    rowsAbove: start,
  };
}

export function describeHeader({ headerRow, rowsAbove }) {
  if (!headerRow) return 'No header';
  return `Row ${headerRow} is the header${rowsAbove > 0 ? ', and what is above it is left out' : ''}`;
}
