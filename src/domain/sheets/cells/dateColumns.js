import { isDay } from '../../dates.js';
import { readDateCell } from './dateCell.js';
import { isBlank, oncePerText } from './textCell.js';

export const DATE_ORDERS = ['day-first', 'month-first'];
const [DAY_FIRST, MONTH_FIRST] = DATE_ORDERS;
const LEAP_YEAR = 2000;

const twoDigits = (number) => String(number).padStart(2, '0');
const dayIn = (year, { month, day }) => `${year}-${twoDigits(month)}-${twoDigits(day)}`;
const yearOf = (day) => Number(day.slice(0, 4));

/** The first day with this month and date, on or after `from`. */
export function nextSuchDay(date, from) {
  const sameYear = dayIn(yearOf(from), date);
  return sameYear >= from ? sameYear : dayIn(yearOf(from) + 1, date);
}

function lastSuchDay(date, until) {
  const sameYear = dayIn(yearOf(until), date);
  return sameYear <= until ? sameYear : dayIn(yearOf(until) - 1, date);
}

function provenOrder([first, second]) {
  if (first > 12 === second > 12) return undefined;
  return first > 12 ? DAY_FIRST : MONTH_FIRST;
}

const isAmbiguous = ([first, second]) => first !== second && first <= 12 && second <= 12;

function inOrder(mention, order) {
  if (!mention.pair) return mention;
  const [first, second] = mention.pair;
  const dayFirst = (provenOrder(mention.pair) ?? order) === DAY_FIRST;
  return { ...mention, day: dayFirst ? first : second, month: dayFirst ? second : first };
}

// In "30 December to 2 January 2027", one date lends the other its year.
function dayOf(date, index, dates) {
  if (date.year) return dayIn(date.year, date);
  const later = dates.slice(index).find(({ year }) => year);
  if (later) return lastSuchDay(date, dayOf(later));
  const earlier = dates.findLast(({ year }) => year);
  return earlier && nextSuchDay(date, dayOf(earlier));
}

function settle({ mentions, ...cell }, order) {
  const unsure = !order && mentions.find(({ pair }) => pair && isAmbiguous(pair));
  if (unsure) return { ...cell, dates: [], unsure };
  const dates = mentions
    .map((mention) => inOrder(mention, order))
    .map((date, index, all) => ({ ...date, on: dayOf(date, index, all) }));
  const real = dates.filter((date) => isDay(date.on ?? dayIn(LEAP_YEAR, date)));
  return { ...cell, dates: real, saysMore: cell.saysMore || real.length < dates.length };
}

/** Gathers a sheet's date cells, so that 04.08.2027 is read as the dates around it are written. */
export function createDateColumns() {
  const parse = oncePerText(readDateCell);
  const ordersByColumn = new Map();
  const noteOrder = (column, order) =>
    ordersByColumn.set(column, (ordersByColumn.get(column) ?? new Set()).add(order));

  function sheetOrder(column) {
    const orders =
      ordersByColumn.get(column) ??
      new Set([...ordersByColumn.values()].flatMap((set) => [...set]));
    return orders.size === 1 ? [...orders][0] : undefined;
  }

  return {
    learnHeading(column, heading) {
      if (/\bdd\W?mm\b/i.test(heading)) noteOrder(column, DAY_FIRST);
      if (/(^|[^y].)\bmm\W?dd\b/i.test(heading)) noteOrder(column, MONTH_FIRST);
    },

    learn(column, text) {
      for (const { pair } of isBlank(text) ? [] : parse(text).mentions) {
        const order = pair && provenOrder(pair);
        if (order) noteOrder(column, order);
      }
    },

    /**
     * Once all cells are learned, gives one as `{ dates, rolling, saysMore }`, where a date's `on` is
     * its day, if it has a year. A cell whose order the sheet leaves open has `readings`, one for
     * each order, and no dates until there is a `chosenOrder`.
     */
    read(column, text, chosenOrder) {
      const cell = settle(parse(text), sheetOrder(column));
      if (!cell.unsure) return cell;
      const readings = DATE_ORDERS.map((order) => inOrder(cell.unsure, order));
      return { ...settle(parse(text), chosenOrder), readings };
    },
  };
}
