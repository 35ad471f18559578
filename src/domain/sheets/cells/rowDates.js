import { formatFullDay, isDay, monthOf } from '../../dates.js';
import { FIELDS } from '../columns/fields.js';
import { nextSuchDay } from './dateColumns.js';
import { quote } from './textCell.js';

const NAMES_A_TIME =
  /[\d\u0660-\u0669\u06f0-\u06f9]|\b(jan|feb|march|apr|may\b(?! [a-z])|june|july|aug|sept|oct|nov|decem|spring|summer|fall|autumn|winter|closed|cancel|expired|passed)/i;

const spell = ({ day, month }) => `${day} ${monthOf(`2000-${String(month).padStart(2, '0')}`)}`;
const isRange = ({ dates }) => dates.length === 2 && dates[0].opensRange;
const namesOtherEnd = (cell) => (cell.field === 'startDate' ? cell.closes : cell.opens);
const isPlain = (cell) =>
  !cell.saysMore && (isRange(cell) || (cell.dates.length === 1 && !namesOtherEnd(cell)));
const isRolling = (cell) => cell.rolling && cell.dates.length === 0 && !cell.unsure;
const earliestAhead = (days, today) => days.filter((day) => day >= today).sort()[0];
const latest = (days) => [...days].sort().at(-1);

/**
 * A row's `dates` and the `notes` on them, from its filled date cells by field. `lines` are the
 * cells that say more than those dates do, for the description.
 */
export function readDates(cells, { today, acceptsYears }) {
  const notes = [];
  const note = (kind, message, example) => notes.push({ kind, message, example });
  const lines = new Set();
  const keepWords = (cell) => lines.add(`${cell.label}: ${cell.text}`);

  function leaveOut(cell, kind, reason, extra) {
    note(kind, `${cell.label} ${quote(cell.text)} ${reason}`, extra);
    keepWords(cell);
    return [];
  }

  function daysOf(cell, from = today) {
    const question = cell.readings && { text: cell.text, readings: cell.readings.map(spell) };
    if (cell.unsure) {
      return leaveOut(
        cell,
        'order',
        `could be ${question.readings.join(' or ')}: is the day or the month first?`,
        question,
      );
    }
    if (question) note('order', null, question);
    if (cell.dates.length === 0) {
      if (cell.rolling && cell.saysMore) keepWords(cell);
      if (cell.rolling || !NAMES_A_TIME.test(cell.text)) return [];
      return leaveOut(cell, 'look', 'is left out: it names no real day');
    }
    if (cell.dates.every(({ on }) => on)) return cell.dates.map(({ on }) => on);

    const first = nextSuchDay(cell.dates[0], from);
    const days = cell.dates.map((date) => nextSuchDay(date, isRange(cell) ? first : from));
    if (!days.every(isDay)) return leaveOut(cell, 'look', 'has no year');
    const offer = { text: cell.text, day: first };
    if (!acceptsYears)
      return leaveOut(cell, 'year', `has no year. The next is ${formatFullDay(first)}`, offer);
    note('year', null, offer);
    return days;
  }

  function choose(field, dated, day) {
    const agree = dated.every((cell) => isPlain(cell) && cell.days.includes(day));
    if (agree) return day ?? null;
    const telling = dated.filter((cell) => !isPlain(cell) || !cell.days.includes(day));
    telling.forEach(keepWords);
    const name = FIELDS[field].label.toLowerCase();
    note(
      'look',
      `Check the ${name}, ${formatFullDay(day)}: the sheet says ${quote(telling[0].text)}`,
    );
    return day;
  }

  const datedCells = (field, from) =>
    cells[field]
      .map((cell) => ({ ...cell, days: daysOf(cell, from) }))
      .filter(({ days }) => days.length > 0);
  const closingDays = ({ days, dates }) =>
    days.filter((_, index) => !dates[index].opensRange || index === days.length - 1);
  const openingDays = ({ days, dates }) => days.filter((_, index) => !dates[index - 1]?.opensRange);

  const due = datedCells('deadline');
  const deadline = choose(
    'deadline',
    due,
    // A column of bare dates is the keeper's own pick from a column of prose.
    earliestAhead(due.filter(isPlain).flatMap(closingDays), today) ??
      earliestAhead(due.flatMap(closingDays), today) ??
      latest(due.flatMap(closingDays)),
  );

  const starts = datedCells('startDate', deadline ?? today);
  const openings = starts.flatMap(openingDays);
  const startDate = choose('startDate', starts, earliestAhead(openings, today) ?? latest(openings));

  const ends = datedCells('endDate', startDate ?? today);
  let endDate =
    choose('endDate', ends, latest(ends.flatMap(closingDays))) ??
    starts.find(isRange)?.days[1] ??
    null;
  if (startDate && endDate && endDate < startDate) {
    leaveOut(ends[0] ?? starts[0], 'look', 'ends before the start, so the end is left out');
    endDate = null;
  }

  const standing = cells.deadline.filter(isRolling);
  const rolling = !deadline && (cells.rolling || standing.length > 0);
  const hedged = standing.find((cell) => cell.saysMore);
  if (rolling && hedged)
    note('look', `Check that it is rolling: the sheet says ${quote(hedged.text)}`);
  return { dates: { deadline, startDate, endDate, rolling }, lines: [...lines], notes };
}
