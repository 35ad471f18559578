// An entry of the list is a notice, or a fold: one row for `count` new items that came together.
import { daysBetween, formatDay, toDay } from '../dates.js';

const RECENT_DAYS = ['Today', 'Yesterday'];

export const isFold = (entry) => entry.count !== undefined;

// A notice loses its item when the device learns that the item is gone.
const isShown = (entry) => isFold(entry) || entry.item !== null;

const dayOf = (entry) => toDay(new Date(entry.createdAt));

const noticeRow = (notice) => ({ id: notice.id, type: 'notice', notice });

function rowsOf(entry, opened) {
  const { id } = entry;
  if (!isFold(entry)) return [noticeRow(entry)];
  const open = opened.id === id;
  const row = { id: `fold/${id}`, type: 'fold', fold: entry, open };
  if (!open) return [row];
  const contents = opened.notices
    .filter(isShown)
    .map((notice) => ({ ...noticeRow(notice), inFold: true }));
  const rest = opened.complete ? [] : [{ id: `rest/${id}`, type: 'rest', failed: opened.failed }];
  return [row, ...contents, ...rest];
}

/**
 * The rows to draw: a heading for each of the device's days, then that day's entries as one group.
 * `opened` is `{ id, notices, complete, failed }`, for the fold whose notices show under it.
 */
export function noticeRows(entries, opened, today) {
  const shown = entries.filter(isShown);
  const rows = shown.flatMap((entry, index) => {
    const day = dayOf(entry);
    if (index > 0 && dayOf(shown[index - 1]) === day) return rowsOf(entry, opened);
    const heading = RECENT_DAYS[daysBetween(day, today)] ?? formatDay(day, today);
    return [{ id: day, heading }, ...rowsOf(entry, opened)];
  });
  const isEdge = (index) => !rows[index]?.type;
  return rows.map((row, index) => ({ ...row, first: isEdge(index - 1), last: isEdge(index + 1) }));
}
