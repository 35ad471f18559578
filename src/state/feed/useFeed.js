import { useMemo } from 'react';
import { compareItems, selectFeed, uniqueById } from '../../domain/feed/feed';
import { OpportunityService } from '../../services/supabase/OpportunityService';
import { useOnline } from '../app/device';
import { cachePage, useFeedCache } from './feedCache';
import { useFeedCriteria } from '../app/filters';
import { usePagedQuery } from '../app/usePagedQuery';

/**
 * The feed's rows: what the server has answered, continued by the cache. Until it answers,
 * and offline, that is everything cached; afterwards only enough to keep the reader's place.
 */
export function useFeed() {
  const online = useOnline();
  const cached = useFeedCache((state) => state.items);
  const filters = useFeedCriteria();

  const list = usePagedQuery(['feed', filters], async (after, signal) => {
    const page = await OpportunityService.loadFeedPage(filters, after);
    if (!signal.aborted) cachePage(page, filters, after);
    return page;
  });

  const { rows: fetched, loaded, hasMore } = list;
  const wanted = loaded && online ? Math.max(list.rowsWanted, fetched.length) : Infinity;
  const complete = loaded && online && (!hasMore || wanted === fetched.length);

  const fromCache = useMemo(() => {
    if (complete) return null;
    const matching = selectFeed(cached, filters);
    const last = online && fetched.at(-1);
    if (!last) return matching;
    const further = matching.filter((item) => compareItems(item, last) > 0);
    return uniqueById([...fetched, ...further]).slice(0, wanted);
  }, [cached, complete, fetched, filters, online, wanted]);

  // Offline, the cache's answer is the answer, even when that is "Nothing matches".
  const answered = loaded || (!online && cached.length > 0);
  return { ...list, rows: fromCache ?? fetched, loaded: answered, ...filters };
}
