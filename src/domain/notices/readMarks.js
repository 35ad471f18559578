// How a mark changes the device's copy of the list, before the server has it.
import { isFold } from './noticeList.js';

// The server writes every time in one format and zone, so they compare as text.
const holds = (fold, { kind, createdAt }) =>
  kind === fold.kind && fold.foldedSince <= createdAt && createdAt <= fold.createdAt;

/** The entry once `notice`, unread until now, has been opened. */
export function withOneRead(entry, notice, readAt) {
  if (!isFold(entry)) return entry.id === notice.id ? { ...entry, readAt } : entry;
  return holds(entry, notice) ? { ...entry, unread: Math.max(0, entry.unread - 1) } : entry;
}

export const withAllRead = (entry, readAt) =>
  isFold(entry) ? { ...entry, unread: 0 } : { ...entry, readAt: entry.readAt ?? readAt };
