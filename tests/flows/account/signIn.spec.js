import { randomUUID } from 'node:crypto';
import { readMailedCode } from '../../../scripts/lib/localSupabase.js';
import { createMember, insertItem, instance } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { addFavorites, favoriteIds } from '../../support/records.js';
import {
  answerCalls,
  expectSignedIn,
  newAddress,
  opensAccount,
  sendCode,
  startSignIn,
} from './helpers.js';

async function askForCodeToSave(app, item, email) {
  await app.open();
  await app.saveHeart(item.title).click();
  await app.press('Email me a code');
  await sendCode(app, email);
  await app.sees('Check your email');
}

const isSignInStored = async (app) =>
  (await app.storedKeys()).some((key) => key.endsWith('/signIn'));

test('acceptance 5: a guest’s heart opens Sign in, and the item is then in Favorites @slow', async ({
  app,
}) => {
  const [member, item] = await Promise.all([createMember(), insertItem({ title: 'Math Camp' })]);
  await app.open();
  await app.saveHeart('Math Camp').click();
  await app.submitSignIn(member);
  await expect(app.savedHeart('Math Camp')).toBeVisible();
  await app.openTab('Favorites');
  await app.lists(['Math Camp']);
  await expect.poll(() => favoriteIds(member)).toEqual([item.id]);
});

test('a gated heart returns to Detail, and never unsaves what the account had', async ({
  app,
  page,
}) => {
  const [member, item] = await Promise.all([createMember(), insertItem()]);
  await addFavorites(member, [item]);
  await app.open(`/opportunity/${item.id}`);
  await app.saveHeart(item.title).click();
  await Promise.all([page.waitForResponse(/apply_changes/), app.submitSignIn(member)]);
  await expect(app.heading(item.title)).toBeVisible();
  await expect(app.savedHeart(item.title)).toBeVisible();
  expect(await favoriteIds(member)).toEqual([item.id]);
});

for (const [way, cancel] of Object.entries({
  button: (app) => app.press('Close'),
  'back gesture': (app) => app.page.goBack(),
})) {
  test(`cancelling Sign in by its ${way} drops the action`, async ({ app }) => {
    const [member, item] = await Promise.all([createMember(), insertItem()]);
    await app.open();
    await app.saveHeart(item.title).click();
    await expect(app.page).toHaveURL(/sign-in/);
    await cancel(app);
    await app.signIn(member, 'Favorites');
    await app.sees('Tap the heart to save opportunities.');
  });
}

test('the form names each mistake, and the return key moves on', async ({ app, page }) => {
  const member = await createMember();
  await startSignIn(app);
  await app.press('Sign in');
  await app.sees('Enter a valid email address');
  await app.fill({ Email: `  ${member.email.toUpperCase()} ` });
  await page.keyboard.press('Enter');
  await expect(app.field('Password')).toBeFocused();
  await page.keyboard.type('wrong\n');
  await app.sees('Wrong email or password.');

  await app.press('Show password');
  await expect(app.field('Password')).not.toHaveAttribute('type', 'password');
  await app.fill({ Password: member.password });
  await page.keyboard.press('Enter');
  await expectSignedIn(app, member.email);
});

test('a one-time code signs in, after a wrong one and a resend', async ({ app, page }) => {
  const email = newAddress();
  await page.clock.install();
  await startSignIn(app, 'Email me a code');
  await sendCode(app, email);
  await expect(page.getByRole('button', { name: /Resend code in \d+ s/ })).toBeDisabled();
  const first = await readMailedCode(instance, email);
  await app.fill({ Code: first === '111111' ? '222222' : '111111' });
  await app.press('Sign in');
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');

  await page.clock.fastForward('01:01');
  // The server's clock did not jump, and it takes one mail a second.
  await page.waitForTimeout(1500);
  await app.press('Resend code');
  await app.sees('New code sent');
  const code = await readMailedCode(instance, email, { after: first });
  await app.fill({ Code: ` ${code.slice(0, 3)} ${code.slice(3)} ` });
  await app.press('Sign in');
  await expectSignedIn(app, email);
});

