import { insertItem, insertItems, sql } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { inDays } from '../../support/records.js';

test('acceptance 1: a fresh install says "No opportunities yet"', async ({ app }) => {
  await app.open();
  await app.sees('No opportunities yet');
});

test('acceptance 4: a chip combines with search', async ({ app }) => {
  await insertItems([
    { title: 'Physics Course', category: 'course', deadline: inDays(1) },
    { title: 'Physics Olympiad', category: 'olympiad', deadline: inDays(2) },
    { title: 'Biology Olympiad', category: 'olympiad', deadline: inDays(3) },
  ]);
  await app.open();
  await app.press('Olympiad');
  await app.search('phys');
  await app.lists(['Physics Olympiad']);

  await app.press('Scholarship');
  await app.sees('Nothing matches');
  await app.press('Clear filters');
  await app.lists(['Physics Course', 'Physics Olympiad', 'Biology Olympiad']);
});

test('deadlines come first, soonest on top; passed, draft and archived items are hidden', async ({
  app,
}) => {
  await insertItems([
    { title: 'No deadline', deadline: null, startDate: inDays(5) },
    { title: 'Later', deadline: inDays(25) },
    { title: 'Sooner', deadline: inDays(2) },
    { title: 'Passed', deadline: inDays(-1) },
    { title: 'Draft', status: 'draft' },
    { title: 'Withdrawn', status: 'archived' },
  ]);
  await app.open();
  await app.lists(['Sooner', 'Later', 'No deadline']);
  await expect(app.card('Sooner')).toContainText('closes in 2 days');
  await expect(app.card('Later')).not.toContainText('closes');

  await sql("update opportunities set deadline = $1 where title = 'Passed'", [inDays(13)]);
  await app.press('Refresh');
  await app.lists(['Sooner', 'Passed', 'Later', 'No deadline']);
});

for (const connection of ['online', 'offline']) {
  test(`search ignores case, accents and apostrophes, and takes symbols literally, ${connection}`, async ({
    app,
  }) => {
    const found = {
      'C++': 'C++ Camp',
      "xi'an": 'Xi’an School',
      ' olympiada  ': 'Olympiáda',
      ОЛИМП: 'Олимпиада',
      '0%': '100% Grant',
      'a*': 'A* Search',
    };
    await insertItems(
      [...Object.values(found), 'C Camp', '100 Grants'].map((title) => ({ title })),
    );
    await app.open();
    await expect(app.titles().first()).toBeVisible();
    if (connection === 'offline') await app.goOffline();
    for (const [typed, title] of Object.entries(found)) {
      await app.search(typed);
      await app.lists([title]);
    }
    await app.search('__');
    await app.sees('Nothing matches');
  });
}

test('search waits for two characters and a pause', async ({ app, page }) => {
  await insertItems([{ title: 'Math Camp' }, { title: 'Art School' }]);
  const calls = app.watchCalls('feed_page');
  await page.clock.install();
  await app.open();
  await app.sees('Art School');
  await page.clock.pauseAt(Date.now() + 5000);
  await app.search('m');
  await page.clock.runFor(1000);
  await app.search('ma');
  await page.clock.runFor(290);
  await app.search('math');
  await page.clock.resume();
  await app.lists(['Math Camp']);
  await expect.poll(() => calls.map((call) => call.p_search)).toEqual([null, 'math']);
});

for (const [timezoneId, now] of [
  ['America/Los_Angeles', '2027-01-07T23:00-08:00'],
  ['Pacific/Auckland', '2027-01-07T00:30+13:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('17 January is ten days after 7 January', async ({ app, page }) => {
      await insertItem({ deadline: '2027-01-17' });
      await page.clock.install({ time: now });
      await app.open();
      await expect(page.getByTestId('card')).toContainText(/Jan\s*17/i);
      await app.sees('closes in 10 days');
    });
  });
}

test('the feed follows the date past midnight and after the background', async ({ app, page }) => {
  await insertItems([
    { title: 'Last day', deadline: '2027-01-07' },
    { title: 'Next week', deadline: '2027-01-14' },
  ]);
  await page.clock.install({ time: new Date(2027, 0, 7, 23, 50) });
  await app.open();
  await app.sees('closes today');
  await page.clock.fastForward('11:00');
  await app.lists(['Next week']);
  await app.sees('closes in 6 days');

  await page.clock.setSystemTime(new Date(2027, 0, 13, 9));
  await app.foreground();
  await app.sees('closes in 1 day');
});

test('a slow earlier reply never replaces a later one', async ({ app, page }) => {
  await insertItems([{ title: 'A course' }, { title: 'A grant', category: 'grant' }]);
  await app.open();
  await app.sees('A grant');
  const held = [];
  await app.intercept('feed_page', (route) =>
    route.request().postDataJSON().p_category === 'course' ? held.push(route) : route.continue(),
  );
  await app.press('Course');
  await app.lists(['A course']);
  await expect.poll(() => held.length).toBe(1);
  await Promise.all([page.waitForResponse(/feed_page/), app.press('Grant')]);
  await Promise.all([page.waitForResponse(/feed_page/), held[0].continue()]);
  await app.settle();
  await app.lists(['A grant']);
});

test('a call that hangs turns into Retry within 10 s', async ({ app, page }) => {
  await insertItem({ title: 'Math Camp' });
  const mend = await app.hangCalls();
  await page.clock.install();
  await Promise.all([page.waitForRequest(/feed_page/), app.open()]);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 9500);
  await page.clock.runFor(100);
  await app.sees('Retry');
  await page.clock.resume();
  await mend();
  await app.press('Retry');
  await app.sees('Math Camp');
});

test('the cached feed is drawn before the network answers, and works offline', async ({
  app,
  page,
}) => {
  const links = [{ label: 'Rules', url: 'https://www.example.org/rules' }];
  await insertItems([{ title: 'A course' }, { title: 'A grant', category: 'grant', links }]);
  await app.open();
  await app.sees('A grant');
  await app.hangCalls();
  await app.reload();
  await app.sees('A course');

  await app.goOffline();
  await app.press('Grant');
  await app.lists(['A grant']);
  await app.openCard('A grant');
  await expect(page.getByRole('link', { name: 'Rules example.org' })).toBeVisible();
});

for (const damage of ['[{"id":', '[null]', '{"pages":1}']) {
  test(`a cache damaged to ${damage} reads as empty`, async ({ app, page }) => {
    await insertItem({ title: 'Math Camp' });
    await app.open();
    await app.sees('Math Camp');
    await page.addInitScript(
      (text) => Object.keys(localStorage).forEach((key) => localStorage.setItem(key, text)),
      damage,
    );
    await app.reload();
    await app.lists(['Math Camp']);
  });
}
