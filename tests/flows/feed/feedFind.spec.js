import { insertItem, insertItems } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { insertNumbered } from '../../support/numberedItems.js';
import { inDays } from '../../support/records.js';

const ended = () => ({ deadline: null, startDate: inDays(-9), endDate: inDays(-8) });

const storedVisit = (page) =>
  page.evaluate(
    () => Object.entries(localStorage).find(([key]) => key.endsWith('/lastVisit'))?.[1],
  );

for (const connection of ['online', 'offline']) {
  test(`Related follows the title matches, or a compact "Nothing matches", ${connection}`, async ({
    app,
  }) => {
    const kestrel = { organizer: 'Kestrel Maps', category: 'internship' };
    await insertItems([
      { title: 'Design Intern', deadline: inDays(1), ...kestrel },
      { title: 'Mapping Grant', deadline: inDays(2), ...kestrel, category: 'grant' },
      { title: 'Kestrel Watching', deadline: inDays(3) },
      { title: 'Open Day', ...ended(), ...kestrel },
    ]);
    await app.open();
    await app.sees('Design Intern');
    if (connection === 'offline') await app.goOffline();

    await app.search('kestrel');
    await app.lists(['Kestrel Watching', 'Design Intern', 'Mapping Grant']);
    await app.sees('Related');
    await expect(app.text('Nothing matches')).toBeHidden();

    await app.press('Internship');
    await app.lists(['Design Intern']);
    await app.sees('Nothing matches');
    await app.press('Clear filters');
    await app.lists(['Design Intern', 'Mapping Grant', 'Kestrel Watching', 'Open Day']);
  });

  test(`each view has its order, and keeps the chip and the search, ${connection} @slow`, async ({
    app,
  }) => {
    const oldestFirst = [
      { title: 'Art Course', deadline: inDays(2), startDate: inDays(60) },
      { title: 'Art Fair', category: 'event', deadline: null, startDate: inDays(6) },
      { title: 'Any-time Intern', rolling: true },
      { title: 'Past Art Fair', category: 'event', ...ended() },
    ];
    for (const item of oldestFirst) await insertItem(item);
    await app.open();
    await app.lists(['Art Course', 'Past Art Fair', 'Any-time Intern', 'Art Fair']);
    await app.sees('No deadline');
    await expect(app.card('Past Art Fair')).toContainText('Ended');
    await expect(app.card('Any-time Intern')).toContainText('Rolling');
    if (connection === 'offline') await app.goOffline();

    await app.press('Newest');
    await app.lists(['Any-time Intern', 'Art Fair', 'Art Course']);
    await app.press('Starting soon');
    await app.lists(['Art Fair', 'Art Course']);
    await app.press('Course');
    await app.lists(['Art Course']);
    await app.search('intern');
    await app.sees('Nothing matches');
    await app.press('Newest');
    await app.lists(['Any-time Intern']);
  });
}

test('pages run from the title matches on through Related', async ({ app }) => {
  const items = await insertNumbered(
    50,
    (index) => index < 25 && { title: `Intern no. ${index + 100}`, organizer: 'Campus Labs' },
  );
  await app.open();
  await app.search('camp');
  await app.sees('Camp no. 125');
  const seen = new Set();
  await app.scrollTo(app.text('Intern no. 124'), async () => {
    await app.settle();
    for (const title of await app.titles().allTextContents()) seen.add(title);
  });
  expect(seen).toEqual(new Set(items.map(({ title }) => title)));
});

test('what came since the last visit is counted and marked, until the next', async ({
  app,
  page,
}) => {
  await insertItem({ title: 'Seen before' });
  // The device's own clock plays no part.
  await page.clock.install({ time: Date.now() + 2 * 60 * 60 * 1000 });
  await app.open();
  await app.sees('Seen before');
  await expect.poll(() => storedVisit(page)).toBeTruthy();
  const firstVisit = await storedVisit(page);
  await expect(app.text('New')).toBeHidden();

  await insertItems([{ title: 'Fresh grant' }, { title: 'Fresh but over', ...ended() }]);
  await app.reload();
  await expect(app.card('Fresh grant')).toContainText('New');
  await expect(app.text('New')).toHaveCount(1);
  await app.press('Newest, 1 new');
  await app.lists(['Fresh grant', 'Seen before']);
  await expect.poll(() => storedVisit(page)).not.toBe(firstVisit);

  await app.reload();
  await app.sees('Fresh grant');
  await expect(app.button('Newest')).toBeVisible();
  await expect(app.text('New')).toBeHidden();
});

test('a return from the background is a new visit only after a while', async ({ app, page }) => {
  const becomes = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  async function leaveFor(time) {
    const before = await storedVisit(page);
    await becomes('hidden');
    await page.clock.fastForward(time);
    await becomes('visible');
    await expect.poll(() => storedVisit(page)).not.toBe(before);
  }

  await page.clock.install();
  await app.open();
  await expect.poll(() => storedVisit(page)).toBeTruthy();
  await insertItem({ title: 'Fresh grant' });
  await leaveFor('31:00');
  await expect(app.card('Fresh grant')).toContainText('New');
  await leaveFor('05:00');
  await expect(app.card('Fresh grant')).toContainText('New');
  await leaveFor('31:00');
  await expect(app.card('Fresh grant')).not.toContainText('New');
});

test('an overlong search says so, keeps the text and asks nothing', async ({ app }) => {
  await insertItem({ title: 'Math Camp' });
  await app.open();
  await app.sees('Math Camp');
  const calls = app.watchCalls('feed_page');
  await app.search('m'.repeat(150));
  await app.sees('Use at most 140 characters (10 too many)');
  await expect(app.field('Search by title')).toHaveValue('m'.repeat(150));
  expect(calls).toEqual([]);
});

test('four whole cards fit on a phone, each under a heading of its own', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await insertNumbered(4, (index) => ({
    organizer: 'Lemma Society',
    deadline: inDays(index * 40),
  }));
  await app.open();
  await expect(app.card('Camp no. 103')).toBeInViewport({ ratio: 1 });
});