for (const [which, choose] of Object.entries({
  'a new password': () => randomUUID(),
  'the same password': (old) => old,
})) {
  test(`a reset to ${which} signs in, and ends the account’s other sessions`, async ({ app }) => {
    const { email, password: old, client: otherDevice } = await createMember();
    const password = choose(old);
    await startSignIn(app, 'Forgot password?');
    await sendCode(app, email);
    await app.fill({ Code: await readMailedCode(instance, email), 'New password': password });

    // The code is spent by the first press, and must not be needed again.
    const mend = await app.breakCalls('/auth/v1/user');
    await app.press('Set password');
    await expect(app.page.getByRole('alert')).toContainText('Couldn’t reach Foothold');
    await mend();
    await app.press('Set password');
    await expectSignedIn(app, email);

    expect((await otherDevice.auth.refreshSession()).data.session).toBeNull();
    expect(await opensAccount(instance, { email, password })).toBe(true);
    expect(await opensAccount(instance, { email, password: old })).toBe(old === password);
  });
}

test('a restart while waiting for a code returns to that step, and then saves the heart', async ({
  app,
}) => {
  const [member, item] = await Promise.all([createMember(), insertItem()]);
  await askForCodeToSave(app, item, member.email);
  for (const path of ['/', '/sign-in']) {
    await app.open(path);
    await app.sees(`We sent a code to ${member.email}`);
  }
  await app.fill({ Code: await readMailedCode(instance, member.email) });
  await app.press('Sign in');
  await expect(app.savedHeart(item.title)).toBeVisible();
  await expect.poll(() => favoriteIds(member)).toEqual([item.id]);
  expect(await isSignInStored(app)).toBe(false);
});

for (const [when, leave] of Object.entries({
  'Sign in is closed': (app) => app.press('Close'),
  'an hour has passed': (app) => app.page.clock.setSystemTime(Date.now() + 61 * 60_000),
})) {
  test(`the wait for a code is forgotten once ${when}`, async ({ app }) => {
    const item = await insertItem();
    await askForCodeToSave(app, item, newAddress());
    await expect.poll(() => isSignInStored(app)).toBe(true);
    await leave(app);
    await app.open();
    await expect.poll(() => isSignInStored(app)).toBe(false);
    await expect(app.saveHeart(item.title)).toBeVisible();
  });
}

/** Signs in for a guest's heart with a double tap, and gives the one request, held back. */
async function signInSlowly(app, member, item) {
  const held = [];
  await app.intercept('/auth/v1/token', (route) => held.push(route));
  await app.open();
  await app.saveHeart(item.title).click();
  await app.fill({ Email: member.email, Password: member.password });
  await app.button('Sign in').dblclick();
  await expect.poll(() => held.length).toBe(1);
  return held[0];
}

test('reading Privacy during a slow request ends signed in, with the heart saved @slow', async ({
  app,
}) => {
  const [member, item] = await Promise.all([createMember(), insertItem()]);
  const held = await signInSlowly(app, member, item);
  await app.press('Privacy');
  await expect(app.page).toHaveURL(/privacy/);
  await held.continue();
  await expect(app.savedHeart(item.title)).toBeVisible();
});

test('closing Sign in during a slow request leaves a guest, with no session', async ({
  app,
  page,
}) => {
  const [member, item] = await Promise.all([createMember(), insertItem()]);
  const held = await signInSlowly(app, member, item);
  await app.press('Close');
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request === held.request()),
    held.continue(),
  ]);

  await app.openTab('Profile');
  await expect(app.button('Sign in')).toBeVisible();
  expect((await app.storedKeys()).join()).not.toMatch(/session|member/);
});

test('a portal’s empty reply is not taken for a sent code', async ({ app, page }) => {
  await startSignIn(app, 'Email me a code');
  await answerCalls(app, '', { json: {} });
  await sendCode(app, newAddress());
  await expect(page.getByRole('alert')).toContainText('Couldn’t reach Foothold');
});
