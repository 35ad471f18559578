import { createMember, insertItem, insertItems } from '../support/backend.js';
import { readEvents } from '../support/calendar.js';
import { expect, test } from '../support/flowTest.js';
import { addFavorites, archive, favoriteIds, inDays } from '../support/records.js';

async function openWith(app, items) {
  const member = await createMember();
  await addFavorites(member, items);
  await app.signIn(member, 'Favorites');
  return member;
}

test('favorites sort by deadline, and closed ones fold away, most recent first', async ({
  app,
}) => {
  await openWith(
    app,
    await insertItems([
      { title: 'Undated', deadline: null, startDate: inDays(-2) },
      { title: 'Later', deadline: inDays(30) },
      { title: 'Sooner', deadline: inDays(2) },
      { title: 'Long closed', deadline: inDays(-200) },
      { title: 'Due yesterday', deadline: inDays(-1), startDate: inDays(50) },
    ]),
  );
  await app.page.setViewportSize({ width: 390, height: 1500 });
  await app.lists(['Sooner', 'Later', 'Undated']);
  await expect(app.page.getByRole('button', { name: 'Next deadline Sooner' })).toBeVisible();
  for (const tile of ['Saved: 5', 'Closing this week: 1', 'Closed: 2'])
    await expect(app.field(tile)).toBeVisible();

  await app.press('Closed (2)');
  await app.lists(['Sooner', 'Later', 'Undated', 'Due yesterday', 'Long closed']);
  await expect(app.card('Due yesterday')).toContainText('Starts');

  const events = readEvents(await app.download(app.button('Add deadlines to calendar')));
  expect(events.map(({ start }) => start)).toEqual([inDays(2), inDays(30)]);
});

test('a swipe removes one item, and Undo brings it back', async ({ app }) => {
  const items = await insertItems([{ title: 'First', deadline: inDays(1) }, { title: 'Second' }]);
  const member = await openWith(app, items);
  await app.lists(['First', 'Second']);
  await app.swipeAway('First');
  await app.lists(['Second']);
  await expect.poll(() => favoriteIds(member)).toHaveLength(1);
  await app.press('Undo');
  await app.lists(['First', 'Second']);
  for (const { title } of items) await expect(app.card(title)).toBeInViewport({ ratio: 0.9 });
  await expect.poll(() => favoriteIds(member)).toHaveLength(2);
});

test('an archived favorite is marked, and Undo works for it too', async ({ app, page }) => {
  const item = await insertItem();
  const member = await openWith(app, [item]);
  await archive(item);
  await app.press('Refresh');
  await expect(app.card(item.title)).toContainText('Archived');
  await app.openCard(item.title);
  await app.sees('This opportunity is archived');
  await app.press('Back');

  await app.savedHeart(item.title).click();
  await Promise.all([page.waitForResponse(/apply_favorite/), app.press('Undo')]);
  await app.lists([item.title]);
  expect(await favoriteIds(member)).toEqual([item.id]);

  await app.savedHeart(item.title).click();
  await expect.poll(() => favoriteIds(member)).toEqual([]);
});

test('one state drives the heart on Feed, Detail and Favorites', async ({ app }) => {
  const item = await insertItem();
  await openWith(app, [item]);
  await app.openCard(item.title);
  await app.savedHeart(item.title).click();
  await app.press('Back');
  await app.sees('Tap the heart to save opportunities.');
  await app.press('Browse the feed');
  await expect(app.saveHeart(item.title)).toBeVisible();
});

test('2,000 favorites all load and scroll, and are there without the server', async ({
  app,
  page,
}) => {
  const list = Array.from({ length: 2000 }, (_, index) => ({
    title: `Grant ${index + 1}`,
    deadline: inDays(index),
  }));
  await openWith(app, await insertItems(list));
  await expect(app.field('Saved: 2000')).toBeVisible();
  await app.hangCalls();
  await app.reload();
  await expect(app.field('Saved: 2000')).toBeVisible();
  await app.scrollTo(app.text('Grant 2000'), () => page.mouse.wheel(0, 50_000));
  expect(await app.titles().count()).toBeLessThan(40);
});
