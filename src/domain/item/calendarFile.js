import ical from 'ical-generator';
import { shiftDay } from '../dates.js';

// SEQUENCE is a 32-bit number, so it counts the seconds since a recent day.
const SEQUENCE_START = Date.UTC(2026, 0, 1);

const sequenceOf = ({ updatedAt }) =>
  Math.max(0, Math.floor((Date.parse(updatedAt) - SEQUENCE_START) / 1000));

// The library writes all-day dates in UTC, and counts an alarm in seconds before the start.
const toEvent = ({ item, kind, title, notes, firstDay, lastDay, alarmMinutes }) => ({
  // With the same id and a higher sequence, a second import moves the entry instead of doubling it.
  id: `foothold-${item.id}-${kind}`,
  sequence: sequenceOf(item),
  allDay: true,
  start: new Date(firstDay),
  end: new Date(shiftDay(lastDay, 1)),
  summary: title,
  description: notes,
  alarms: alarmMinutes === null ? [] : [{ type: 'display', trigger: -alarmMinutes * 60 }],
});

/** The text of an .ics file. */
export function calendarFile(entries) {
  const calendar = ical({
    prodId: { company: 'Foothold', product: 'Foothold' },
    events: entries.map(toEvent),
  });
  // Left alone, an alarm on the day itself would count from the day's end.
  for (const alarm of calendar.events().flatMap((event) => event.alarms()))
    alarm.relatesTo('START');
  // RFC 5545 ends the last line too.
  return `${calendar}\r\n`;
}
