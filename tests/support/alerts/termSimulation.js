// A student's term, hour by hour. The app's own rules set the alarms; the phone, and what should
// have rung, are worked out here without them.
import { readClock, recordAlarms } from '../../../src/domain/alarms/clock.js';
import { planAlarms } from '../../../src/domain/alarms/plan.js';
import { DAYS, HAPPENINGS, newStudent, offsetAt, TERM_HOURS, TERM_START } from './termWorld.js';

const HOURS_BETWEEN_HAPPENINGS = 48;

// Looking up a global is slow under Jest.
const { floor } = Math;

const named = ({ item, about, lead }) => `${item.id} ${about} ${lead}`;

/** What a day's alarm must hold, by what the phone knows. */
function dueOn(day, { favorites, settings }) {
  if (!settings.pushEnabled || !settings.deadlineReminders) return [];
  const due = [];
  for (const { item, stage } of favorites) {
    if (item.status === 'archived' || stage === 'declined') continue;
    const lead = item.closes - day;
    if ((stage === 'saved' || stage === 'applying') && settings.alarmDays.includes(lead))
      due.push({ item, about: 'deadline', lead });
    if ((item.category === 'event' || item.category === 'course') && item.starts === day + 1)
      due.push({ item, about: 'start', lead: 1 });
  }
  return due;
}

/** Adds what happened to `tally`, and gives a line for each broken promise. */
export function liveTerm(seed, tally) {
  const student = newStudent(seed);
  const rungDays = new Set();
  const faults = [];
  let pending = [];
  let record, moment, day, hour;
  // A day whose hour had passed when the app last ran. A flight west does not make it owed again.
  let spentDay;

  const hourHasCome = () => hour >= student.settings.alarmHour;
  const hasSomethingDue = () => dueOn(day, student).length > 0;
  const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);
  const fault = (what) => faults.push(`Student ${seed}, ${DAYS[day]}: ${what}`);

  function lookAtClock(termHour, minute) {
    const minutes = (termHour + student.clockError) * 60 + minute;
    const utcOffset = offsetAt(student.zone, termHour);
    moment = { time: TERM_START + minutes * 60_000, utcOffset };
    day = floor((minutes + utcOffset) / 1440);
    hour = floor((minutes + utcOffset) / 60) % 24;
  }

  function ring(alarm) {
    pending = pending.filter((other) => other !== alarm);
    const said = alarm.reminders.map(named).sort().join();
    const due = dueOn(day, student).map(named).sort().join();
    if (!said || said !== due) fault(`rang for "${said}" in place of "${due}"`);
    if (rungDays.has(day)) fault('a second alarm');
    rungDays.add(day);
    count(alarm.overdue ? 'overdue alarm' : 'alarm');
  }

  function ringIfDue() {
    const alarm = pending.find((set) => set.hour === hour && set.day === DAYS[day]);
    if (alarm) ring(alarm);
  }

  function runApp() {
    const pendingDays = pending.map((alarm) => alarm.day);
    const clock = readClock(moment, record, pendingDays);
    pending = planAlarms({ favorites: student.favorites, settings: student.settings, clock });
    record = recordAlarms(clock, pending);
    if (pending[0]?.overdue) ring(pending[0]);
    spentDay = hourHasCome() ? day : day - 1;
  }

  /** Gives whether the app ran and found that the day's chosen hour had been skipped. */
  function happen(termHour) {
    const before = { hour, hadCome: hourHasCome() };
    const name = student.random.pick(HAPPENINGS.names);
    const appRuns = HAPPENINGS.of[name](student, day);
    count(name);
    lookAtClock(termHour, 5);
    if (appRuns) runApp();
    return appRuns && !before.hadCome && hour > before.hour;
  }

  for (let termHour = 48; termHour < TERM_HOURS; termHour += 1) {
    lookAtClock(termHour, 0);
    let owed = hour === student.settings.alarmHour && day !== spentDay;
    if (!student.ringsLate) ringIfDue();
    if (student.random.between(1, HOURS_BETWEEN_HAPPENINGS) === 1) {
      const before = { day, hadSomethingDue: hasSomethingDue() };
      const skipped = happen(termHour);
      owed = (owed || skipped) && before.hadSomethingDue && day === before.day && hourHasCome();
    }
    if (student.ringsLate) ringIfDue();
    if (owed && !rungDays.has(day) && hasSomethingDue()) fault('no alarm');
  }
  return faults;
}
