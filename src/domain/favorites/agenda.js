import { compareItems, compareText, searchError } from '../feed/feed.js';
import { relatedMatcher } from '../feed/related.js';
import { titleMatcher } from '../feed/search.js';
import { closedOn, isOver, leadingDay, timeHeading } from '../item/deadlines.js';
import { hasApplied, isToDo, takesRegistration } from './stages.js';

const NEVER = '9999-12-31';
const AWAITING = 'Awaiting an answer';
const APPLIED_HEADINGS = [AWAITING, 'Coming up', 'Done'];

const startAhead = ({ startDate }, today) => (startDate && startDate >= today ? startDate : null);

/** A registration gets no answer, so it waits only while nobody knows when the thing begins. */
export function awaitsAnswer({ item, stage }, today) {
  if (stage !== 'applied' || (item.endDate && item.endDate < today)) return false;
  return !(takesRegistration(item.category) && item.startDate);
}

function appliedHeading(favorite, today) {
  if (awaitsAnswer(favorite, today)) return AWAITING;
  const { item, stage } = favorite;
  const lastDay = item.endDate ?? item.startDate;
  if (stage !== 'declined' && lastDay && lastDay >= today) return 'Coming up';
  return isOver(item, today) ? null : 'Done';
}

const byStart = (today) => (a, b) =>
  compareText(startAhead(a.item, today) ?? NEVER, startAhead(b.item, today) ?? NEVER) ||
  compareItems(a.item, b.item);

/** Nearest deadline first; of those with none, what starts soonest. */
function sectionsByDeadline(favorites, today) {
  const open = favorites.filter(({ item }) => !isOver(item, today));
  const ordered = [
    ...open.filter(({ item }) => item.deadline).sort((a, b) => compareItems(a.item, b.item)),
    ...open.filter(({ item }) => !item.deadline).sort(byStart(today)),
  ];
  const sections = [];
  ordered.forEach((favorite, index) => {
    const { deadline } = favorite.item;
    if (index === 0 || deadline !== ordered[index - 1].item.deadline) {
      const heading = timeHeading(deadline, today);
      if (heading !== sections.at(-1)?.heading) sections.push({ heading, favorites: [] });
    }
    sections.at(-1).favorites.push(favorite);
  });
  return { sections, closed: favorites.filter(({ item }) => isOver(item, today)) };
}

function sectionsByAnswer(favorites, today) {
  const under = (heading) => favorites.filter((one) => appliedHeading(one, today) === heading);
  const sections = APPLIED_HEADINGS.map((heading) => ({
    heading,
    favorites: under(heading).sort(byStart(today)),
  }));
  return { sections: sections.filter((one) => one.favorites.length > 0), closed: under(null) };
}

/** Which favorites each segment has, how it arranges them, and the day in a row's date block. */
export const SEGMENTS = {
  all: { label: 'All', has: () => true, arrange: sectionsByDeadline, dayOf: leadingDay },
  todo: {
    label: 'To do',
    has: ({ stage }) => isToDo(stage),
    arrange: sectionsByDeadline,
    dayOf: leadingDay,
  },
  applied: {
    label: 'Applied',
    has: ({ stage }) => hasApplied(stage),
    arrange: sectionsByAnswer,
    dayOf: (item, today) => startAhead(item, today) ?? leadingDay(item),
  },
};

function searchFavorites(favorites, search) {
  if (!search) return favorites;
  if (searchError(search)) return [];
  const matchers = [titleMatcher(search), relatedMatcher(search)];
  return favorites.filter(({ item }) => matchers.some((matches) => matches(item)));
}

/** `{ sections: [{ heading, favorites }], closed }`, with the most recently closed first. */
export function buildAgenda(favorites, { segment, search, today }) {
  const { has, arrange } = SEGMENTS[segment];
  const { sections, closed } = arrange(searchFavorites(favorites.filter(has), search), today);
  closed.sort(
    (a, b) =>
      compareText(closedOn(b.item, today), closedOn(a.item, today)) || compareItems(a.item, b.item),
  );
  return { sections, closed };
}
