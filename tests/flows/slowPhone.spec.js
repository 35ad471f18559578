// What only goes wrong when the phone is slow, so every test here runs at 4× CPU throttle.
import { createMember, insertItems } from '../support/backend.js';
import { expect, test } from '../support/flowTest.js';
import { addFavorites, inDays } from '../support/records.js';
import { insertSamples } from '../support/samples.js';

const TITLES = ['Algebra Camp', 'Botany Grant', 'Chess Olympiad', 'Drama School'];

test('Favorites survives removals, Undo and hearts in the Feed, tapped in a hurry', async ({
  app,
}) => {
  const items = await insertItems(
    TITLES.map((title, index) => ({ title, deadline: inDays(40 + index) })),
  );
  const member = await createMember();
  await addFavorites(member, items);
  await app.signIn(member, 'Favorites');
  await app.lists(TITLES);
  await app.throttle();

  for (const title of TITLES.slice(-2)) {
    await app.savedHeart(title).click();
    await app.lists(TITLES.filter((other) => other !== title));
    await app.press('Undo');
    await app.lists(TITLES);
  }
  await app.openTab('Feed');
  for (const title of TITLES.slice(1)) await app.savedHeart(title).click({ clickCount: 3 });
  await app.openTab('Favorites');
  await app.lists([TITLES[0]]);
});

test('a search typed as the app starts keeps every letter, and its focus', async ({ app }) => {
  const [first] = await insertSamples();
  await insertItems([{ title: 'Zoology Week', deadline: inDays(1) }]);
  await app.open();
  await app.sees(first.title);
  await app.throttle();

  for (const typed of ['zoology w', 'Zoo', 'ogy week']) {
    await app.page.reload({ waitUntil: 'commit' });
    await app.field('Search by title').pressSequentially(typed);
    await app.lists(['Zoology Week']);
    await expect(app.field('Search by title')).toHaveValue(typed);
    await expect(app.field('Search by title')).toBeFocused();
  }
});

test('a list may lose its rows before their layout is reported', async ({ app }) => {
  const [first] = await insertSamples();
  await insertItems([{ title: 'Zoology Week', deadline: inDays(1) }]);
  // react-native-web reports a layout from a timer of 0 ms, which a busy phone runs late.
  await app.page.addInitScript(() => {
    const { setTimeout: later } = window;
    window.held = [];
    window.setTimeout = (task, ms, ...rest) =>
      window.held && ms === 0 && /isConnected/.test(task)
        ? window.held.push(task)
        : later(task, ms, ...rest);
  });
  await app.open();
  await app.sees(first.title);
  await app.search('zoology');
  await app.lists(['Zoology Week']);
  expect(
    await app.page.evaluate(() => window.held.splice(0).map((report) => report()).length),
  ).toBeGreaterThan(0);
  await app.lists(['Zoology Week']);
});
