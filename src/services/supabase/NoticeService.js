import { isText, listOf, orNull, shaped } from '../../domain/shapes';
import { callAsMember, rpcAsMember } from './connection/api';

const LAST_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const isPage = listOf(shaped({ id: isText, createdAt: isText }));
const isSummary = orNull(shaped({ count: Number.isInteger, newestAt: isText }));

const cursor = (last) => ({ p_before_created_at: last?.createdAt, p_before_id: last?.id });

export const NoticeService = {
  /** Notices and folds, from the entry after `last`. */
  loadPage(memberId, last) {
    const values = { ...cursor(last), p_folded_since: last?.foldedSince };
    return rpcAsMember(memberId, 'folded_notices_page', values, isPage);
  },

  loadFoldPage(memberId, fold, last) {
    const start = last ?? { createdAt: fold.createdAt, id: LAST_UUID };
    const values = { ...cursor(start), p_new_since: fold.foldedSince };
    return rpcAsMember(memberId, 'notices_page', values, isPage);
  },

  countUnread: (memberId) => rpcAsMember(memberId, 'unread_notice_count', {}, Number.isInteger),

  /** Gives `{ count, newestAt, first }` for what came after `after` and is worth an alert, or null. */
  loadUnannounced: (memberId, after) =>
    rpcAsMember(memberId, 'unannounced_notices', { p_after: after }, isSummary),

  /** When the member's notice of this item and kind was made or last renewed. */
  async loadCreatedAt(memberId, { opportunityId, kind }) {
    const [notice] = await callAsMember(
      memberId,
      (client) =>
        client.from('notices').select('created_at').match({ opportunity_id: opportunityId, kind }),
      { expect: listOf(shaped({ created_at: isText })) },
    );
    return notice?.created_at;
  },
};
