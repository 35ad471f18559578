import { createMember, insertItem, sql } from '../../support/backend.js';
import {
  editItem,
  fillNewItem,
  holdCalls,
  storedItems,
  tick,
} from '../../support/editor/editorForm.js';
import { expect, test } from '../../support/flowTest.js';
import { addFavorites, inDays, rowsOf } from '../../support/records.js';

let editor;

test.beforeEach(async ({ app }) => {
  editor = await createMember({ editor: true });
  await app.signIn(editor, 'Editor');
});

const seesFailure = (app) => expect(app.page.getByText('Couldn’t reach Foothold')).toBeVisible();

test('Save draft after a lost Publish says that the item is live, and writes nothing', async ({
  app,
}) => {
  await fillNewItem(app);
  await app.loseReplies('v1/publish');
  await app.press('Publish');
  await seesFailure(app);
  await app.fill({ Title: 'Half done', 'Link 1 label': '', 'Link 1 URL': '' });
  await app.press('Save draft');
  await app.sees('This item is already live');
  await app.press('Keep editing');
  await app.press('Save changes');
  await app.sees('Keep at least one link');
  expect(await storedItems()).toMatchObject([{ title: 'Travel Grant', status: 'published' }]);

  await app.fill({ 'Link 1 URL': 'https://example.org/new' });
  await app.press('Save changes');
  await app.sees('Changes saved');
  expect(await storedItems()).toMatchObject([{ title: 'Half done', status: 'published' }]);
});

test('a colleague’s edit and publish are both met before anything is overwritten', async ({
  app,
}) => {
  await editItem(app, await insertItem({ status: 'draft' }));
  await app.fill({ Title: 'Mine' });
  await sql("update opportunities set title = 'Theirs', status = 'published'");
  await app.press('Save draft');
  await app.sees('This item is already live');
  await app.press('Keep editing');
  await app.press('Save changes');
  await app.sees('Another editor changed this item');
  expect(await storedItems()).toMatchObject([{ title: 'Theirs' }]);
});

test('a draft that is over is refused inline, even by a device whose clock is behind', async ({
  app,
  page,
}) => {
  const refusal = 'This date has passed. Change it to publish.';
  const item = await insertItem({ status: 'draft', deadline: inDays(-3) });
  await editItem(app, item);
  await app.press('Publish');
  await app.sees(refusal);

  await page.clock.setFixedTime(`${inDays(-30)}T12:00`);
  await editItem(app, item);
  await app.press('Publish');
  await app.sees(refusal);
  expect(await storedItems()).toMatchObject([{ status: 'draft' }]);
});

test('an end-date error clears when the start is changed', async ({ app }) => {
  const error = app.text('End date must be on or after the start date');
  await fillNewItem(app, { 'Start date': inDays(20), 'End date': inDays(19) });
  await app.press('Save draft');
  await expect(error).toBeVisible();
  await app.fill({ 'Start date': inDays(18) });
  await expect(error).toBeHidden();
});

test('during a slow publish Discard is not offered, and what is typed is kept', async ({ app }) => {
  await fillNewItem(app);
  const publishing = await holdCalls(app, 'v1/publish');
  await app.press('Publish');
  await publishing.reached;
  await app.fill({ Organizer: 'Kestrel Maps' });
  await app.press('Back');
  await app.sees('Waiting for the server’s answer…');
  await expect(app.button('Discard')).toBeHidden();

  publishing.release();
  await app.sees('Published. Members are being notified. What you typed since isn’t saved yet.');
  await app.press('Save changes');
  await app.sees('Changes saved');
  await expect(app.card('Travel Grant')).toContainText('Kestrel Maps');
});

test('Delete says who loses what, and offers no Cancel once it is under way', async ({ app }) => {
  const item = await insertItem();
  await addFavorites(editor, [item]);
  await editItem(app, item);
  await app.press('Delete');
  await expect(app.page.getByRole('dialog')).toContainText(
    /1 member saved it.*notes.*Archive instead/,
  );
  const deleting = await holdCalls(app, 'v1/opportunities');
  await app.inDialog('Delete').click();
  await deleting.reached;
  await app.press('Delete');
  await app.press('Back');
  await app.sees('Waiting for the server’s answer…');
  await expect(app.button('Cancel')).toBeHidden();
  deleting.release();
  await app.sees('Opportunity deleted');
});

test('a draft whose publishing failed is listed, even under an old search', async ({ app }) => {
  await app.search('robot');
  await app.sees('Nothing matches');
  await fillNewItem(app);
  await app.breakCalls('v1/publish');
  await app.press('Publish');
  await seesFailure(app);
  await app.press('Back');
  await expect(app.field('Title')).toBeHidden();
  await app.lists(['Travel Grant']);
});

