// A "day" is a YYYY-MM-DD string. Days compare as text and never travel as instants.
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const toDay = (date) => formatISO(date, { representation: 'date' });
export const localMidnight = (day) => parseISO(day);
export const localToday = () => toDay(new Date());
export const shiftDay = (day, days) => toDay(addDays(parseISO(day), days));
// Date reads a bare day as UTC, where all days are equally long.
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
export const daysSinceMonday = (day) => (new Date(day).getUTCDay() + 6) % 7;
// 30 February parses as a day in March, or not at all.
export const isDay = (text) =>
  /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && new Date(text).getUTCDate() === dateOf(text);
export const isInstant = (text) => typeof text === 'string' && Date.parse(text) > 0;

export const yearOf = (day) => day.slice(0, 4);
export const dateOf = (day) => Number(day.slice(8));
export const fullMonthOf = (day) => MONTHS[day.slice(5, 7) - 1];
export const monthOf = (day) => fullMonthOf(day).slice(0, 3);
export const inSameMonth = (a, b) => a.slice(0, 7) === b.slice(0, 7);
const dateAndMonth = (day) => `${dateOf(day)} ${monthOf(day)}`;

export const formatFullDay = (day) => `${dateAndMonth(day)} ${yearOf(day)}`;

/** "17 Jan", with the year only when it is not this one. */
export const formatDay = (day, today) =>
  yearOf(day) === yearOf(today) ? dateAndMonth(day) : formatFullDay(day);

export function formatDayRange(start, end, today) {
  if (start === end) return formatDay(start, today);
  if (yearOf(start) !== yearOf(end)) return `${formatFullDay(start)} – ${formatFullDay(end)}`;
  if (inSameMonth(start, end)) return `${dateOf(start)}–${formatDay(end, today)}`;
  return `${dateAndMonth(start)} – ${formatDay(end, today)}`;
}

/** "today at 09:05", "yesterday at 21:30" or "3 days ago", by the device's clock. */
export function describeMoment(instant, today) {
  const moment = new Date(instant);
  const days = daysBetween(toDay(moment), today);
  if (days > 1) return `${days} days ago`;
  const time = formatISO(moment, { representation: 'time' }).slice(0, 5);
  return `${days === 1 ? 'yesterday' : 'today'} at ${time}`;
}
