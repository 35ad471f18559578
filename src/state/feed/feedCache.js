// Every published item seen lately, whatever chip or search brought it. All of it is
// public, so it belongs to the device and not to an account.
import debounce from 'lodash.debounce';
import { create } from 'zustand';
import { CACHE_BYTES, takeWithin } from '../../domain/storage/cacheBudget';
import { mergePage, selectFeed, uniqueById } from '../../domain/feed/feed';
import { isItemList } from '../../domain/storage/storedShapes';
import { DiskService } from '../../services/device/DiskService';
import { useDevice } from '../app/device';

const MAX_IN_MEMORY = 2000;
const TOP_OF_FEED = 60;
const STORE_EVERY_MS = 1000;

/** `items` runs from the most recently fetched. */
export const useFeedCache = create(() => ({ items: [] }));

function store() {
  const { items } = useFeedCache.getState();
  // The next start shows the top of the feed, so that is the last thing to be dropped.
  const top = selectFeed(items, { today: useDevice.getState().today }).slice(0, TOP_OF_FEED);
  DiskService.device.cache({ feed: takeWithin(uniqueById([...top, ...items]), CACHE_BYTES.feed) });
}

const storeSoon = debounce(store, STORE_EVERY_MS, { leading: true });

function change(update) {
  useFeedCache.setState(({ items }) => ({ items: update(items).slice(0, MAX_IN_MEMORY) }));
  storeSoon();
}

export const storeFeedCacheNow = () => storeSoon.flush();

export async function restoreFeedCache() {
  useFeedCache.setState({ items: (await DiskService.device.read('feed', isItemList)) ?? [] });
}

export const cachePage = (page, filters, after) =>
  change((items) => mergePage(items, page, filters, after));

/** Records what became of one item; null if it is gone. */
export const cacheItem = (id, item) =>
  change((items) => {
    const others = items.filter((other) => other.id !== id);
    return item?.status === 'published' ? [item, ...others] : others;
  });
