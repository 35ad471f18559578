import Papa from 'papaparse';
import { memberWithFavorites } from '../../support/applications.js';
import { createMember } from '../../support/backend.js';
import { readEvents } from '../../support/calendar.js';
import { expect, test } from '../../support/flowTest.js';
import { archive, favoriteIds, inDays } from '../../support/records.js';

async function openWith(app, list) {
  const saved = await memberWithFavorites(list);
  await app.signIn(saved.member, 'Favorites');
  return saved;
}

const grants = (count) =>
  Array.from({ length: count }, (_, index) => ({
    title: `Grant ${index + 1}`,
    deadline: inDays(index),
  }));

const TERM = [
  { title: 'Undated', category: 'event', deadline: null, startDate: inDays(5) },
  { title: 'Later', category: 'grant', deadline: inDays(30), note: '=Ask Ms Ivanova, "soon"' },
  {
    title: 'Tonight',
    category: 'grant',
    deadline: inDays(0),
    stage: 'applying',
    steps: [{ text: 'Essay', done: true }, { text: 'Send' }],
  },
  { title: 'Long closed', deadline: inDays(-200) },
  {
    title: 'Sent',
    category: 'grant',
    deadline: inDays(-1),
    startDate: inDays(50),
    stage: 'applied',
  },
];

test('the agenda runs by deadline, folds closed ones away, and is filtered by stage', async ({
  app,
}) => {
  await openWith(app, TERM);
  await app.lists(['Tonight', 'Later', 'Undated']);
  await app.sees('1 closes this week');
  for (const heading of ['Today', 'No deadline']) await expect(app.heading(heading)).toBeVisible();
  await expect(app.card('Tonight')).toContainText(/Applying.*closes today.*1 of 2 steps/);
  await expect(app.card('Undated').getByRole('img', { name: /^Start / })).toBeVisible();

  await app.press('Applied');
  await app.lists(['Sent']);
  await expect(app.heading('Awaiting an answer')).toBeVisible();
  await app.press('To do');
  await app.sees('Closed (1)');
  await app.press('All');
  await app.press('Closed (2)');
  await app.lists(['Tonight', 'Later', 'Undated', 'Sent', 'Long closed']);
  await expect(app.card('Sent')).toContainText('Starts');
});

test('the list is exported offline, as a calendar and as a spreadsheet', async ({ app }) => {
  const { items } = await openWith(app, [...TERM, { title: 'Sent early', stage: 'applied' }]);
  const storedDescriptions = () =>
    Object.keys(localStorage)
      .filter((key) => key.includes('cache/descriptions'))
      .flatMap((key) => Object.keys(JSON.parse(localStorage[key])));
  await expect.poll(() => app.page.evaluate(storedDescriptions)).toHaveLength(items.length);
  await app.reload();
  await app.sees('Tonight');
  await app.goOffline();
  await app.press('Export');
  const events = readEvents(await app.download(app.text('Add deadlines to calendar')));
  expect(events.map(({ start }) => start)).toEqual([inDays(0), inDays(30)]);
  expect(events[0].description).toContain('Apply: https://');

  await app.press('Export');
  const { data } = Papa.parse(await app.download(app.text('Export as CSV')), { header: true });
  const rowOf = (title) => data.find(({ Title }) => Title === title);
  expect(rowOf('Later').Note).toBe('\'=Ask Ms Ivanova, "soon"');
  expect(rowOf('Tonight')).toMatchObject({ Stage: 'Applying', Steps: '[x] Essay\n[ ] Send' });
  expect(rowOf('Long closed').Link).toMatch(/^https:/);
});

test('a swipe removes one item, and Undo brings it back @slow', async ({ app }) => {
  const { member } = await openWith(app, grants(2));
  await app.lists(['Grant 1', 'Grant 2']);
  await app.swipeAway('Grant 1');
  await app.lists(['Grant 2']);
  await app.press('Undo');
  await app.lists(['Grant 1', 'Grant 2']);
  for (const title of ['Grant 1', 'Grant 2'])
    await expect(app.card(title)).toBeInViewport({ ratio: 0.9 });
  expect(await favoriteIds(member)).toHaveLength(2);

  await app.swipeAway('Grant 2');
  await expect.poll(() => favoriteIds(member), { timeout: 20_000 }).toHaveLength(1);
});

test('a double tap on a heart removes one item, and the toast names it @slow', async ({ app }) => {
  await openWith(
    app,
    grants(4).map((item) => ({ ...item, deadline: inDays(0) })),
  );
  await expect(app.titles()).toHaveCount(4);
  const [first, ...rest] = await app.titles().allTextContents();
  await app.savedHeart(first).dblclick({ delay: 60 });
  await app.sees(`Removed from favorites: ${first}`);
  await app.lists(rest);
  await app.press('Undo');
  await app.lists([first, ...rest]);
});

test('Undo brings back an item that was archived since the list loaded', async ({ app }) => {
  const { member, items } = await openWith(app, [{ title: 'Math Camp' }]);
  await app.lists(['Math Camp']);
  await archive(items[0]);
  await app.savedHeart('Math Camp').click();
  await app.sees('Tap the heart to save opportunities.');
  await app.press('Undo');
  await app.press('Refresh');
  await expect(app.card('Math Camp')).toContainText('Archived');
  expect(await favoriteIds(member)).toEqual([items[0].id]);
  await app.openCard('Math Camp');
  await app.sees('This opportunity is archived');
});

test('one state drives the heart on Feed, Detail and Favorites', async ({ app }) => {
  await openWith(app, [{ title: 'Math Camp' }]);
  await app.openCard('Math Camp');
  await app.savedHeart('Math Camp').click();
  await app.press('Back');
  await app.sees('Tap the heart to save opportunities.');
  await app.press('Browse the feed');
  await expect(app.saveHeart('Math Camp')).toBeVisible();
});

test('no favorites is not a failure offline', async ({ app }) => {
  await app.signIn(await createMember(), 'Favorites');
  await app.sees('Tap the heart to save opportunities.');
  await app.breakCalls();
  await app.reload();
  await app.sees('Offline');
  await app.sees('Tap the heart to save opportunities.');
});

test('a long list is searched, and opening Closed brings its rows into view', async ({ app }) => {
  await openWith(app, [
    ...grants(12),
    { title: 'Winter School', organizer: 'Kestrel Maps', deadline: inDays(-1) },
  ]);
  await app.search('grant 11');
  await app.lists(['Grant 11']);
  await app.search('kestrel');
  await app.lists(['Winter School']);
  await app.search('zebra');
  await app.sees('Nothing matches');
  await app.press('Show all favorites');

  await app.scrollTo(app.text('Closed (1)'));
  await app.press('Closed (1)');
  await expect(app.card('Winter School')).toBeInViewport({ ratio: 0.9 });
});

test('2,000 favorites all load and scroll, and are there without the server', async ({
  app,
  page,
}) => {
  await openWith(app, grants(2000));
  await expect(page.getByPlaceholder('Search 2000 favorites')).toBeVisible();
  await app.hangCalls();
  await app.reload();
  await expect(page.getByPlaceholder('Search 2000 favorites')).toBeVisible();
  await app.scrollTo(app.text('Grant 2000'), () => page.mouse.wheel(0, 50_000));
  expect(await app.titles().count()).toBeLessThan(40);
});
