import { daysBetween, formatDay, formatDayRange } from '../dates.js';
import { plural } from '../text.js';

const BADGE_DAYS = 14;
const URGENT_DAYS = 3;

/** How long an item still takes applications; null without a deadline, after it, or archived. */
export function countdown({ deadline, status }, today) {
  if (!deadline || deadline < today || status === 'archived') return null;
  const days = daysBetween(today, deadline);
  return {
    days,
    label: days === 0 ? 'closes today' : `closes in ${plural(days, 'day')}`,
    soon: days <= BADGE_DAYS,
    urgent: days <= URGENT_DAYS,
  };
}

/** The day an item closed, or null while it is open. A start date alone never closes it. */
export function closedOn({ deadline, endDate }, today) {
  const lastDay = deadline ?? endDate;
  return lastDay && lastDay < today ? lastDay : null;
}

export function needsArchiving({ status, deadline, endDate, startDate }, today) {
  return status === 'published' && (deadline ?? endDate ?? startDate) < today;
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
