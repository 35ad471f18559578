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

/** The agenda in one line: "3 close this week, 1 not started". */
export function describeWeek(favorites, today) {
  const sunday = shiftDay(today, 6 - daysSinceMonday(today));
  const due = favorites.filter((favorite) => isDue(favorite, today));
  const weeks = { 'this week': sunday, 'next week': shiftDay(sunday, 7) };
  for (const [week, lastDay] of Object.entries(weeks)) {
    const closing = due.filter(({ item }) => item.deadline <= lastDay);
    const unstarted = closing.filter((favorite) => !isStarted(favorite)).length;
    const line = `${plural(closing.length, 'closes', 'close')} ${week}`;
    if (closing.length > 0) return unstarted > 0 ? `${line}, ${unstarted} not started` : line;
  }
  const awaiting = favorites.filter((favorite) => awaitsAnswer(favorite, today)).length;
  const line = 'Nothing due this week';
  return awaiting > 0 ? `${line}, ${plural(awaiting, 'awaits', 'await')} an answer` : line;
}
