import { useState } from 'react';
import { splitForAction } from '../../domain/editor/bulkReview';
import { OVER_ITEMS } from '../../domain/editor/listViews';
import { DeliveryService } from '../../services/supabase/DeliveryService';
import { EditorService } from '../../services/supabase/EditorService';
import { resumingAfterSignIn } from '../account/session';
import { useDevice } from '../app/device';
import { useAction } from '../app/useAction';
import { changeMany } from './bulkChanges';
import { reloadEditorLists } from './editorList';
import { deselect, selectedIds } from './selection';

async function loadReview(memberId, action, listedAs, askedIds) {
  const countAudience = (ids) => DeliveryService.countAudience(memberId, { ids });
  const [{ items }, whole] = await Promise.all([
    EditorService.review(memberId, askedIds),
    countAudience(askedIds),
  ]);
  const stillListed = new Set(
    items.filter(({ status }) => status === listedAs).map(({ id }) => id),
  );
  if (stillListed.size < askedIds.length) deselect(askedIds.filter((id) => !stillListed.has(id)));
  reloadEditorLists();

  const { ids, skipped } = splitForAction(
    items.map((item) => ({ ...item, savers: whole.saversByItem[item.id] ?? 0 })),
    { action, listedAs, today: useDevice.getState().today },
  );
  // What Delete skips is offered for archiving, so its audience is that of all the items.
  const audience = skipped.length > 0 && action !== 'delete' ? await countAudience(ids) : whole;
  return { action, ids, skipped, audience };
}

/** The review that stands before every change to many items. `loading` names the action asked for. */
export function useBulkReview(memberId, status) {
  const [review, setReview] = useState(null);
  const [loading, run] = useAction();
  const open = (name, load) =>
    run(async () => setReview(await resumingAfterSignIn(memberId, load)), name);

  return {
    review,
    loading,
    close: () => setReview(null),

    reviewSelection: (action) =>
      open(action, () => loadReview(memberId, action, status, selectedIds())),

    reviewOverItems: () =>
      open('over', async () => {
        const { ids } = await EditorService.loadIds(memberId, OVER_ITEMS);
        return { ...(await loadReview(memberId, 'archive', status, ids)), onlyOver: true };
      }),

    async confirm(...changes) {
      setReview(null);
      const wanted = changes.filter(({ ids }) => ids.length > 0);
      if (await changeMany(memberId, ...wanted)) deselect(review.skipped.map(({ id }) => id));
    },
  };
}
