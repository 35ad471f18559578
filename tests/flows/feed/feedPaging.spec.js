import { insertItem, insertItems } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { insertNumbered } from '../../support/numberedItems.js';
import { archive, inDays, remove } from '../../support/records.js';

test('no item repeats or is skipped when the feed changes between pages', async ({ app }) => {
  const items = await insertNumbered(45, () => ({ deadline: inDays(10) }));
  await insertItem({ title: 'The end', deadline: inDays(99) });
  await app.open();
  const first = await app.titles().first().textContent();
  await insertItems([{ title: 'Published meanwhile' }, { title: 'And another' }]);
  await remove(items.find(({ title }) => title === first));

  const seen = new Set();
  await app.scrollTo(app.text('The end'), async () => {
    const drawn = await app.titles().allTextContents();
    expect(new Set(drawn).size).toBe(drawn.length);
    drawn.forEach((title) => seen.add(title));
  });
  expect([...seen].sort()).toEqual([...items.map(({ title }) => title).sort(), 'The end']);
});

test('a failed later page keeps the cards, and Detail keeps the place', async ({ app }) => {
  await insertNumbered(70);
  const calls = app.watchCalls('feed_page');
  await app.open();
  await app.sees('Camp no. 100');
  const mend = await app.breakCalls('feed_page');
  await app.scrollTo(app.text('Couldn’t load more'));
  await app.sees('Camp no. 119');
  await mend();
  await app.press('Retry');
  await app.scrollTo(app.text('Camp no. 122'));

  await app.openCard('Camp no. 122');
  await app.press('Back');
  await expect(app.text('Camp no. 122')).toBeInViewport();
  // The first page, four tries at the second, and Retry.
  expect(calls).toHaveLength(6);
});

test('reconnecting keeps the place deep in the cached feed, and drops what was withdrawn', async ({
  app,
  page,
}) => {
  const items = await insertNumbered(60);
  await app.open();
  await app.scrollTo(app.text('Camp no. 159'));
  const mend = await app.breakCalls('feed_page');
  await app.reload();
  await app.sees('Couldn’t refresh');
  await app.goOffline();
  await app.scrollTo(app.text('Camp no. 159'));

  await archive(items.find(({ title }) => title === 'Camp no. 158'));
  await mend();
  await app.goOnline();
  await expect(app.text('Camp no. 158')).toBeHidden();
  await expect(app.text('Camp no. 157')).toBeInViewport();
});

test('while a page is awaited, an item cached from further down does not stand in for it', async ({
  app,
}) => {
  await insertNumbered(25, (index) => index === 24 && { category: 'event' });
  await app.open();
  await app.sees('Camp no. 100');
  await app.press('Event');
  await app.sees('Camp no. 124');
  await app.hangCalls('feed_page');
  await app.press('All');
  await app.scrollTo(app.page.getByRole('progressbar'));
  await app.sees('Camp no. 119');
  await expect(app.text('Camp no. 124')).toBeHidden();
});

test('paging goes on after a failed refresh @slow', async ({ app }) => {
  await insertNumbered(45);
  await app.open();
  await app.sees('Camp no. 100');
  const mend = await app.breakCalls('feed_page');
  await app.press('Refresh');
  await app.sees('Couldn’t refresh');
  await mend();
  await app.scrollTo(app.text('Camp no. 144'));
});

test('back from Detail, the same item is in sight though many came above it', async ({
  app,
  page,
}) => {
  await insertNumbered(90);
  await app.open();
  await app.scrollTo(app.text('Camp no. 130'));
  await app.openCard('Camp no. 130');
  await insertNumbered(50, (index) => ({ title: `Sooner no. ${index}`, deadline: inDays(3) }));
  const isLaterPage = (reply) =>
    reply.url().includes('feed_page') && reply.request().postDataJSON()?.p_after_id;
  await Promise.all([page.waitForResponse(isLaterPage), app.foreground()]);
  await app.press('Back');
  await app.settle();
  await expect(app.card('Camp no. 130')).toBeInViewport();
  await app.scrollTo(app.text('Camp no. 165'));
});

test('what a refresh finds gone on one chip is gone on the others at once', async ({
  app,
  page,
}) => {
  const [withdrawn] = await insertNumbered(2);
  await app.open();
  await app.sees('Camp no. 100');
  await Promise.all([page.waitForResponse(/feed_page/), app.press('Course')]);
  await archive(withdrawn);
  await app.press('Refresh');
  await app.lists(['Camp no. 101']);
  await app.hangCalls('feed_page');
  await app.press('All');
  await app.lists(['Camp no. 101']);
});

test('after a refresh on one chip, the others are loaded again too', async ({ app }) => {
  const [withdrawn] = await insertNumbered(2, (index) => index === 1 && { category: 'event' });
  await app.open();
  await app.sees('Camp no. 100');
  await app.press('Event');
  await archive(withdrawn);
  await app.press('Refresh');
  await app.press('All');
  await app.lists(['Camp no. 101']);
});

test('offline, a search and the end of the list say what they lack, and how old they are', async ({
  app,
  page,
}) => {
  await insertNumbered(25);
  await page.clock.install({ time: new Date(`${inDays(0)}T09:05`) });
  await app.open();
  await app.sees('Camp no. 100');
  await app.goOffline();
  await app.scrollTo(app.text('Showing only what’s on this device'));
  await app.sees('Last updated today at 09:05');

  await page.clock.setSystemTime(new Date(`${inDays(3)}T09:05`));
  await app.foreground();
  await app.search('no. 124');
  await app.sees('Searched only what’s on this device');
  await app.sees('Last updated 3 days ago');

  await app.goOnline();
  await app.lists(['Camp no. 124']);
  await expect(app.text('Searched only what’s on this device')).toBeHidden();
});
