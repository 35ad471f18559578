import { isRenewable } from '../../domain/notices/noticeKinds';
import { withAllRead, withOneRead } from '../../domain/notices/readMarks';
import { ServiceError } from '../../services/supabase/connection/errors';
import { NoticeService } from '../../services/supabase/NoticeService';
import { currentMemberId } from '../account/session';
import { queryClient } from '../app/queryClient';
import { sendChanges, submit, waitingReads } from '../outbox/accountData';
import { changeEntries, entriesAt, loadedNotices, noticeKeys, reloadNotices } from './noticeCache';
import { restoreNoticeLists } from './storedNotices';

/** Every load waits for this, so that no reply shows an opened notice as unread. */
export async function sendReadMarks() {
  if (waitingReads().length === 0) return;
  await sendChanges();
  if (waitingReads().length > 0) throw new ServiceError('offline');
}

function showMark(memberId, changeEntry, changeCount) {
  const readAt = new Date().toISOString();
  queryClient.setQueryData(noticeKeys.unread(memberId), changeCount);
  changeEntries(memberId, (entry) => changeEntry(entry, readAt));
}

// A load under way may have read the notices before this mark, so it starts again.
async function queueMark(memberId, id, mark) {
  submit({ kind: 'read', id, value: mark });
  await queryClient.cancelQueries({ queryKey: noticeKeys.all(memberId) });
  reloadNotices();
}

/** `createdAt` is the version that was seen: if the notice is renewed meanwhile, it stays unread. */
export function markRead({ opportunityId, kind, createdAt }) {
  const memberId = currentMemberId();
  const shown = loadedNotices(memberId).find(
    (notice) => notice.opportunityId === opportunityId && notice.kind === kind && !notice.readAt,
  );
  if (shown) {
    showMark(
      memberId,
      (entry, readAt) => withOneRead(entry, shown, readAt),
      (count) => count && count - 1,
    );
  }
  queueMark(memberId, `${opportunityId}/${kind}`, { opportunityId, kind, upTo: createdAt });
}

/** A push names no version. Offline, Detail may show an old one, so a renewable notice stays unread. */
export async function markPushRead({ opportunityId, kind }) {
  const memberId = currentMemberId();
  const target = { opportunityId, kind };
  await restoreNoticeLists();
  if (!memberId || currentMemberId() !== memberId) return;
  if (!isRenewable(kind)) return markRead(target);
  const createdAt = await NoticeService.loadCreatedAt(memberId, target).catch(() => null);
  if (createdAt && currentMemberId() === memberId) markRead({ ...target, createdAt });
}

/** Covers the newest notice shown and all before it, but none that has come since. */
export function markAllRead() {
  const memberId = currentMemberId();
  const [newest] = entriesAt(noticeKeys.list(memberId));
  showMark(memberId, withAllRead, 0);
  queueMark(memberId, 'all', { upTo: newest.createdAt });
}
