import { requireOperator } from '../_shared/callers.js';
import { createNotices, deliverInBackground } from '../_shared/delivery.js';
import { servePost } from '../_shared/http.js';
import { rpc } from '../_shared/project.js';
import { hasGateway } from '../_shared/pushGateway.js';

servePost(async (request) => {
  requireOperator(request);
  const firstBatch = await rpc('start_deadline_reminders', { p_with_push: hasGateway });
  const progress = await createNotices(firstBatch);
  deliverInBackground();
  return progress;
});
