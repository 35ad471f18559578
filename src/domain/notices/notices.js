import { daysBetween, formatDay, toDay } from '../dates.js';

const RECENT_DAYS = ['Today', 'Yesterday'];

/** Notices, newest first, with a heading row before each of the device's days. */
export function withDayHeadings(notices, today) {
  let previousDay;
  return notices.flatMap((notice) => {
    const day = toDay(new Date(notice.createdAt));
    if (day === previousDay) return [notice];
    previousDay = day;
    const heading = RECENT_DAYS[daysBetween(day, today)] ?? formatDay(day, today);
    return [{ id: day, heading }, notice];
  });
}
