import { requireEditor } from '../_shared/callers.js';
import { deliverInBackground } from '../_shared/delivery.js';
import { HttpError, servePost } from '../_shared/http.js';
import { rpc } from '../_shared/project.js';
import { hasGateway } from '../_shared/pushGateway.js';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

// By the name of the constraint that holds the rule.
const RULE_MESSAGES = {
  published_has_description: 'Add a description to publish.',
  published_has_date: 'Add a deadline or a start date to publish.',
};

async function readOpportunityId(request) {
  const body = await request.json().catch(() => null);
  if (typeof body?.opportunityId !== 'string' || !UUID.test(body.opportunityId)) {
    throw new HttpError(400, 'Send JSON with the id of the item as opportunityId.');
  }
  return body.opportunityId;
}

servePost(async (request) => {
  await requireEditor(request);
  const { item, brokenRule } = await rpc('publish_opportunity', {
    p_id: await readOpportunityId(request),
    p_with_push: hasGateway,
  });
  if (brokenRule) throw new HttpError(422, RULE_MESSAGES[brokenRule]);
  if (!item) throw new HttpError(404, 'This item no longer exists.');
  if (item.status === 'archived') throw new HttpError(409, 'This item is archived. Restore it.');

  deliverInBackground();
  return { item };
});
