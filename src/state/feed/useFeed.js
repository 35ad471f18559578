import { useMemo } from 'react';
import { searchError } from '../../domain/feed/feed';
import { withHeadings } from '../../domain/feed/feedRows';
import { OpportunityService } from '../../services/supabase/OpportunityService';
import { useOnline } from '../app/device';
import { readFeedCriteria } from '../app/filters';
import { refreshPages, usePagedQuery } from '../app/usePagedQuery';
import { cachePage, doubtOtherLists, pagesKey, useCachedList, useFeedCache } from './feedCache';
import { reloadNewCount } from './useNewCount';
import { useShownCount } from './useShownCount';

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
 * The feed as ListView draws it. Pages go into the cache, and the rows come out of it.
 * `partial` says that the server may have more and cannot be asked.
 */
export function useFeed(criteria) {
  const online = useOnline();
  const enabled = useFeedCache((cache) => cache.isOpen);
  const holdsAny = useFeedCache((cache) => cache.items.length > 0);
  const pages = usePagedQuery(pagesKey(criteria), pageLoader(criteria), { enabled });
  const { loaded, failed, hasMore } = pages;

  const items = useCachedList(criteria);
  const shown = useShownCount(items, pages, criteria, online);
  const rows = useMemo(
    () => withHeadings(items.slice(0, shown), criteria),
    [items, shown, criteria],
  );

  // Offline, the cache's answer is the answer, even when that is "Nothing matches".
  const answersOffline = !online && holdsAny;
  return {
    ...pages,
    rows,
    loaded: (loaded && (shown > 0 || !hasMore)) || answersOffline,
    partial: loaded ? hasMore && !online : answersOffline || (failed && shown > 0),
    refresh: refreshFeed,
  };
}
