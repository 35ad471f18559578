import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { OpportunityService } from '../../services/supabase/OpportunityService';
import { findFavorite, refreshFavorites } from '../favorites/favorites';
import { cacheItem, useFeedCache } from './feedCache';
import { findNoticeItem } from '../notices/notices';
import { reload } from '../app/queryClient';
import { useMember } from '../account/session';

const findInFeed = (id) => useFeedCache.getState().items.find((item) => item.id === id);

async function loadItem(memberId, id) {
  const item = await OpportunityService.load(memberId, id);
  const isOutdated = (copy) => copy && copy.updatedAt !== item?.updatedAt;
  if (isOutdated(findInFeed(id))) reload('feed');
  if (isOutdated(findFavorite(id))) refreshFavorites();
  cacheItem(id, item);
  return item;
}

/** One item: at once from any list that holds it, then as the server has it. Null once it is gone. */
export function useOpportunity(id) {
  const memberId = useMember()?.id;
  const known = useMemo(
    () => findInFeed(id) ?? findFavorite(id) ?? findNoticeItem(memberId, id),
    [id, memberId],
  );
  const query = useQuery({
    queryKey: ['opportunity', memberId, id],
    queryFn: () => loadItem(memberId, id),
    gcTime: 0,
  });
  return {
    item: query.data === undefined ? known : query.data,
    failed: query.isError && !query.isFetching,
    retry: () => query.refetch(),
  };
}
