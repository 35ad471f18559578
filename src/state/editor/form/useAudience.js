import { useQuery } from '@tanstack/react-query';
import { DeliveryService } from '../../../services/supabase/DeliveryService';

const audienceKey = (memberId, about) => ['audience', memberId, about];

/** Who hears of this item: those who follow a draft's category, or else who saved it. */
export function useAudience(memberId, stored, category) {
  const status = stored?.status ?? 'draft';
  const about = status === 'draft' ? { categories: [category] } : { ids: [stored.id], status };
  return useQuery({
    queryKey: audienceKey(memberId, about),
    queryFn: () => DeliveryService.countAudience(memberId, about),
    enabled: Boolean(category),
    gcTime: 0,
  }).data;
}
