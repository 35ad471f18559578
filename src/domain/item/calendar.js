import ical from 'ical-generator';
import { shiftDay } from '../dates.js';

const ALARM_SECONDS_BEFORE = 3 * 24 * 60 * 60;

// The library writes all-day dates in UTC.
const utcMidnight = (day) => new Date(`${day}T00:00:00Z`);

function allDayEvent(item, part, firstDay, lastDay) {
  const links = item.links.map(({ label, url }) => `${label}: ${url}`).join('\n');
  return {
    // A stable id makes a second import update the entry instead of doubling it.
    id: `foothold-${item.id}-${part}`,
    allDay: true,
    start: utcMidnight(firstDay),
    end: utcMidnight(shiftDay(lastDay, 1)),
    summary: item.title,
    description: [item.organizer, item.description, links].filter(Boolean).join('\n\n'),
  };
}

const deadlineEvent = (item) => ({
  ...allDayEvent(item, 'deadline', item.deadline, item.deadline),
  summary: `Deadline: ${item.title}`,
  alarms: [{ type: 'display', trigger: ALARM_SECONDS_BEFORE }],
});

const toFile = (events) =>
  ical({ prodId: { company: 'Foothold', product: 'Foothold' }, events }).toString();

export function itemCalendar(item) {
  const firstDay = item.startDate ?? item.endDate;
  return toFile(
    [
      item.deadline && deadlineEvent(item),
      firstDay && allDayEvent(item, 'dates', firstDay, item.endDate ?? firstDay),
    ].filter(Boolean),
  );
}

export const deadlinesCalendar = (items) => toFile(items.map(deadlineEvent));
