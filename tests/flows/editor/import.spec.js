import { createMember, insertItems, sql } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { checkbox, chooseFile, pick } from '../../support/editor/importScreen.js';
import { addFavorites, inDays, rowsOf } from '../../support/records.js';
import { season, workbook } from '../../support/editor/sheets.js';

const counts = () => sql('select status, count(*)::integer from opportunities group by status');

test.beforeEach(async ({ app }) => {
  await app.signIn(await createMember({ editor: true }), 'Editor');
});

test('a 200-row sheet goes live in six taps, and adds nothing a second time @slow', async ({
  app,
}) => {
  await app.press('Import');
  await chooseFile(app, season(200));
  await app.button('Import 200 drafts').dblclick();
  await app.press('Review and publish');
  await app.press('Publish');
  await app.inDialog('Publish').click();
  await expect.poll(counts).toEqual([{ status: 'published', count: 200 }]);

  await app.open('/editor/import');
  await chooseFile(app, season(200));
  await app.sees('Every row is already here.');
  await expect(app.button('Import 0 drafts')).toBeDisabled();
});

test('pasted cells come in by the editor’s answers, and what is left out is named', async ({
  app,
}) => {
  const cells = [
    ['Name', 'Who', 'Category', 'Due', 'Link'],
    ['Math Camp', 'Circle', 'Residential', '04.08.2999', 'http://example.org/math'],
    ['Travel Money', 'Trust', '', '05.02.2999', ''],
    ['Not This One', '', '', '', ''],
    ['', 'Nobody', '', '', ''],
  ];
  await app.page.setViewportSize({ width: 1280, height: 900 });
  await app.open('/editor/import');
  await app.field('Paste cells').fill(cells.map((row) => row.join('\t')).join('\n'));
  await app.press('Read these cells');
  await pick(app, 'Category for the rest', 'Grant');
  await expect(app.button('Import 3 drafts')).toBeDisabled();
  await pick(app, 'Order of day and month', 'Day first: 4 Aug');
  await app.toggle('Use https for all').click();
  await app.press('Residential: As the rest');
  await pick(app, 'Residential', 'Course');
  await app.press('Who: Not used');
  await pick(app, 'Who', 'Organizer');
  await checkbox(app, 'Import Not This One').click();
  await app.press('Import 2 drafts');

  await app.sees('2 drafts imported');
  await app.sees('Row 5 · Left out');
  expect(
    await sql(`select title, organizer, category, deadline::text, url
      from opportunities item left join links on opportunity_id = item.id order by title`),
  ).toEqual([
    {
      title: 'Math Camp',
      organizer: 'Circle',
      category: 'course',
      deadline: '2999-08-04',
      url: 'https://example.org/math',
    },
    {
      title: 'Travel Money',
      organizer: 'Trust',
      category: 'grant',
      deadline: '2999-02-05',
      url: null,
    },
  ]);
});

test('an import whose connection breaks goes on when it returns, and doubles nothing', async ({
  app,
}) => {
  await app.open('/editor/import');
  const mendMatching = await app.breakCalls('match_rows');
  await chooseFile(app, season(600));
  await app.sees('Couldn’t check for duplicates');
  await mendMatching();
  await app.press('Retry');

  const mend = await app.loseReplies('import_drafts');
  await app.press('Import 600 drafts');
  await app.sees('The import has paused');
  await app.goOffline();
  await mend();
  await app.goOnline();
  await app.sees('600 drafts imported');
  expect(await counts()).toEqual([{ status: 'draft', count: 600 }]);
});

test('an exported row that was changed is offered unticked, with who will be told', async ({
  app,
}) => {
  const [moved] = await insertItems([{ title: '=1+1', deadline: inDays(12) }, {}]);
  const member = await createMember();
  await addFavorites(member, [moved]);
  await app.text('Published').click();
  await app.sees('=1+1');
  const exported = await app.download(app.button('Export'));

  await app.press('Import');
  await chooseFile(app, exported.replace(inDays(12), inDays(30)));
  await expect(app.card('=1+1')).toContainText('1 member who saved it will be told');
  await expect(app.button('Import 0 drafts')).toBeDisabled();
  await checkbox(app, 'Update =1+1').click();
  await app.press('Update 1 item');
  await app.sees('1 item updated');
  await expect.poll(() => rowsOf('notices', member)).toMatchObject([{ kind: 'deadline_changed' }]);
});

test('a file that is not UTF-8 is refused with what to do, and a workbook offers its tabs', async ({
  app,
}) => {
  await app.open('/editor/import');
  await chooseFile(app, Buffer.from('Title\nCafé Camp', 'latin1'));
  await expect(app.page.getByRole('alert').filter({ hasText: 'CSV UTF-8' })).toBeVisible();

  const tab = (name) => ({
    name,
    rows: [
      ['Title', 'Category'],
      [`${name} Camp`, 'Course'],
    ],
  });
  await chooseFile(app, workbook(tab('Spring'), tab('Autumn')), 'year.xlsx');
  await app.lists(['Spring Camp']);
  await pick(app, 'Tab', 'Autumn');
  await app.lists(['Autumn Camp']);
});
