import { operator, sql } from '../../support/backend.js';
import { callAsOperator, dataOf, deliveryFinished, idsOf } from '../helpers.js';

/** The publish function's own first step, with no worker after it. */
export const publishAndDie = (drafts, { hasGateway = true } = {}) =>
  dataOf(
    operator.rpc('publish_opportunities', { p_ids: idsOf(drafts), p_has_gateway: hasGateway }),
  );

/** One batch of notices, whose pushes are left waiting. */
export const createNotices = () => dataOf(operator.rpc('create_notices', { p_has_gateway: true }));

export const skipTheWait = () => sql('update private.push_outbox set due_at = now()');

export async function continueDelivery() {
  await callAsOperator('continue-delivery');
  await deliveryFinished();
}

export const applyMarks = (member, ...marks) =>
  sql('select private.mark_notices_read($1, $2)', [member.id, JSON.stringify(marks)]);

export const markOf = ({ opportunityId, kind, createdAt }) => ({
  opportunityId,
  kind,
  upTo: createdAt,
});

export const unreadCount = ({ client }) => dataOf(client.rpc('unread_notice_count'));
