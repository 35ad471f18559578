import { readFileSync } from 'node:fs';
import { withoutMarkup } from '../src/domain/item/htmlText.js';
import { cleanItem, validateItem } from '../src/domain/item/itemRules.js';
import { DATE_FIELDS } from '../src/domain/sheets/columns/fields.js';

const TEXT_FIELDS = ['title', 'category', 'description', 'organizer', ...DATE_FIELDS];
const KNOWN_FIELDS = [...TEXT_FIELDS, 'rolling', 'links'];

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isTextOrAbsent = (value) => typeof (value ?? '') === 'string';
const isLink = (link) => isRecord(link) && isTextOrAbsent(link.label) && isTextOrAbsent(link.url);
const contentOf = (row) => cleanItem(withoutMarkup(row));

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

  const [field, message] = Object.entries(validateItem(contentOf(row)))[0] ?? [];
  if (!field) return undefined;
  const format = DATE_FIELDS.includes(field) ? ' (YYYY-MM-DD)' : '';
  // Without the link's position and the count of extra characters, like faults count together.
  return `${field.replace(/\.\d+/, '')}: ${message.replace(/ \(.*\)$/, '')}${format}`;
}

/** A JSON list's entries as `{ number, item, problems }`, with notes on how it was read. */
export function readJsonListings(file) {
  const entries = readRows(file);
  const fields = new Set(entries.filter(isRecord).flatMap(Object.keys));
  const ignored = [...fields].filter((field) => !KNOWN_FIELDS.includes(field));
  return {
    rows: entries.map((entry, index) => {
      const reason = reasonToSkip(entry);
      return { number: index + 1, item: reason ? null : contentOf(entry), problems: [reason] };
    }),
    notes: ignored.length > 0 ? [`Ignored fields: ${ignored.join(', ')}`] : [],
  };
}
