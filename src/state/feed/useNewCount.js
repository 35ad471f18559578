import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isNew } from '../../domain/feed/newItems';
import { OpportunityService } from '../../services/supabase/OpportunityService';
import { useToday } from '../app/device';
import { queryClient } from '../app/queryClient';
import { feedKey, useFeedCache } from './feedCache';
import { noteVisit, useLastVisit, watchVisits } from './lastVisit';

async function loadNewCount(today, since) {
  const { count, countedAt } = await OpportunityService.countNew(today, since);
  noteVisit(countedAt);
  return count;
}

export const reloadNewCount = () => queryClient.invalidateQueries({ queryKey: feedKey('new') });

/** How many open items were published since the last visit. */
export function useNewCount() {
  const today = useToday();
  const since = useLastVisit();
  const enabled = useFeedCache((cache) => cache.isOpen);
  useEffect(watchVisits, []);

  const { data: counted = 0 } = useQuery({
    queryKey: feedKey('new', today, since),
    queryFn: () => loadNewCount(today, since),
    enabled,
  });
  // Offline, or after a later page, the cache knows of more.
  const cached = useFeedCache(
    ({ items }) => items.filter((item) => isNew(item, since, today)).length,
  );
  return Math.max(counted, cached);
}
