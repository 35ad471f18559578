import { createMember, insertItem, insertItems, sql } from '../../support/backend.js';
import {
  holdCalls,
  setDailyJobAge,
  showList,
  storedItems,
  tick,
} from '../../support/editor/editorForm.js';
import { expect, test } from '../../support/flowTest.js';
import { addFavorites, inDays, rowsOf } from '../../support/records.js';

let editor;

test.beforeEach(async ({ app }) => {
  editor = await createMember({ editor: true });
  await setDailyJobAge(0);
  await app.signIn(editor, 'Editor');
});

const dialog = (app) => app.page.getByRole('dialog');
const drafts = (count) =>
  Array.from({ length: count }, (_, index) => ({
    title: `Camp ${index + 1}`,
    status: 'draft',
    updatedAt: new Date(Date.UTC(2026, 0, 100 - index)),
  }));

test('all that match are published in one call, and the rest are named with the reason @slow', async ({
  app,
}) => {
  await insertItems([
    ...drafts(25),
    { title: 'Camp without a link', status: 'draft', links: [] },
    { title: 'Other', status: 'draft' },
  ]);
  await showList(app, 'Ready 26');
  await app.press('Drafts 27');
  await expect(app.card('Camp without a link')).toContainText('Needs a link');
  await app.search('camp');
  await tick(app, 'Select all that match');
  await app.sees('26 selected');
  await app.press('Publish');
  await expect(dialog(app)).toContainText(
    /Publish 25 items\?.* will be notified.*Camp without a linkNeeds a link/,
  );

  const calls = app.watchCalls('v1/publish');
  const publishing = await holdCalls(app, 'v1/publish');
  await app.inDialog('Publish').click();
  await app.sees('Publishing 25 items…');
  await expect(app.button('Cancel')).toBeHidden();
  publishing.release();
  await app.sees('Published 25 items');
  await app.lists(['Camp without a link']);
  await expect(app.button('Drafts 2')).toBeVisible();
  expect(calls).toHaveLength(1);
  await expect.poll(() => rowsOf('notices', editor)).toHaveLength(25);
});

test('more items than one call takes ask for one push, after the last call', async ({
  app,
  page,
}) => {
  await sql("update notification_prefs set categories = '{}'");
  await insertItems(drafts(1001));
  const calls = [];
  page.on('request', (request) => {
    if (request.url().endsWith('v1/publish')) calls.push(request.postDataJSON());
  });
  await showList(app, /^Drafts 1,?001$/);
  await tick(app, 'Select all');
  await app.press('Publish');
  await app.inDialog('Publish').click();
  await app.sees('Published 1,001 items');
  expect(calls.map(({ opportunityIds, more }) => [opportunityIds.length, more])).toEqual([
    [1000, true],
    [1, false],
  ]);
});

test('Delete skips what is saved and offers to archive it, and Retry does both', async ({
  app,
}) => {
  const items = await insertItems([
    { title: 'Saved' },
    { title: 'Unwanted' },
    { title: 'Untouched' },
  ]);
  await addFavorites(editor, [items[0]]);
  await showList(app, 'Published 3');
  await tick(app, 'Select Saved');
  await tick(app, 'Select Unwanted');
  await app.press('Delete');
  await expect(dialog(app)).toContainText(/Delete 1 item\?.*Saved by 1 member/);
  const mend = await app.breakCalls('delete_unsaved_opportunities');
  await app.press('Delete 1 and archive 1');
  await expect(app.button('Retry')).toBeVisible();
  await mend();
  await app.press('Retry');
  await app.lists(['Untouched']);
  expect(await storedItems()).toMatchObject([
    { title: 'Untouched' },
    { title: 'Saved', status: 'archived' },
  ]);
  await expect.poll(() => rowsOf('notices', editor)).toMatchObject([{ kind: 'withdrawn' }]);
});

test('a selected draft that a colleague publishes is not deleted as a draft', async ({ app }) => {
  await insertItems(drafts(2));
  await showList(app, 'Drafts 2');
  await tick(app, 'Select all');
  await app.sees('2 selected');
  await sql("update opportunities set status = 'published' where title = 'Camp 1'");
  await app.press('Delete');
  await app.sees('It is published now');
  await app.inDialog('Delete').click();
  await app.sees('Deleted 1 item');
  expect(await storedItems()).toMatchObject([{ title: 'Camp 1' }]);
});

