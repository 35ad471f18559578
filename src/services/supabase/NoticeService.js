import { isText, orNull, shaped } from '../../domain/shapes';
import { callAsMember } from './connection/api';

const markRead = (memberId, match) =>
  callAsMember(memberId, (client) =>
    client
      .from('notices')
      .update({ read_at: new Date().toISOString() })
      .match({ user_id: memberId, ...match })
      .is('read_at', null),
  );

export const NoticeService = {
  loadPage: (memberId, before) =>
    callAsMember(memberId, (client) =>
      client.rpc('notices_page', {
        p_before_created_at: before?.createdAt,
        p_before_id: before?.id,
      }),
    ),

  countUnread: (memberId) => callAsMember(memberId, (client) => client.rpc('unread_notice_count')),

  /** Gives `{ count, newestAt, first }` for what came after `after` and is worth an alert, or null. */
  loadUnannounced: (memberId, after) =>
    callAsMember(memberId, (client) => client.rpc('unannounced_notices', { p_after: after }), {
      expect: orNull(shaped({ count: Number.isInteger, newestAt: isText })),
    }),

  /** An item and a kind name one notice, and are all that a push carries. */
  markRead: (memberId, { opportunityId, kind }) =>
    markRead(memberId, { opportunity_id: opportunityId, kind }),

  markAllRead: (memberId) => markRead(memberId, {}),
};
