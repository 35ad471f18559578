import { daysBetween, formatDay } from '../dates.js';
import { hasApplied, stageLabel } from '../favorites/stages.js';
import { isOver } from '../item/deadlines.js';
import { planAlarms } from './plan.js';
import { formatHour, LEAD_LABELS } from './wording.js';

const SWITCHED_ON = { pushEnabled: true, deadlineReminders: true };

function whyNothingIsDue({ item, stage }, { alarmDays }, today) {
  if (item.status !== 'published') return 'It was withdrawn.';
  if (hasApplied(stage)) return `You marked it “${stageLabel(stage, item.category)}”.`;
  if (isOver(item, today)) return item.deadline ? 'It has closed.' : 'It has ended.';
  if (!item.deadline) return 'It has no deadline.';
  if (alarmDays.length === 0) return 'No reminder days are chosen in Profile.';
  return item.deadline === today ? 'It closes today.' : 'Your reminder times for it have passed.';
}

function describeTime({ day, hour }, today) {
  const name = ['today', 'tomorrow'][daysBetween(today, day)] ?? `on ${formatDay(day, today)}`;
  return `${name} at ${formatHour(hour)}`;
}

function describeLead({ about, lead }) {
  if (lead === 0) return LEAD_LABELS[0];
  return `${LEAD_LABELS[lead]} it ${about === 'start' ? 'starts' : 'closes'}`;
}

/**
 * When a favorite would next ring if nothing stood in the way, as `{ day, when, lead }` with the
 * last two in words. Otherwise `{ reason }`.
 */
export function findNextReminder(favorite, settings, clock) {
  const alarm = planAlarms({
    favorites: [favorite],
    settings: { ...settings, ...SWITCHED_ON },
    clock,
  }).find(({ overdue }) => !overdue);
  if (!alarm) return { reason: whyNothingIsDue(favorite, settings, clock.today) };
  return {
    day: alarm.day,
    when: describeTime(alarm, clock.today),
    lead: describeLead(alarm.reminders[0]),
  };
}