test('"Archive all" takes only what is over, whatever the device’s clock says, and has Undo', async ({
  app,
  page,
}) => {
  await insertItems([
    { title: 'Closed', deadline: inDays(-3) },
    { title: 'Open', deadline: inDays(5) },
    { title: 'Started', deadline: null, startDate: inDays(-9) },
  ]);
  await page.clock.setFixedTime(`${inDays(60)}T12:00`);
  await app.reload();
  await app.press('Published 3');
  await app.press('Archive all');
  await app.sees('Archive 1 item?');
  await app.inDialog('Archive').click();
  await app.sees('Archived 1 item');
  expect((await storedItems()).at(-1)).toMatchObject({ title: 'Closed', status: 'archived' });
  await app.press('Undo');
  await app.sees('Restored 1 item');
  await expect(app.button('Published 3')).toBeVisible();
});

test('a change whose reply is lost claims nothing, and Retry finishes it', async ({ app }) => {
  await insertItems([{ status: 'archived' }, { status: 'archived' }]);
  await showList(app, 'Archived 2');
  await tick(app, 'Select all');
  await app.press('Restore');
  const mend = await app.loseReplies('move_opportunities');
  await app.inDialog('Restore').click();
  await expect(app.page.getByText('Couldn’t reach Foothold')).toBeVisible();
  await mend();
  await app.press('Retry');
  await app.sees('Restored 2 items');
});

test('Export takes the whole list or the selection, and a selection ends with its list', async ({
  app,
}) => {
  await insertItems(drafts(25));
  await showList(app, 'Drafts 25');
  await app.sees('Camp 1');
  expect((await app.download(app.button('Export'))).match(/Camp \d+/g)).toHaveLength(25);
  await tick(app, 'Select Camp 2');
  expect((await app.download(app.button('Export 1'))).match(/Camp \d+/g)).toEqual(['Camp 2']);
  await app.press('Published 0');
  await expect(app.text('1 selected')).toBeHidden();
});

test('a member’s report reaches the editors, who resolve it', async ({ app, otherPhone }) => {
  const [item, member, phone] = await Promise.all([insertItem(), createMember(), otherPhone()]);
  await phone.open(`/opportunity/${item.id}`);
  await phone.press('Report a problem');
  await phone.submitSignIn(member);
  await phone.page.getByRole('radio', { name: 'Wrong date' }).click();
  await phone.fill({ Details: 'The site says March' });
  const mend = await phone.breakCalls('report_problem');
  await phone.press('Send report');
  await expect(dialog(phone)).toContainText('Couldn’t reach Foothold');
  await mend();
  await phone.press('Send report');
  await phone.sees('Report sent. Thank you.');

  await showList(app, 'Reported 1');
  await expect(app.card(item.title)).toContainText('1 report');
  await tick(app, `Select ${item.title}`);
  await app.openCard(item.title);
  await app.sees('“The site says March”');
  await app.press('Resolve: Wrong date');
  await expect(app.text('Reported problems')).toBeHidden();
  await app.press('Back');
  await app.sees('No open reports');
  await expect(app.text('1 selected')).toBeHidden();
});

test('editors are told when the daily job has stopped', async ({ app }) => {
  await expect(app.button('Drafts 0')).toBeVisible();
  await expect(app.text('Deadline reminders have stopped')).toBeHidden();
  await setDailyJobAge(37);
  await app.press('Refresh');
  await app.sees('Deadline reminders have stopped');
  await setDailyJobAge(0);
});

test.describe('at a desk', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the table and the form work from the keyboard, beside a live preview', async ({
    app,
    page,
  }) => {
    const box = (name) => page.getByRole('checkbox', { name, exact: true });
    async function walk(key, numbers, presses = 1) {
      for (const number of numbers) {
        await box(`Select Camp ${number}`).waitFor();
        for (let press = 0; press < presses; press += 1) await page.keyboard.press(key);
        await expect(box(`Select Camp ${number}`)).toBeFocused();
      }
    }
    const rows = Array.from({ length: 30 }, (_, index) => index + 1);
    await insertItems(drafts(30));
    await showList(app, 'Drafts 30');
    await expect(page.getByRole('table').getByRole('columnheader').first()).toHaveText(
      'Opportunity',
    );

    await box('Select all').focus();
    await walk('Tab', [1]);
    await walk('ArrowDown', rows.slice(1));
    await walk('Shift+Tab', rows.slice(4, -1).reverse(), 2);
    await page.keyboard.press('Space');
    await app.sees('1 selected');
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');

    await expect(app.field('Title')).toHaveValue('Camp 5');
    await app.fill({ Description: 'Typed just now.' });
    await expect(
      page.getByRole('region', { name: 'Preview' }).getByText('Typed just now.'),
    ).toBeInViewport();
    await app.button('Publish').press('Enter');
    await app.lists(['Camp 5']);
    await expect(app.button('Published 1')).toBeVisible();
  });
});
