import { create } from 'zustand';
import { describeOutcome } from '../../domain/editor/bulkReview';
import { DeliveryService } from '../../services/supabase/DeliveryService';
import { EditorService } from '../../services/supabase/EditorService';
import { currentMemberId, resumingAfterSignIn } from '../account/session';
import { hideToast, showToast } from '../app/toast';
import { noteOwnChanges } from './editorList';

const UNDO_MS = 10_000;

const asChanges = (items) => items.map((item) => ({ id: item.id, item }));

const movingTo = (status) => ({
  batchSize: 100,
  async send(memberId, ids, options) {
    const { items } = await EditorService.move(memberId, ids, status, options);
    return { changes: asChanges(items) };
  },
});

// `send` gives the `changes` that it made, and any ids that the server `left` for another call.
const SENDERS = {
  publish: {
    batchSize: 1000,
    async send(memberId, ids, options) {
      const { published } = await EditorService.publish(memberId, ids, options);
      return { changes: asChanges(published) };
    },
  },
  archive: movingTo('archived'),
  restore: movingTo('published'),
  delete: {
    batchSize: 100,
    async send(memberId, ids) {
      const { deleted, kept } = await EditorService.removeUnsaved(memberId, ids);
      return {
        changes: deleted.map((id) => ({ id, item: null })),
        left: ids.filter((id) => !deleted.includes(id) && !kept.includes(id)),
      };
    },
  },
};

/** `{ action, count, total }` while a change is under way. */
export const useBulkProgress = create(() => ({ progress: null }));

/** Gives the changes that the server confirmed, and the error that stopped the rest. */
async function sendInBatches(memberId, { action, ids, onlyOver }) {
  const { batchSize, send } = SENDERS[action];
  const changes = [];
  const waiting = [...ids];
  try {
    while (waiting.length > 0) {
      const total = ids.length;
      useBulkProgress.setState({ progress: { action, count: total - waiting.length, total } });
      const batch = waiting.splice(0, batchSize);
      const options = { onlyOver, more: waiting.length > 0 };
      const reply = await resumingAfterSignIn(memberId, () => send(memberId, batch, options));
      changes.push(...reply.changes);
      waiting.unshift(...(reply.left ?? []));
    }
    return { changes };
  } catch (error) {
    return { changes, error };
  } finally {
    useBulkProgress.setState({ progress: null });
  }
}

/**
 * Carries out each `{ action, ids, onlyOver }` in turn, and says what came of it. Gives whether they
 * all got through.
 */
export async function changeMany(memberId, change, ...later) {
  const { action, ids } = change;
  // An earlier change's Undo must not run beside this one.
  hideToast();
  const { changes, error } = await sendInBatches(memberId, change);
  if (currentMemberId() !== memberId) return false;
  if (action !== 'delete') DeliveryService.start(memberId);
  noteOwnChanges(changes);

  const changedIds = changes.map(({ id }) => id);
  const outcome = describeOutcome(action, { count: changes.length, total: ids.length, error });
  const next = error
    ? { label: 'Retry', onPress: () => changeMany(memberId, change, ...later) }
    : action === 'archive' &&
      changes.length > 0 && {
        label: 'Undo',
        onPress: () => changeMany(memberId, { action: 'restore', ids: changedIds }),
      };
  showToast(outcome, next, next ? { durationMs: UNDO_MS } : {});
  return !error && (later.length === 0 || changeMany(memberId, ...later));
}
