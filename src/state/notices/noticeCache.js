import { queryClient } from '../app/queryClient';

const ROOT = 'notices';

export const noticeKeys = {
  all: (memberId) => [ROOT, memberId],
  unread: (memberId) => [ROOT, memberId, 'unread'],
  list: (memberId) => [ROOT, memberId, 'list'],
  fold: (memberId, foldId) => [ROOT, memberId, 'list', foldId],
};

export const reloadNotices = () => queryClient.invalidateQueries({ queryKey: [ROOT] });

export const entriesAt = (queryKey) => queryClient.getQueryData(queryKey)?.pages.flat() ?? [];

/** Every notice on the device, in the list or in a fold. */
export const loadedNotices = (memberId) =>
  queryClient
    .getQueriesData({ queryKey: noticeKeys.list(memberId) })
    .flatMap(([queryKey]) => entriesAt(queryKey))
    .filter((entry) => entry.item);

/** Replaces each entry of the list and its folds by `change(entry)`. */
export function changeEntries(memberId, change) {
  queryClient.setQueriesData(
    { queryKey: noticeKeys.list(memberId) },
    (data) => data && { ...data, pages: data.pages.map((page) => page.map(change)) },
  );
}

/** Takes announced items. What else follows from a change, only the server can say. */
export function followItems(memberId, changes) {
  const items = new Map(changes.map(({ id, item }) => [id, item]));
  const isStale = ({ item }) =>
    items.has(item?.id) && items.get(item.id)?.updatedAt !== item.updatedAt;
  if (!loadedNotices(memberId).some(isStale)) return;
  changeEntries(memberId, (entry) =>
    isStale(entry) ? { ...entry, item: items.get(entry.item.id) } : entry,
  );
  reloadNotices();
}
