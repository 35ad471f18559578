import { requireEditor } from '../_shared/callers.js';
import { deliverInBackground } from '../_shared/delivery.js';
import { servePost } from '../_shared/http.js';

// A trigger has queued whatever the editor's change owes members. This spares it the schedule's wait.
servePost(async (request) => {
  await requireEditor(request);
  deliverInBackground();
  return { started: true };
});
