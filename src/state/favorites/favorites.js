import { create } from 'zustand';
import { isSaved } from '../../domain/favorites/favorites';
import { AppService } from '../../services/device/AppService';
import { DiskService } from '../../services/device/DiskService';
import { FavoriteService } from '../../services/supabase/FavoriteService';
import { NetworkService } from '../../services/device/NetworkService';
import { createFavoriteDisk } from './favoriteDisk';
import { NO_FAVORITES, openFavoriteQueue } from './favoriteQueue';
import { requestSignIn } from '../account/session';
import { hideToast, showToast, TOAST_MS } from '../app/toast';

export const useFavorites = create(() => NO_FAVORITES);

let queue = null;

function reportDropped(items) {
  showToast(
    items.length === 1
      ? `“${items[0].title}” is no longer available, so it wasn’t saved`
      : `${items.length} opportunities are no longer available, so they weren’t saved`,
  );
}

export async function openFavorites(memberId) {
  const opened = await openFavoriteQueue({
    store: useFavorites,
    disk: createFavoriteDisk({
      queueFolder: DiskService.account(memberId).folder('queue'),
      cacheFolder: DiskService.accountCache(memberId),
    }),
    server: {
      isReachable: NetworkService.isOnline,
      loadAll: (options) => FavoriteService.loadAll(memberId, options),
      send: (changes, version) => FavoriteService.send(memberId, changes, version),
    },
    onDropped: reportDropped,
    onDiskFailure: () =>
      showToast('Storage is full. Keep Foothold open until your changes are sent.'),
  });
  queue = opened;
  return () => {
    queue = null;
    hideToast(); // An Undo on screen belongs to the member who is leaving.
    return opened.close();
  };
}

export const refreshFavorites = async () => queue?.refresh();
export const syncFavorites = () => Promise.all([queue?.send(), refreshFavorites()]);

export function findFavorite(id) {
  const { confirmed, waiting } = useFavorites.getState();
  return confirmed[id] ?? waiting[id]?.item;
}

export const useIsSaved = (id) => useFavorites((state) => isSaved(state, id));
export const countWaiting = ({ waiting } = useFavorites.getState()) => Object.keys(waiting).length;

export function removeWithUndo(item) {
  // The server would not take an archived item back, so its removal waits out the Undo.
  queue.set(item, false, { holdMs: item.status === 'archived' ? TOAST_MS + 500 : 0 });
  showToast('Removed from favorites', { label: 'Undo', onPress: () => queue.set(item, true) });
}

export async function toggleFavorite(item, { undoable }) {
  AppService.tapLightly();
  if (!queue) {
    // A guest's heart always means "save", even if the account turns out to have the item.
    if (await requestSignIn('Save this opportunity and get a reminder before it closes.')) {
      queue.set(item, true);
    }
  } else if (!isSaved(useFavorites.getState(), item.id)) queue.set(item, true);
  else if (undoable || item.status === 'archived') removeWithUndo(item);
  else queue.set(item, false);
}
