import { localToday, shiftDay } from '../src/domain/dates.js';
import { validateItem } from '../src/domain/item/itemRules.js';
import { DATE_FIELDS } from '../src/domain/sheets/columns/fields.js';
import { plural } from '../src/domain/text.js';
import { readJsonListings } from './jsonListings.js';
import { readSheetListings } from './sheetListings.js';
import { stableId } from './stableId.js';

const REPEAT = 'Repeats an earlier row';

const idOf = ({ rolling, ...content }) => stableId(JSON.stringify(content));

const isComplete = (item) =>
  item.links.length > 0 && Object.keys(validateItem(item, { publishing: true })).length === 0;

function toItem(content, shiftDays) {
  const dated = {
    ...content,
    rolling: content.rolling || DATE_FIELDS.every((field) => !content[field]),
  };
  const item = isComplete(dated)
    ? { ...dated, status: 'published' }
    : { ...content, status: 'draft' };
  for (const field of DATE_FIELDS) item[field] &&= shiftDay(item[field], shiftDays);
  return { ...item, id: idOf(content) };
}

/** Sorts a file's rows into Items (published or draft) and the numbers of skipped rows, by reason. */
export async function readListings(file, shiftDays = 0) {
  const { rows, notes } = /\.json$/i.test(file)
    ? readJsonListings(file)
    : await readSheetListings(file, shiftDay(localToday(), -shiftDays));
  const items = new Map();
  const skipped = {};

  for (const { number, item: content, problems } of rows) {
    const item = content && toItem(content, shiftDays);
    if (item && !items.has(item.id)) items.set(item.id, item);
    else
      (skipped[item ? REPEAT : problems[0].replace(/^Repeats row.*/, REPEAT)] ??= []).push(number);
  }
  return { items: [...items.values()], skipped, notes };
}

export function describeListings({ items, skipped, notes }) {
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
    ...notes,
  ].join('\n');
}
