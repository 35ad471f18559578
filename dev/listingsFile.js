import { readFileSync } from 'node:fs';
import { shiftDay } from '../src/domain/dates.js';
import { cleanItem, validateItem } from '../src/domain/item/itemRules.js';
import { plural } from '../src/domain/text.js';
import { stableId } from './stableId.js';

const DATE_FIELDS = ['startDate', 'endDate', 'deadline'];
const TEXT_FIELDS = ['title', 'category', 'description', 'organizer', ...DATE_FIELDS];
const KNOWN_FIELDS = [...TEXT_FIELDS, 'links'];

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isTextOrAbsent = (value) => typeof (value ?? '') === 'string';
const isLink = (link) => isRecord(link) && isTextOrAbsent(link.label) && isTextOrAbsent(link.url);

function readRows(file) {
  let rows;
  try {
    rows = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
  } catch (cause) {
    throw new Error(`Cannot read ${file} as JSON in UTF-8`, { cause });
  }
  if (!Array.isArray(rows)) throw new Error(`${file} must hold a JSON list of items.`);
  return rows;
}

function reasonToSkip(row) {
  if (!isRecord(row)) return 'Not an object';
  const notText = TEXT_FIELDS.find((field) => !isTextOrAbsent(row[field]));
  if (notText) return `${notText}: Must be text`;
  const links = row.links ?? [];
  if (!Array.isArray(links) || !links.every(isLink))
    return 'links: Must be a list of { label, url }';

  const [field, message] = Object.entries(validateItem(cleanItem(row)))[0] ?? [];
  if (!field) return undefined;
  const format = DATE_FIELDS.includes(field) ? ' (YYYY-MM-DD)' : '';
  // Without the link's position and the count of extra characters, like faults count together.
  return `${field.replace(/\.\d+/, '')}: ${message.replace(/ \(.*\)$/, '')}${format}`;
}

function toItem(content, id, shiftDays) {
  const missing = Object.keys(validateItem(content, { publishing: true }));
  const isComplete = missing.length === 0 && content.links.length > 0;
  const item = { ...content, id, status: isComplete ? 'published' : 'draft' };
  for (const field of DATE_FIELDS) item[field] &&= shiftDay(item[field], shiftDays);
  return item;
}

/** Sorts a file's rows into Items (published or draft) and the numbers of skipped rows, by reason. */
export function readListings(file, shiftDays = 0) {
  const rows = readRows(file);
  const items = new Map();
  const skipped = {};
  const skip = (reason, index) => (skipped[reason] ??= []).push(index + 1);

  rows.forEach((row, index) => {
    const reason = reasonToSkip(row);
    if (reason) return skip(reason, index);
    const content = cleanItem(row);
    const id = stableId(JSON.stringify(content));
    if (items.has(id)) return skip('Repeats an earlier row', index);
    return items.set(id, toItem(content, id, shiftDays));
  });

  const fields = new Set(rows.filter(isRecord).flatMap(Object.keys));
  const ignoredFields = [...fields].filter((field) => !KNOWN_FIELDS.includes(field));
  return { items: [...items.values()], skipped, ignoredFields };
}

export function describeListings({ items, skipped, ignoredFields }) {
  const published = items.filter(({ status }) => status === 'published').length;
  const drafts = plural(items.length - published, 'draft');
  const reasons = Object.entries(skipped)
    .sort(([, a], [, b]) => b.length - a.length)
    .map(
      ([reason, rows]) => `${String(rows.length).padStart(6)}  ${reason} (first: row ${rows[0]})`,
    );
  return [
    `${published} published, ${drafts}, ${Object.values(skipped).flat().length} skipped`,
    ...reasons,
    ...(ignoredFields.length > 0 ? [`Ignored fields: ${ignoredFields.join(', ')}`] : []),
  ].join('\n');
}
