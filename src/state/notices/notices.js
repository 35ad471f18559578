import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { NoticeService } from '../../services/supabase/NoticeService';
import { useMember } from '../account/session';
import { loadedNotices, noticeKeys } from './noticeCache';
import { sendReadMarks } from './readMarks';
import { useNoticesRestored } from './storedNotices';

export function useUnreadCount() {
  const memberId = useMember()?.id;
  const restored = useNoticesRestored();
  const { data } = useQuery({
    queryKey: noticeKeys.unread(memberId),
    queryFn: () => sendReadMarks().then(() => NoticeService.countUnread(memberId)),
    enabled: Boolean(memberId) && restored,
  });
  return data ?? 0;
}

/** The copy of an item that a notice on the device holds. */
export function useNoticeItem(memberId, id) {
  const restored = useNoticesRestored();
  return useMemo(() => {
    if (restored) return loadedNotices(memberId).find(({ item }) => item.id === id)?.item;
  }, [restored, memberId, id]);
}
