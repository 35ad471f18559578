import { isOver } from '../item/deadlines.js';
import { describeLacks } from '../item/readiness.js';
import { formatCount, plural } from '../text.js';

const members = (count) => plural(count, 'member');
const nobodyTold = (them) => `No member has saved ${them}, so nobody is told.`;

function describeArchiving({ savers, saversOfOpen }, them) {
  if (savers === 0) return nobodyTold(them);
  const told =
    saversOfOpen > 0
      ? `${plural(saversOfOpen, 'is', 'are')} told that an open item was withdrawn.`
      : 'Nobody is told.';
  return `${members(savers)} who saved ${them} will still find ${them} in Favorites. ${told}`;
}

export const BULK_ACTIONS = {
  publish: {
    verb: 'Publish',
    doing: 'Publishing',
    done: 'Published',
    describe: ({ subscribers }) => `${members(subscribers)} will be notified.`,
  },
  archive: {
    verb: 'Archive',
    doing: 'Archiving',
    done: 'Archived',
    describe: describeArchiving,
  },
  restore: {
    verb: 'Restore',
    doing: 'Restoring',
    done: 'Restored',
    describe: ({ savers }, them) =>
      savers > 0
        ? `${members(savers)} saved ${them}, and will be told only if a date has moved.`
        : nobodyTold(them),
  },
  delete: {
    verb: 'Delete',
    doing: 'Deleting',
    done: 'Deleted',
    describe: (audience, them) => `No member has saved ${them}. This can’t be undone.`,
  },
};

function reasonToSkip(item, { action, listedAs, today }) {
  const { status, savers } = item;
  if (status !== listedAs) return `It is ${status} now`;
  if (action === 'delete') return savers > 0 && `Saved by ${members(savers)}`;
  if (action !== 'publish') return undefined;
  // The server waits for the last time zone. As in the form, what is over here does not go.
  const lacks = isOver(item, today) ? [...new Set([...item.lacks, 'over'])] : item.lacks;
  return lacks.length > 0 && describeLacks(lacks);
}

/**
 * Splits reviewed items, each with its `savers`, into the `ids` that go, and the `skipped`.
 * `asked` is `{ action, listedAs, today }`, where `listedAs` is the status that the editor saw.
 */
export function splitForAction(items, asked) {
  const judged = items.map((item) => ({ ...item, reason: reasonToSkip(item, asked) }));
  return {
    ids: judged.filter(({ reason }) => !reason).map(({ id }) => id),
    skipped: judged.filter(({ reason }) => reason),
  };
}

export function describeReview({ action, ids, skipped, audience }) {
  const { verb, describe } = BULK_ACTIONS[action];
  if (ids.length === 0) {
    const message = skipped.length === 0 ? 'The list has changed meanwhile.' : undefined;
    return { title: `Nothing to ${verb.toLowerCase()}`, message };
  }
  return {
    title: `${verb} ${plural(ids.length, 'item')}?`,
    message: describe(audience, ids.length === 1 ? 'it' : 'them'),
  };
}

/** What came of a change to `total` items, of which the server confirmed `count`. */
export function describeOutcome(action, { count, total, error }) {
  const { done } = BULK_ACTIONS[action];
  if (count === total) return `${done} ${plural(total, 'item')}`;
  if (error && count === 0) return error.message;
  const why = error?.message ?? 'The rest had changed meanwhile.';
  return `${done} ${formatCount(count)} of ${plural(total, 'item')}. ${why}`;
}
