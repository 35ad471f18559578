import { insertItem } from '../support/backend.js';
import { readEvents } from '../support/calendar.js';
import { expect, test } from '../support/flowTest.js';
import { inDays, remove } from '../support/records.js';

test('a deep link opens Detail on a cold start, as plain text, with a way back', async ({
  app,
}) => {
  const description = '<b>Bold</b> & <img src=x>';
  const item = await insertItem({
    title: 'Math Camp',
    organizer: 'Lemma Society',
    description,
    deadline: inDays(30),
  });
  await app.open(`/opportunity/${item.id}`);
  for (const text of ['Lemma Society', 'Closes in 30 days', description]) await app.sees(text);
  await app.press('Back');
  await app.lists(['Math Camp']);
});

test('an item that is gone says so, and leaves the feed', async ({ app }) => {
  const item = await insertItem();
  await app.open();
  await app.sees(item.title);
  await remove(item);
  await app.openCard(item.title);
  await app.sees('This opportunity is no longer available');
  await app.press('See other opportunities');
  await app.sees('No opportunities yet');
});

test('a link opens outside the app, or says that it could not', async ({ app, page }) => {
  const item = await insertItem();
  await app.open(`/opportunity/${item.id}`);
  await page.evaluate(() => {
    window.open = (...args) => {
      if (window.opened) throw new Error('No browser');
      window.opened = args;
    };
  });
  const link = page.getByRole('link', { name: 'Apply' });
  await link.click();
  expect(await page.evaluate(() => window.opened)).toEqual([
    item.links[0].url,
    '_blank',
    'noopener',
  ]);
  await link.click();
  await app.sees("Couldn't open link");
});

test('Share gives the text and the calendar file', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const item = await insertItem({
    title: 'Math Camp',
    deadline: '2030-02-01',
    startDate: '2030-03-09',
  });
  await app.open(`/opportunity/${item.id}`);
  await app.press('Share');
  await app.text('Copy as text').click();
  await app.sees('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Math Camp\nDeadline: 1 Feb 2030\n${item.links[0].url}`,
  );

  await app.press('Share');
  const events = readEvents(await app.download(app.text('Calendar file')));
  expect(events.map(({ summary }) => summary)).toEqual(['Deadline: Math Camp', 'Math Camp']);
});
