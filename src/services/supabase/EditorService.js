import { randomUUID } from 'expo-crypto';
import { isText, listOf, orNull, shaped } from '../../domain/shapes';
import { isItem } from '../../domain/storage/storedShapes';
import { callAsMember, invokeAsMember, rpcAsMember } from './connection/api';

// For a call that carries thousands of ids or hundreds of items.
const BULK_LIMIT_MS = 60_000;
const limitFor = (ids) => (ids.length > 1 ? BULK_LIMIT_MS : undefined);

const hasId = shaped({ id: isText });

const listValues = ({ status, only, search }, before) => ({
  p_status: status,
  p_only: only,
  p_search: search || null,
  p_before_updated_at: before?.updatedAt,
  p_before_id: before?.id,
});

export const EditorService = {
  /** Ids are made here, so that sending a new item twice makes it once. */
  newId: () => randomUUID(),

  loadPage: (memberId, criteria, before) =>
    rpcAsMember(memberId, 'editor_page', listValues(criteria, before), listOf(isItem)),

  /** Gives up to 10,000 `ids`, and `last` to pass as `before` if there are more. */
  loadIds: (memberId, criteria, before) =>
    rpcAsMember(
      memberId,
      'editor_ids',
      listValues(criteria, before),
      shaped({ ids: listOf(isText) }),
      BULK_LIMIT_MS,
    ),

  loadCounts: (memberId) =>
    rpcAsMember(memberId, 'editor_counts', {}, shaped({ draft: Number.isInteger })),

  findLinkDuplicates: (memberId, urls, exceptId) =>
    rpcAsMember(
      memberId,
      'find_link_duplicates',
      { p_urls: urls, p_except_id: exceptId },
      listOf(shaped({ title: isText })),
    ),

  /** Gives `{ outcome: 'saved' | 'conflict' | 'gone', item }`. */
  save: (memberId, item, expectedUpdatedAt) =>
    rpcAsMember(
      memberId,
      'save_opportunity',
      { p_item: item, p_expected_updated_at: expectedUpdatedAt },
      shaped({ outcome: isText, item: orNull(isItem) }),
    ),

  async remove(memberId, id) {
    const rows = await callAsMember(
      memberId,
      (client) => client.from('opportunities').delete().eq('id', id).select('id'),
      { expect: listOf(hasId) },
    );
    // No rows means "already gone" or "no longer an editor". An editor's call tells which.
    if (rows.length === 0) await EditorService.review(memberId, [id]);
  },

  /** Gives `{ items: [{ id, title, status, deadline, endDate, lacks }] }`. */
  review: (memberId, ids) =>
    rpcAsMember(
      memberId,
      'review_opportunities',
      { p_ids: ids },
      shaped({ items: listOf(hasId) }),
      limitFor(ids),
    ),

  /**
   * Gives `{ published: [Item], refused: [{ id, reason, message }] }`. With `more`, the push waits
   * for the calls that follow.
   */
  publish: (memberId, ids, { more } = {}) =>
    invokeAsMember(
      memberId,
      'publish',
      { opportunityIds: ids, more },
      {
        expect: shaped({ published: listOf(isItem), refused: listOf(hasId) }),
        limitMs: limitFor(ids),
      },
    ),

  /** Archives or restores, and gives the `items` that have the status now. */
  move: (memberId, ids, status, { onlyOver } = {}) =>
    rpcAsMember(
      memberId,
      'move_opportunities',
      { p_ids: ids, p_status: status, p_only_over: onlyOver },
      shaped({ items: listOf(isItem) }),
      limitFor(ids),
    ),

  /** Gives the ids `deleted`, and those `kept` because somebody saved them. Others are untouched. */
  removeUnsaved: (memberId, ids) =>
    rpcAsMember(
      memberId,
      'delete_unsaved_opportunities',
      { p_ids: ids },
      shaped({ deleted: listOf(isText), kept: listOf(isText) }),
      limitFor(ids),
    ),
};
