// The session that the device keeps. SignInService gets a new one.
import { oneAtATime } from '../../domain/oneAtATime';
import { isText, shaped } from '../../domain/shapes';
import { DiskService } from '../device/DiskService';
import { connectAuth } from './connection/authConnection';
import { ServiceError } from './connection/errors';
import { readConnection } from './connection/reachability';
import { retryingFetch } from './connection/retryingFetch';
import { withTimeLimit } from './connection/timeLimit';

const SIGN_OUT_LIMIT_MS = 2000;

// The codes with which Auth refuses a refresh token. Nothing else ends a session.
const REFUSALS = [
  'refresh_token_not_found',
  'refresh_token_already_used',
  'session_not_found',
  'session_expired',
  'user_not_found',
  'user_banned',
  'validation_failed',
  'invalid_grant',
];

export const isSession = shaped({
  access_token: isText,
  refresh_token: isText,
  expires_in: Number.isFinite,
  user: shaped({ id: isText }),
});

// Where the code is depends on the version of Auth's API.
const isRefusal = (reply) =>
  [reply?.code, reply?.error_code, reply?.error].some((code) => REFUSALS.includes(code));

// A sign-out that is still waiting for the server must not remove the next member's session.
const inOrder = oneAtATime();
let connection = null;

// This client only renews and ends the session, so each of its requests is safe to repeat.
function withSession(call, signal) {
  if (!connection || connection.isRetired()) {
    connection = connectAuth({
      storage: DiskService.sessionStorage,
      send: retryingFetch,
      isVerdict: ({ ok, status }, reply) =>
        ok ? status === 204 || isSession(reply) : isRefusal(reply),
    });
  }
  return connection.run(call, signal);
}

function throwAsStorageFailure(error) {
  if (error instanceof ServiceError) throw error;
  connection?.retire();
  throw new ServiceError('storage');
}

export const AuthService = {
  /** That member's token, never anyone else's. */
  async accessToken(memberId, { renew, signal }) {
    const { data, error } = await withSession(
      (auth) => (renew ? auth.refreshSession() : auth.getSession()),
      signal,
    ).catch(throwAsStorageFailure);
    // Another browser tab renewed the session meanwhile, and its token is as good.
    if (error?.name === 'AuthRefreshDiscardedError') {
      return AuthService.accessToken(memberId, { signal });
    }
    if (data.session?.user.id !== memberId) throw new ServiceError('expired');
    return data.session.access_token;
  },

  /** Replaces the device's session with `stored`, which is one as the SDK stores it. */
  keepSession: (stored) =>
    inOrder(async () => {
      const { storage, storageKey } = DiskService.sessionStorage;
      connection?.retire();
      await storage.setItem(storageKey, stored).catch(throwAsStorageFailure);
    }),

  /** Tells the server when it can be reached, and forgets the session either way. */
  signOut: () =>
    inOrder(async () => {
      const tellServer = (signal) =>
        withSession((auth) => auth.signOut({ scope: 'local' }), signal);
      if (readConnection().online) {
        await withTimeLimit(tellServer, SIGN_OUT_LIMIT_MS).catch(() => {});
      }
      connection?.retire();
      await DiskService.forgetSession().catch(throwAsStorageFailure);
    }),
};
