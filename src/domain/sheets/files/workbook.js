import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { formatCount } from '../../text.js';
import { giveWay } from '../batches.js';
import { requireUnpackedWithin, requireWithin, SheetError } from '../limits.js';
import { describeTabs } from './workbookXml.js';

const UNREADABLE = 'This workbook can’t be read. Save it again as .xlsx or as CSV UTF-8.';
const MOST_CELLS = 5_000_000;

function unpack(bytes) {
  let size = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      size += originalSize;
      requireUnpackedWithin(size);
      return true;
    },
  });
}

const sumOf = (list, measure) => list.reduce((sum, entry) => sum + measure(entry), 0);

// The reader fills in every blank cell up to the furthest value, and every row up to the last.
function requireCompact(layouts) {
  let cells = 0;
  let covered = 0;
  for (const [name, { extent, merges, links }] of layouts) {
    const { rows, columns, formattedRows } = extent;
    requireWithin('columns', columns);
    cells += Math.max(rows * columns, formattedRows);
    if (cells > MOST_CELLS) {
      throw new SheetError(
        `“${name}” has cells as far down as row ${formatCount(Math.max(rows, formattedRows))}. Delete the rows you don’t need.`,
      );
    }
    const height = ({ row, lastRow }) => Math.max(0, Math.min(lastRow, rows) - row + 1);
    covered += sumOf([...merges, ...links], height);
    if (covered > MOST_CELLS) throw new SheetError(UNREADABLE);
  }
}

// A workbook stores a text once, however many cells show it.
const textLength = ({ cells, addresses = {} }) =>
  sumOf([...cells, ...Object.values(addresses)], (text) => text.length);

// The reader would take a date that is stored as ISO text for the device's time.
function keepDatesAsWritten(parts, { path, xml }) {
  const asText = xml.replace(/(<(?:\w+:)?c\s[^<>]*?)\bt="d"/g, '$1t="str"');
  if (asText !== xml) parts[path] = strToU8(asText);
}

// A workbook's dates have no time zone, and arrive as UTC.
const textOf = (value) =>
  value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');

function toRows(values, { merges, links }) {
  const rows = values.map((cells, index) => ({ number: index + 1, cells: cells.map(textOf) }));
  const rowsOf = ({ row, lastRow, column }) =>
    rows.slice(row - 1, lastRow).filter(({ cells }) => column < cells.length);
  const filled = rows.filter(({ cells }) => cells.some(Boolean));
  for (const merge of merges) {
    const [top, ...below] = rowsOf(merge);
    for (const row of below) row.cells[merge.column] = top.cells[merge.column];
  }
  for (const link of links) {
    for (const row of rowsOf(link)) (row.addresses ??= {})[link.column] = link.address;
  }
  return filled;
}

export async function readWorkbook(bytes) {
  try {
    const parts = unpack(bytes);
    await giveWay();
    const layouts = describeTabs((path) => (parts[path] ? strFromU8(parts[path]) : ''));
    requireCompact(layouts);
    layouts.forEach((layout) => keepDatesAsWritten(parts, layout));
    await giveWay();
    // The reader inflates large parts in a Worker, which phones lack, so it gets them uncompressed.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    const tabs = sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: toRows(data ?? [], layouts.get(sheet)),
    }));
    requireUnpackedWithin(sumOf(tabs, ({ rows }) => sumOf(rows, textLength)));
    return tabs;
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError(UNREADABLE);
  }
}
