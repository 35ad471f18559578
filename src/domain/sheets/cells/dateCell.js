import { strict } from 'chrono-node/en';
import { shiftDay } from '../../dates.js';
import { foldText } from '../../feed/search.js';
import { withEnglishMonths } from './monthNames.js';

const LONGEST_CELL = 1000;
const ISO_DAY = /^(\d{4})-?(\d\d)-?(\d\d)$/;
// A spreadsheet's count of days, from 1982 to 2064, which shows when a cell loses its format.
const DAY_COUNT = /^[345]\d{4}([.,]\d+)?$/;
const DAY_ZERO = '1899-12-30';

const TIME =
  /(t|\b)\d\d?:\d\d(:\d\d([.,]\d+)?)?( ?[ap]\.?m\b\.?)?(z\b| ?(utc|gmt)?[+-]\d\d?(:?\d\d)?\b(?![-/.]))?|\b\d\d?(\.\d\d)? ?([ap]\.?m\b\.?|noon|midnight)/g;
const YEAR_FIRST = /\b(\d{4})(?:[-/年년]|\.) ?(\d\d?)(?:[-/月월]|\.) ?(\d\d?)(?!\d)[日일]?/g;
const YEAR_LAST = /\b(\d\d?) ?([-/.]) ?(\d\d?) ?\2 ?(\d{4}|\d\d)\b/g;
const SHORT_YEAR = /'(?=\d\d\b)/g;
const DAYS_OF_ONE_MONTH = /^(\d\d?)\.? ?- ?(\d\d?)([./]\d\d?[./]\d{4})/;
const NO_YEAR = /\b(\d\d?)[/.](\d\d?)\b/g;
const MONTH_NAME = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/i;
const ROLLING =
  /\b(rolling|ongoing|continuous(ly)?|year.round|all year|any ?time|until filled|always open|no deadline)\b/;
const NOT_ROLLING = /\b(not|non|no).rolling/;
const WITH_ROLLING = /\b(a|are|open|accepted|admissions?|applications?|apply)\b/g;
// Beside a time, or bare at the end, "est" is a zone.
const DOUBT = /\?|^~|^(?!.*(\d:\d|\d ?[ap]\.?m|noon|midnight)).*\best\b./;
const OPENING = /\bfrom\b/;
const CLOSING = /\b(by|to|until|due|deadline|closes?)\b/;
// Words that add nothing to a date.
const FILLER =
  /\b(at|by|on|to|of|the|from|until|due|deadline|closes?|basis|local|time|noon|midnight|aoe|utc|gmt|[ecmp][sd]?t|[ce]es?t|[bij]st|eastern|central|pacific|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)\b|г\.|[\s!-/:-@[-`{-~]/g;

const partsOf = (year, month, day) => ({ year: +year, month: +month, day: +day });
const isFiller = (text) => text.replace(FILLER, '') === '';
const fullYear = (digits) => Number(digits.padStart(4, '20'));

function spellOut(folded) {
  const text = folded.replace(TIME, ' ').replace(SHORT_YEAR, '20');
  return withEnglishMonths(text.replace(DAYS_OF_ONE_MONTH, '$1$3 - $2$3'));
}

function partsFromChrono(known) {
  const year = known.isCertain('year') ? known.get('year') : undefined;
  return { year, month: known.get('month'), day: known.get('day') };
}

/**
 * The dates that a cell mentions, in its order. Each is `{ year, month, day }`, or `{ year, pair }`
 * for two numbers that its column must put in order; the year can be missing. `opensRange` marks
 * the first of "9–11 March", `opens` and `closes` a cell that says "from" or "until", and
 * `saysMore` one with other words or a doubt.
 */
export function readDateCell(cell) {
  const plain = ISO_DAY.exec(DAY_COUNT.test(cell) ? shiftDay(DAY_ZERO, parseInt(cell, 10)) : cell);
  if (plain) return { mentions: [partsOf(...plain.slice(1))], rolling: false, saysMore: false };
  if (cell.length > LONGEST_CELL) return { mentions: [], rolling: false, saysMore: true };

  const folded = foldText(cell);
  const text = spellOut(folded);
  const found = [];
  let rest = text;
  function take(at, length, ...dates) {
    found.push(...dates.map((date) => ({ date, from: at, to: at + length })));
    rest = rest.slice(0, at) + '|'.repeat(length) + rest.slice(at + length);
  }
  const takeAll = (matches, toDate) =>
    matches.forEach((match) => take(match.index, match[0].length, toDate(...match.slice(1))));

  takeAll([...rest.matchAll(YEAR_FIRST)], partsOf);
  takeAll([...rest.matchAll(YEAR_LAST)], (a, _, b, year) => ({
    year: fullYear(year),
    pair: [+a, +b],
  }));
  // Among words or other dates, 24/7 and 17.30 are no days.
  if (found.length === 0 && isFiller(rest.replace(NO_YEAR, ''))) {
    takeAll([...rest.matchAll(NO_YEAR)], (a, b) => ({ pair: [+a, +b] }));
  }
  // Chrono would take any numbers that are left for month first.
  const spelled = /\d/.test(rest) && MONTH_NAME.test(rest) ? strict.parse(rest) : [];
  for (const { index, text: words, start, end } of spelled) {
    // Chrono also reads "in 3 days", from the day of the import.
    if (!start.isCertain('day') || /\b(days?|weeks?|months?|years?|hours?)\b/.test(words)) continue;
    take(index, words.length, ...[start, end].filter(Boolean).map(partsFromChrono));
  }

  found.sort((a, b) => a.from - b.from);
  const joins = (first, next) =>
    next?.from === first.from ||
    (next && /^\s*(-|~|to|until|through)\s*$/.test(text.slice(first.to, next.from)));
  const rolling = ROLLING.test(rest) && !NOT_ROLLING.test(rest);
  const words = rolling
    ? rest.replace(new RegExp(ROLLING, 'g'), '').replace(WITH_ROLLING, '')
    : rest;
  return {
    mentions: found.map((first, index) => ({
      ...first.date,
      opensRange: joins(first, found[index + 1]),
    })),
    rolling,
    opens: OPENING.test(words),
    closes: CLOSING.test(words),
    saysMore: !isFiller(words) || DOUBT.test(folded),
  };
}

/** Whether a cell is a date whatever its heading. By themselves, 2.5 and 50000 are numbers. */
export function isPlainDate(cell) {
  if (cell.length > 60 || !/\d/.test(cell) || /^\d+([.,]\d+)?$/.test(cell)) return false;
  const { mentions, saysMore } = readDateCell(cell);
  return !saysMore && mentions.some(({ year, pair }) => year || !pair);
}
