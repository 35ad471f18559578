import { FIELDS } from '../../../src/domain/sheets/columns/fields.js';
import { describeTold } from '../../../src/domain/sheets/plan.js';
import { describeHeader } from '../../../src/domain/sheets/table.js';
import { cleanLine, formatCount, listInWords, plural } from '../../../src/domain/text.js';

const listing = (title, entries) => entries.length > 0 && `${title}: ${entries.join(', ')}`;

/** How the sheet was read, in lines. */
export function describeReading({ table, categoryWords }, choices) {
  const columns = table.columns.map(({ name }, index) => ({ name, field: choices.fields[index] }));
  const used = columns.filter(({ field }) => field);
  const unused = columns.filter(({ field }) => !field);
  const rest = choices.category ?? 'none';
  return [
    describeHeader(table),
    listing(
      'Columns',
      used.map(({ name, field }) => `${name} → ${FIELDS[field].label}`),
    ),
    listing(
      'Columns left out',
      unused.map(({ name }) => name),
    ),
    listing(
      'Categories',
      categoryWords.map(({ word, category }) => `${word} → ${category ?? rest}`),
    ),
  ].filter(Boolean);
}

/** The options that would answer the sheet's open questions, in lines. */
export function describeQuestions({ rows, questions }, choices, otherTabs) {
  return [
    listing(
      'Tabs not read (see --tab)',
      otherTabs.map(({ name }) => cleanLine(name)),
    ),
    rows.some(({ item }) => item && !item.category) && 'Some rows need --category or --word.',
    questions.order && !choices.dateOrder && 'Some dates need --dates day-first or month-first.',
    questions.year && !choices.acceptsYears && 'Dates with no year need --next-such-day.',
    questions.http && !choices.https && 'Links that start with http:// need --https.',
  ].filter(Boolean);
}

/** A planned row as the command prints it. */
export function toResult(row, { update }) {
  const problems = [...row.problems];
  if (row.action === 'update' && !update) {
    const changed = listInWords(row.changes.map(({ label }) => label.toLowerCase()));
    problems.push(`--update would change its item's ${changed}. ${describeTold(row)}`);
  }
  return { row: row.number, item: row.item, problems };
}

export const describeProblems = (results) =>
  results.flatMap(({ row, item, problems }) =>
    problems.map((problem) => `Row ${row} (${item?.title ?? 'left out'}): ${problem}`),
  );

export function describeCounts(rows, options) {
  const count = (action) => rows.filter((row) => row.action === action).length;
  const ready = rows.filter(({ isReady }) => isReady).length;
  const drafts = `${plural(count('add'), 'draft')} ${options['dry-run'] ? 'to import' : 'imported'}`;
  const stored = [
    `${formatCount(count('update'))} ${options.update ? 'updated' : 'changed and not applied'}`,
    `${formatCount(count('same'))} already there`,
  ];
  return `${plural(rows.length, 'row')}: ${[
    `${drafts} (${formatCount(ready)} ready to publish)`,
    ...(options['dry-run'] ? [] : stored),
    `${formatCount(count('skip'))} left out`,
  ].join(', ')}.`;
}
