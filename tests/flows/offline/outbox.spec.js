import { createMember, insertItems } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { archive, favoriteIds, inDays, remove, revokeSessions } from '../../support/records.js';

const WRITE = 'apply_changes';
let member, camp, grant, prize;

const serverHas = (...items) =>
  expect.poll(() => favoriteIds(member)).toEqual(items.map(({ id }) => id));

test.beforeEach(async ({ app }) => {
  const titles = ['Math Camp', 'Travel Fund', 'Essay Prize'];
  [camp, grant, prize] = await insertItems(
    titles.map((title, index) => ({ title, deadline: inDays(index + 5) })),
  );
  member = await createMember();
  await app.signIn(member);
  await app.sees(camp.title);
});

test('acceptance 6: a favorite made offline reaches the server', async ({ app, page }) => {
  await app.goOffline();
  await app.saveHeart(camp.title).click();
  await app.sees('1 change waiting');
  await app.openTab('Favorites');
  await app.openCard(camp.title);
  await app.sees(camp.description);
  expect(await favoriteIds(member)).toEqual([]);

  await app.goOnline();
  await serverHas(camp);
  await app.reload();
  await expect(app.savedHeart(camp.title)).toBeVisible();
});

test('five offline taps send one write', async ({ app }) => {
  const writes = app.watchCalls(WRITE);
  await app.goOffline();
  for (const saves of [true, false, true, false, true]) {
    await (saves ? app.saveHeart : app.savedHeart)(camp.title).click();
  }
  await app.goOnline();
  await serverHas(camp);
  expect(writes).toHaveLength(1);
});

test('a change survives a restart in mid-request', async ({ app, page }) => {
  await page.route(`**/${WRITE}`, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(`**/${WRITE}`), app.saveHeart(camp.title).click()]);
  await app.reload();
  await expect(app.savedHeart(camp.title)).toBeVisible();
  await serverHas(camp);
});

test('a removal that reaches the server late does not undo a newer save', async ({ app, page }) => {
  await Promise.all([page.waitForResponse(`**/${WRITE}`), app.saveHeart(camp.title).click()]);
  const mend = await app.breakCalls(WRITE);
  const [removal] = await Promise.all([
    page.waitForRequest(`**/${WRITE}`),
    app.savedHeart(camp.title).click(),
  ]);
  await app.sees('1 change waiting');
  await app.saveHeart(camp.title).click();
  await mend();
  await expect(app.text('1 change waiting')).toBeHidden();

  await expect(await page.request.fetch(removal)).toBeOK();
  await serverHas(camp);
});

test('two phones of one member both get their changes through', async ({ app, otherPhone }) => {
  const tablet = await otherPhone();
  await tablet.signIn(member);
  await app.goOffline();
  await app.saveHeart(camp.title).click();
  await tablet.saveHeart(grant.title).click();
  await serverHas(grant);
  await app.goOnline();
  await expect.poll(() => favoriteIds(member)).toHaveLength(2);
  await app.openTab('Favorites');
  await app.lists([camp.title, grant.title]);
});

test('changes wait in sight while the server is down, and go by themselves', async ({ app }) => {
  const mend = await app.intercept(WRITE, (route) => route.fulfill({ status: 503, json: {} }));
  await app.saveHeart(camp.title).click();
  await app.saveHeart(grant.title).click();
  await app.savedHeart(grant.title).click();
  await app.sees('2 changes waiting');
  await app.openTab('Favorites');
  await app.press('Refresh');
  await app.lists([camp.title]);
  await mend();
  await serverHas(camp);
  await expect(app.text('2 changes waiting')).toBeHidden();
});

test('changes to deleted and archived items are dropped with a message, and the others go on', async ({
  app,
}) => {
  await app.goOffline();
  for (const { title } of [camp, grant, prize]) await app.saveHeart(title).click();
  await Promise.all([remove(camp), archive(prize)]);
  await app.goOnline();
  await app.sees('2 opportunities are no longer available, so they weren’t saved');
  await serverHas(grant);
  await app.openTab('Favorites');
  await app.lists([grant.title]);
});

test('an expired token with no network keeps the member, their data and their queue', async ({
  app,
  page,
}) => {
  await app.saveHeart(camp.title).click();
  await serverHas(camp);
  await app.expireAccessToken();
  const mend = await app.breakCalls();
  await app.reload();
  await app.sees('Offline');
  await app.goOffline();
  await app.savedHeart(camp.title).click();
  await app.saveHeart(grant.title).click();
  await app.openTab('Profile');
  await app.sees(member.email);

  await mend();
  await app.goOnline();
  await serverHas(grant);
});

test('the queue outlives a refused session', async ({ app }) => {
  await app.goOffline();
  await app.saveHeart(camp.title).click();
  await revokeSessions(member);
  await app.expireAccessToken();
  await app.goOnline();
  await app.press('Close');
  await expect(app.saveHeart(camp.title)).toBeVisible();
  await app.signIn(member);
  await serverHas(camp);
});

test('the next person on the phone sees and sends nothing of the last', async ({ app }) => {
  const next = await createMember();
  await app.saveHeart(grant.title).click();
  await serverHas(grant);
  await app.goOffline();
  await app.savedHeart(grant.title).click();
  await app.saveHeart(camp.title).click();
  await app.openTab('Profile');
  await app.press('Sign out');
  await app.sees('Sign out with 2 changes waiting?');
  await app.press('Sign out anyway');
  await app.sees('Make Foothold yours');
  await expect
    .poll(async () =>
      (await app.storedKeys()).filter((key) => /account\/.+\/cache\/|session/.test(key)),
    )
    .toEqual([]);

  const writes = app.watchCalls(WRITE);
  await app.goOnline();
  await app.signIn(next, 'Favorites');
  await app.sees('Tap the heart to save opportunities.');
  expect(writes).toEqual([]);

  await app.openTab('Profile');
  await app.press('Sign out');
  await app.signIn(member);
  await serverHas(camp);
  expect(await favoriteIds(next)).toEqual([]);
});
