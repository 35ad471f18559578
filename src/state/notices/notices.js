import { useQuery } from '@tanstack/react-query';
import { NoticeService } from '../../services/supabase/NoticeService';
import { queryClient, reload } from '../app/queryClient';
import { currentMemberId, resumingAfterSignIn, useMember } from '../account/session';
import { oneAtATime } from '../app/oneAtATime';
import { usePagedQuery } from '../app/usePagedQuery';

// Notices opened but not yet marked on the server. Each load sends these first,
// so a reply never shows an opened notice as unread.
const unsentReads = (memberId) => ['unsentReads', memberId];
const inOrder = oneAtATime();

const sendReads = (memberId) =>
  inOrder(async () => {
    const next = () => queryClient.getQueryData(unsentReads(memberId))?.[0];
    while (next()) {
      await NoticeService.markRead(memberId, next()).catch((error) => {
        if (error.kind !== 'invalid') throw error;
      });
      queryClient.setQueryData(unsentReads(memberId), (reads) => reads?.slice(1));
    }
  });

export const useNotices = (memberId) =>
  usePagedQuery(['notices', memberId], (before) =>
    sendReads(memberId).then(() => NoticeService.loadPage(memberId, before)),
  );

export function useUnreadCount() {
  const memberId = useMember()?.id;
  const { data } = useQuery({
    queryKey: ['unread', memberId],
    queryFn: () => sendReads(memberId).then(() => NoticeService.countUnread(memberId)),
    enabled: Boolean(memberId),
  });
  return data ?? 0;
}

export const reloadNotices = () => reload('notices', 'unread');

const loadedNotices = (memberId) =>
  queryClient.getQueryData(['notices', memberId])?.pages.flat() ?? [];

export const findNoticeItem = (memberId, id) =>
  loadedNotices(memberId).find((notice) => notice.item?.id === id)?.item;

function showAsRead(memberId, matches, countAfter) {
  const readAt = new Date().toISOString();
  const mark = (notice) => (matches(notice) ? { ...notice, readAt } : notice);
  queryClient.setQueryData(['unread', memberId], countAfter);
  queryClient.setQueryData(
    ['notices', memberId],
    (data) => data && { ...data, pages: data.pages.map((page) => page.map(mark)) },
  );
  // Also replaces a load under way, which may have read the notices before this.
  reloadNotices();
}

export function markRead({ opportunityId, kind }) {
  const memberId = currentMemberId();
  if (!memberId) return;
  const matches = (notice) =>
    !notice.readAt && notice.opportunityId === opportunityId && notice.kind === kind;
  const opened = loadedNotices(memberId).filter(matches).length;
  queryClient.setQueryData(unsentReads(memberId), (reads = []) => [
    ...reads,
    { opportunityId, kind },
  ]);
  showAsRead(memberId, matches, (count = 0) => Math.max(0, count - opened));
}

export async function markAllRead() {
  const memberId = currentMemberId();
  await resumingAfterSignIn(memberId, () => NoticeService.markAllRead(memberId));
  showAsRead(memberId, (notice) => !notice.readAt, 0);
}
