// What the screens show: the waiting changes, laid over what the server has confirmed.
import { newFavorite } from '../../domain/favorites/favorites.js';
import { isFavoriteTarget, isRemoval, KINDS, NOTICES, PROFILE } from '../outbox/changeKinds.js';

const withChange = (target, change) => ({ ...target, ...KINDS[change.kind].patch(target, change) });

/** Each view is the same object until its target changes, so a tap redraws only what it touched. */
export function createViews({ outbox, replica, descriptions }) {
  const views = new Map();
  const remembered = (target, build) => {
    if (!views.has(target)) views.set(target, build(outbox.entriesOf(target)));
    return views.get(target);
  };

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

  return {
    favorite,
    waitingItems,

    favorites() {
      const items = [...replica.rows().map(({ item }) => item), ...waitingItems()];
      return [...new Set(items.map(({ id }) => id))].flatMap((id) => favorite(id) ?? []);
    },

    countFavorites: () =>
      outbox
        .targets()
        .filter(isFavoriteTarget)
        .reduce(
          (count, id) => count + Boolean(favorite(id)) - Boolean(replica.row(id)),
          replica.size(),
        ),

    profile: () =>
      remembered(
        PROFILE,
        (entries) => replica.profile() && entries.reduce(withChange, replica.profile()),
      ),

    waitingReads: () => outbox.entriesOf(NOTICES).map(({ value }) => value),

    /** With no targets, forgets them all. */
    forget: (targets) => (targets ? targets.forEach((each) => views.delete(each)) : views.clear()),
  };
}
