import {
  buildItem,
  clearItems,
  createMember,
  insertItem,
  insertItems,
} from '../support/backend.js';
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
} from './helpers.js';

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
      item: { ...sent, status: 'draft', publishedAt: null, updatedAt: expect.any(String) },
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

  test('pages through items changed in one instant, closed ones too', async () => {
    const items = await insertItems(times(45, () => ({ deadline: inDays(-1) })));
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

  test('are counted and archived by deadline, else end date, else start date', async () => {
    await insertItems([
      { deadline: inDays(-1), startDate: inDays(30) },
      { deadline: null, startDate: inDays(-5), endDate: inDays(-1) },
      { deadline: null, startDate: inDays(-1) },
      { deadline: today },
      { deadline: null, startDate: inDays(-5), endDate: today },
      { deadline: inDays(-1), status: 'draft' },
    ]);
    expect(await counts()).toEqual({ draft: 1, published: 5, archived: 0, over: 3 });
    expect(await archiveFinished()).toBe(3);
    expect(await counts()).toEqual({ draft: 1, published: 2, archived: 3, over: 0 });
  });

  test('are archived 1,000 at a time', async () => {
    await insertItems(times(1001, () => ({ deadline: inDays(-1) })));
    expect([await archiveFinished(), await archiveFinished(), await archiveFinished()]).toEqual([
      1000, 1, 0,
    ]);
  });

  test('are spared when the deadline is being extended', async () => {
    await insertItem({ deadline: inDays(-1) });
    expect(
      await raceWith('update opportunities set deadline = $1', [inDays(5)], archiveFinished),
    ).toBe(0);
  });
});

describe('find_link_duplicates', () => {
  const listed = (url) => insertItem({ title: 'Listed', links: [{ label: 'Apply', url }] });

  test.each([
    ['https://example.org/camp', 'https://example.org/camp?utm_source=x', true],
    ['https://example.org/camp?fbclid=1', 'https://WWW.Example.org/camp/#apply', true],
    ['https://example.org/?a=1&b=2', 'https://example.org?b=2&gclid=x&a=1', true],
    ['https://example.org/job?id=1', 'https://example.org/job?id=2', false],
    ['https://example.org/#/jobs/1', 'https://example.org/#/jobs/2', false],
    ['https://example.org/AbC', 'https://example.org/abc', false],
  ])('%s and %s are one page: %s', async (stored, url, same) => {
    await listed(stored);
    const found = await call('find_link_duplicates', { p_urls: [url, 'half typed'] });
    expect(found).toEqual(same ? [{ url, title: 'Listed' }] : []);
  });

  test('an item is no duplicate of itself', async () => {
    const url = 'https://example.org/camp';
    const { id } = await listed(url);
    expect(await call('find_link_duplicates', { p_urls: [url], p_except_id: id })).toEqual([]);
  });
});
