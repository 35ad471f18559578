import { randomUUID } from 'expo-crypto';
import { callAsMember, invokeAsMember } from './connection/api';
import { ServiceError } from './connection/errors';

const call = (memberId, name, values) =>
  callAsMember(memberId, (client) => client.rpc(name, values));

export const EditorService = {
  /** Ids are made here, so that sending a new item twice makes it once. */
  newId: () => randomUUID(),

  loadPage: (memberId, { status, search }, before) =>
    call(memberId, 'editor_page', {
      p_status: status,
      p_search: search || null,
      p_before_updated_at: before?.updatedAt,
      p_before_id: before?.id,
    }),

  loadCounts: (memberId, today) => call(memberId, 'editor_counts', { p_today: today }),

  findLinkDuplicates: (memberId, urls, exceptId) =>
    call(memberId, 'find_link_duplicates', { p_urls: urls, p_except_id: exceptId }),

  /** Gives `{ outcome: 'saved' | 'conflict' | 'gone', item }`. */
  save: (memberId, item, expectedUpdatedAt = null) =>
    call(memberId, 'save_opportunity', { p_item: item, p_expected_updated_at: expectedUpdatedAt }),

  publish: (memberId, id) => invokeAsMember(memberId, 'publish', { opportunityId: id }),

  async setStatus(memberId, id, status) {
    const rows = await callAsMember(memberId, (client) =>
      client.from('opportunities').update({ status }).eq('id', id).select('id'),
    );
    if (rows.length === 0) throw new ServiceError('gone');
  },

  async remove(memberId, id) {
    const rows = await callAsMember(memberId, (client) =>
      client.from('opportunities').delete().eq('id', id).select('id'),
    );
    // No rows means "already gone" or "no longer an editor". An editor's call tells which.
    if (rows.length === 0) await EditorService.findLinkDuplicates(memberId, [], id);
  },

  /** Archives one batch of finished items, and gives its size. */
  archiveFinished: (memberId, today) => call(memberId, 'archive_finished', { p_today: today }),
};
