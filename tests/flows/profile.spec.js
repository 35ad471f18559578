import { createMember, insertItem, instance, sql } from '../support/backend.js';
import { expect, test } from '../support/flowTest.js';
import { addFavorites, addNotices, rowsOf } from '../support/records.js';

let member;
const preferences = async () =>
  (
    await sql('select to_json(p) as row from notification_prefs p where user_id = $1', [member.id])
  )[0].row;
const tokensOf = async (owner) => (await rowsOf('device_tokens', owner)).map(({ token }) => token);

test.beforeEach(async () => {
  member = await createMember();
});

test('acceptance 11: typing DELETE removes the account, here and on the server', async ({
  app,
}) => {
  const item = await insertItem();
  await Promise.all([addFavorites(member, [item]), addNotices(member, [item])]);
  await app.signIn(member, 'Profile');
  await app.press('Allow alerts');
  await expect.poll(() => tokensOf(member)).toHaveLength(1);
  await app.press('Delete account');
  await app.fill({ 'Type DELETE to confirm': 'delete' });
  await app.sees('Use capital letters');
  await expect(app.inDialog('Delete account')).toBeDisabled();
  await app.fill({ 'Type DELETE to confirm': 'DELETE ' });
  await app.inDialog('Delete account').click();
  await app.sees('Your account was deleted');

  for (const table of ['favorites', 'notices', 'notification_prefs', 'device_tokens']) {
    expect(await rowsOf(table, member)).toEqual([]);
  }
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(member.id);
  await app.press('Sign in');
  await app.fill({ Email: member.email, Password: member.password });
  await app.press('Sign in');
  await app.sees('Wrong email or password.');
});

test('a deletion whose reply is lost still ends here', async ({ app }) => {
  await app.signIn(member, 'Profile');
  await app.expireAccessToken();
  await app.loseReplies('v1/token', { times: 1 });
  await app.loseReplies('delete-account', { times: 1 });
  await app.press('Delete account');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.inDialog('Delete account').click();
  await app.sees('Your account was deleted');
  expect(await rowsOf('notification_prefs', member)).toEqual([]);
});

test('details are checked inline, cleaned and saved', async ({ app }) => {
  await app.signIn(member, 'Profile');
  await app.fill({ 'Display name': ' ', 'City or school': 'x'.repeat(81) });
  await app.sees('Enter your name');
  await app.sees('Use at most 80 characters (1 too many)');
  await app.fill({ 'Display name': '  Night   Owl ', 'City or school': '' });
  await app.press('Save');
  await app.sees('Profile saved');
  await expect(app.field('Display name')).toHaveValue('Night Owl');
  await expect(app.button('Save')).toBeHidden();
  expect(await sql('select display_name, place from profiles where id = $1', [member.id])).toEqual([
    { display_name: 'Night Owl', place: null },
  ]);
});

test('quick changes to several switches all land', async ({ app }) => {
  await app.signIn(member, 'Profile');
  await app.intercept('/rest/', (route) => setTimeout(() => route.continue().catch(() => {}), 200));
  for (const name of ['Course', 'Grant', 'Deadline reminders', 'Event', 'Grant', 'Push alerts'])
    await app.toggle(name).click();
  await expect.poll(preferences).toMatchObject({ push_enabled: false, deadline_reminders: false });
  expect((await preferences()).categories.sort()).toEqual([
    'grant',
    'internship',
    'olympiad',
    'scholarship',
  ]);
  await expect(app.page.getByRole('switch', { checked: true })).toHaveCount(4);
});

test('a switch that fails to save flips back with a message', async ({ app }) => {
  await app.signIn(member, 'Profile');
  await app.breakCalls();
  await app.toggle('Course').click();
  await expect(app.page.getByText('Setting not saved')).toBeVisible();
  await expect(app.toggle('Course')).toBeChecked();
});

test('permission is asked from the new member’s card, never at launch', async ({ app, page }) => {
  await app.signIn(member);
  await app.text('Choose your alerts').click();
  await page.getByRole('button', { name: 'Event', pressed: true }).click();
  expect(await page.evaluate(() => localStorage['fake-push-permission'])).toBeUndefined();
  await app.press('Turn on alerts');
  await expect.poll(() => tokensOf(member)).toHaveLength(1);
  await expect.poll(async () => (await preferences()).categories).not.toContain('event');
  await app.reload();
  await app.sees('No opportunities yet');
  await expect(app.text('Choose your alerts')).toBeHidden();
});

test('a denied permission shows its banner until the return from settings', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (localStorage['fake-push-permission'] = 'denied'));
  await app.signIn(member, 'Profile');
  await app.sees('Push is off in system settings');
  await app.press('Open settings');
  await expect(app.text('Push is off in system settings')).toBeHidden();
  await expect.poll(() => tokensOf(member)).toHaveLength(1);
});

test('a token follows changes, and leaves with its member even after an offline sign-out', async ({
  app,
  page,
}) => {
  const next = await createMember();
  await app.signIn(member, 'Profile');
  await app.press('Allow alerts');
  await expect.poll(() => tokensOf(member)).toHaveLength(1);
  const token = `renewed-${member.id}`;
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('fake-push-token', { detail })),
    token,
  );
  await expect.poll(() => tokensOf(member)).toEqual([token]);

  await app.goOffline();
  await app.press('Sign out');
  await app.goOnline();
  await expect.poll(() => tokensOf(member)).toEqual([]);
  await app.signIn(next);
  await expect.poll(() => tokensOf(next)).toEqual([token]);
});

test('the app calls no host but the one in its settings', async ({ app, page, site, gateway }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const item = await insertItem();
  await app.signIn(await createMember({ editor: true }));
  await app.saveHeart(item.title).click();
  for (const tab of ['Notifications', 'Editor', 'Favorites']) await app.openTab(tab);
  await app.openCard(item.title);
  await app.sees(item.description);
  // The fake push device, which only test builds hold, listens to the fake gateway.
  origins.delete(gateway.url);
  expect(origins).toEqual(new Set([site.url, instance.url]));
});
