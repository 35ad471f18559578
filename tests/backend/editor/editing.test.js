import { draftLacks } from '../../../src/domain/item/readiness.js';
import {
  buildItem,
  clearItems,
  createMember,
  insertItem,
  insertItems,
  sql,
} from '../../support/backend.js';
import {
  BROKEN_RULE,
  countRows,
  dataOf,
  errorCodeOf,
  idsOf,
  inDays,
  raceWith,
  readAllPages,
  readItem,
  times,
  titlesOf,
  today,
} from '../helpers.js';

let editor;
beforeAll(async () => {
  editor = await createMember({ editor: true });
});
beforeEach(clearItems);

const call = (name, parameters) => dataOf(editor.client.rpc(name, parameters));

describe('save_opportunity', () => {
  const trySave = (item) =>
    editor.client.rpc('save_opportunity', { p_item: item, p_expected_updated_at: item.updatedAt });
  const save = (item) => dataOf(trySave(item));

  test("a new item is its author's draft, stored as sent", async () => {
    const sent = buildItem({ title: ' Two  spaces <b> ', status: 'published' });
    expect(await save(sent)).toEqual({
      outcome: 'saved',
      item: {
        ...sent,
        rolling: false,
        status: 'draft',
        publishedAt: null,
        updatedAt: expect.any(String),
      },
    });
    const authors = await dataOf(editor.client.from('opportunities').select('created_by'));
    expect(authors).toEqual([{ created_by: editor.id }]);
  });

  test('an edit replaces the content and links, and leaves the status', async () => {
    const stored = await insertItem({ organizer: 'Before' });
    const changes = { organizer: null, links: [{ label: 'New', url: 'https://example.org/new' }] };
    const { item } = await save({ ...stored, ...changes, status: 'draft' });
    expect(item).toEqual({ ...stored, ...changes, updatedAt: item.updatedAt });
    expect(item.updatedAt).not.toBe(stored.updatedAt);
  });

  test.each([
    ['a bad link', { links: [{ label: 'Old', url: 'http://example.org' }] }],
    ['no description on a published item', { description: '' }],
    [
      'a link of 2,049 characters',
      { links: [{ label: 'Long', url: 'https://a.org/'.padEnd(2049, 'a') }] },
    ],
    ['taking the last link off a published item', { links: [] }],
    ['a rolling item with a deadline', { rolling: true }],
    ['a megabyte of anything', { padding: 'x'.repeat(1e6) }],
    ['30 February', { deadline: '2027-02-30' }],
    ['no category', { category: null }],
    ['an unknown category', { category: 'webinar' }],
  ])('%s is refused, and nothing is written', async (_name, changes) => {
    const stored = await insertItem();
    expect(await errorCodeOf(trySave({ ...stored, title: 'Changed', ...changes }))).toBe(
      BROKEN_RULE,
    );
    expect(await readItem(editor.client, stored)).toEqual(stored);
  });

  test.each([
    ['creates', buildItem],
    ['edits', insertItem],
  ])('of five %s at once, one is saved and the others are shown it', async (_name, makeItem) => {
    const item = await makeItem();
    const replies = await Promise.all(
      times(5, (index) => save({ ...item, title: `Take ${index}` })),
    );
    const winner = await readItem(editor.client, item);
    expect(replies.map(({ outcome }) => outcome).sort()).toEqual([
      ...times(4, () => 'conflict'),
      'saved',
    ]);
    expect(replies.map((reply) => reply.item)).toEqual(times(5, () => winner));
  });

  test('rolling is stored, and stays until a save says otherwise or gives a deadline', async () => {
    const { item } = await save({ ...(await insertItem()), deadline: null, rolling: true });
    expect(item).toMatchObject({ rolling: true, startDate: null });
    const { item: renamed } = await save({ ...item, title: 'Renamed', rolling: undefined });
    expect(renamed.rolling).toBe(true);
    const { item: dated } = await save({ ...renamed, deadline: inDays(5), rolling: undefined });
    expect(dated.rolling).toBe(false);
  });

  test('a published item that is over and never had a link can still be edited', async () => {
    const stored = await insertItem({ deadline: inDays(-3), links: [] });
    expect(await save({ ...stored, title: 'Changed' })).toMatchObject({ outcome: 'saved' });
  });

  test('an item deleted meanwhile is gone, and is not brought back', async () => {
    const stored = await insertItem();
    await clearItems();
    expect(await save(stored)).toEqual({ outcome: 'gone', item: null });
    expect(await countRows('opportunities')).toBe(0);
  });
});

