// Every published item seen lately, whatever view, chip or search brought it. The feed draws its
// rows from here alone, so what one list learns shows in all. All of it is public, so it belongs
// to the device and not to an account.
import { replaceEqualDeep } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { create } from 'zustand';
import { isInstant } from '../../domain/dates';
import {
  isPastDeadline,
  missingFromPage,
  PAGE_SIZE,
  selectFeed,
  uniqueById,
  VIEWS,
} from '../../domain/feed/feed';
import { CACHE_BYTES, takeWithin } from '../../domain/storage/cacheBudget';
import { isItemList } from '../../domain/storage/storedShapes';
import { DiskService } from '../../services/device/DiskService';
import { useDevice } from '../app/device';
import { announceItems, onItemChanges } from '../app/itemChanges';
import { queryClient } from '../app/queryClient';
import { restoreLastVisit } from './lastVisit';

const STORE_EVERY_MS = 1000;

/** `items` runs from the most recently fetched; `fetchedAt` is when the last page came. */
export const useFeedCache = create(() => ({ items: [], fetchedAt: null }));

export const feedKey = (...parts) => ['feed', ...parts];

/** Makes the lists that are not in sight ask the server again when they next are. */
export const doubtOtherLists = () =>
  queryClient.invalidateQueries({ queryKey: feedKey(), type: 'inactive', refetchType: 'none' });

function store() {
  const { items, fetchedAt } = useFeedCache.getState();
  const { today } = useDevice.getState();
  // The next start shows the top of a view, so those are the last to be dropped.
  const tops = VIEWS.flatMap((view) => selectFeed(items, { today, view }).slice(0, 2 * PAGE_SIZE));
  DiskService.device.cache({
    feed: takeWithin(uniqueById([...tops, ...items]), CACHE_BYTES.feed),
    feedFetchedAt: fetchedAt,
  });
}

const storeSoon = debounce(store, STORE_EVERY_MS, { leading: true });

export const storeFeedCacheNow = () => storeSoon.flush();

export async function restoreFeedCache() {
  const [items = [], fetchedAt = null] = await Promise.all([
    DiskService.device.read('feed', isItemList),
    DiskService.device.read('feedFetchedAt', isInstant),
    restoreLastVisit(),
  ]);
  useFeedCache.setState({ items, fetchedAt });
}

const heldById = () => new Map(useFeedCache.getState().items.map((item) => [item.id, item]));

export function cachePage(page, criteria, after) {
  const held = heldById();
  const missing = missingFromPage([...held.values()], page, criteria, after);
  // An unchanged item stays the same object, so that its card is not drawn again.
  const fetched = page.map((item) => replaceEqualDeep(held.get(item.id), item));
  [...missing, ...page].forEach(({ id }) => held.delete(id));

  useFeedCache.setState({
    items: [...fetched, ...held.values()],
    fetchedAt: new Date().toISOString(),
  });
  storeSoon();
  // What is missing here may only have moved, and still belong in another list.
  if (missing.length > 0) doubtOtherLists();
  announceItems(fetched.map((item) => ({ id: item.id, item })));
}

// A member's closed or archived favorites are announced too, and have no place in a public cache.
const isListed = (item) =>
  item?.status === 'published' && !isPastDeadline(item, useDevice.getState().today);

onItemChanges((changes) => {
  const held = heldById();
  const news = changes.filter(({ id, item }) =>
    isListed(item) ? item.updatedAt > (held.get(id)?.updatedAt ?? '') : held.has(id),
  );
  if (news.length === 0) return;

  // A held item that moved or went leaves its page short.
  if (news.some(({ id }) => held.has(id))) queryClient.invalidateQueries({ queryKey: feedKey() });
  news.forEach(({ id, item }) => (isListed(item) ? held.set(id, item) : held.delete(id)));
  useFeedCache.setState({ items: [...held.values()] });
  storeSoon();
});
