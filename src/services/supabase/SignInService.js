import { isText, shaped } from '../../domain/shapes';
import { AuthService, isSession } from './AuthService';
import { connectAuth } from './connection/authConnection';
import { probe } from './connection/probe';
import { retryingFetch } from './connection/retryingFetch';
import { callServer } from './connection/serverCall';
import { signInError } from './signInErrors';

const STORAGE_KEY = 'foothold-sign-in';

const isUser = shaped({ id: isText, aud: isText });
const isMailReceipt = (reply) =>
  shaped({})(reply) && Object.keys(reply).every((name) => name === 'message_id');
// Auth's errors have one form or the other, by the version of its API.
const isAuthError = (reply) =>
  shaped({ error_code: isText, msg: isText })(reply) ||
  shaped({ code: isText, message: isText })(reply);

const MAILERS = {
  email: (auth, email) => auth.signInWithOtp({ email }),
  signup: (auth, email) => auth.resend({ type: 'signup', email }),
  recovery: (auth, email) => auth.resetPasswordForEmail(email),
};

const toMember = ({ user }) => ({ id: user.id, email: user.email });

/**
 * One visit to Sign in. The session that it wins stays in memory until `keep()`, so a visit that is
 * closed or killed half-way leaves the device as it was.
 */
function beginVisit() {
  const memory = new Map();
  let verified = null;
  const storage = {
    storageKey: STORAGE_KEY,
    storage: {
      getItem: (key) => memory.get(key) ?? null,
      setItem: (key, value) => void memory.set(key, value),
      removeItem: (key) => void memory.delete(key),
    },
  };

  // `expect` is the reply's shape where that is not a session. By default a request whose connection
  // breaks is not repeated, since signing up, and sending or spending a code, must happen once.
  async function ask(call, { expect, mails, send = fetch } = {}) {
    const { data, error } = await callServer((signal) => {
      const isVerdict = ({ ok, status }, reply) =>
        ok ? isSession(reply) || expect?.(reply, status) : isAuthError(reply);
      const connection = connectAuth({ storage, send, isVerdict });
      return connection.run(call, signal).finally(connection.retire);
    });
    // Setting a password to what it already is has the wanted result.
    if (error && error.code !== 'same_password') throw signInError(error, { mails });
    return data;
  }

  return {
    signIn: (email, password) =>
      ask((auth) => auth.signInWithPassword({ email, password }), { send: retryingFetch }).then(
        toMember,
      ),

    /** The new member, or null when the address must be confirmed first. */
    async signUp(email, password) {
      const data = await ask((auth) => auth.signUp({ email, password }), {
        expect: isUser,
        mails: true,
      });
      if (data.session) return toMember(data);
      // With confirmation on, a known address "succeeds" with no identities and gets no mail.
      if (data.user.identities?.length === 0) throw signInError({ code: 'email_exists' });
      return null;
    },

    /** `purpose` is 'email' (one-time sign-in), 'signup' or 'recovery'. */
    async sendCode(purpose, email) {
      // Auth's receipt is an empty object, which a portal could send as well.
      await callServer(probe);
      await ask((auth) => MAILERS[purpose](auth, email), { expect: isMailReceipt, mails: true });
    },

    /** A code works once, so it is not spent again when what followed it has to be repeated. */
    async verifyCode(purpose, email, token) {
      if (verified?.email !== email || verified.token !== token) {
        const data = await ask((auth) => auth.verifyOtp({ type: purpose, email, token }));
        verified = { email, token, member: toMember(data) };
      }
      return verified.member;
    },

    setPassword: (password) =>
      ask((auth) => auth.updateUser({ password }), { expect: isUser, send: retryingFetch }),

    /** Auth does this by itself only when the password really changed. */
    endOtherSessions: () =>
      ask((auth) => auth.signOut({ scope: 'others' }), {
        expect: (reply, status) => status === 204,
        send: retryingFetch,
      }),

    /** Makes the session that was won the device's own. */
    keep: () => AuthService.keepSession(memory.get(STORAGE_KEY)),
  };
}

export const SignInService = { beginVisit };
