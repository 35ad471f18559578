// Alarms are times on a wall clock, `{ day, hour }`, so they mean the same in every time zone.
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { isText, listOf, shaped } from '../shapes.js';

const QUIET_FROM = 22;
const QUIET_UNTIL = 8;
const EASTMOST_OFFSET = 14 * 60;
const NO_RECORD = { set: [], rung: [] };

// A plan counts in whole days, since it handles thousands of them between two frames.
export const toDayNumber = (day) => Date.parse(day) / millisecondsInDay;
export const fromDayNumber = (number) =>
  new Date(number * millisecondsInDay).toISOString().slice(0, 10);

export const momentOf = (date) => ({ time: date.getTime(), utcOffset: -date.getTimezoneOffset() });

const wallTime = ({ time, utcOffset }) => time + utcOffset * millisecondsInMinute;

/**
 * The clock as a plan needs it, from the `record` of what was set and the days that the system
 * still holds. `rung` are the days that have had their alarm. `owedHour` is the hour of today's
 * while it has not rung: Android may be late, and a flight east can skip the hour.
 */
export function readClock(moment, record = NO_RECORD, pendingDays = []) {
  const todayNumber = Math.floor(wallTime(moment) / millisecondsInDay);
  const today = fromDayNumber(todayNumber);
  const eastmost = wallTime({ ...moment, utcOffset: EASTMOST_OFFSET });
  const isPending = ({ day }) => pendingDays.includes(day);
  // One that is gone before its time came anywhere on Earth was lost, and is set again.
  const wasDue = ({ day, hour }) =>
    day <= today || Date.parse(day) + hour * millisecondsInHour <= eastmost;
  const justRung = record.set.filter((alarm) => wasDue(alarm) && !isPending(alarm));
  return {
    today,
    hour: new Date(wallTime(moment)).getUTCHours(),
    // Across the date line, yesterday and tomorrow can come round again.
    rung: [...record.rung, ...justRung.map(({ day }) => day)].filter(
      (day) => Math.abs(toDayNumber(day) - todayNumber) <= 1,
    ),
    owedHour: record.set.find((alarm) => alarm.day === today && isPending(alarm))?.hour,
  };
}

/** What to remember for the next `readClock`, once the phone has taken these alarms. */
export const recordAlarms = (clock, alarms) => ({
  set: alarms.map(({ day, hour }) => ({ day, hour })),
  rung: clock.rung,
});

export const isAlarmRecord = shaped({
  set: listOf(shaped({ day: isText, hour: Number.isInteger })),
  rung: listOf(isText),
});

export const isQuietHour = (hour) => hour >= QUIET_FROM || hour < QUIET_UNTIL;
