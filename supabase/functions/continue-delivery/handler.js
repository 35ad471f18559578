import { requireOperator } from '../_shared/callers.js';
import { deliverInBackground } from '../_shared/delivery.js';
import { servePost } from '../_shared/http.js';

servePost((request) => {
  requireOperator(request);
  deliverInBackground();
  return { started: true };
});