test('an unsaved form survives a restart, for its own account only', async ({ app }) => {
  const switchTo = async (member) => {
    await app.openTab('Profile');
    await app.press('Sign out');
    await app.signIn(member, 'Editor');
  };
  await fillNewItem(app);
  await app.breakCalls('_opportunity');
  await app.press('Publish');
  await seesFailure(app);
  await app.open('/editor');
  await app.sees('Unsaved: Travel Grant');

  await switchTo(await createMember({ editor: true }));
  await app.press('New');
  await expect(app.field('Title')).toHaveValue('');
  await app.press('Back');
  await expect(app.text('Unsaved: Travel Grant')).toBeHidden();

  await switchTo(editor);
  await app.press('Continue');
  await expect(app.field('Link 1 URL')).toHaveValue('https://example.org/travel');
  await app.press('Revert');
  await app.press('Discard');
  await expect(app.field('Title')).toHaveValue('');
  await app.reload();
  await expect(app.field('Title')).toHaveValue('');
});

test('changes that come back after a restart still meet a colleague’s edit', async ({ app }) => {
  await editItem(app, await insertItem());
  await app.fill({ Title: 'Mine' });
  await sql("update opportunities set title = 'Theirs'");
  await app.reload();
  await expect(app.field('Title')).toHaveValue('Mine');
  await app.press('Save changes');
  await app.sees('Another editor changed this item');
});

test('a rolling item with pasted text is tidied in sight, and the next form opens blank', async ({
  app,
}) => {
  await fillNewItem(app, {
    Description: '<p>Two&nbsp;weeks</p><ul><li>Labs</li></ul>',
    'Link 1 URL': '(example.org/apply).',
  });
  await tick(app, 'Rolling');
  await expect(app.field('Description')).toHaveValue('Two weeks\n• Labs');
  await expect(app.field('Link 1 URL')).toHaveValue('https://example.org/apply');

  await app.fill({ 'Link 1 URL': 'https://example.org/'.padEnd(3000, 'a') });
  await app.press('Publish');
  await app.sees('Use at most 2,048 characters (952 too many)');
  await app.fill({ 'Link 1 URL': 'http://example.org' });
  await app.press('Use https');
  await expect(app.field('Link 1 URL')).toHaveValue('https://example.org');

  await app.press('Publish and add another');
  await expect(app.field('Title')).toHaveValue('');
  await app.press('Event');
  await app.fill({ Title: 'Next one' });
  await app.press('Save draft');
  await app.sees('Draft saved');
  expect(await sql('select title, status, rolling from opportunities order by title')).toEqual([
    { title: 'Next one', status: 'draft', rolling: false },
    { title: 'Travel Grant', status: 'published', rolling: true },
  ]);
});

test('markup that is typed, or kept as pasted, is stored as text', async ({ app }) => {
  const [title, description] = ['Using <b>tags</b>', '<p>One&nbsp;lesson</p>'];
  await fillNewItem(app, { Title: '', Description: description });
  await app.field('Title').pressSequentially(title);
  await expect(app.field('Description')).toHaveValue('One lesson');
  await app.press('Keep as pasted');
  await app.press('Publish');
  await app.lists([title]);
  expect(await sql('select title, description from opportunities')).toEqual([
    { title, description },
  ]);
});

test('the form says how many a new date will reach, and saving tells them', async ({ app }) => {
  const item = await insertItem();
  await addFavorites(editor, [item]);
  await editItem(app, item);
  await app.sees('Archiving tells 1 member who saved it.');
  await app.fill({ Deadline: inDays(6) });
  await app.sees('1 member who saved it will be told of the new date.');
  await app.press('Save changes');
  await expect.poll(() => rowsOf('notices', editor)).toMatchObject([{ kind: 'deadline_changed' }]);
});

test('restoring with a new date tells those who saved the item', async ({ app }) => {
  const item = await insertItem({ deadline: inDays(-3) });
  await addFavorites(editor, [item]);
  await sql("update opportunities set status = 'archived'");
  await editItem(app, item);
  await app.fill({ Deadline: inDays(6) });
  await app.sees('Restoring tells 1 member who saved it of the new date.');
  await app.press('Restore');
  await expect.poll(() => rowsOf('notices', editor)).toMatchObject([{ kind: 'deadline_changed' }]);
});

for (const [choice, copy, original] of [
  ['Only the original', 'Before', 'Edited'],
  ['Only the copy', 'Edited', 'Before'],
]) {
  test(`Duplicate with unsaved edits asks which keeps them: ${choice}`, async ({ app }) => {
    await editItem(app, await insertItem({ title: 'Before', deadline: '2090-03-01' }));
    await app.fill({ Title: 'Edited' });
    await app.press('Duplicate as draft');
    await app.press(choice);
    await app.press('Move dates a year on');
    await app.sees('Save draft');
    expect(await storedItems()).toEqual([
      { title: copy, status: 'draft', deadline: '2091-03-01' },
      { title: original, status: 'published', deadline: '2090-03-01' },
    ]);
  });
}
