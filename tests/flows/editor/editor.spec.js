import { createMember, insertItem, insertItems, sql } from '../../support/backend.js';
import { editItem, fillNewItem, storedItems } from '../../support/editor/editorForm.js';
import { expect, test } from '../../support/flowTest.js';
import { addFavorites, inDays, remove, revokeSessions, rowsOf } from '../../support/records.js';

let editor;

test.beforeEach(async ({ app }) => {
  editor = await createMember({ editor: true });
  await app.signIn(editor, 'Editor');
});

test('acceptance 2: a published grant tops the feed with "closes in 10 days" @slow', async ({
  app,
}) => {
  await insertItem({ title: 'Later', deadline: inDays(30) });
  await fillNewItem(app);
  await expect(app.card('Travel Grant')).toContainText('closes in 10 days');
  await app.press('Publish');
  await app.openTab('Feed');
  await app.lists(['Travel Grant', 'Later']);
  await expect(app.card('Travel Grant')).toContainText('closes in 10 days');
});

test('acceptance 3: an end before the start is refused inline, and the item stays a draft', async ({
  app,
}) => {
  await fillNewItem(app);
  await app.press('Save draft');
  await expect(app.button('Drafts 1')).toBeVisible();
  await app.openCard('Travel Grant');
  await app.fill({ 'Start date': inDays(20), 'End date': inDays(19), Title: 'Travel Grant' });
  await app.press('Publish');
  await expect(app.text('End date must be on or after the start date')).toBeInViewport();
  expect(await storedItems()).toMatchObject([{ status: 'draft' }]);
});

test('acceptance 9: a deleted item leaves a member’s Favorites', async ({ app, otherPhone }) => {
  const [member, item] = await Promise.all([createMember(), insertItem()]);
  await addFavorites(member, [item]);
  const phone = await otherPhone();
  await phone.signIn(member, 'Favorites');
  await phone.lists([item.title]);

  await editItem(app, item);
  await app.press('Delete');
  await app.inDialog('Delete').click();
  await app.sees('Opportunity deleted');
  await phone.foreground();
  await phone.sees('Tap the heart to save opportunities.');
});

test('the Editor tab and its routes are shut to members', async ({ otherPhone }) => {
  const phone = await otherPhone();
  await phone.signIn(await createMember());
  await phone.open('/editor');
  await phone.sees('No opportunities yet');
  await expect(phone.tab('Editor')).toBeHidden();
  await phone.open('/editor/new');
  await phone.sees('For editors only');
});

test('30 February and an http link are refused inline', async ({ app }) => {
  await fillNewItem(app, { Deadline: '', 'Link 1 URL': 'http://example.org' });
  await app.field('Deadline').pressSequentially('02302027');
  await app.press('Save draft');
  await app.sees('Enter a real date');
  await app.sees('The link must start with https://');

  await app.press('Clear deadline');
  await app.fill({ 'Link 1 URL': ' Https://example.org ' });
  await app.press('Save draft');
  await expect.poll(storedItems).toMatchObject([{ deadline: null }]);
});

test.describe('in Almaty', () => {
  test.use({ timezoneId: 'Asia/Almaty' });
  test('1 February picked at 00:30 is 1 February', async ({ app, page }) => {
    await page.clock.setFixedTime('2026-01-07T00:30+05:00');
    await fillNewItem(app, { Deadline: '2027-02-01' });
    await app.press('Publish');
    await expect.poll(storedItems).toMatchObject([{ deadline: '2027-02-01' }]);
  });
});

for (const call of ['save_opportunity', 'v1/publish']) {
  test(`a lost reply from ${call}, an edit and a double tap make one item`, async ({ app }) => {
    await fillNewItem(app);
    const mend = await app.loseReplies(call);
    await app.press('Publish');
    await expect(app.page.getByText('Couldn’t reach Foothold')).toBeVisible();
    await mend();
    await app.fill({ Title: 'Travel Grant 2' });
    await app.button('Publish').dblclick();
    await expect(app.field('Title')).toBeHidden();
    expect(await storedItems()).toMatchObject([{ title: 'Travel Grant 2', status: 'published' }]);
    expect(await rowsOf('notices', editor)).toHaveLength(1);
  });
}

test('one tap publishes over a connection that breaks, and the list shows it at once', async ({
  app,
}) => {
  await app.press('Published 0');
  await app.sees('Nothing is published');
  await fillNewItem(app);
  await app.loseReplies('save_opportunity', { times: 1 });
  await app.loseReplies('v1/publish', { times: 1 });
  await app.hangCalls('editor_page');
  await app.press('Publish');
  await app.sees('Published. Members are being notified.');
  await app.lists(['Travel Grant']);
  expect(await storedItems()).toMatchObject([{ status: 'published' }]);
  expect(await rowsOf('notices', editor)).toHaveLength(1);
});

