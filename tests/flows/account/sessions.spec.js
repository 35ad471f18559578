import { createMember, insertItem, instance } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { favoriteIds, revokeSessions } from '../../support/records.js';
import { answerCalls, expectSignedIn, opensAccount } from './helpers.js';

test('a refused session leads to Sign in, and the waiting heart is then sent', async ({ app }) => {
  const [member, item] = await Promise.all([createMember(), insertItem()]);
  await app.signIn(member);
  await revokeSessions(member);
  await app.expireAccessToken();
  await app.saveHeart(item.title).click();
  await expect(app.field('Email')).toHaveValue(member.email);
  await app.submitSignIn(member);
  await expect.poll(() => favoriteIds(member)).toEqual([item.id]);
});

test('no failed renewal but Auth’s own refusal ends the session', async ({ app, page }) => {
  const [member, item] = await Promise.all([createMember(), insertItem()]);
  await app.signIn(member);
  let reply;
  const mend = await app.intercept('/auth/v1/token', (route) => route.fulfill(reply));
  for (reply of [
    { status: 408, body: '' },
    {
      status: 409,
      json: { code: 409, error_code: 'conflict', msg: 'Too many concurrent requests' },
    },
    { status: 429, json: { code: 429, error_code: 'over_request_rate_limit', msg: 'Slow down' } },
    { status: 403, contentType: 'text/html', body: '<h1>Blocked by policy</h1>' },
    { status: 401, json: { error: 'Log in to the proxy' } },
    { status: 200, json: { status: 'Please log in' } },
  ]) {
    await app.expireAccessToken();
    await Promise.all([page.waitForResponse(/refresh_token/), app.foreground()]);
    await app.settle();
    await expect(app.field('Password')).toBeHidden();
  }
  await mend();
  await app.saveHeart(item.title).click();
  await expect.poll(() => favoriteIds(member)).toEqual([item.id]);
});

test('a data API that doubts a token just renewed does not end the session', async ({ app }) => {
  const [member, item] = await Promise.all([createMember(), insertItem()]);
  await app.signIn(member);
  const mend = await answerCalls(app, '/rpc/', {
    status: 401,
    json: { code: 'PGRST303', details: null, hint: null, message: 'JWT issued at future' },
  });
  await app.saveHeart(item.title).click();
  await app.sees('1 change waiting');
  await expect(app.field('Password')).toBeHidden();
  await mend();
  await expect.poll(() => favoriteIds(member)).toEqual([item.id]);
});

test('auth clients that were retired stop listening', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.openChannels = new Set();
    window.BroadcastChannel = class extends BroadcastChannel {
      constructor(name) {
        super(name);
        window.openChannels.add(this);
      }
      close() {
        window.openChannels.delete(this);
        super.close();
      }
    };
  });
  const countOpen = () => page.evaluate(() => window.openChannels.size);
  await app.signIn(await createMember());
  await expect.poll(countOpen).toBe(1);
  await answerCalls(app, '/auth/v1/token', { status: 408 });
  await app.expireAccessToken();
  await app.foreground();
  await expect.poll(countOpen).toBe(0);
});

async function deleteWithRefusedSession(app, member) {
  await app.press('Delete account');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await revokeSessions(member);
  await app.inDialog('Delete account').click();
}

test('an action that met a refused session is finished once that member signs in', async ({
  app,
}) => {
  const member = await createMember();
  await app.signIn(member, 'Profile');
  await deleteWithRefusedSession(app, member);
  await app.submitSignIn(member);
  await app.sees('Make Foothold yours');
  expect(await opensAccount(instance, member)).toBe(false);
});

test('whoever signs in after an expired session meets nothing of the last member’s', async ({
  app,
  page,
}) => {
  const [member, other] = await Promise.all([createMember(), createMember()]);
  await app.signIn(member);
  await app.search('my secret plan');
  await app.openTab('Profile');
  await deleteWithRefusedSession(app, member);
  await app.submitSignIn(other);
  await expectSignedIn(app, other.email);

  expect(await page.getByText(/expired/).count()).toBe(0);
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.openTab('Feed');
  await expect(app.field('Search by title')).toHaveValue('');
  for (const account of [member, other]) expect(await opensAccount(instance, account)).toBe(true);
});

test('an account deleted elsewhere ends as a guest here', async ({ app }) => {
  const member = await createMember();
  await app.signIn(member, 'Profile');
  await member.client.functions.invoke('delete-account');
  await app.foreground();
  await app.press('Close');
  await app.sees('Make Foothold yours');
});
