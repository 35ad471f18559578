import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { OpportunityService } from '../../services/supabase/OpportunityService';
import { useMember } from '../account/session';
import { announceItems, onItemChanges } from '../app/itemChanges';
import { readFavorite, useSavedItem } from '../favorites/favorites';
import { useNoticeItem } from '../notices/notices';
import { findInFeed } from './feedCache';

const opportunityKey = (memberId, id) => ['opportunity', memberId, id];

const isWhole = (copy) => copy.description !== undefined;

/** The newest of the copies, and of equally new ones, one that has its description. */
const bestOf = (...copies) =>
  copies
    .filter(Boolean)
    .sort(
      (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt) || isWhole(b) - isWhole(a),
    )[0];

async function loadItem(memberId, id) {
  const item = await OpportunityService.load(memberId, id);
  announceItems([{ id, item }]);
  return item;
}

/** One item: at once from any list that holds it, then as the server has it. Null once it is gone. */
export function useOpportunity(id) {
  const memberId = useMember()?.id;
  // A favorite's description, and the notices, may come from the disk a moment later.
  const saved = useSavedItem(id);
  const noticed = useNoticeItem(memberId, id);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: opportunityKey(memberId, id),
    queryFn: () => loadItem(memberId, id),
    // A reply that equals this copy leaves it the same object, and so redraws nothing.
    initialData: () => bestOf(findInFeed(id), readFavorite(id)?.item, noticed),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  });

  const updatedAt = data?.updatedAt;
  useEffect(
    () =>
      onItemChanges((changes) => {
        const change = changes.find((one) => one.id === id);
        if (change && change.item?.updatedAt !== updatedAt) refetch({ cancelRefetch: false });
      }),
    [id, updatedAt, refetch],
  );

  return {
    item: data === null ? null : bestOf(data, saved, noticed),
    error: isFetching ? null : error,
    retry: refetch,
  };
}
