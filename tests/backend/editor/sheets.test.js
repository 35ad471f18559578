import { randomUUID } from 'node:crypto';
import { sheetServer } from '../../../scripts/lib/import/sheetServer.js';
import { itemsToCsv } from '../../../src/domain/sheets/exportedSheet.js';
import { createMatcher } from '../../../src/domain/sheets/plan.js';
import { createStoring } from '../../../src/domain/sheets/storeRows.js';
import { toCsv } from '../../../src/domain/sheets/writeCsv.js';
import {
  clearItems,
  createMember,
  guestClient,
  insertItem,
  insertItems,
  operator,
  sql,
} from '../../support/backend.js';
import { addFavorites, remove } from '../../support/records.js';
import { preview, season } from '../../support/editor/sheets.js';
import {
  BROKEN_RULE,
  countRows,
  dataOf,
  errorCodeOf,
  idsOf,
  inDays,
  readItem,
  REFUSED,
  times,
  today,
  updateItem,
} from '../helpers.js';

let editor, server;

beforeAll(async () => {
  editor = await createMember({ editor: true });
  server = sheetServer(editor.client);
});
beforeEach(clearItems);

const plan = async (text, choices) =>
  (await preview(text, { today, match: createMatcher(server.matchRows), ...choices })).rows;
const oneRow = (cells) => toCsv(Object.keys(cells), [Object.values(cells)]);
const actionsOf = (rows) => rows.map(({ action }) => action);

async function store(rows) {
  const { run, outcome } = createStoring(rows, server, randomUUID);
  await run();
  return outcome;
}

test('rows come in as the editor’s drafts, and the same file again adds nothing', async () => {
  const { added } = await store(await plan(season(520)));
  expect(await readItem(editor.client, added[519])).toMatchObject({
    ...added[519].item,
    status: 'draft',
  });
  expect(await countRows(`opportunities where created_by = '${editor.id}'`)).toBe(520);
  expect(actionsOf(await plan(season(520)))).toEqual(times(520, () => 'same'));
});

test('after a lost reply the import goes on, and counts each row once', async () => {
  let calls = 0;
  async function addDrafts(rows) {
    const added = await server.addDrafts(rows);
    if ((calls += 1) === 2) throw new Error('Lost');
    return added;
  }
  const { run, outcome } = createStoring(await plan(season(1100)), { addDrafts }, randomUUID);
  await expect(run()).rejects.toThrow('Lost');
  await run();
  expect([calls, outcome.added.length, await countRows('opportunities')]).toEqual([4, 1100, 1100]);
});

test('rows that differ only in their link are each their own item', async () => {
  const text = season(600).replace(/Travel Grant \d+/g, 'Software Intern');
  expect((await store(await plan(text))).added).toHaveLength(600);
  expect(actionsOf(await plan(text))).toEqual(times(600, () => 'same'));
});

test('two imports of one file at once store it once, and the later one says so', async () => {
  const rows = await plan(season(50));
  const outcomes = await Promise.all([store(rows), store(rows)]);
  expect(await countRows('opportunities')).toBe(50);
  expect(outcomes.flatMap(({ refused }) => refused)).toHaveLength(50);
});

test('a row is an item by folded title, organizer and first link together', async () => {
  const links = ['a', 'b'].map((page) => ({ label: 'Apply', url: `https://example.org/${page}` }));
  const item = await insertItem({ title: 'Café Intern', organizer: 'Kestrel', links });
  const match = async (Title, Organizer, page) =>
    (await plan(oneRow({ Title, Organizer, Link: `https://example.org/${page}` })))[0];

  expect((await match('CAFE intern', 'kestrel', 'a?utm_source=x')).stored.id).toBe(item.id);
  for (const other of [
    ['Map Intern', 'Kestrel', 'a'],
    ['Café Intern', 'Halden', 'a'],
    ['Café Intern', 'Kestrel', 'b'],
  ]) {
    expect(await match(...other)).toMatchObject({
      action: 'add',
      problems: expect.arrayContaining([
        'Likely a duplicate: it has the same link as “Café Intern”',
      ]),
    });
  }
  expect((await match('Café Intern', 'Kestrel', 'c')).problems.join()).not.toContain('duplicate');
});

test.each([
  [false, 'update'],
  [true, 'same'],
])('a file imported with https %s is known again with the other answer', async (https, action) => {
  const text = oneRow({ Title: 'Math Camp', Link: 'http://example.org' });
  await store(await plan(text, { https }));
  expect(actionsOf(await plan(text, { https: !https }))).toEqual([action]);
});

