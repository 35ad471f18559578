import { DiskService } from '../../device/DiskService';
import { ServiceError } from './errors';
import { retryingFetch } from './retryingFetch';
import { openClient } from './supabaseClient';
import { withTimeLimit } from './timeLimit';

// After one failed refresh the SDK retries for 25 s, then refuses to try for a minute.
// So a client is retired at its first network failure, and the next call opens a fresh
// one over the same stored session.
let current = null;

const NEVER = () => new Promise(() => {});

// The SDK would take a rate-limited refresh for a refused session and sign the member out.
const isOutage = (url, { status }) =>
  status >= 500 || (status === 429 && url.includes('grant_type=refresh_token'));

function connect() {
  const life = new AbortController();
  const connection = {};
  connection.failure = new Promise((resolve) => {
    connection.retire = (kind) => {
      if (current === connection) current = null;
      resolve(new ServiceError(kind));
      life.abort();
    };
  });

  async function fetchOrRetire(url, init) {
    // Asking for a token can be repeated; signing up, and sending or spending a code, cannot.
    const send = url.includes('/token?') ? retryingFetch : fetch;
    const response = await send(url, { ...init, signal: life.signal }).catch(() => null);
    if (response && !isOutage(url, response)) return response;
    connection.retire(response ? 'server' : 'offline');
    // Left unanswered, the retired client stops here and cannot touch a later session.
    return NEVER();
  }

  connection.client = openClient({
    auth: { ...DiskService.sessionStorage, autoRefreshToken: false, detectSessionInUrl: false },
    global: { fetch: fetchOrRetire },
  });
  connection.client.catch(() => connection.retire('offline'));
  return connection;
}

/** Runs `call(auth)` on the SDK's auth client. */
export const withAuth = (call, limitMs) =>
  withTimeLimit(async (signal) => {
    current ??= connect();
    const { client, failure, retire } = current;
    signal.addEventListener('abort', () => retire('offline'));
    const outcome = await Promise.race([client.then(({ auth }) => call(auth)), failure]);
    if (outcome instanceof ServiceError) throw outcome;
    return outcome;
  }, limitMs);

export const retireAuthClient = () => current?.retire('offline');
