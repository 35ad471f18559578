import {
  callFunction,
  createMember,
  insertItem,
  insertItems,
  instance,
} from '../../support/backend.js';
import { fillNewItem } from '../../support/editor/editorForm.js';
import { expect, test } from '../../support/flowTest.js';
import { unreadOnServer } from '../../support/notices.js';
import { addFavorites, addNotices, rowsOf } from '../../support/records.js';
import { shiftDay } from '../../../src/domain/dates.js';

async function joinWithAlerts(phone) {
  const member = await createMember();
  await phone.signIn(member, 'Profile');
  await phone.press('Allow alerts');
  await expect.poll(() => rowsOf('device_tokens', member)).toHaveLength(1);
  return { ...member, token: (await rowsOf('device_tokens', member))[0].token };
}

const pushesTo = (gateway, { token }) => gateway.sends.filter((send) => send.token === token);

test('acceptance 7: only members with the category on get the notice and the push', async ({
  app,
  otherPhone,
  gateway,
}) => {
  const [keenPhone, quietPhone] = [await otherPhone(), await otherPhone()];
  const [keen, quiet] = [await joinWithAlerts(keenPhone), await joinWithAlerts(quietPhone)];
  await quietPhone.press('Kinds to hear about');
  await quietPhone.toggle('Internship').click();
  await quietPhone.press('Done');
  await expect
    .poll(async () => (await rowsOf('notification_prefs', quiet))[0].categories)
    .not.toContain('internship');

  await app.signIn(await createMember({ editor: true }), 'Editor');
  await fillNewItem(app, { Category: 'Internship', Title: 'Summer Intern' });
  await app.press('Publish');

  await expect(keenPhone.tab('Notifications, 1 unread')).toBeVisible();
  await keenPhone.openTab('Notifications');
  await keenPhone.sees('Summer Intern');
  expect(pushesTo(gateway, keen)).toMatchObject([{ payload: { kind: 'new_item' } }]);
  await quietPhone.openTab('Notifications');
  await quietPhone.sees('No notifications yet');
  expect(pushesTo(gateway, quiet)).toEqual([]);
});

test('acceptance 8: opening one of two unread notices leaves a badge of 1 @slow', async ({
  app,
}) => {
  const [member, items] = await Promise.all([createMember(), insertItems([{}, {}])]);
  await addNotices(member, items);
  await app.signIn(member, 'Notifications, 2 unread');
  await expect(app.text(items[0].title)).toHaveCSS('font-family', /Bold/);
  await app.text(items[0].title).click();
  await expect(app.heading(items[0].title)).toBeVisible();
  await app.press('Back');
  await expect(app.tab('Notifications, 1 unread')).toContainText('1');
  await expect(app.text(items[0].title)).toHaveCSS('font-family', /Regular/);
  await expect.poll(() => unreadOnServer(member)).toBe(1);
});

test('acceptance 10: two runs of the daily job make one reminder', async ({ app, gateway }) => {
  const member = await joinWithAlerts(app);
  const utcToday = new Date().toISOString().slice(0, 10);
  await addFavorites(member, [await insertItem({ deadline: shiftDay(utcToday, 3) })]);
  const runJob = () => callFunction('deadline-reminders', { apikey: instance.secretKey });
  await runJob();
  await runJob();
  await app.openTab('Notifications');
  await expect(app.text('Deadline reminder')).toHaveCount(1);
  expect(await rowsOf('notices', member)).toMatchObject([{ kind: 'deadline_soon' }]);
  await expect.poll(() => pushesTo(gateway, member)).toHaveLength(1);
});

test('"Mark all read" works offline, and covers pages not yet loaded but no later notice', async ({
  app,
}) => {
  const [member, [oldest, latest, ...items]] = await Promise.all([
    createMember(),
    insertItems(Array.from({ length: 46 }, () => ({}))),
  ]);
  await addNotices(member, items, { kind: 'deadline_soon' });
  await addNotices(member, [oldest], { daysAgo: 1 });
  await app.signIn(member, 'Notifications, 45 unread');
  await app.sees('Deadline reminder');
  await app.goOffline();
  await addNotices(member, [latest]);
  await app.press('Mark all read');
  await expect(app.tab('unread')).toBeHidden();

  await app.goOnline();
  await expect(app.tab('Notifications, 1 unread')).toBeVisible();
  expect(await unreadOnServer(member)).toBe(1);
  await app.scrollTo(app.button(`New course. ${oldest.title}`));
  await app.sees('Yesterday');
});

test('notices are readable without the server, and a read made then outlives a restart', async ({
  app,
}) => {
  const [member, item] = await Promise.all([
    createMember(),
    insertItem({ deadline: '2020-01-01' }),
  ]);
  await addNotices(member, [item]);
  await app.signIn(member, 'Notifications');
  await app.sees(item.title);
  const mend = await app.breakCalls();
  await app.reload();
  await expect(app.tab('Notifications, 1 unread')).toBeVisible();
  await app.text(item.title).click();
  await app.sees(item.description);
  await app.reload();
  await app.sees(item.description);
  await mend();
  await app.foreground();
  await expect.poll(() => unreadOnServer(member)).toBe(0);
});

test('tapping a push opens Detail and marks its notice read', async ({ app, page }) => {
  const [member, item] = await Promise.all([createMember(), insertItem()]);
  await addNotices(member, [item]);
  await addNotices(member, [item], { kind: 'deadline_soon' });
  await app.signIn(member);
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('fake-push-tap', { detail })),
    { opportunityId: item.id, kind: 'new_item' },
  );
  await expect(app.heading(item.title)).toBeVisible();
  await app.press('Back');
  await expect(app.tab('Notifications, 1 unread')).toBeVisible();
});
