import { requireEditor } from '../_shared/callers.js';
import { deliverInBackground } from '../_shared/delivery.js';
import { HttpError, servePost } from '../_shared/http.js';
import { rpc } from '../_shared/project.js';
import { hasGateway } from '../_shared/pushGateway.js';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const BATCH_LIMIT = 1000;

const REFUSALS = {
  description: { status: 422, message: 'Add a description to publish.' },
  date: { status: 422, message: 'Add a deadline or a start date to publish.' },
  link: { status: 422, message: 'Add a link to publish.' },
  long_link: { status: 422, message: 'A link is too long. Shorten it to publish.' },
  over: { status: 422, message: 'This item is already over. Change its dates to publish.' },
  archived: { status: 409, message: 'This item is archived. Restore it.' },
  gone: { status: 404, message: 'This item no longer exists.' },
};

const isId = (value) => typeof value === 'string' && UUID.test(value);

async function publish(ids, { more = false } = {}) {
  const { published, refused } = await rpc('publish_opportunities', {
    p_ids: ids,
    p_has_gateway: hasGateway,
    p_more: more,
  });
  if (!more) deliverInBackground();
  const explain = (refusal) => ({ ...refusal, message: REFUSALS[refusal.reason].message });
  return { published, refused: refused.map(explain) };
}

async function publishOne(id) {
  if (!isId(id)) throw new HttpError(400, 'Send JSON with the id of the item as opportunityId.');
  const { published, refused } = await publish([id]);
  if (published.length > 0) return { item: published[0] };
  const [{ reason, message }] = refused;
  throw new HttpError(REFUSALS[reason].status, message);
}

function publishMany({ opportunityIds: ids, more }) {
  if (!Array.isArray(ids) || ids.length === 0 || ids.length > BATCH_LIMIT || !ids.every(isId)) {
    throw new HttpError(400, `Send 1 to ${BATCH_LIMIT} ids of items as opportunityIds.`);
  }
  return publish(ids, { more: more === true });
}

servePost(async (request) => {
  await requireEditor(request);
  const body = await request.json().catch(() => null);
  return body?.opportunityIds ? publishMany(body) : publishOne(body?.opportunityId);
});
