import { useMemo, useState } from 'react';
import { feedOrder, PAGE_SIZE, searchError, selectFeed } from '../../domain/feed/feed';
import { withHeadings } from '../../domain/feed/feedRows';
import { OpportunityService } from '../../services/supabase/OpportunityService';
import { useOnline } from '../app/device';
import { readFeedCriteria } from '../app/filters';
import { refreshPages, usePagedQuery } from '../app/usePagedQuery';
import { cachePage, doubtOtherLists, feedKey, useFeedCache } from './feedCache';
import { reloadNewCount } from './useNewCount';

const pagesKey = (criteria) => feedKey('pages', criteria);

const pageLoader = (criteria) => async (after, signal) => {
  if (searchError(criteria.search)) return [];
  const page = await OpportunityService.loadFeedPage(criteria, after);
  if (!signal.aborted) cachePage(page, criteria, after);
  return page;
};

export function refreshFeed() {
  const criteria = readFeedCriteria();
  doubtOtherLists();
  reloadNewCount();
  return refreshPages(pagesKey(criteria), pageLoader(criteria));
}

/**
 * The furthest item that the server has sent for these criteria. A reload brings as many pages as
 * before, so with new items above they end earlier, perhaps above the reader.
 */
function useFurthest(lastFetched, criteria) {
  const [furthest, setFurthest] = useState(null);
  if (!lastFetched) return null;
  if (furthest?.criteria === criteria && feedOrder(criteria)(furthest.item, lastFetched) >= 0)
    return furthest.item;
  setFurthest({ criteria, item: lastFetched });
  return lastFetched;
}

function countUpTo(items, last, criteria) {
  const order = feedOrder(criteria);
  const beyond = items.findIndex((item) => order(item, last) > 0);
  return beyond < 0 ? items.length : beyond;
}

/**
 * The feed as ListView draws it. Pages go into the cache, and the rows come out of it: as far as
 * the server has confirmed them, or, until it answers and offline, as far as the reader scrolls.
 * `partial` says that the server may have more and cannot be asked.
 */
export function useFeed(criteria) {
  const online = useOnline();
  const cached = useFeedCache((cache) => cache.items);
  const pages = usePagedQuery(pagesKey(criteria), pageLoader(criteria));
  const { loaded, failed, hasMore, rowsWanted } = pages;

  const items = useMemo(() => selectFeed(cached, criteria), [cached, criteria]);
  const furthest = useFurthest(pages.rows.at(-1), criteria);
  const confirmed = furthest ? countUpTo(items, furthest, criteria) : 0;
  const awaitsPages = loaded && online && hasMore;
  const wanted = Math.max(confirmed, awaitsPages ? rowsWanted : rowsWanted + PAGE_SIZE);
  const shown = Math.min(wanted, items.length);
  const rows = useMemo(
    () => withHeadings(items.slice(0, shown), criteria),
    [items, shown, criteria],
  );

  // Offline, the cache's answer is the answer, even when that is "Nothing matches".
  const answersOffline = !online && cached.length > 0;
  return {
    ...pages,
    rows,
    loaded: (loaded && (shown > 0 || !hasMore)) || answersOffline,
    moreFailed: pages.moreFailed && online,
    partial: loaded ? hasMore && !online : answersOffline || (failed && shown > 0),
    refresh: refreshFeed,
  };
}
