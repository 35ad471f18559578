import { useDeferredValue, useMemo } from 'react';
import { applyChanges, groupFavorites } from '../../domain/favorites/favorites';
import { useToday } from '../app/device';
import { useFavorites } from './favorites';

export function useFavoriteGroups() {
  const today = useToday();
  // Deferred, so that a heart is painted before thousands of favorites are sorted again.
  const { confirmed, waiting, loaded, failed } = useDeferredValue(useFavorites());
  return useMemo(() => {
    const items = Object.values(applyChanges(confirmed, Object.values(waiting)));
    return { ...groupFavorites(items, today), total: items.length, today, loaded, failed };
  }, [confirmed, waiting, loaded, failed, today]);
}
