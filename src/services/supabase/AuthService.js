import { retireAuthClient, withAuth } from './connection/authConnection';
import { DiskService } from '../device/DiskService';
import { ServiceError } from './connection/errors';

const SIGN_OUT_LIMIT_MS = 2000;
const TAKEN = 'This address already has an account. Sign in instead.';

const MESSAGES = {
  invalid_credentials: 'Wrong email or password.',
  user_already_exists: TAKEN,
  email_exists: TAKEN,
  email_address_invalid: 'This address can’t receive mail. Check it for typos.',
  validation_failed: 'This address can’t be used. Check it for typos.',
  otp_expired: 'That code is wrong or has expired. Check it, or ask for a new one.',
  weak_password: 'That password is too easy to guess. Choose a longer or less common one.',
  signup_disabled: 'New accounts are closed for now.',
  user_banned: 'This account is suspended.',
};

function toServiceError({ code, status }) {
  if (code === 'email_not_confirmed') {
    return new ServiceError('unconfirmed', 'Confirm your address first.');
  }
  if (status === 429)
    return new ServiceError('busy', 'Too many tries. Wait a minute and try again.');
  if (MESSAGES[code]) return new ServiceError('invalid', MESSAGES[code]);
  return new ServiceError(status ? 'server' : 'offline');
}

async function ask(call) {
  const { data, error } = await withAuth(call);
  // Resetting a password to what it already is has the wanted result.
  if (error && error.code !== 'same_password') throw toServiceError(error);
  return data;
}

const toMember = ({ user }) => ({ id: user.id, email: user.email });

export const AuthService = {
  signIn: (email, password) =>
    ask((auth) => auth.signInWithPassword({ email, password })).then(toMember),

  /** The new member, or null when the address must be confirmed first. */
  async signUp(email, password) {
    const data = await ask((auth) => auth.signUp({ email, password }));
    if (data.session) return toMember(data);
    // With confirmation on, a known address "succeeds" with no identities and gets no mail.
    if (data.user?.identities?.length === 0) throw new ServiceError('invalid', TAKEN);
    return null;
  },

  /** `purpose` is 'email' (one-time sign-in), 'signup' or 'recovery'. */
  sendCode: (purpose, email) =>
    ask((auth) => {
      if (purpose === 'recovery') return auth.resetPasswordForEmail(email);
      if (purpose === 'signup') return auth.resend({ type: 'signup', email });
      return auth.signInWithOtp({ email });
    }),

  verifyCode: (purpose, email, token) =>
    ask((auth) => auth.verifyOtp({ type: purpose, email, token })).then(toMember),

  setPassword: (password) => ask((auth) => auth.updateUser({ password })),

  /** That member's token, never anyone else's. Only the server's own "no" counts as expired. */
  async accessToken(memberId, { renew }) {
    const { data, error } = await withAuth((auth) =>
      renew ? auth.refreshSession() : auth.getSession(),
    );
    if (data.session?.user.id === memberId) return data.session.access_token;
    if (!error || [400, 401, 403, 404].includes(error.status)) throw new ServiceError('expired');
    retireAuthClient();
    throw new ServiceError('server');
  },

  /** Tells the server when it can be reached, and forgets the session either way. */
  async signOut() {
    await withAuth((auth) => auth.signOut({ scope: 'local' }), SIGN_OUT_LIMIT_MS).catch(() => {});
    retireAuthClient();
    await DiskService.forgetSession();
  },
};
