import { mapInTurns } from './batches.js';
import { createDateColumns } from './cells/dateColumns.js';
import { listCategoryWords } from './columns/categoryWords.js';
import { columnsOf, DATE_FIELDS } from './columns/fields.js';
import { guessFields } from './columns/guessFields.js';
import { countNamedFields } from './columns/headings.js';
import { createRowReader } from './readRow.js';
import { createRepeatCheck } from './repeats.js';
import { findStart, toTable } from './table.js';

/** The first tab that looks like a list: a workbook can open on a page of instructions. */
export const guessTab = (tabs) =>
  tabs.find(
    (tab) => tab.rows.length > 1 && countNamedFields(tab.rows[findStart(tab).start].cells) > 1,
  ) ?? tabs[0];

/** How a tab is read until the editor chooses otherwise. */
export function guessChoices(tab, hasHeader) {
  const layout = findStart(tab, hasHeader);
  return {
    layout,
    fields: guessFields(toTable(tab, layout)),
    // The editor's own categories for the sheet's words, by key, and the category of the rest.
    categoryWords: {},
    category: null,
    dateOrder: null,
    acceptsYears: false,
    https: false,
  };
}

// Each is asked once for the sheet, and stays in sight once it is answered.
function questionsIn(rows) {
  const questions = {};
  for (const kind of ['category', 'order', 'year', 'http']) {
    const notes = rows.map((row) => row.notes?.find((note) => note.kind === kind)).filter(Boolean);
    if (notes.length > 0) questions[kind] = { count: notes.length, ...notes[0].example };
  }
  return questions;
}

/** Reads every row of a tab, with no server: `{ table, rows, categoryWords, questions }`. */
export async function readSheet(tab, choices, { today, onProgress }) {
  const table = toTable(tab, choices.layout);
  const sound = table.rows.filter((row) => !row.fault);

  const dateColumns = createDateColumns();
  const dated = DATE_FIELDS.flatMap((field) => columnsOf(choices.fields, field));
  dated.forEach((column) => dateColumns.learnHeading(column, table.columns[column].heading));
  const learnDates = ({ cells }) =>
    dated.forEach((column) => dateColumns.learn(column, cells[column]));
  await mapInTurns(sound, learnDates, () => onProgress?.(0));

  const categoryColumn = choices.fields.indexOf('category');
  const categoryCells = sound.map(({ cells }) => cells[categoryColumn] ?? '');
  const categoryWords = listCategoryWords(categoryCells, choices.categoryWords);

  const readRow = createRowReader({ ...table, choices, dateColumns, categoryWords, today });
  const checkRepeat = createRepeatCheck();
  const rows = await mapInTurns(table.rows, (row) => checkRepeat(readRow(row)), onProgress);
  return { table, rows, categoryWords, questions: questionsIn(rows) };
}
