import { NetworkService } from '../../device/NetworkService';
import { ServiceError } from './errors';
import { checkServer, noteAnswer, noteFailure } from './reachability';
import { withTimeLimit } from './timeLimit';

// A call that hangs must turn into Retry within ten seconds.
const CALL_LIMIT_MS = 9000;
// Early enough for the Offline bar to come with that Retry.
const SLOW_MS = 3000;

/** Runs `work(signal)` within a time limit, and learns from it whether the server is reachable. */
export async function callServer(work, limitMs = CALL_LIMIT_MS) {
  if (!NetworkService.isConnected()) throw new ServiceError('offline');
  const slowTimer = setTimeout(checkServer, SLOW_MS);
  try {
    const result = await withTimeLimit(work, limitMs);
    noteAnswer();
    return result;
  } catch (error) {
    noteFailure(error);
    throw error;
  } finally {
    clearTimeout(slowTimer);
  }
}