describe('the list', () => {
  test('shows one status, last changed first, and searches as the feed does', async () => {
    await insertItems([
      { title: 'Café old', status: 'draft', updatedAt: '2027-01-01T00:00:00Z' },
      { title: 'CAFE new', status: 'draft', updatedAt: '2027-01-02T00:00:00Z' },
      { title: 'Tea room', status: 'draft' },
      { title: 'Cafe published' },
    ]);
    const found = await call('editor_page', { p_status: 'draft', p_search: 'cafe' });
    expect(titlesOf(found)).toEqual(['CAFE new', 'Café old']);
  });

  test('"ready" holds the drafts that lack nothing, by the same rule as the app', async () => {
    const drafts = await insertItems(
      [
        {},
        { deadline: null, rolling: true },
        { deadline: null, startDate: inDays(-30) },
        { description: '' },
        { deadline: null },
        { links: [] },
        { deadline: inDays(-3) },
        { deadline: null, rolling: true, endDate: inDays(-3) },
        { description: '', deadline: null, links: [] },
      ].map((fields) => ({ status: 'draft', ...fields })),
    );
    const ready = await call('editor_page', { p_status: 'draft', p_only: 'ready' });
    expect(idsOf(ready).sort()).toEqual(idsOf(drafts.slice(0, 3)).sort());
    expect(await call('editor_counts')).toMatchObject({ draft: 9, ready: 3 });
    const { items } = await call('review_opportunities', { p_ids: idsOf(drafts) });
    expect(items.map(({ lacks }) => lacks)).toEqual(drafts.map((item) => draftLacks(item, today)));
  });

  test('gives every id that matches, 10,000 at a time', async () => {
    await sql(
      "insert into opportunities (title, category) select 'Row ' || n, 'event' from generate_series(1, 10001) n",
    );
    const { ids, last } = await call('editor_ids', { p_status: 'draft' });
    const rest = await call('editor_ids', {
      p_status: 'draft',
      p_before_updated_at: last.updatedAt,
      p_before_id: last.id,
    });
    expect([ids.length, new Set([...ids, ...rest.ids]).size, rest.last]).toEqual([
      10000,
      10001,
      null,
    ]);
    expect((await call('editor_ids', { p_search: 'ROW 1000' })).ids).toHaveLength(3);
  });

  test.each([
    [35, 100, false],
    [37, 100, true],
    [null, 35, false],
    [null, 37, true],
  ])(
    'with the daily job run %s hours ago, %s after set-up, reminders are late: %s',
    async (ran, installed, late) => {
      const setAges = (...hours) =>
        sql(
          `update private.delivery_state set reminders_ran_at = now() - make_interval(hours => $1),
           installed_at = now() - make_interval(hours => $2)`,
          hours,
        );
      await setAges(ran, installed);
      const { remindersLate } = await call('editor_counts');
      await setAges(0, 0);
      expect(remindersLate).toBe(late);
    },
  );

  test('pages through items changed in one instant, closed ones too', async () => {
    const items = await insertItems(times(45, () => ({ deadline: inDays(-3) })));
    const pages = await readAllPages((last) =>
      call('editor_page', {
        p_status: 'published',
        p_before_updated_at: last?.updatedAt,
        p_before_id: last?.id,
      }),
    );
    expect(idsOf(pages.flat()).sort()).toEqual(idsOf(items).sort());
  });
});

describe('items that are over', () => {
  const counts = () => call('editor_counts', { p_today: today });
  const archiveFinished = () => call('archive_finished', { p_today: today });

  test('are counted and archived by deadline, else end date, and never by a start date', async () => {
    await insertItems([
      { deadline: inDays(-3), startDate: inDays(30) },
      { deadline: null, startDate: inDays(-5), endDate: inDays(-3) },
      { deadline: null, startDate: inDays(-3) },
      { deadline: today },
      { deadline: null, startDate: inDays(-5), endDate: today },
      { deadline: inDays(-3), status: 'draft' },
    ]);
    expect(await counts()).toMatchObject({ draft: 1, published: 5, archived: 0, over: 2 });
    expect(await archiveFinished()).toBe(2);
    expect(await counts()).toMatchObject({ draft: 1, published: 3, archived: 2, over: 0 });
  });

  test('are judged by the server’s clock, whatever date the caller sends', async () => {
    await insertItem({ deadline: inDays(5) });
    const wrongClock = { p_today: inDays(400) };
    expect(await call('editor_counts', wrongClock)).toMatchObject({ over: 0 });
    expect(await call('archive_finished', wrongClock)).toBe(0);
  });

  test('are archived 1,000 at a time', async () => {
    await insertItems(times(1001, () => ({ deadline: inDays(-3) })));
    expect([await archiveFinished(), await archiveFinished(), await archiveFinished()]).toEqual([
      1000, 1, 0,
    ]);
  });

  test('are spared when the deadline is being extended', async () => {
    await insertItem({ deadline: inDays(-3) });
    expect(
      await raceWith('update opportunities set deadline = $1', [inDays(5)], archiveFinished),
    ).toBe(0);
  });
});
