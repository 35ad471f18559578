// What the form asks before it does something that the editor may not mean.
import { formatFullDay } from '../../../domain/dates';
import { aYearOn, datesAYearOn, NO_DATES } from '../../../domain/editor/copyDates';
import { plural } from '../../../domain/text';
import { ask } from '../../app/question';

const MOVES = {
  published: {
    title: 'This item is already live',
    message:
      'It was published while this form was open. Nothing was saved: Save changes will now change what members see.',
  },
  archived: {
    title: 'This item has been archived',
    message: 'It left the feed while this form was open. Nothing was saved.',
  },
};

const CLASHES = {
  conflict: {
    title: 'Another editor changed this item',
    message: 'Nothing was saved. Choose whose version to keep.',
    choices: [
      { label: 'Load their version', value: 'theirs', kind: 'tinted' },
      { label: 'Overwrite with mine', value: 'mine', kind: 'danger' },
    ],
  },
  gone: {
    title: 'Another editor deleted this item',
    message: 'Nothing was saved. You can keep your text as a new draft.',
    choices: [{ label: 'Save as a new draft', value: 'mine' }],
  },
};

/** For a save that wrote nothing. Gives 'mine', 'theirs' or undefined. */
export const askAboutClash = ({ outcome, item }) =>
  ask({
    choices: [],
    cancelLabel: 'Keep editing',
    ...(outcome === 'moved' ? MOVES[item.status] : CLASHES[outcome]),
  });

/** Gives `{ original, copy }`, which say where the edits go. */
export const askWhichKeepsEdits = () =>
  ask({
    title: 'Which should keep your edits?',
    message: 'You have changes that aren’t saved yet.',
    choices: [
      { label: 'Both', value: { original: true, copy: true } },
      { label: 'Only the original', value: { original: true }, kind: 'tinted' },
      { label: 'Only the copy', value: { copy: true }, kind: 'tinted' },
    ],
  });

export function askCopyDates(item) {
  const day = item.deadline ?? item.startDate ?? item.endDate;
  if (!day) return NO_DATES;
  return ask({
    title: 'Move the dates a year on?',
    message: `In the copy, ${formatFullDay(day)} would become ${formatFullDay(aYearOn(day))}.`,
    choices: [
      { label: 'Move dates a year on', value: datesAYearOn(item) },
      { label: 'Leave dates empty', value: NO_DATES, kind: 'tinted' },
    ],
  });
}

/** Gives 'delete', 'archive' or undefined. */
export function askToDelete({ savers, status }) {
  const loss =
    savers > 0
      ? `${plural(savers, 'member')} saved it. It leaves their favorites, and their notes on it go too.`
      : 'No member has saved it.';
  return ask({
    title: 'Delete this opportunity?',
    message: `${loss} This can’t be undone.`,
    choices: [
      status === 'published' && { label: 'Archive instead', value: 'archive', kind: 'tinted' },
      { label: 'Delete', value: 'delete', kind: 'danger' },
    ].filter(Boolean),
  });
}
