import { memberWithFavorites, storedApplication } from '../../support/applications.js';
import { AppPage } from '../../support/AppPage.js';
import { createMember } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { favoriteIds } from '../../support/records.js';

let member, camp;

async function openTab(context, path) {
  const tab = new AppPage(await context.newPage());
  await tab.open(path);
  return tab;
}

test.beforeEach(async ({ app }) => {
  const saved = await memberWithFavorites([{ title: 'Math Camp', note: 'Essay' }]);
  [member, camp] = [saved.member, saved.items[0]];
  await app.signIn(member);
  await app.openCard(camp.title);
  await expect(app.field('My note')).toHaveValue('Essay');
});

test('a note typed offline in two tabs is whole, and goes out from either', async ({
  app,
  page,
  context,
}) => {
  const second = await openTab(context, page.url());
  await expect(second.field('My note')).toHaveValue('Essay');
  await app.goOffline();
  await app.fill({ 'My note': 'Essay, CV' });
  await expect(second.field('My note')).toHaveValue('Essay, CV');
  await second.fill({ 'My note': 'Essay, CV, fee' });
  await second.page.close();

  await expect(app.field('My note')).toHaveValue('Essay, CV, fee');
  await app.goOnline();
  await expect.poll(() => storedApplication(member)).toMatchObject({ note: 'Essay, CV, fee' });
});

test('a reload ends an Undo, and its removal goes out', async ({ app, page }) => {
  await app.savedHeart(camp.title).click();
  await expect(app.button('Undo')).toBeVisible();
  await app.reload();
  expect(await page.evaluate(() => Object.values(localStorage).join())).not.toContain('holdMs');
  await expect.poll(() => favoriteIds(member)).toEqual([]);
});

test('a sign-out and a sign-in reach the other tab', async ({ app, context }) => {
  const second = await openTab(context, '/profile');
  await second.press('Sign out');
  await expect(app.saveHeart(camp.title)).toBeVisible();
  await expect(app.field('My note')).toBeHidden();
  await expect
    .poll(async () => (await app.storedKeys()).join())
    .not.toContain(`${member.id}/cache`);

  const next = await createMember();
  await second.signIn(next);
  await app.saveHeart(camp.title).click();
  await expect(second.savedHeart(camp.title)).toBeVisible();
  await expect.poll(() => favoriteIds(next)).toEqual([camp.id]);
});
