import { useCallback, useEffect, useMemo, useState } from 'react';
import { isFold, noticeRows } from '../../domain/notices/noticeList';
import { NoticeService } from '../../services/supabase/NoticeService';
import { useToday } from '../app/device';
import { usePagedQuery } from '../app/usePagedQuery';
import { noticeKeys, reloadNotices } from './noticeCache';
import { sendReadMarks } from './readMarks';
import { restoreNoticeLists, useNoticesRestored } from './storedNotices';

function useEntries(memberId) {
  useEffect(() => {
    restoreNoticeLists();
  }, [memberId]);

  async function loadPage(last) {
    await sendReadMarks();
    return NoticeService.loadPage(memberId, last);
  }
  return usePagedQuery(noticeKeys.list(memberId), loadPage, { enabled: useNoticesRestored() });
}

const useFoldContents = (memberId, fold) =>
  usePagedQuery(noticeKeys.fold(memberId, fold?.id ?? null), async (last) => {
    if (!fold) return [];
    await sendReadMarks();
    return NoticeService.loadFoldPage(memberId, fold, last);
  });

/** The member's notices as ListView's `list`. One fold is open at a time, and pages as it is read. */
export function useNoticeList(memberId) {
  const today = useToday();
  const [openId, setOpenId] = useState(null);
  const toggleFold = useCallback(({ id }) => setOpenId((open) => (open === id ? null : id)), []);

  const entries = useEntries(memberId);
  const fold = entries.rows.find((entry) => entry.id === openId && isFold(entry));
  const contents = useFoldContents(memberId, fold);
  const failed = contents.failed || contents.moreFailed;
  const complete =
    contents.rows.length >= fold?.count || (contents.loaded && !contents.hasMore && !failed);

  const rows = useMemo(
    () => noticeRows(entries.rows, { id: openId, notices: contents.rows, complete, failed }, today),
    [entries.rows, openId, contents.rows, complete, failed, today],
  );

  function noteLastSeen(index) {
    const foldIndex = rows.findIndex((row) => row.open);
    const seenInFold = Math.min(Math.max(0, index - foldIndex), contents.rows.length);
    contents.noteLastSeen(seenInFold);
    entries.noteLastSeen(index - seenInFold);
  }

  return { list: { ...entries, rows, noteLastSeen, refresh: reloadNotices }, toggleFold };
}
