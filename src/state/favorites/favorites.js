// Reading favorites. A Favorite is `{ item, stage, steps, note, otherNote, hasNote }`. Its notes,
// and its item's description and links, are undefined while the device lacks them.
import { useEffect } from 'react';
import { useOnline } from '../app/device';
import { currentData, useAccountData } from '../outbox/accountData';

export const readFavorite = (id) => currentData()?.favorite(id);

export const useIsSaved = (id) => useAccountData(({ data }) => Boolean(data?.favorite(id)));

/** One field, so that a change to another redraws nothing. Undefined if the item is not saved. */
export const useFavoriteField = (id, field) =>
  useAccountData(({ data }) => data?.favorite(id)?.[field]);

export const useStage = (id) => useFavoriteField(id, 'stage');

export const loadWholeFavorite = async (id) => currentData()?.fetchWhole([id]);

export const lacksText = (favorite) =>
  Boolean(favorite) && [favorite.note, favorite.item.links].includes(undefined);

/** A favorite's item. Also fetches what the device lacks of the favorite. */
export function useSavedItem(id) {
  const isPartial = useAccountData(({ data }) => lacksText(data?.favorite(id)));
  const online = useOnline();
  useEffect(() => {
    // The screen says that a connection is needed, and this runs again when there is one.
    if (isPartial) loadWholeFavorite(id).catch(() => {});
  }, [id, isPartial, online]);
  return useFavoriteField(id, 'item');
}

let listed = { version: null };

/** Gives `{ favorites, loaded, failed }`. `loaded` means that the device knows the whole list. */
export function readFavoriteList() {
  const { data, favoritesVersion: version } = useAccountData.getState();
  if (listed.version !== version) {
    const list = {
      favorites: data?.favorites() ?? [],
      loaded: data?.isComplete() ?? false,
      failed: data?.status.failed ?? false,
    };
    listed = { version, list };
  }
  return listed.list;
}

export const useFavoriteList = () => useAccountData(readFavoriteList);

/** Unlike the list, this has the note that is being typed. */
export const readFavorites = () => currentData()?.favorites() ?? [];

export const onFavoritesChange = (listener) =>
  useAccountData.subscribe((now, before) => {
    if (now.favoritesVersion !== before.favoritesVersion) listener();
  });

/** Fetches every note, description and link that the device lacks. */
export const loadAllNotes = async () =>
  currentData()?.fetchWhole(readFavorites().map(({ item }) => item.id));
