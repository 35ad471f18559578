import { randomUUID } from 'node:crypto';
import { runSql } from '../../../scripts/lib/database.js';
import { readMailedCode } from '../../../scripts/lib/localSupabase.js';
import { connectAsGuest } from '../../../scripts/lib/supabaseClients.js';
import { expect, test } from '../../support/flowTest.js';
import {
  answerCalls,
  expectSignedIn,
  newAddress,
  opensAccount,
  sendCode,
  signUp,
  startSignIn,
  turnConfirmationOn,
} from './helpers.js';

// As Auth's source writes them. The local instances have no limits, and their mail cannot fail.
const authError = (status, code, msg) => ({
  status,
  json: { code: status, error_code: code, msg },
});
const HOURLY_LIMIT = authError(429, 'over_email_send_rate_limit', 'email rate limit exceeded');
const NETWORK_LIMIT = authError(429, 'over_request_rate_limit', 'Request rate limit reached');
const MAIL_FAILURE = authError(500, 'unexpected_failure', 'Error sending magic link email');

/** Moves the time of the last confirmation mail to `mailedAt` (SQL). */
const setMailedAt = (confirming, email, mailedAt = "now() - interval '5 minutes'") =>
  runSql(confirming, `update auth.users set confirmation_sent_at = ${mailedAt} where email = $1`, [
    email,
  ]);

async function leaveUnconfirmed(confirming, mailedAt) {
  const account = { email: newAddress(), password: randomUUID() };
  await connectAsGuest(confirming).auth.signUp(account);
  const code = await readMailedCode(confirming, account.email);
  await setMailedAt(confirming, account.email, mailedAt);
  return { ...account, code };
}

async function confirmWith(app, code, email) {
  await app.fill({ Code: code });
  await app.press('Confirm');
  await expectSignedIn(app, email);
}

test('sign-up without confirmation signs in at once, and only once for an address', async ({
  app,
}) => {
  const email = newAddress();
  await signUp(app, email);
  await expectSignedIn(app, email);
  await app.press('Sign out');
  await expect(app.button('Sign in')).toBeVisible();
  await signUp(app, email);
  await app.sees('This address already has an account. Sign in instead.');
});

test('a sign-up whose reply was lost signs in at the second press', async ({ app, page }) => {
  const email = newAddress();
  await app.loseReplies('/signup', { times: 1 });
  await signUp(app, email);
  await expect(page.getByRole('alert')).toContainText('Couldn’t reach Foothold');
  await app.press('Sign up');
  await expectSignedIn(app, email);
});

test('signing up again with an unconfirmed address sets the password just typed', async ({
  app,
}) => {
  const confirming = await turnConfirmationOn(app);
  const { email, ...first } = await leaveUnconfirmed(confirming);
  const password = randomUUID();
  await signUp(app, email, password);
  await confirmWith(app, await readMailedCode(confirming, email, { after: first.code }), email);
  expect(await opensAccount(confirming, { email, password })).toBe(true);
  expect(await opensAccount(confirming, { email, password: first.password })).toBe(false);
});

test('a password is never stored, so a restart asks for it again beside the code', async ({
  app,
  page,
}) => {
  const confirming = await turnConfirmationOn(app);
  const [email, typedFirst, password] = [newAddress(), randomUUID(), randomUUID()];
  await signUp(app, email, typedFirst);
  const stored = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await expect.poll(stored).toContain(email);
  expect(await stored()).not.toContain(typedFirst);

  await app.open('/profile');
  await app.fill({ Password: password });
  await confirmWith(app, await readMailedCode(confirming, email), email);
  expect(await opensAccount(confirming, { email, password })).toBe(true);
});

test('a confirmation whose reply was lost signs in at the second press', async ({ app }) => {
  const confirming = await turnConfirmationOn(app);
  const email = newAddress();
  await signUp(app, email);
  const token = await readMailedCode(confirming, email);
  await connectAsGuest(confirming).auth.verifyOtp({ type: 'signup', email, token });
  await confirmWith(app, token, email);
});

test('Resend claims no mail to an address that was confirmed meanwhile, and signs in', async ({
  app,
  page,
}) => {
  const confirming = await turnConfirmationOn(app);
  const email = newAddress();
  await page.clock.install();
  await signUp(app, email);
  await app.sees('Confirm your email');
  const token = await readMailedCode(confirming, email);
  await connectAsGuest(confirming).auth.verifyOtp({ type: 'signup', email, token });
  await page.clock.fastForward('01:01');
  await app.press('Resend code');
  await expectSignedIn(app, email);
  await expect(app.text('New code sent')).toBeHidden();
});

test('Resend mails a new code to an address that is still unconfirmed', async ({ app, page }) => {
  const confirming = await turnConfirmationOn(app);
  const [email, password] = [newAddress(), randomUUID()];
  await page.clock.install();
  await signUp(app, email, password);
  await app.sees('Confirm your email');
  const first = await readMailedCode(confirming, email);
  await setMailedAt(confirming, email);
  await page.clock.fastForward('01:01');
  await app.press('Resend code');
  await app.sees('New code sent');
  await confirmWith(app, await readMailedCode(confirming, email, { after: first }), email);
  expect(await opensAccount(confirming, { email, password })).toBe(true);
});

test('signing in unconfirmed within a minute of the mail asks for that mail’s code', async ({
  app,
}) => {
  const confirming = await turnConfirmationOn(app);
  const account = await leaveUnconfirmed(confirming, "now() + interval '50 seconds'");
  await startSignIn(app);
  await app.submitSignIn(account);
  await app.sees(`We sent a code to ${account.email}`);
  await confirmWith(app, account.code, account.email);
});

test('signing in unconfirmed says when no new mail went out, and takes the earlier code', async ({
  app,
  page,
}) => {
  const account = await leaveUnconfirmed(await turnConfirmationOn(app));
  await answerCalls(app, '/resend', HOURLY_LIMIT);
  await startSignIn(app);
  await app.submitSignIn(account);
  await expect(page.getByRole('alert')).toContainText('No email was sent');
  await expect(page.getByText('We sent a code')).toBeHidden();
  await expect(app.button('Resend code')).toBeEnabled();
  await confirmWith(app, account.code, account.email);
});

test('each limit on mail says what happened, and when to try again', async ({ app, page }) => {
  await startSignIn(app, 'Email me a code');
  for (const [reply, words] of [
    [HOURLY_LIMIT, /No email was sent.*in an hour/],
    [NETWORK_LIMIT, /this network.*in 5 minutes/],
    [MAIL_FAILURE, /No email was sent.*in a few minutes/],
  ]) {
    await answerCalls(app, '/otp', reply);
    await sendCode(app, newAddress());
    await expect(page.getByRole('alert')).toContainText(words);
  }
});