test('the form is kept offline, on leaving, and through an expired session', async ({ app }) => {
  await fillNewItem(app);
  await app.goOffline();
  await app.press('Publish');
  await expect(app.page.getByText('Couldn’t reach Foothold')).toBeVisible();
  await app.press('Back');
  await app.press('Keep editing');

  await revokeSessions(editor);
  await app.expireAccessToken();
  await app.goOnline();
  await app.press('Close');
  await expect(app.field('Title')).toHaveValue('Travel Grant');
  await app.press('Publish');
  await app.submitSignIn(editor);
  await expect(app.field('Title')).toBeHidden();
  expect(await storedItems()).toMatchObject([{ status: 'published' }]);
});

test('another editor’s change is never overwritten silently', async ({ app }) => {
  const item = await insertItem();
  const renameElsewhere = (title) => sql('update opportunities set title = $1', [title]);
  await editItem(app, item);
  await app.fill({ Title: 'Mine' });
  await renameElsewhere('Theirs');
  await app.press('Save changes');
  await app.press('Load their version');
  await expect(app.field('Title')).toHaveValue('Theirs');

  await app.fill({ Title: 'Mine' });
  await renameElsewhere('Theirs again');
  await app.press('Save changes');
  await app.sees('Another editor changed this item');
  expect(await storedItems()).toMatchObject([{ title: 'Theirs again' }]);
  await app.press('Overwrite with mine');
  await expect.poll(storedItems).toMatchObject([{ title: 'Mine' }]);
});

test('an item deleted meanwhile can be kept as a draft', async ({ app }) => {
  const item = await insertItem();
  await editItem(app, item);
  await remove(item);
  await app.press('Save changes');
  await app.press('Save as a new draft');
  await expect.poll(storedItems).toMatchObject([{ title: item.title, status: 'draft' }]);
});

test('a known link warns and does not block; a known title does neither', async ({ app }) => {
  const title = 'Software Engineering Intern';
  const item = await insertItem({ title, organizer: 'Kestrel Maps' });
  const checked = app.page.waitForResponse(/find_link_duplicates/);
  await fillNewItem(app, { Title: title, Organizer: 'Tern Health' });
  await checked;
  await expect(app.text('This link is already listed')).toBeHidden();
  await app.fill({ 'Link 1 URL': `${item.links[0].url}?utm_source=x` });
  await app.sees('This link is already listed');
  await app.press('Publish');
  await app.openTab('Feed');
  await app.sees('Kestrel Maps');
  await app.sees('Tern Health');
});

test('an item takes up to five links, in order', async ({ app, page }) => {
  await fillNewItem(app);
  for (const number of [2, 3, 4, 5]) {
    await app.press('Add link');
    await app.fill({
      [`Link ${number} label`]: `Page ${number}`,
      [`Link ${number} URL`]: `https://example.org/${number}`,
    });
  }
  await expect(app.button('Add link')).toBeHidden();
  await app.press('Remove link 3');
  await app.press('Publish');
  await app.openTab('Feed');
  await app.openCard('Travel Grant');
  await expect(page.getByRole('link')).toContainText(['Apply', 'Page 2', 'Page 4', 'Page 5']);
});

test('Archive and Restore update the editor’s own lists, and leave no notice', async ({ app }) => {
  const item = await insertItem({ links: [] });
  await addFavorites(editor, [item]);
  await editItem(app, item);
  await app.press('Archive');
  await app.openTab('Feed');
  await app.sees('No opportunities yet');
  await app.openTab('Favorites');
  await expect(app.card(item.title)).toContainText('Archived');

  await app.openTab('Editor');
  await app.openCard(item.title);
  await app.press('Restore');
  await app.openTab('Feed');
  await app.lists([item.title]);
  expect(await rowsOf('notices', editor)).toEqual([]);
});

test('"Duplicate as draft" can copy all but the dates', async ({ app }) => {
  const item = await insertItem();
  await editItem(app, item);
  await app.press('Duplicate as draft');
  await app.press('Leave dates empty');
  await app.sees('Save draft');
  await expect(app.field('Link 1 URL')).toHaveValue(item.links[0].url);
  expect(await storedItems()).toEqual([
    { title: item.title, status: 'draft', deadline: null },
    { title: item.title, status: 'published', deadline: item.deadline },
  ]);
});

test('the list pages and searches, and archives what is over together', async ({ app }) => {
  await insertItem({ title: 'Oldest change' });
  await insertItems(Array.from({ length: 25 }, () => ({ deadline: inDays(-3) })));
  await app.press('Refresh');
  await app.press('Published 26');
  await app.sees('To archive');
  await app.scrollTo(app.text('Oldest change'));
  await app.search('OLDEST');
  await app.lists(['Oldest change']);
  await app.press('Clear search');
  await app.press('Archive all');
  await app.inDialog('Archive').click();
  await expect(app.button('Archived 25')).toBeVisible();
  await app.lists(['Oldest change']);
});
