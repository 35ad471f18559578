import { guestCallError, isDataApiError } from './failedReplies';
import { onlyDataApiReplies, sessionlessClient } from './supabaseClient';

// With no retries: whoever probes decides when to ask again.
const probeClient = sessionlessClient(onlyDataApiReplies(fetch));

/** Asks the server for no rows, and throws unless it is the server that answers. */
export async function probe(signal) {
  const query = (await probeClient()).from('opportunities').select('id').limit(0);
  const { error, status } = await query.retry(false).abortSignal(signal);
  // The data API's own 404 is from a project whose migrations have not been pushed.
  const hasAnswered = status === 200 || (status === 404 && isDataApiError(error));
  if (!hasAnswered) throw guestCallError(status, error);
}
