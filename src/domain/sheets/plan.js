import { cleanItem, validateItem } from '../item/itemRules.js';
import { describeLacks, draftLacks } from '../item/readiness.js';
import { tellsSavers } from '../notices/changeNotices.js';
import { plural } from '../text.js';
import { inBatches, mapInTurns } from './batches.js';
import { quote } from './cells/textCell.js';
import { applyRow, changesBetween } from './updates.js';

const identityOf = ({ id, item: { title, organizer }, firstLinks }) => ({
  id,
  title,
  organizer,
  firstLinks,
});

/**
 * Gives a function that finds each row's `{ item, savers, alike }` through `ask(identities)`. It asks
 * about a row once, however often the editor's choices have the sheet read again.
 */
export function createMatcher(ask) {
  const known = new Map();
  return async (rows, onProgress) => {
    const keys = rows.map((row) => row.item && JSON.stringify(identityOf(row)));
    const batches = inBatches(keys.filter((key) => key && !known.has(key)));
    for (const [done, batch] of batches.entries()) {
      onProgress?.(done / batches.length);
      const matches = await ask(batch.map((key) => JSON.parse(key)));
      batch.forEach((key, index) => known.set(key, matches[index]));
    }
    return keys.map((key) => known.get(key));
  };
}

export const skipped = ({ number, item, title = item?.title }, reason) => ({
  number,
  title,
  action: 'skip',
  item: null,
  problems: [reason],
});
const messagesOf = (row) => row.notes.flatMap(({ message }) => message ?? []);

function planDraft(row, alike, today) {
  const { number, id, firstLinks, item, says, sharesLinkWith } = row;
  if (!item.category) {
    const word = says.categoryWord && `: ${quote(says.categoryWord)} is not one of Foothold’s`;
    return { ...skipped(row, `Needs a category${word}`), uncategorized: item };
  }
  const twin = alike ? quote(alike) : sharesLinkWith && `row ${sharesLinkWith}`;
  const lacks = draftLacks(item, today);
  const problems = [
    ...messagesOf(row),
    twin && `Likely a duplicate: it has the same link as ${twin}`,
    lacks.length > 0 && describeLacks(lacks),
  ].filter(Boolean);
  return { number, action: 'add', item, problems, id, firstLinks, isReady: problems.length === 0 };
}

function planUpdate(row, { item: stored, savers }, today) {
  const before = cleanItem(stored);
  const item = applyRow(before, row);
  const changes = changesBetween(before, item);
  const planned = { number: row.number, item, stored, problems: messagesOf(row) };
  if (changes.length === 0) return { ...planned, action: 'same' };
  const [error] = Object.values(validateItem(item));
  if (error) return skipped(row, `Can’t update ${quote(stored.title)}. ${error}`);
  return {
    ...planned,
    action: 'update',
    changes,
    told: tellsSavers(stored, item, today) ? savers : 0,
  };
}

/**
 * What an import would do with each row: `{ number, action, item, problems }`, where the action is
 * add, update, same or skip. With no `matches`, as in a dry run, every sound row is new.
 */
export function planRows(rows, { matches = [], today }) {
  const rowOfItem = new Map();
  return mapInTurns(rows, (row, index) => {
    if (row.fault) return skipped(row, row.fault);
    const match = matches[index];
    if (!match?.item) return planDraft(row, match?.alike, today);
    const earlier = rowOfItem.get(match.item.id);
    if (earlier) return skipped(row, `Is the same item as row ${earlier}`);
    rowOfItem.set(match.item.id, row.number);
    return planUpdate(row, match, today);
  });
}

/** Who hears of an update. */
export const describeTold = ({ told }) =>
  told > 0 ? `${plural(told, 'member')} who saved it will be told` : 'Nobody will be told';
