import { formatCount } from '../text.js';

const MEGABYTES = 10;
export const SHEET_LIMITS = { rows: 10_000, columns: 200, tabs: 200, bytes: MEGABYTES * 2 ** 20 };
export const LIMITS_IN_WORDS = `${formatCount(SHEET_LIMITS.rows)} rows and ${MEGABYTES} MB`;

/** A file that cannot be imported at all. The message says what to do about it. */
export class SheetError extends Error {
  name = 'SheetError';
}

const OVER_LIMIT = {
  rows: `This sheet has more than ${formatCount(SHEET_LIMITS.rows)} rows. Split it, and import each part.`,
  columns: `This sheet has more than ${SHEET_LIMITS.columns} columns. Delete those you don’t need.`,
  tabs: `This workbook has more than ${SHEET_LIMITS.tabs} tabs. Save the one you need as CSV UTF-8.`,
  bytes: `This file is larger than ${MEGABYTES} MB. Split it, and import each part.`,
};

export function requireWithin(limit, size, message = OVER_LIMIT[limit]) {
  if (size > SHEET_LIMITS[limit]) throw new SheetError(message);
}

export const requireUnpackedWithin = (size) =>
  requireWithin(
    'bytes',
    size,
    `This workbook is larger than ${MEGABYTES} MB unpacked. Save the sheet as CSV UTF-8, or split it.`,
  );
