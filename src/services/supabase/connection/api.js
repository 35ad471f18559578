import { isFlag } from '../../../domain/shapes';
import { AuthService } from '../AuthService';
import { ServiceError } from './errors';
import { dataApiError, functionError, guestCallError } from './failedReplies';
import { probe } from './probe';
import { retryingFetch } from './retryingFetch';
import { callServer } from './serverCall';
import { sessionlessClient } from './supabaseClient';

const apiClient = sessionlessClient(retryingFetch);
let handleRefusedSession = () => {};

// A reply of another shape is not our server's, but a portal's or a proxy's.
function checked(data, expect) {
  if (!expect(data)) throw new ServiceError('offline');
  return data;
}

// These have no fields to check. From a portal they would pass for "no rows", "deleted" or "done".
const couldBeAnyones = (data) => data === null || isFlag(data) || data.length === 0;

async function runQuery(query, signal, expect, toError = dataApiError) {
  const { data, error, status } = await query.retry(false).abortSignal(signal);
  if (error || status >= 300) throw toError(status, error);
  if (couldBeAnyones(data)) await probe(signal);
  return checked(data, expect);
}

async function runFunction(name, options, expect) {
  const { functions } = await apiClient();
  const { data, error, response } = await functions.invoke(name, options);
  if (error) throw functionError(response?.status, await response?.json().catch(() => null));
  return checked(data, expect);
}

async function bearerOf(memberId, options) {
  try {
    return `Bearer ${await AuthService.accessToken(memberId, options)}`;
  } catch (error) {
    if (error.kind === 'expired') handleRefusedSession(memberId);
    throw error;
  }
}

const callWithToken = (memberId, limitMs, send) =>
  callServer(async (signal) => {
    const bearer = await bearerOf(memberId, { signal });
    try {
      return await send(bearer, signal);
    } catch (error) {
      if (error.kind !== 'expired' && error.kind !== 'refused') throw error;
    }
    // A token can look fine here and be dead there: a wrong clock, a deleted account.
    return send(await bearerOf(memberId, { signal, renew: true }), signal).catch((error) => {
      // Auth has just vouched for the session, so the fault is in the service that doubts it.
      throw error.kind === 'expired' ? new ServiceError('server') : error;
    });
  }, limitMs);

export function onSessionRefused(listener) {
  handleRefusedSession = listener;
}

/**
 * Runs the query that `build(client)` gives, without waiting for auth.
 * Here and below, `expect(data)` says whether the reply has the right shape.
 */
export const callAsGuest = (build, { expect, limitMs }) =>
  callServer(
    async (signal) => runQuery(build(await apiClient()), signal, expect, guestCallError),
    limitMs,
  );

export const callAsMember = (memberId, build, { expect, limitMs }) =>
  callWithToken(memberId, limitMs, async (bearer, signal) =>
    runQuery(build(await apiClient()).setHeader('Authorization', bearer), signal, expect),
  );

export const rpcAsMember = (memberId, name, values, expect, limitMs) =>
  callAsMember(memberId, (client) => client.rpc(name, values), { expect, limitMs });

export const invokeAsMember = (memberId, name, body, { expect, limitMs }) =>
  callWithToken(memberId, limitMs, (bearer, signal) =>
    runFunction(name, { body, headers: { Authorization: bearer }, signal }, expect),
  );
