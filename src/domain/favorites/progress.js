import { daysSinceMonday, shiftDay } from '../dates.js';
import { describeDates } from '../item/deadlines.js';
import { plural } from '../text.js';
import { awaitsAnswer } from './agenda.js';
import { isToDo } from './stages.js';

export const countDone = (steps) => steps.filter(({ done }) => done).length;

/** "2 of 5 steps"; null without a checklist. */
export const describeSteps = (steps) =>
  steps?.length ? `${countDone(steps)} of ${plural(steps.length, 'step')}` : null;

/** Whether the member still has this favorite's deadline to meet. */
export const isDue = ({ item, stage }, today) =>
  item.status === 'published' && item.deadline >= today && isToDo(stage);

/** Once there is no deadline to meet, the start is the date that matters. */
export const describeStart = (favorite, today) =>
  isDue(favorite, today) || favorite.stage === 'declined'
    ? null
    : describeDates({ startDate: favorite.item.startDate }, today);

const isStarted = ({ stage, steps }) => stage !== 'saved' || steps?.some(({ done }) => done);

const closingIn = (week, due) => `${plural(due.length, 'closes', 'close')} ${week}`;

function notStarted(due) {
  const count = due.filter((favorite) => !isStarted(favorite)).length;
  return count > 0 && `${count} not started`;
}

function weekFacts(favorites, today) {
  const sunday = shiftDay(today, 6 - daysSinceMonday(today));
  const nextSunday = shiftDay(sunday, 7);
  const due = favorites.filter((one) => isDue(one, today) && one.item.deadline <= nextSunday);
  const now = due.filter(({ item }) => item.deadline <= sunday);
  const later = due.length - now.length;
  if (now.length > 0) {
    return [closingIn('this week', now), notStarted(now) || (later > 0 && `${later} next week`)];
  }
  if (later > 0) return [closingIn('next week', due), notStarted(due)];
  const awaiting = favorites.filter((favorite) => awaitsAnswer(favorite, today)).length;
  return [
    'Nothing due this week',
    awaiting > 0 && `${plural(awaiting, 'awaits', 'await')} an answer`,
  ];
}

/** The agenda in one line: "3 close this week, 1 not started". */
export const describeWeek = (favorites, today) =>
  weekFacts(favorites, today).filter(Boolean).join(', ');
