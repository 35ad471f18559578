// What the screens show: the waiting changes, laid over what the server has confirmed.
import { replaceEqualDeep } from '@tanstack/react-query';
import { newFavorite } from '../../domain/favorites/favorites.js';
import { isFavoriteTarget, isRemoval, KINDS, NOTICES, PROFILE } from '../outbox/changeKinds.js';

const withChange = (target, change) => ({ ...target, ...KINDS[change.kind].patch(target, change) });

/** What is equal stays the same object, so a tap redraws only what it touched, and its reply nothing. */
export function createViews({ outbox, replica, descriptions }) {
  const views = new Map();
  // Every favorite by id. It is built when first asked for, and then kept up one change at a time.
  let all = null;

  function remembered(target, build) {
    if (!views.has(target)) views.set(target, build(outbox.entriesOf(target)));
    return views.get(target);
  }

  const waitingItem = (id) => outbox.entriesOf(id).find(({ item }) => item)?.item;
  const waitingItems = () => outbox.targets().flatMap((id) => waitingItem(id) ?? []);

  // An edit shows its favorite even if that was removed elsewhere, since it will save it again.
  const favorite = (id) =>
    remembered(id, (entries) => {
      if (entries.some(isRemoval)) return undefined;
      const item = waitingItem(id);
      const start = replica.favorite(id) ?? (item && newFavorite(descriptions.complete(item)));
      return start && entries.reduce(withChange, start);
    });

  const relist = (id) => (favorite(id) ? all.set(id, favorite(id)) : all.delete(id));

  function renewFavorite(id) {
    const before = views.get(id);
    views.delete(id);
    views.set(id, replaceEqualDeep(before, favorite(id)));
    if (all) relist(id);
    return favorite(id) !== before;
  }

  function allFavorites() {
    if (!all) {
      all = new Map();
      replica.rows().forEach(({ item }) => relist(item.id));
      waitingItems().forEach(({ id }) => relist(id));
    }
    return all;
  }

  return {
    waitingItems,
    // The id can come from a link, and so be any text.
    favorite: (id) => (id && isFavoriteTarget(id) ? favorite(id) : undefined),
    favorites: () => [...allFavorites().values()],
    countFavorites: () => allFavorites().size,

    profile: () =>
      remembered(
        PROFILE,
        (entries) => replica.profile() && entries.reduce(withChange, replica.profile()),
      ),

    waitingReads: () => outbox.entriesOf(NOTICES).map(({ value }) => value),

    /** Takes the targets that may have changed, by default all. Gives whether a favorite did. */
    renew(targets = [...views.keys()]) {
      if (targets.includes(PROFILE)) views.delete(PROFILE);
      return targets.filter(isFavoriteTarget).filter(renewFavorite).length > 0;
    },
  };
}
