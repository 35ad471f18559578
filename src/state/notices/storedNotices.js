import { matchQuery } from '@tanstack/react-query';
import { create } from 'zustand';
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

const setStale = (key, data) => queryClient.setQueryData(key, data, { updatedAt: 1 });

const readLists = (disk) =>
  Promise.all([
    disk.read('notices', listOf(isEntry)),
    disk.read('foldedNotices', listOf(isNotice)),
  ]);

function unpackLists(memberId, [entries, folded = []]) {
  const asPages = (list) => list && { pages: [list], pageParams: [null] };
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

const keepStored = (memberId, disk) =>
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success') return;
    if (!matchQuery({ queryKey: noticeKeys.all(memberId) }, query)) return;
    const { data } = query.state;
    if (!data.pages) disk.cache({ unread: data });
    else if (queryClient.getQueryData(noticeKeys.list(memberId))) disk.cache(packLists(memberId));
  });

/** Whether the stored lists have been read. Until then the server is asked nothing about notices. */
export const useNoticesRestored = create(() => false);

let restoreOnce = null;

/** Reads the member's stored lists, once. They are large, so the app's start does not wait for it. */
export const restoreNoticeLists = async () => restoreOnce?.();

/** Restores a member's badge and keeps their notices stored, until the returned function drops them. */
export async function openNotices(memberId) {
  const disk = DiskService.accountCache(memberId);
  const queryKey = noticeKeys.all(memberId);
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  setStale(noticeKeys.unread(memberId), await disk.read('unread', Number.isInteger));

  let isOpen = true;
  let restoring;
  let stopStoring;
  const earlyChanges = [];
  const stopFollowing = onItemChanges((changes) =>
    useNoticesRestored.getState() ? followItems(memberId, changes) : earlyChanges.push(changes),
  );

  async function restore() {
    const lists = await readLists(disk);
    if (!isOpen) return;
    unpackLists(memberId, lists);
    stopStoring = keepStored(memberId, disk);
    followItems(memberId, earlyChanges.splice(0).flat());
    useNoticesRestored.setState(true, true);
  }
  restoreOnce = () => (restoring ??= restore());

  return () => {
    isOpen = false;
    restoreOnce = null;
    useNoticesRestored.setState(false, true);
    stopFollowing();
    stopStoring?.();
    queryClient.removeQueries({ queryKey });
  };
}
