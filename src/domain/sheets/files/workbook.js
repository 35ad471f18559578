import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { formatCount } from '../../text.js';
import { giveWay } from '../batches.js';
import { requireUnpackedWithin, requireWithin, SHEET_LIMITS, SheetError } from '../limits.js';
import { describeTabs } from './workbookXml.js';

const UNREADABLE = 'This workbook can’t be read. Save it again as .xlsx or as CSV UTF-8.';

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

// The reader fills in every blank cell up to the furthest value.
function requireCompact({ rows, columns }, name) {
  requireWithin('columns', columns);
  if (rows * columns <= SHEET_LIMITS.rows * SHEET_LIMITS.columns) return;
  throw new SheetError(
    `“${name}” has cells as far down as row ${formatCount(rows)}. Delete the rows you don’t need.`,
  );
}

// A workbook's dates have no time zone, and arrive as UTC.
const textOf = (value) =>
  value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');

function toRows(values, { merges, links }) {
  const rows = values.map((cells, index) => ({ number: index + 1, cells: cells.map(textOf) }));
  const rowsOf = ({ row, lastRow }) => rows.slice(row - 1, lastRow);
  const filled = rows.filter(({ cells }) => cells.some(Boolean));
  for (const merge of merges) {
    const [top, ...below] = rowsOf(merge);
    for (const row of below) row.cells[merge.column] = top.cells[merge.column] ?? '';
  }
  for (const link of links) {
    for (const row of rowsOf(link))
      row.addresses = { ...row.addresses, [link.column]: link.address };
  }
  return filled;
}

export async function readWorkbook(bytes) {
  try {
    const parts = unpack(bytes);
    await giveWay();
    const layouts = describeTabs((path) => (parts[path] ? strFromU8(parts[path]) : ''));
    layouts.forEach(({ extent }, name) => requireCompact(extent, name));
    await giveWay();
    // The reader inflates large parts in a Worker, which phones lack, so it gets them uncompressed.
    const tabs = await readXlsxFile(zipSync(parts, { level: 0 }));
    return tabs.map(({ sheet, data }) => ({
      name: sheet,
      rows: toRows(data ?? [], layouts.get(sheet)),
    }));
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError(UNREADABLE);
  }
}
