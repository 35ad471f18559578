import { insertItem, insertItems } from '../../support/backend.js';
import { readEvents } from '../../support/calendar.js';
import { expect, test } from '../../support/flowTest.js';
import { remove } from '../../support/records.js';

test('a deep link opens Detail on a cold start, as plain text, with a way back', async ({
  app,
}) => {
  const description = '<b>Bold</b> & <img src=x>';
  const item = await insertItem({
    title: 'Math Camp',
    organizer: 'Lemma Society',
    description,
    deadline: '2090-06-08',
  });
  await app.open(`/opportunity/${item.id}`);
  for (const text of ['Lemma Society', '8 Jun 2090', description]) await app.sees(text);
  await expect(app.text(/closes in/i)).toBeHidden();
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
    deadline: '2090-02-01',
    startDate: '2090-03-09',
  });
  await app.open(`/opportunity/${item.id}`);
  await app.press('Share');
  await app.text('Copy as text').click();
  await app.sees('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Math Camp\nDeadline: 1 Feb 2090\nhttps://foothold.example.org/opportunity/${item.id}`,
  );

  await app.press('Share');
  const events = readEvents(await app.download(app.text('Calendar file')));
  expect(events.map(({ summary }) => summary)).toEqual(['Deadline: Math Camp', 'Math Camp']);
});

test('a failed load leaves the copy that the device has, with Retry', async ({ app }) => {
  const item = await insertItem();
  await app.open();
  await app.sees(item.title);
  const mend = await app.breakCalls('get_opportunity');
  await app.openCard(item.title);
  await app.sees(item.description);
  await app.sees('Couldn’t refresh');
  await mend();
  await Promise.all([app.page.waitForResponse(/get_opportunity/), app.press('Retry')]);
  await expect(app.text('Couldn’t refresh')).toBeHidden();
});

test('the main link and the calendar are in sight, and addresses can be tapped', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.opened = [];
    window.open = (url) => window.opened.push(url);
  });
  const item = await insertItem({
    description: `${'A long story.\n'.repeat(60)}Form: https://example.org/form.`,
  });
  await app.open(`/opportunity/${item.id}`);
  await expect(app.button('Add to calendar')).toBeInViewport();
  expect(readEvents(await app.download(app.button('Add to calendar')))).toMatchObject([
    { start: item.deadline, alarm: expect.stringMatching(/T09:00$/) },
  ]);

  const address = page.getByRole('link', { name: 'https://example.org/form', exact: true });
  await address.click();
  await address.press('Enter');
  await expect(app.button('Apply')).toBeInViewport();
  await app.press('Apply');
  expect(await page.evaluate(() => window.opened)).toEqual([
    'https://example.org/form',
    'https://example.org/form',
    item.links[0].url,
  ]);
});

test('the organizer leads to their other open items', async ({ app }) => {
  const [item] = await insertItems([
    { title: 'Design Intern', organizer: 'Kestrel Maps', deadline: '2090-01-01' },
    { title: 'Data Intern', organizer: 'Kestrel Maps', deadline: '2090-01-02' },
    { title: 'Math Camp', organizer: 'Lemma Society' },
  ]);
  await app.open(`/opportunity/${item.id}`);
  await app.press('More from Kestrel Maps');
  await app.lists(['Design Intern', 'Data Intern']);
});
