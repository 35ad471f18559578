import { randomUUID } from 'node:crypto';
import { readMailedCode } from '../../scripts/lib/localSupabase.js';
import { createMember, guestClient, insertItem, instance } from '../support/backend.js';
import { expect, test } from '../support/flowTest.js';
import { addFavorites, favoriteIds, revokeSessions } from '../support/records.js';

const newAddress = () => `new-${randomUUID().slice(0, 13)}@example.org`;

async function startSignIn(app, link) {
  await app.open('/profile');
  await app.press('Sign in');
  if (link) await app.press(link);
}

async function signUp(app, email, password = randomUUID()) {
  await startSignIn(app, 'Create an account');
  await app.fill({ Email: email, Password: password });
  await app.press('Sign up');
}

async function expectSignedIn(app, email) {
  await app.sees('Your details');
  await app.sees(email);
}

test('acceptance 5: a guest’s heart opens Sign in, and the item is then in Favorites', async ({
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
  await Promise.all([page.waitForResponse(/apply_favorite/), app.submitSignIn(member)]);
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

test('sign-up without confirmation signs in at once, and only once for an address', async ({
  app,
}) => {
  const email = newAddress();
  await signUp(app, email);
  await expectSignedIn(app, email);
  await app.press('Sign out');
  await app.sees('Make Foothold yours');
  await signUp(app, email);
  await app.sees('This address already has an account. Sign in instead.');
});

test('sign-up with confirmation asks for the mailed code, also at a later sign-in', async ({
  app,
}) => {
  const confirming = JSON.parse(process.env.FOOTHOLD_CONFIRMING_SUPABASE);
  await app.intercept('', async (route) => {
    const request = route.request();
    const headers = JSON.stringify(request.headers()).replaceAll(
      instance.publishableKey,
      confirming.publishableKey,
    );
    const url = request.url().replace(instance.url, confirming.url);
    await route.fulfill({ response: await route.fetch({ url, headers: JSON.parse(headers) }) });
  });
  const [email, password] = [newAddress(), randomUUID()];
  await signUp(app, email, password);
  await app.sees('Confirm your email');

  await startSignIn(app);
  await app.submitSignIn({ email, password });
  await app.fill({ Code: await readMailedCode(confirming, email) });
  await app.press('Confirm');
  await expectSignedIn(app, email);
});

test('a one-time code signs in, after a wrong one and a resend', async ({ app, page }) => {
  const email = newAddress();
  await page.clock.install();
  await startSignIn(app, 'Email me a code');
  await app.fill({ Email: email });
  await app.press('Send code');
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

test('a password is reset inside the app', async ({ app }) => {
  const { email, password: old } = await createMember();
  const password = randomUUID();
  await startSignIn(app, 'Forgot password?');
  await app.fill({ Email: email });
  await app.press('Send code');
  await app.fill({ Code: await readMailedCode(instance, email), 'New password': password });
  await app.press('Set password');
  await expectSignedIn(app, email);

  const { auth } = guestClient();
  expect((await auth.signInWithPassword({ email, password: old })).error).not.toBeNull();
  expect((await auth.signInWithPassword({ email, password })).error).toBeNull();
});

test('a refused session leads to Sign in and back to the action', async ({ app }) => {
  const member = await createMember();
  await app.signIn(member, 'Profile');
  await app.fill({ 'City or school': 'Almaty' });
  await revokeSessions(member);
  await app.expireAccessToken();
  await app.press('Save');
  await expect(app.field('Email')).toHaveValue(member.email);
  await app.submitSignIn(member);
  await app.sees('Profile saved');
  await app.reload();
  await expect(app.field('City or school')).toHaveValue('Almaty');
});

test('an action is not finished for someone else who signs in', async ({ app }) => {
  const [member, other] = await Promise.all([createMember(), createMember()]);
  await app.signIn(member, 'Profile');
  await app.press('Delete account');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await revokeSessions(member);
  await app.expireAccessToken();
  const calls = app.watchCalls('delete-account');
  await app.inDialog('Delete account').click();
  await app.submitSignIn(other);
  await expectSignedIn(app, other.email);
  await expect(app.page.getByRole('dialog')).toBeHidden();
  expect(calls).toEqual([]);
});

test('an account deleted elsewhere ends as a guest here', async ({ app }) => {
  const member = await createMember();
  await app.signIn(member, 'Profile');
  await member.client.functions.invoke('delete-account');
  await app.foreground();
  await app.press('Close');
  await app.sees('Make Foothold yours');
});
