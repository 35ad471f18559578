import { parseArgs } from 'node:util';
import { CATEGORIES } from '../../../src/domain/categories.js';
import { DATE_ORDERS } from '../../../src/domain/sheets/cells/dateColumns.js';
import { categoryKey } from '../../../src/domain/sheets/columns/categoryWords.js';
import { assignField, FIELDS } from '../../../src/domain/sheets/columns/fields.js';
import { guessChoices, guessTab } from '../../../src/domain/sheets/readSheet.js';
import { toTable } from '../../../src/domain/sheets/table.js';

export const USAGE = `Imports a CSV, TSV or xlsx file as drafts. The same file again adds nothing.

  SUPABASE_SECRET_KEY=… npm run items:import -- FILE [options]

  --dry-run             only read and check the file, with no server
  --json                print one { row, item, problems } for each row
  --category C          for rows that name none: ${CATEGORIES.join(', ')}
  --word WORD=C         the category that one of the sheet's words means (may be repeated)
  --column NAME=FIELD   what a column holds, or "none" (may be repeated)
  --dates ORDER         ${DATE_ORDERS.join(' or ')}, where the sheet leaves it open
  --next-such-day       give a date with no year its next occurrence
  --https               turn http:// links into https://
  --tab NAME            the workbook's tab to read
  --no-header           the first row is an item
  --update              also apply changed rows to the items that they match
  --demo                import into the demo's local Supabase`;

const text = { type: 'string' };
const texts = { type: 'string', multiple: true, default: [] };
const flag = { type: 'boolean', default: false };
const FLAGS = ['dry-run', 'json', 'next-such-day', 'https', 'no-header', 'update', 'demo', 'help'];

export function readOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      ...{ category: text, word: texts, column: texts, dates: text, tab: text },
      ...Object.fromEntries(FLAGS.map((name) => [name, flag])),
    },
  });
  if (!values.help && positionals.length !== 1) throw new Error(`Name one file.\n\n${USAGE}`);
  return { ...values, file: positionals[0] };
}

function oneOf(names, typed, option) {
  const name = names.find((known) => known.toLowerCase() === typed.trim().toLowerCase());
  if (!name) throw new Error(`--${option}: "${typed}" is not one of: ${names.join(', ')}.`);
  return name;
}

function splitPair(pair, option) {
  const sides = /^(.+)=([^=]+)$/.exec(pair);
  if (!sides) throw new Error(`--${option}: "${pair}" needs the form NAME=VALUE.`);
  return sides.slice(1);
}

export function chooseTab(tabs, options) {
  if (!options.tab) return guessTab(tabs);
  const names = tabs.map(({ name }) => name);
  return tabs[names.indexOf(oneOf(names, options.tab, 'tab'))];
}

/** The reader's guesses, with what the options say instead. */
export function choicesFrom(tab, options) {
  const guessed = guessChoices(tab, options['no-header'] ? false : undefined);
  const names = toTable(tab, guessed.layout).columns.map(({ name }) => name);

  function assign(fields, pair) {
    const [name, typed] = splitPair(pair, 'column');
    const field = oneOf([...Object.keys(FIELDS), 'none'], typed, 'column');
    return assignField(
      fields,
      names.indexOf(oneOf(names, name, 'column')),
      FIELDS[field] ? field : null,
    );
  }
  const words = options.word
    .map((pair) => splitPair(pair, 'word'))
    .map(([word, category]) => [categoryKey(word), oneOf(CATEGORIES, category, 'word')]);

  return {
    ...guessed,
    fields: options.column.reduce(assign, guessed.fields),
    categoryWords: Object.fromEntries(words),
    category: options.category && oneOf(CATEGORIES, options.category, 'category'),
    dateOrder: options.dates && oneOf(DATE_ORDERS, options.dates, 'dates'),
    acceptsYears: options['next-such-day'],
    https: options.https,
  };
}
