import { formatDay } from '../dates.js';
import { describeDates } from './deadlines.js';

/** The words beside a date block that shows `day`, so that a start is never read as a deadline. */
export function otherDates(item, day, today) {
  const { deadline, rolling, startDate, endDate } = item;
  if (deadline && day !== deadline) return `Closes ${formatDay(deadline, today)}`;
  if (rolling && day) return 'Rolling deadline';
  const dates = describeDates(item, today);
  if (!startDate || !endDate) return dates;
  return `${startDate === endDate ? 'On' : 'Runs'} ${dates}`;
}
