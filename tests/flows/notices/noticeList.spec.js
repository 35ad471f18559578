import { createMember, insertItem, insertItems } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import {
  addBurst,
  makeQueuedNotices,
  moveDeadline,
  unreadOnServer,
} from '../../support/notices.js';
import { addFavorites, addNotices, archive } from '../../support/records.js';

const row = (app, name) => app.page.getByRole('button', { name });

async function memberWithMovedDeadline() {
  const [member, item] = await Promise.all([
    createMember(),
    insertItem({ deadline: '2999-01-20' }),
  ]);
  await addFavorites(member, [item]);
  await moveDeadline(item, '2999-01-12');
  return { member, item };
}

test('a burst is one row above the reminder, and opens page by page @slow', async ({ app }) => {
  const [member, closing] = await Promise.all([createMember(), insertItem()]);
  await addNotices(member, [closing], { kind: 'deadline_soon' });
  const burst = await addBurst(member, 45);
  await app.signIn(member, 'Notifications, 46 unread');
  await expect(row(app, `Deadline reminder. ${closing.title}`)).toBeInViewport();

  await app.press('45 new opportunities. 45 unread');
  await app.press(`Unread. New course. ${burst[0].title}`);
  await app.press('Back');
  await expect(app.button('45 new opportunities. 44 unread')).toBeVisible();
  await expect(app.tab('Notifications, 45 unread')).toBeVisible();
  await app.scrollTo(row(app, `Deadline reminder. ${closing.title}`));
  await expect(row(app, `New course. ${burst.at(-1).title}`)).toBeInViewport();
});

test('a fold that fails to open offers Retry, and once opened it opens without the server', async ({
  app,
}) => {
  const member = await createMember();
  const [first] = await addBurst(member, 5);
  await app.signIn(member, 'Notifications');
  const mend = await app.breakCalls('/notices_page');
  await row(app, '5 new opportunities').click();
  await app.sees('Couldn’t load these');
  await mend();
  await app.press('Retry');
  await expect(row(app, `New course. ${first.title}`)).toBeVisible();

  await app.breakCalls();
  await app.reload();
  await row(app, '5 new opportunities').click();
  await expect(row(app, 'New course')).toHaveCount(5);
  await row(app, '5 new opportunities').click();
  await expect(row(app, 'New course')).toHaveCount(0);
});

test('a deadline that moves again while its read mark waits is unread again', async ({ app }) => {
  const { member, item } = await memberWithMovedDeadline();
  await app.signIn(member, 'Notifications, 1 unread');
  await app.sees('Moved from 20 Jan 2999 to 12 Jan 2999');
  await app.goOffline();
  await row(app, 'Deadline changed').click();
  await app.press('Back');
  await expect(app.tab('unread')).toBeHidden();

  await moveDeadline(item, '2999-01-05');
  await app.goOnline();
  await app.sees('Moved from 20 Jan 2999 to 5 Jan 2999');
  await expect(app.tab('Notifications, 1 unread')).toBeVisible();
});

test('tapping the push of a moved deadline marks that move read', async ({ app, page }) => {
  const { member, item } = await memberWithMovedDeadline();
  await app.signIn(member);
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('fake-push-tap', { detail })),
    { opportunityId: item.id, kind: 'deadline_changed' },
  );
  await expect(app.heading(item.title)).toBeVisible();
  await expect.poll(() => unreadOnServer(member)).toBe(0);
});

test('archiving tells of a favorite, and takes other items’ notices away', async ({ app }) => {
  const [member, [saved, unsaved]] = await Promise.all([createMember(), insertItems([{}, {}])]);
  await addFavorites(member, [saved]);
  await addNotices(member, [unsaved]);
  await app.signIn(member, 'Notifications');
  await expect(row(app, 'New course')).toBeVisible();

  await Promise.all([archive(saved), archive(unsaved)]);
  await makeQueuedNotices();
  await app.press('Refresh');
  await expect(row(app, `Unread. Withdrawn. ${saved.title}`)).toBeVisible();
  await expect(row(app, 'New course')).toBeHidden();
  await expect(app.tab('Notifications, 1 unread')).toBeVisible();
});

test('a list that never loaded is not shown as empty offline', async ({ app }) => {
  const member = await createMember();
  await addBurst(member, 1);
  await app.signIn(member);
  await app.breakCalls();
  await app.openTab('Notifications');
  await expect(app.button('Retry')).toBeVisible();
  await app.reload();
  await app.sees('Offline');
  await expect(app.button('Retry')).toBeVisible();
  await expect(app.text('No notifications yet')).toBeHidden();
});
