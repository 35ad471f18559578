import { MAX_FAVORITES } from '../../../src/domain/favorites/favorites.js';
import { memberWithFavorites } from '../../support/applications.js';
import { createMember, insertItem } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { writeDoomedNote } from '../../support/lateNote.js';
import { addNotices, inDays, rowsOf } from '../../support/records.js';

test('a switch whose reply is lost shows what the server has', async ({ app }) => {
  const member = await createMember();
  const isOnAtServer = async () =>
    (await rowsOf('notification_prefs', member))[0].deadline_reminders;
  await app.signIn(member, 'Profile');
  const mend = await app.loseReplies('apply_changes');
  await app.toggle('Deadline reminders').click();
  await app.sees('1 change waiting');
  expect(await isOnAtServer()).toBe(false);
  await expect(app.toggle('Deadline reminders')).not.toBeChecked();

  await mend();
  await expect(app.text('1 change waiting')).toHaveCount(0);
  await expect(app.toggle('Deadline reminders')).not.toBeChecked();
});

test('a notice read offline is still read after signing out and in', async ({ app }) => {
  const [member, item] = [await createMember(), await insertItem({ deadline: inDays(-1) })];
  await addNotices(member, [item]);
  await app.signIn(member, 'Notifications');
  await app.sees(item.title);
  await app.goOffline();
  await app.text(item.title).click();
  await app.press('Back');
  await app.openTab('Profile');
  await app.press('Sign out');
  await app.press('Sign out anyway');
  await expect(app.button('Sign in')).toBeVisible();

  await app.goOnline();
  await app.signIn(member, 'Notifications');
  await app.sees(item.title);
  await expect(app.tab('Notifications, 1 unread')).toBeHidden();
  expect((await rowsOf('notices', member))[0].read_at).not.toBeNull();
});

test('a note that can no longer be saved is offered until it is copied', async ({ app, page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await writeDoomedNote(app, 'Ask Dana for a letter');
  await app.goOnline();
  await expect(page.getByRole('dialog')).toContainText('“Math Camp” is no longer available');
  await app.inDialog('Later').click();

  await app.reload();
  await app.inDialog('Copy the text').click();
  await app.sees('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Ask Dana for a letter');
  await expect.poll(async () => (await app.storedKeys()).join()).not.toMatch(/refusals|queue/);
});

test('a second removal does not cost the first its Undo @slow', async ({ app }) => {
  const { member } = await memberWithFavorites([
    { title: 'Math Camp', note: 'Essay half done' },
    { title: 'Travel Fund', stage: 'applied' },
  ]);
  await app.signIn(member);
  for (const title of ['Math Camp', 'Travel Fund']) await app.savedHeart(title).click();
  for (const title of ['Travel Fund', 'Math Camp']) {
    await app.sees(`Removed from favorites: ${title}`);
    await app.press('Undo');
  }
  await app.openCard('Math Camp');
  await expect(app.field('My note')).toHaveValue('Essay half done');
});

test('at 5,000 favorites a save is refused at once, offline too', async ({ app, page }) => {
  const { member } = await memberWithFavorites(Array(MAX_FAVORITES).fill({ links: [] }));
  await insertItem({ title: 'One more', deadline: inDays(1) });
  await app.signIn(member, 'Favorites');
  await expect(page.getByPlaceholder(/^Search 5,?000 favorites$/)).toBeVisible({ timeout: 40_000 });
  await app.openTab('Feed');
  await app.goOffline();
  await app.saveHeart('One more').click();
  await app.sees('You can keep 5,000 favorites. Remove some to save more');
  await expect(app.saveHeart('One more')).toBeVisible();
});
