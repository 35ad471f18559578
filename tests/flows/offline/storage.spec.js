import { createMember, insertItems, instance } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { addFavorites, addNotices, favoriteIds, inDays, rowsOf } from '../../support/records.js';

let member, camp, fund, prize;

test.beforeEach(async ({ app: _cleared }) => {
  member = await createMember();
  [camp, fund, prize] = await insertItems(
    ['Math Camp', 'Travel Fund', 'Essay Prize'].map((title, index) => ({
      title,
      deadline: inDays(index + 5),
      description: 'Long. '.repeat(800).trim(),
    })),
  );
  await addFavorites(member, [prize]);
});

function fillStorage() {
  for (let size = 2 ** 22; size >= 1;) {
    try {
      localStorage.setItem(Math.random(), 'x'.repeat(size));
    } catch {
      size /= 2;
    }
  }
}

test('with storage full, changes outlive a restart and the session is renewed', async ({
  app,
  page,
}) => {
  await app.signIn(member);
  await expect.poll(async () => (await app.storedKeys()).join()).toContain('descriptions');
  const mend = await app.breakCalls();
  await page.evaluate(fillStorage);
  for (const { title } of [camp, fund]) await app.saveHeart(title).click();
  await app.sees('2 changes waiting');
  await app.expireAccessToken();
  await app.reload();
  await app.sees('2 changes waiting');

  await page.evaluate(fillStorage);
  await mend();
  await app.foreground();
  await expect.poll(() => favoriteIds(member)).toHaveLength(3);
  await app.open('/favorites');
  await app.lists([camp.title, fund.title, prize.title]);
});

test('a disk that takes nothing is reported', async ({ app, page }) => {
  await app.signIn(member);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The disk failed.');
    };
  });
  await app.saveHeart(camp.title).click();
  await app.sees('Storage is full. Keep Foothold open until your changes are sent.');
  await expect.poll(() => favoriteIds(member)).toContain(camp.id);
});

test('a sign-out that storage prevents says so, and works once storage does', async ({
  app,
  page,
}) => {
  await app.signIn(member, 'Profile');
  await page.evaluate(() => {
    Storage.prototype.removeItem = () => {
      throw new Error('The disk failed.');
    };
  });
  await app.press('Sign out');
  await expect(page.getByText('Couldn’t sign out')).toBeVisible();
  await app.sees(member.email);

  await app.reload();
  await app.press('Sign out');
  await expect(app.button('Sign in')).toBeVisible();
  await app.reload();
  await expect(app.button('Sign in')).toBeVisible();
});

test('a device of release 1.0.0 is still signed in, and sends what waited @slow', async ({
  app,
  page,
}) => {
  await addNotices(member, [fund]);
  const { session } = (await member.client.auth.getSession()).data;
  const account = `account/${member.id}`;
  const values = {
    session: { ...session, expires_at: 1 },
    'device/member': { id: member.id, email: member.email },
    [`${account}/queue/${camp.id}`]: { item: camp, saved: true },
    [`${account}/cache/favorites/${prize.id}`]: prize,
    [`${account}/cache/unsentReads`]: [{ opportunityId: fund.id, kind: 'new_item' }],
  };
  const mend = await app.breakCalls();
  await app.open();
  await page.evaluate(
    (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
    Object.entries(values).map(([name, value]) => [`foothold|1|${instance.url}|${name}`, value]),
  );

  await app.open('/favorites');
  await app.lists([camp.title, prize.title]);
  await app.sees('2 changes waiting');
  await app.openCard(prize.title);
  await app.sees(prize.description);
  await mend();
  await app.foreground();
  await expect.poll(() => favoriteIds(member)).toHaveLength(2);
  expect((await rowsOf('notices', member))[0].read_at).not.toBeNull();
});
