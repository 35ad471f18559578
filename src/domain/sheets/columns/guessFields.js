import { ITEM_LIMITS, MAX_LINKS } from '../../item/itemRules.js';
import { isPlainDate } from '../cells/dateCell.js';
import { addressesIn } from '../cells/linkCell.js';
import { isBlank } from '../cells/textCell.js';
import { categoryKey, guessCategory } from './categoryWords.js';
import { meaningOf } from './headings.js';

const SAMPLE_SIZE = 60;
const NO_WORDS = /^([\d\s!-/:-@€£]*|yes|no|true|false)$/i;

const isAddress = (cell) => !/\s/.test(cell) && addressesIn(cell).length > 0;

function profile({ heading }, index, rows) {
  const cells = [];
  for (const row of rows) {
    if (!isBlank(row.cells[index]) && cells.push(row.cells[index]) === SAMPLE_SIZE) break;
  }
  const mean = (measure) =>
    cells.reduce((sum, cell) => sum + measure(cell), 0) / (cells.length || 1);
  return {
    index,
    ...meaningOf(heading),
    isEmpty: cells.length === 0,
    length: mean((cell) => cell.length),
    variety: new Set(cells).size / (cells.length || 1),
    links: mean(isAddress),
    dates: mean(isPlainDate),
    words: mean((cell) => !NO_WORDS.test(cell)),
    categories: mean((cell) => guessCategory(categoryKey(cell)) !== null),
  };
}

const holdsText = (column) =>
  column.isEmpty || (column.words > 0.5 && column.links < 0.5 && column.dates < 0.5);

// Titles differ from row to row, and are longer than a code and shorter than a paragraph.
const likeTitles = ({ variety, length }) =>
  3 * variety + (length >= 10 && length <= ITEM_LIMITS.title.max ? 1 : 0);

const likeDates = ({ dates }) => 3 * (dates - 0.5);

/** The field of each of a table's columns, or null: by its heading, and else by what it holds. */
export function guessFields({ columns, rows }) {
  const sound = rows.filter((row) => !row.fault);
  const profiles = columns.map((column, index) => profile(column, index, sound));
  const fields = columns.map(() => null);
  const free = (test) => profiles.filter((column) => !fields[column.index] && test(column));
  const named = (field) => free((column) => column.field === field);
  const unnamed = (test) => free((column) => column.field === undefined && test(column));
  const takeAll = (field, chosen) => chosen.forEach(({ index }) => (fields[index] = field));

  function takeBest(field, candidates, fit = () => 0) {
    if (fields.includes(field)) return;
    const score = (column) => (column.weight ?? 1) + (column.isEmpty ? -1 : fit(column));
    takeAll(field, candidates.sort((a, b) => score(b) - score(a)).slice(0, 1));
  }

  takeBest('id', named('id'));
  takeBest('rolling', named('rolling'));
  takeBest('title', named('title').filter(holdsText), likeTitles);
  takeBest('title', named('title'));
  takeAll('linkLabel', named('linkLabel'));

  const isNamedLink = (column) => column.field === 'link' && column.weight === 3;
  const links = [
    ...free(isNamedLink),
    ...free((column) => !isNamedLink(column) && column.links > 0.5).filter(
      ({ field, weight }) => field !== null && weight !== 3,
    ),
  ];
  takeAll('link', links.slice(0, MAX_LINKS));

  takeAll(
    'deadline',
    named('deadline').filter(({ weight }) => weight === 3),
  );
  takeBest('deadline', named('deadline'));
  takeBest('startDate', named('startDate'), likeDates);
  takeBest('endDate', named('endDate'), likeDates);
  takeBest('organizer', named('organizer'), ({ words }) => 2 * words);
  takeBest('description', named('description'), ({ length }) => Math.min(length / 100, 1));
  // A "Type" that never names a category is about something else: online, full-time.
  const categories = named('category').filter(
    (column) => column.weight === 3 || column.categories > 0,
  );
  takeBest('category', categories, (column) => 2 * column.categories);

  const texts = () => unnamed((column) => !column.isEmpty && holdsText(column));
  takeBest(
    'category',
    texts().filter((column) => column.categories > 0.8 && column.length < 13),
  );
  const leftmost = (column) => likeTitles(column) - column.index / 2;
  const awards = named('detail').filter((column) => column.index === 0 && column.weight === 2);
  takeBest('title', [...awards, ...texts()], leftmost);

  takeBest(
    'description',
    texts().filter(({ length }) => length >= 40),
    ({ length }) => length,
  );
  // With no heading to go by, a date is a deadline only when it is the sheet's one date.
  const dated = unnamed(({ dates }) => dates > 0.5);
  if (dated.length === 1 && !fields.includes('startDate')) takeBest('deadline', dated);
  takeAll('detail', named('detail'));
  return fields;
}
