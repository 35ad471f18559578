import { hasWork, MAX_FAVORITES, TOO_MANY_FAVORITES } from '../../domain/favorites/favorites';
import { isOver } from '../../domain/item/deadlines';
import { AppService } from '../../services/device/AppService';
import { requestSignIn } from '../account/session';
import { useDevice } from '../app/device';
import { hideToast, showToast, TOAST_MS } from '../app/toast';
import { currentData, submit } from '../outbox/accountData';

const UNDO_WORK_MS = 2 * TOAST_MS;
// The removal outlasts its toast, so that a tap at the last moment is still in time.
const HOLD_MARGIN_MS = 500;

/** Removals that can still be undone, the latest last: `{ item, action, endsAt }`. */
let undoable = [];

const setSaved = (item, value, options) =>
  submit({ kind: 'saved', id: item.id, value, item }, options);

function offerLatestUndo() {
  undoable = undoable.filter(({ item }) => currentData()?.isHeld(item.id));
  const { item, action, endsAt } = undoable.at(-1) ?? {};
  if (!item) return hideToast();
  showToast(`Removed from favorites: ${item.title}`, action, { durationMs: endsAt - Date.now() });
}

export function saveFavorite(item) {
  const data = currentData();
  const isUndo = data.isHeld(item.id);
  if (!isUndo && !data.favorite(item.id) && data.countFavorites() >= MAX_FAVORITES) {
    return showToast(TOO_MANY_FAVORITES);
  }
  setSaved(item, true);
  // A second removal took the toast from the first, whose Undo now gets its turn.
  if (isUndo) offerLatestUndo();
}

/** The removal waits in the outbox until its Undo has passed, so Undo brings everything back. */
export function removeWithUndo(item) {
  const favorite = currentData()?.favorite(item.id);
  if (!favorite) return;
  const undoMs = hasWork(favorite) ? UNDO_WORK_MS : TOAST_MS;
  setSaved(item, false, { holdMs: undoMs + HOLD_MARGIN_MS });
  const action = { label: 'Undo', onPress: () => saveFavorite(item) };
  undoable.push({ item, action, endsAt: Date.now() + undoMs });
  offerLatestUndo();
}

const isCostlyToRemove = (favorite, today) =>
  hasWork(favorite) || favorite.item.status !== 'published' || isOver(favorite.item, today);

export function toggleFavorite(item, { undoable: alwaysUndoable } = {}) {
  AppService.tapLightly();
  const favorite = currentData()?.favorite(item.id);
  if (!currentData()) {
    const reason = 'Save this opportunity, and find it again on any device.';
    requestSignIn(reason, { saveItem: item });
  } else if (!favorite) saveFavorite(item);
  else if (alwaysUndoable || isCostlyToRemove(favorite, useDevice.getState().today))
    removeWithUndo(item);
  else setSaved(item, false);
}
