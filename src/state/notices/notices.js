import { useQuery } from '@tanstack/react-query';
import { NoticeService } from '../../services/supabase/NoticeService';
import { useMember } from '../account/session';
import { loadedNotices, noticeKeys } from './noticeCache';
import { sendReadMarks } from './readMarks';

export function useUnreadCount() {
  const memberId = useMember()?.id;
  const { data } = useQuery({
    queryKey: noticeKeys.unread(memberId),
    queryFn: () => sendReadMarks().then(() => NoticeService.countUnread(memberId)),
    enabled: Boolean(memberId),
  });
  return data ?? 0;
}

export const findNoticeItem = (memberId, id) =>
  loadedNotices(memberId).find((notice) => notice.item.id === id)?.item;
