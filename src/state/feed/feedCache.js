// Every published item seen lately, whatever view, chip or search brought it. The feed draws its
// rows from here alone, so what one list learns shows in all. All of it is public, so it belongs
// to the device and not to an account.
import { notifyManager, replaceEqualDeep } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { create } from 'zustand';
import { isPastDeadline, PAGE_SIZE, uniqueById, VIEWS } from '../../domain/feed/feed';
import { holdItems } from '../../domain/feed/heldItems';
import { useDevice } from '../app/device';
import { announceItems, onItemChanges } from '../app/itemChanges';
import { queryClient } from '../app/queryClient';
import { restoreLastVisit } from './lastVisit';
import { readStoredFeed, storeFeed } from './storedFeed';

// Besides the pages of the list in sight.
export const MOST_HELD = 2000;
const CARDS_IN_SIGHT = 10;

let held = holdItems([]);
let parseRest = null;

/** `fetchedAt` is when the last page came. Until `isOpen`, the feed shows its stored top and asks nothing. */
export const useFeedCache = create(() => ({ items: [], fetchedAt: null, isOpen: false }));

export const useCachedList = (criteria) => useFeedCache(() => held.list(criteria));

export const feedKey = (...parts) => ['feed', ...parts];
export const pagesKey = (criteria) => feedKey('pages', criteria);

const OTHER_LISTS = { queryKey: feedKey(), type: 'inactive' };

/** Makes the lists that are not in sight ask the server again when they next are. */
export const doubtOtherLists = () =>
  queryClient.invalidateQueries({ ...OTHER_LISTS, refetchType: 'none' });

const show = (changes) => useFeedCache.setState({ ...changes, items: held.all() });
const listOf = (view) => held.list({ today: useDevice.getState().today, view });

/** What is held, with the part of the stored feed that the start left unparsed. */
function whole() {
  if (parseRest) held = holdItems([...held.all(), ...parseRest()]);
  parseRest = null;
  return held;
}

export const findInFeed = (id) => whole().find(id);

// The next start shows the top of a view, so those are the last to be dropped.
const byWorth = () =>
  uniqueById([...VIEWS.flatMap((view) => listOf(view).slice(0, 2 * PAGE_SIZE)), ...held.all()]);

const store = () => storeFeed(byWorth(), useFeedCache.getState().fetchedAt);
const storeSoon = debounce(store, 1000, { leading: true });
// On a slow phone, storing takes longer than a frame.
const storeAfterScrolling = debounce(storeSoon, 3000);

export function storeFeedCacheNow() {
  storeAfterScrolling.flush();
  storeSoon.flush();
}

export async function restoreFeedCache() {
  const [stored] = await Promise.all([readStoredFeed(), restoreLastVisit()]);
  held = holdItems(stored.top);
  ({ parseRest } = stored);
  if (listOf('closing').length < CARDS_IN_SIGHT) whole();
  show({ fetchedAt: stored.fetchedAt });
}

export function openFeed() {
  whole();
  show({ isOpen: true });
}

function keepWithinBound(criteria) {
  const pages = queryClient.getQueryData(pagesKey(criteria))?.pages ?? [];
  const inSight = (pages.length + 1) * PAGE_SIZE;
  if (held.count() <= MOST_HELD + inSight) return;
  held = holdItems([
    ...byWorth().slice(0, MOST_HELD / 2),
    ...held.list(criteria).slice(0, inSight),
  ]);
  queryClient.removeQueries(OTHER_LISTS);
}

export function cachePage(page, criteria, after) {
  // An unchanged item stays the same object, so that its card is not drawn again.
  const fetched = page.map((item) => replaceEqualDeep(findInFeed(item.id), item));
  const missing = whole().takePage(fetched, criteria, after);
  // What is missing here may only have moved, and still belong in another list.
  if (missing.length > 0) doubtOtherLists();
  keepWithinBound(criteria);
  // In step with the query's own news, so that a page draws the list once.
  notifyManager.schedule(() => {
    show({ fetchedAt: new Date().toISOString() });
    if (after) storeAfterScrolling();
    else storeSoon();
  });
  announceItems(fetched.map((item) => ({ id: item.id, item })));
}

// A member's closed or archived favorites are announced too, and have no place in a public cache.
const isListed = (item) =>
  item?.status === 'published' && !isPastDeadline(item, useDevice.getState().today);

onItemChanges((changes) => {
  const news = changes.filter(({ id, item }) =>
    isListed(item) ? item.updatedAt > (findInFeed(id)?.updatedAt ?? '') : findInFeed(id),
  );
  if (news.length === 0) return;

  // A held item that moved or went leaves its page short.
  if (news.some(({ id }) => findInFeed(id))) queryClient.invalidateQueries({ queryKey: feedKey() });
  news.forEach(({ id, item }) => held.change(id, isListed(item) ? item : null));
  show();
  storeSoon();
});
