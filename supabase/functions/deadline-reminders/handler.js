import { requireOperator } from '../_shared/callers.js';
import { createNotices, deliverInBackground } from '../_shared/delivery.js';
import { servePost } from '../_shared/http.js';
import { rpc } from '../_shared/project.js';

servePost(async (request) => {
  requireOperator(request);
  await rpc('start_daily_job');
  const { batches, more } = await createNotices();
  deliverInBackground();
  return { created: batches.reduce((sum, { reminders }) => sum + reminders, 0), more };
});
