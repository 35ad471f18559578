import { isText, listOf, shaped } from '../../domain/shapes';
import { callAsMember } from './connection/api';
import { ServiceError } from './connection/errors';

const LIMIT_REACHED = 'You have sent as many reports as one day allows. Try again tomorrow.';

async function callForReports(editorId, name, values) {
  const { reports } = await callAsMember(editorId, (client) => client.rpc(name, values), {
    expect: shaped({ reports: listOf(shaped({ id: isText, reason: isText })) }),
  });
  return reports;
}

export const ProblemService = {
  async report(memberId, itemId, { reason, details }) {
    const { outcome } = await callAsMember(
      memberId,
      (client) =>
        client.rpc('report_problem', { p_id: itemId, p_reason: reason, p_details: details }),
      { expect: shaped({ outcome: isText }) },
    );
    if (outcome === 'gone') throw new ServiceError('gone');
    if (outcome === 'limit') throw new ServiceError('refused', LIMIT_REACHED);
  },

  /** An item's open reports, as `{ id, reason, details, count, sentAt }`. */
  loadOpen: (editorId, itemId) => callForReports(editorId, 'item_reports', { p_id: itemId }),

  /** Gives the reports that are still open. */
  resolve: (editorId, itemId, reportId) =>
    callForReports(editorId, 'resolve_report', { p_id: itemId, p_report_id: reportId }),
};
