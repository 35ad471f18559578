import { plural } from '../../domain/text';
import { ServiceError } from './connection/errors';

const TAKEN = ['taken', 'This address already has an account. Sign in instead.'];
const NOT_MAILED = [
  'server',
  'No email was sent: Foothold is having trouble. Try again in a few minutes.',
];

const BY_CODE = {
  email_not_confirmed: ['unconfirmed', 'Confirm your address first.'],
  user_already_exists: TAKEN,
  email_exists: TAKEN,
  invalid_credentials: ['invalid', 'Wrong email or password.'],
  email_address_invalid: ['invalid', 'This address can’t receive mail. Check it for typos.'],
  email_address_not_authorized: ['server', 'Foothold isn’t set up to email this address yet.'],
  validation_failed: ['invalid', 'This address can’t be used. Check it for typos.'],
  otp_expired: ['invalid', 'That code is wrong or has expired. Check it, or ask for a new one.'],
  weak_password: [
    'invalid',
    'That password is too easy to guess. Choose a longer or less common one.',
  ],
  signup_disabled: ['refused', 'New accounts are closed for now.'],
  user_banned: ['refused', 'This account is suspended.'],
  over_email_send_rate_limit: [
    'busy',
    'No email was sent: Foothold has reached its limit for this hour. Try again in an hour.',
  ],
  over_request_rate_limit: [
    'busy',
    'Too many tries from this network, which others may share. Try again in 5 minutes, or use mobile data.',
  ],
};

/** Auth's refusal in plain words. `mails` is set when the call was to send an email. */
export function signInError({ code, status, message }, { mails } = {}) {
  // One code stands for both the project's hourly limit and the pause between two mails to one address.
  const seconds = status === 429 && message.match(/after (\d+) second/)?.[1];
  if (seconds) {
    const wait = plural(Math.max(Number(seconds), 1), 'second');
    return new ServiceError('justMailed', `We emailed you a moment ago. Ask again in ${wait}.`);
  }
  if (BY_CODE[code]) return new ServiceError(...BY_CODE[code]);
  if (status === 429) return new ServiceError(...BY_CODE.over_request_rate_limit);
  return mails ? new ServiceError(...NOT_MAILED) : new ServiceError('server');
}
