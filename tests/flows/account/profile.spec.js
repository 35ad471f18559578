import { createMember, insertItem, instance, sql } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { addFavorites, addNotices, rowsOf } from '../../support/records.js';

let member;
const preferences = async () =>
  (
    await sql('select to_json(p) as row from notification_prefs p where user_id = $1', [member.id])
  )[0].row;
const details = async () =>
  (await sql('select display_name, place from profiles where id = $1', [member.id]))[0];
const summary = (app) => app.page.getByRole('button', { name: 'Edit your details' });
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
  await summary(app).click();
  await expect(app.field('Email')).toHaveValue(member.email);
  await expect(app.field('Email')).not.toBeEditable();
  await app.fill({ 'Display name': ' ', 'City or school': 'x'.repeat(81) });
  await app.press('Save');
  await app.sees('Enter your name');
  await app.sees('Use at most 80 characters (1 too many)');
  await app.fill({ 'Display name': '  Night   Owl ', 'City or school': '' });
  await app.press('Save');
  await expect(summary(app)).toContainText(`Night Owl${member.email}`);
  await expect.poll(details).toEqual({ display_name: 'Night Owl', place: null });
});

test('typed details are not lost without a question', async ({ app, page }) => {
  await app.signIn(member, 'Profile');
  await summary(app).click();
  await app.fill({ 'City or school': 'Almaty' });
  await page.keyboard.press('Escape');
  await app.press('Keep editing');
  await expect(app.field('City or school')).toHaveValue('Almaty');
  const asking = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asking).dismiss();
  await app.press('Cancel');
  await app.press('Discard');
  await summary(app).click();
  await expect(app.field('City or school')).toHaveValue('');
});

test('saving the name keeps a place that another device changed meanwhile', async ({ app }) => {
  await app.signIn(member, 'Profile');
  await summary(app).click();
  await sql("update profiles set place = 'Lagos' where id = $1", [member.id]);
  await app.fill({ 'Display name': 'Night Owl' });
  await app.press('Save');
  await expect.poll(details).toEqual({ display_name: 'Night Owl', place: 'Lagos' });
});

test('quick changes to several switches all land @slow', async ({ app }) => {
  await app.signIn(member, 'Profile');
  await app.intercept('/rest/', (route) => setTimeout(() => route.continue().catch(() => {}), 200));
  await app.press('Kinds to hear about');
  for (const name of ['Course', 'Grant', 'Event', 'Grant']) await app.toggle(name).click();
  await app.press('Done');
  for (const name of ['Deadline reminders', 'Push alerts']) await app.toggle(name).click();
  await app.sees('All but courses and events');
  await expect.poll(preferences).toMatchObject({ push_enabled: false, deadline_reminders: false });
  expect((await preferences()).categories.sort()).toEqual([
    'grant',
    'internship',
    'olympiad',
    'scholarship',
  ]);
});

test('reminder times chosen offline are counted by Sign out, and sent later', async ({
  app,
  page,
}) => {
  await app.signIn(member, 'Profile');
  await app.sees('A week before, the day before and the last day, at 09:00 in the phone app');
  await app.goOffline();
  await app.press('Reminder times');
  for (const name of ['Two weeks before', 'A week before'])
    await page.getByRole('checkbox', { name }).click();
  await page.getByRole('radio', { name: '18:00' }).click();
  await app.press('Done');
  await app.sees('Two weeks before, the day before and the last day, at 18:00 in the phone app');
  await app.sees('3 changes not sent yet');
  await app.press('Sign out');
  await app.sees('Sign out with 3 changes waiting?');
  await app.press('Cancel');

  await app.goOnline();
  await expect.poll(preferences).toMatchObject({ alarm_days: [14, 1, 0], alarm_hour: 18 });
});

test('a browser promises no alarm, and offers the calendar', async ({ app }) => {
  const item = await insertItem();
  await addFavorites(member, [item]);
  await app.signIn(member, 'Favorites');
  await app.openCard(item.title);
  await app.sees('No alarm in a browser');
  await app.press('Back');
  await app.openTab('Profile');
  await app.press('Send a test alert');
  await app.sees('Notices work here');
  expect(await app.download(app.inDialog('Add 1 deadline to calendar'))).toContain(item.title);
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
  await app.signIn(member);
  await app.text('Choose your alerts').click();
  await app.press('Turn on alerts');
  await app.sees('System settings block alerts');
  await app.openTab('Profile');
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
