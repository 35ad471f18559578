import {
  daysBetween,
  daysSinceMonday,
  formatDay,
  formatDayRange,
  fullMonthOf,
  inSameMonth,
  yearOf,
} from '../dates.js';
import { plural } from '../text.js';

const BADGE_DAYS = 14;

function urgencyOf(days) {
  if (days <= 1) return 'now';
  if (days <= 7) return 'week';
  return days <= BADGE_DAYS ? 'fortnight' : null;
}

/** How long an item still takes applications; null without a deadline, after it, or archived. */
export function countdown({ deadline, status }, today) {
  if (!deadline || deadline < today || status === 'archived') return null;
  const days = daysBetween(today, deadline);
  return {
    days,
    label: days === 0 ? 'closes today' : `closes in ${plural(days, 'day')}`,
    urgency: urgencyOf(days),
  };
}

/** The day an item closed, or null while it is open. A start date alone never closes it. */
export function closedOn({ deadline, endDate }, today) {
  const lastDay = deadline ?? endDate;
  return lastDay && lastDay < today ? lastDay : null;
}

export const isOver = (item, today) => closedOn(item, today) !== null;

export const needsArchiving = (item, today) => item.status === 'published' && isOver(item, today);

/** The day in an item's date block; null for a rolling item, and for a draft without dates. */
export const leadingDay = ({ deadline, rolling, startDate, endDate }) =>
  rolling ? null : (deadline ?? startDate ?? endDate);

/** The heading over a day that is today or later. Weeks begin on Monday. */
export function timeHeading(day, today) {
  if (!day) return 'No deadline';
  const days = daysBetween(today, day);
  if (days === 0) return 'Today';
  const weeks = Math.floor((daysSinceMonday(today) + days) / 7);
  if (weeks === 0) return 'This week';
  if (weeks === 1) return 'Next week';
  if (inSameMonth(day, today)) return `Later in ${fullMonthOf(day)}`;
  return yearOf(day) === yearOf(today) ? fullMonthOf(day) : `${fullMonthOf(day)} ${yearOf(day)}`;
}

export function describeDeadline({ deadline, status }, today) {
  if (!deadline) return null;
  const ahead = status === 'archived' ? 'Deadline' : 'Apply by';
  return `${deadline < today ? 'Closed' : ahead} ${formatDay(deadline, today)}`;
}

export function describeDates({ startDate, endDate }, today) {
  if (startDate && endDate) return formatDayRange(startDate, endDate, today);
  if (startDate)
    return `${startDate < today ? 'Started' : 'Starts'} ${formatDay(startDate, today)}`;
  return endDate ? `Until ${formatDay(endDate, today)}` : null;
}
