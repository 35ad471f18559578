import { requireWithin, SheetError } from '../limits.js';
import { readDelimited } from './delimited.js';
import { readWorkbook } from './workbook.js';

const NOT_UTF8 =
  'This file is not UTF-8 text or an .xlsx workbook. In your spreadsheet, choose Save As, then “CSV UTF-8” or “Excel Workbook”.';
const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4];

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SheetError(NOT_UTF8);
  }
}

function filledOnly(tabs) {
  const filled = tabs.filter((tab) => tab.rows.length > 0);
  if (filled.length === 0) throw new SheetError('This sheet is empty.');
  return filled;
}

/** Pasted cells, or a text file's contents, as the one tab that `openFile` would give. */
export async function openText(text) {
  requireWithin('bytes', text.length);
  if (text.includes('\0')) throw new SheetError(NOT_UTF8);
  return filledOnly([{ name: '', rows: await readDelimited(text) }]);
}

/**
 * A file's tabs, as `{ name, rows }`, without the empty rows. A row is `{ number, cells }`, with
 * the number that a spreadsheet shows. In a workbook it can have `addresses`: what cells link to.
 */
export async function openFile(bytes) {
  requireWithin('bytes', bytes.length);
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return isWorkbook ? filledOnly(await readWorkbook(bytes)) : openText(decode(bytes));
}
