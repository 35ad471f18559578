import { hasApplied, takesRegistration } from '../favorites/stages.js';
import { fromDayNumber, toDayNumber } from './clock.js';

/** iOS keeps no more pending notifications than this. */
export const MAX_ALARMS = 64;

/** How many days before a deadline a member can be reminded. */
export const LEAD_DAYS = [14, 7, 1, 0];

const START_LEAD_DAYS = [1];

export const wantsAlarms = ({ pushEnabled, deadlineReminders }) => pushEnabled && deadlineReminders;

/** The dates of a favorite that ring, each with the days ahead on which it does. */
function datesToRing({ item, stage }, alarmDays) {
  if (item.status !== 'published' || stage === 'declined') return [];
  const dates = [];
  if (item.deadline && !hasApplied(stage))
    dates.push({ about: 'deadline', date: item.deadline, leads: alarmDays });
  if (item.startDate && takesRegistration(item.category))
    dates.push({ about: 'start', date: item.startDate, leads: START_LEAD_DAYS });
  return dates;
}

function remindersByDay(favorites, alarmDays, canRingOn) {
  const byDay = new Map();
  for (const favorite of favorites) {
    for (const { about, date, leads } of datesToRing(favorite, alarmDays)) {
      const dateNumber = toDayNumber(date);
      for (const lead of leads) {
        const day = dateNumber - lead;
        if (!canRingOn(day)) continue;
        if (!byDay.has(day)) byDay.set(day, []);
        byDay.get(day).push({ item: favorite.item, about, lead });
      }
    }
  }
  return byDay;
}

/**
 * The alarms that the phone should hold, nearest first and at most one a day. Each is
 * `{ day, hour, overdue, reminders: [{ item, about, lead }] }`, and an overdue one rings at once.
 */
export function planAlarms({ favorites, settings, clock }) {
  if (!wantsAlarms(settings)) return [];

  const { alarmDays, alarmHour } = settings;
  const today = toDayNumber(clock.today);
  const hourToday = alarmHour > clock.hour ? alarmHour : clock.owedHour;
  const firstDay = hourToday === undefined ? today + 1 : today;
  const rung = clock.rung.map(toDayNumber);
  const canRingOn = (day) => day >= firstDay && !rung.includes(day);

  return [...remindersByDay(favorites, alarmDays, canRingOn)]
    .sort(([a], [b]) => a - b)
    .slice(0, MAX_ALARMS)
    .map(([day, reminders]) => ({
      day: fromDayNumber(day),
      hour: day === today ? hourToday : alarmHour,
      overdue: day === today && hourToday <= clock.hour,
      reminders,
    }));
}
