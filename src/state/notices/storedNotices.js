import { matchQuery } from '@tanstack/react-query';
import { isFold } from '../../domain/notices/noticeList';
import { isText, listOf, orNull, shaped } from '../../domain/shapes';
import { CACHE_BYTES, takeWithin } from '../../domain/storage/cacheBudget';
import { isItem } from '../../domain/storage/storedShapes';
import { DiskService } from '../../services/device/DiskService';
import { onItemChanges } from '../app/itemChanges';
import { queryClient } from '../app/queryClient';
import { entriesAt, followItems, noticeKeys } from './noticeCache';

// Half for the list, and half for what its folds hold.
const BYTES_EACH = CACHE_BYTES.notices / 2;

const isTime = (value) => Date.parse(value) > 0;
const isNotice = shaped({ id: isText, createdAt: isTime, item: orNull(isItem) });
const isWholeFold = shaped({
  id: isText,
  createdAt: isTime,
  count: Number.isInteger,
  titles: listOf(isText),
});
const isEntry = (entry) => isNotice(entry) || isWholeFold(entry);

async function restore(memberId, disk) {
  const [unread, entries, folded = []] = await Promise.all([
    disk.read('unread', Number.isInteger),
    disk.read('notices', listOf(isEntry)),
    disk.read('foldedNotices', listOf(isNotice)),
  ]);
  const setStale = (key, data) => queryClient.setQueryData(key, data, { updatedAt: 1 });
  const asPages = (list) => list && { pages: [list], pageParams: [null] };

  setStale(noticeKeys.unread(memberId), unread);
  setStale(noticeKeys.list(memberId), asPages(entries));
  for (const id of new Set(folded.map(({ foldId }) => foldId))) {
    setStale(noticeKeys.fold(memberId, id), asPages(folded.filter(({ foldId }) => foldId === id)));
  }
}

function packLists(memberId) {
  const notices = takeWithin(entriesAt(noticeKeys.list(memberId)), BYTES_EACH);
  const contentsOf = ({ id }) =>
    entriesAt(noticeKeys.fold(memberId, id)).map((notice) => ({ ...notice, foldId: id }));
  const folded = notices.filter(isFold).flatMap(contentsOf);
  return { notices, foldedNotices: takeWithin(folded, BYTES_EACH) };
}

/** Restores a member's notices and keeps them stored, until the returned function drops them. */
export async function openNotices(memberId) {
  const disk = DiskService.accountCache(memberId);
  const queryKey = noticeKeys.all(memberId);
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  await restore(memberId, disk);

  const stopFollowing = onItemChanges((changes) => followItems(memberId, changes));
  const stopStoring = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !matchQuery({ queryKey }, query)) return;
    const { data } = query.state;
    if (!data.pages) disk.cache({ unread: data });
    else if (queryClient.getQueryData(noticeKeys.list(memberId))) disk.cache(packLists(memberId));
  });

  return () => {
    stopFollowing();
    stopStoring();
    queryClient.removeQueries({ queryKey });
  };
}