describe('an update', () => {
  const links = ['a', 'b'].map((page) => ({
    label: `Form ${page}`,
    url: `https://example.org/${page}`,
  }));

  test('changes what the row says, blanks nothing, and counts who is told', async () => {
    const item = await insertItem({ organizer: 'Kestrel', startDate: inDays(40), links });
    await addFavorites(await createMember(), [item]);
    const rows = await plan(
      oneRow({
        'Foothold id': item.id,
        Title: 'Renamed',
        Organizer: '',
        Description: '',
        Amount: '$5',
        Deadline: inDays(20),
        Link: links[1].url,
      }),
    );
    expect(rows).toMatchObject([{ told: 1, changes: [{ label: 'Title' }, { label: 'Deadline' }] }]);
    expect((await store(rows)).updated).toEqual([
      { ...item, title: 'Renamed', deadline: inDays(20), updatedAt: expect.any(String) },
    ]);
    // As after a lost reply.
    expect((await store(rows)).updated).toEqual([await readItem(editor.client, item)]);
  });

  test('takes a description of empty markup for a blank', async () => {
    const { title } = await insertItem({ organizer: null, links });
    const rows = await plan(oneRow({ Title: title, Link: links[0].url, Description: '<p></p>' }));
    expect(actionsOf(rows)).toEqual(['same']);
  });

  test('cannot take a published item’s last link', async () => {
    const item = await insertItem({ links });
    await expect(server.updateItems([{ ...item, links: [] }])).rejects.toMatchObject({
      code: BROKEN_RULE,
    });
  });

  test('overwrites no colleague’s edit, and revives no deleted item', async () => {
    const items = await insertItems([{}, {}]);
    const rows = await plan(
      itemsToCsv(items.map((item) => ({ ...item, description: 'From the sheet' }))),
    );
    await dataOf(updateItem(operator, items[0], { description: 'From a colleague' }));
    await remove(items[1]);
    expect((await store(rows)).refused.flatMap(({ problems }) => problems)).toEqual([
      expect.stringContaining('changed in the meantime'),
      expect.stringContaining('deleted in the meantime'),
    ]);
    expect(await sql('select description from opportunities')).toEqual([
      { description: 'From a colleague' },
    ]);
  });

  test('can end a rolling item before the day that it was published', async () => {
    const { id, title } = await insertItem({ rolling: true, deadline: null });
    const rows = await plan(oneRow({ 'Foothold id': id, Title: title, End: inDays(-30) }));
    expect((await store(rows)).updated).toMatchObject([{ startDate: null, endDate: inDays(-30) }]);
  });

  test('that would end before the stored start is left out', async () => {
    const { id, title } = await insertItem({ startDate: inDays(40) });
    const rows = await plan(oneRow({ 'Foothold id': id, Title: title, End: inDays(30) }));
    expect(rows).toMatchObject([
      { action: 'skip', problems: [expect.stringContaining('End date must be')] },
    ]);
  });
});

test('an export imports back unchanged, and has no stand-in date', async () => {
  const stored = await insertItems([
    { title: '=1+1', description: 'Two\r\nlines  ' },
    { rolling: true, deadline: null },
    { status: 'archived', title: 'Twin', links: [] },
    { status: 'draft', title: 'Twin', links: [], description: '' },
  ]);
  const { items } = await dataOf(editor.client.rpc('export_items', { p_ids: idsOf(stored) }));
  expect(items).toEqual(stored);
  expect(items[1].startDate).toBeNull();
  expect(actionsOf(await plan(itemsToCsv(items)))).toEqual(times(4, () => 'same'));
});

describe.each([
  ['match_rows', 'p_rows', {}],
  ['import_drafts', 'p_rows', {}],
  ['import_updates', 'p_rows', {}],
  ['export_items', 'p_ids', randomUUID()],
])('%s', (name, argument, entry) => {
  test('is shut to guests and members', async () => {
    for (const client of [guestClient(), (await createMember()).client]) {
      expect(await errorCodeOf(client.rpc(name, { [argument]: [] }))).toBe(REFUSED);
    }
  });

  test('takes at most 500', async () => {
    const { error } = await editor.client.rpc(name, { [argument]: times(501, () => entry) });
    expect(error).toMatchObject({ code: BROKEN_RULE, message: expect.stringContaining('500') });
  });
});

test.each([
  { title: 'a'.repeat(141) },
  { organizer: 'a'.repeat(101) },
  { firstLinks: ['a'.repeat(2049)] },
  { firstLinks: ['', '', ''] },
])('an oversized row is refused before it is matched (%#)', async (row) => {
  expect(await errorCodeOf(editor.client.rpc('match_rows', { p_rows: [row] }))).toBe(BROKEN_RULE);
});
