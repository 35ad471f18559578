import { guestCallError, isDataApiError } from './failedReplies';
import { sessionlessClient } from './supabaseClient';

// With no retries: whoever probes decides when to ask again.
const probeClient = sessionlessClient(fetch);

/** Throws unless it is our server that answers. */
export async function probe(signal) {
  const query = (await probeClient()).rpc('ping');
  const { data, error, status } = await query.retry(false).abortSignal(signal);
  // The data API's own 404 is from a project whose migrations have not been pushed.
  const hasAnswered = data?.service === 'foothold' || (status === 404 && isDataApiError(error));
  if (!hasAnswered) throw guestCallError(status, error);
}
