import { AuthService } from '../AuthService';
import { errorForStatus, ServiceError } from './errors';
import { retryingFetch } from './retryingFetch';
import { openClient } from './supabaseClient';
import { withTimeLimit } from './timeLimit';

let client = null;
let handleRefusedSession = () => {};

// This client knows no session. A member's call names its token, so it can never slip out as a guest's.
async function dataClient() {
  client ??= await openClient({ accessToken: async () => null, global: { fetch: retryingFetch } });
  return client;
}

async function run(query, signal) {
  const { data, error, status } = await query.retry(false).abortSignal(signal);
  if (error) throw errorForStatus(status);
  return data;
}

async function authorized(memberId, send) {
  const attempt = async (renew) =>
    send(`Bearer ${await AuthService.accessToken(memberId, { renew })}`);
  try {
    // A token can look fine here and be dead there: a wrong clock, a deleted account.
    return await attempt(false).catch((error) => {
      if (error.kind === 'expired' || error.kind === 'refused') return attempt(true);
      throw error;
    });
  } catch (error) {
    if (error.kind === 'expired') handleRefusedSession(memberId);
    throw error;
  }
}

export function onSessionRefused(listener) {
  handleRefusedSession = listener;
}

/** Runs the query that `build(client)` gives, without waiting for auth. */
export const callAsGuest = (build) =>
  withTimeLimit(async (signal) => run(build(await dataClient()), signal));

export const callAsMember = (memberId, build, { limitMs } = {}) =>
  withTimeLimit(
    (signal) =>
      authorized(memberId, async (bearer) =>
        run(build(await dataClient()).setHeader('Authorization', bearer), signal),
      ),
    limitMs,
  );

export const invokeAsMember = (memberId, name, body) =>
  withTimeLimit((signal) =>
    authorized(memberId, async (bearer) => {
      const { functions } = await dataClient();
      const headers = { Authorization: bearer };
      const { data, error, response } = await functions.invoke(name, { body, headers, signal });
      if (!error) return data;
      const reply = response?.status < 500 ? await response.json().catch(() => null) : null;
      if (reply?.code === 'user_not_found') throw new ServiceError('gone', reply.error);
      throw errorForStatus(response?.status ?? 0, reply?.error);
    }),
  );
