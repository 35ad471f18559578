import { createStore } from 'zustand';
import { contentKey, toFormValues } from '../../../domain/item/itemForm';
import { DeliveryService } from '../../../services/supabase/DeliveryService';
import { EditorService } from '../../../services/supabase/EditorService';
import { resumingAfterSignIn } from '../../account/session';
import { bringIntoSight, noteOwnChanges, reloadEditorLists } from '../editorList';

const GONE = { reason: 'gone', message: 'Another editor deleted this item.' };

/**
 * Saves one item through any number of tries. Its `state` holds:
 * - `stored`: the item as the server last showed it, or null;
 * - `version`: the `updatedAt` that the editor's text was written over;
 * - `savedContent`: that version's content;
 * - `ownContent`: that, and whatever a try with a lost reply may have left. Meeting it is no conflict.
 */
export function createItemSaver(memberId, { stored = null, unsaved } = {}) {
  const id = unsaved?.id ?? stored?.id ?? EditorService.newId();
  const state = createStore(() => ({}));

  /** Takes the item as the version to write over; null starts anew. */
  function accept(item) {
    const savedContent = contentKey(toFormValues(item));
    const version = item?.updatedAt ?? null;
    state.setState({ stored: item, version, savedContent, ownContent: item ? [savedContent] : [] });
  }
  accept(stored);
  if (unsaved) state.setState({ version: unsaved.version, ownContent: unsaved.ownContent });

  const status = () => state.getState().stored?.status ?? 'draft';

  function show(item) {
    accept(item);
    noteOwnChanges([{ id, item }]);
    bringIntoSight(item);
  }

  async function send(request) {
    try {
      return await resumingAfterSignIn(memberId, request);
    } catch (error) {
      // Perhaps only the reply was lost.
      reloadEditorLists();
      throw error;
    } finally {
      if (status() !== 'draft') DeliveryService.start(memberId);
    }
  }

  /**
   * Gives `{ outcome, item }`. Unless the outcome is 'saved', nothing was written: the item is
   * 'gone', has other content ('conflict'), or has 'moved' to a status other than `moveTo`.
   */
  async function store(content, moveTo) {
    const { version, ownContent: before } = state.getState();
    const ownContent = [...new Set([...before, contentKey(content)])];
    state.setState({ ownContent });
    const reply = await send(() => EditorService.save(memberId, { ...content, id }, version));
    const { outcome, item } = reply;
    if (outcome === 'saved') show(item);
    if (outcome !== 'conflict') return reply;

    const hasMoved = !['draft', status(), moveTo].includes(item.status);
    const isOwn = ownContent.includes(contentKey(item));
    if (isOwn) show(item);
    else state.setState({ stored: item });
    if (hasMoved) return { outcome: 'moved', item };
    return isOwn ? store(content, moveTo) : reply;
  }

  /** Gives the server's `{ reason, message }` if the item did not move. */
  async function move(to) {
    const reply = await send(() =>
      status() === 'draft'
        ? EditorService.publish(memberId, [id])
        : EditorService.move(memberId, [id], to),
    );
    const [item] = reply.published ?? reply.items;
    if (!item) return reply.refused?.[0] ?? GONE;
    show(item);
    return undefined;
  }

  async function remove() {
    await send(() => EditorService.remove(memberId, id));
    noteOwnChanges([{ id, item: null }]);
  }

  const isUnsaved = (typed) => contentKey(typed) !== state.getState().savedContent;

  return { id, state, status, isUnsaved, accept, store, move, remove };
}
