import { toCsv } from '../../src/domain/sheets/writeCsv.js';
import { createMember, insertItems } from '../support/backend.js';
import { chooseFile, pick } from '../support/editor/importScreen.js';
import { addFavorites, inDays } from '../support/records.js';
import { takeTours } from '../support/tours.js';

const page = (name) => `https://example.org/${name}`;
const HEADER = ['Opportunity', 'Offered by', 'Type', 'Apply by', 'Summary', 'Website', 'Added by'];
const ROWS = [
  [
    'Summer School in Optics',
    'Fjordline Institute',
    'Summer school',
    inDays(9),
    'Two weeks of lectures and labs.',
    page('optics'),
    'Ada',
  ],
  ['Travel Grant', 'Halden Trust', 'Grant', inDays(45), '', page('travel'), ''],
  [
    'Polar Research Fellowship',
    'North Light Fund',
    'Fellowship',
    `Letter ${inDays(25)}, application ${inDays(53)}`,
    'A year in the field.',
    page('polar'),
    '',
  ],
  [
    'Founders’ Residency',
    'Kestrel Labs',
    'Accelerator',
    'November 15',
    '',
    'http://example.org/founders',
    '',
  ],
  ['', 'Brno Math Circle', 'Contest', 'TBA', '', '', ''],
  ['Design Intern', 'Kestrel Maps', 'Internship', 'Rolling', 'Draw maps.', page('travel'), ''],
  [
    'Open Data Day',
    'City Library',
    'Hackathon',
    '04.08.2047',
    'One day, one data set.',
    page('data'),
    '',
  ],
];

takeTours({
  async import({ app }, visit) {
    const editor = await createMember({ editor: true });
    const links = [{ label: 'Apply', url: page('travel') }];
    await addFavorites(
      editor,
      await insertItems([
        { title: 'Travel Grant', category: 'grant', organizer: 'Halden Trust', links },
      ]),
    );
    await app.signIn(editor);
    await app.open('/editor/import');
    await chooseFile(app, Buffer.from('Café', 'latin1'));
    await app.sees('This can’t be imported');
    await visit('import-start');

    await chooseFile(app, toCsv(HEADER, ROWS), 'Spring opportunities.csv');
    await pick(app, 'Category for the rest', 'Course');
    await visit('import-questions');
    await pick(app, 'Order of day and month', 'Day first: 4 Aug');
    const folded = app.page.getByRole('button', { name: /^Columns/, expanded: false });
    if (await folded.count()) await folded.click();
    await app.button('Added by: Not used').scrollIntoViewIfNeeded();
    await visit('import-columns');
    await app.press('Added by: Not used');
    await visit('import-column');
    await app.press('Cancel');
    await app.page.getByRole('button', { name: /^All/ }).evaluate((chip) => chip.scrollIntoView());
    await app.sees('Row 4 · New draft');
    await visit('import-rows');
    await app.openCard('Polar Research Fellowship');
    await visit('import-row');
    await app.press('Close');

    const mend = await app.breakCalls('import_drafts');
    await app.press('Import 5 drafts');
    await app.sees('The import has paused');
    await visit('import-paused');
    await mend();
    await app.press('Resume');
    await app.sees('5 drafts imported');
    await visit('import-done');
  },
});
