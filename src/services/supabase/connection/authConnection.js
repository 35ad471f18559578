// The SDK ends a session on almost any failed refresh, or else retries it for 25 s and rests for a
// minute. So it is shown only Auth's own verdicts. Any other outcome retires the client, and the
// next call opens a fresh one over the same storage.
import { ServiceError } from './errors';
import { gatewayError } from './failedReplies';
import { openClient } from './supabaseClient';

const NEVER = () => new Promise(() => {});

/**
 * Opens an auth client over `storage`, whose requests go through `send`.
 * `isVerdict(response, reply)` says whether the SDK may act on a reply.
 */
export function connectAuth({ storage, send, isVerdict }) {
  const life = new AbortController();
  let fail;
  const failure = new Promise((resolve) => {
    fail = resolve;
  });

  async function fetchVerdict(url, init) {
    const response = await send(url, { ...init, signal: life.signal }).catch(() => null);
    const reply = await response
      ?.clone()
      .json()
      .catch(() => null);
    if (!response || !isVerdict(response, reply)) retire(gatewayError(response?.status, reply));
    // Left unanswered, a retired client stops here and cannot touch a later session.
    return life.signal.aborted ? NEVER() : response;
  }

  const opening = openClient({
    auth: { ...storage, autoRefreshToken: false, detectSessionInUrl: false },
    global: { fetch: fetchVerdict },
  }).then(({ auth }) => auth);

  function retire(error = new ServiceError('offline')) {
    if (life.signal.aborted) return;
    fail(error);
    life.abort();
    // Its listeners are added while it initializes, so they can be removed only after that.
    opening.then((auth) => auth.initialize().then(() => auth.dispose())).catch(() => {});
  }
  opening.catch(retire);

  /** Gives what `call(auth)` gives, unless the client is retired or `signal` aborts first. */
  async function run(call, signal) {
    const handleAbort = () => retire();
    signal.addEventListener('abort', handleAbort);
    const outcome = await Promise.race([opening.then(call), failure]).finally(() =>
      signal.removeEventListener('abort', handleAbort),
    );
    if (outcome instanceof ServiceError) throw outcome;
    return outcome;
  }

  return { run, retire, isRetired: () => life.signal.aborted };
}
