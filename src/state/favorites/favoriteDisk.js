import { CACHE_BYTES, takeWithin } from '../../domain/storage/cacheBudget';
import { localToday } from '../../domain/dates';
import { groupFavorites } from '../../domain/favorites/favorites';
import { isChange, isItem } from '../../domain/storage/storedShapes';

const removals = (ids) => Object.fromEntries(ids.map((id) => [id, undefined]));

/**
 * A member's favorites on the device, one value for each item and each waiting change:
 * a tap writes little, no value nears Android's limit, and damage to one spares the rest.
 */
export function createFavoriteDisk({ queueFolder, cacheFolder }) {
  const savedFolder = cacheFolder.folder('favorites');
  let stored = {};

  return {
    async read() {
      const [waiting, confirmed, version = 0] = await Promise.all([
        queueFolder.readAll(isChange),
        savedFolder.readAll(isItem),
        cacheFolder.read('favoritesVersion', Number.isInteger),
      ]);
      stored = confirmed;
      return { waiting, confirmed, version };
    },

    storeChange: (change) => queueFolder.write({ [change.item.id]: change }),

    // If this fails the changes are replayed, which is harmless.
    removeChanges: (ids) => queueFolder.cache(removals(ids)),

    // Losing this costs one more request.
    storeVersion: (version) => cacheFolder.cache({ favoritesVersion: version }),

    storeConfirmed(confirmed) {
      const { open, closed } = groupFavorites(Object.values(confirmed), localToday());
      const kept = takeWithin([...open, ...closed], CACHE_BYTES.favorites);
      const writes = removals(Object.keys(stored));
      for (const item of kept) {
        if (stored[item.id]?.updatedAt === item.updatedAt) delete writes[item.id];
        else writes[item.id] = item;
      }
      stored = Object.fromEntries(kept.map((item) => [item.id, item]));
      return savedFolder.cache(writes);
    },
  };
}
