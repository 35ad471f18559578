import { setHours } from 'date-fns/setHours';
import { localMidnight, shiftDay, toDay } from '../dates.js';

const ALARM_HOUR = 9;
const ALARM_DAYS_BEFORE = [3, 1, 0];

/** Minutes from the deadline's midnight to the earliest alarm that is still ahead, or null. */
function alarmOffset(deadline, now) {
  const days = ALARM_DAYS_BEFORE.find(
    (before) => setHours(localMidnight(shiftDay(deadline, -before)), ALARM_HOUR) > now,
  );
  return days === undefined ? null : (ALARM_HOUR - 24 * days) * 60;
}

function allDayEntry(item, kind, firstDay, lastDay) {
  const links = item.links?.map(({ label, url }) => `${label}: ${url}`).join('\n');
  return {
    item,
    kind,
    firstDay,
    lastDay,
    title: item.title,
    notes: [item.organizer, item.description, links].filter(Boolean).join('\n\n'),
    alarmMinutes: null,
  };
}

export const deadlineEntry = (item, now) => ({
  ...allDayEntry(item, 'deadline', item.deadline, item.deadline),
  title: `Deadline: ${item.title}`,
  alarmMinutes: alarmOffset(item.deadline, now),
});

/** What an item puts in a calendar: its deadline and its dates, unless they have passed. */
export function calendarEntries(item, now) {
  const firstDay = item.startDate ?? item.endDate;
  return [
    item.deadline && deadlineEntry(item, now),
    firstDay && allDayEntry(item, 'dates', firstDay, item.endDate ?? firstDay),
  ].filter((entry) => entry && entry.lastDay >= toDay(now));
}

export const hasDayAhead = ({ deadline, startDate, endDate }, today) =>
  [deadline, startDate, endDate].some((day) => day && day >= today);
