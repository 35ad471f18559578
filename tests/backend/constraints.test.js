import { createMember, insertItem, operator } from '../support/backend.js';
import {
  BROKEN_RULE,
  dataOf,
  DUPLICATE,
  errorCodeOf,
  readItem,
  REFUSED,
  times,
  updateItem,
} from './helpers.js';

const link = (overrides) => ({ label: 'Apply', url: 'https://example.org', ...overrides });

let editor;
beforeAll(async () => {
  editor = await createMember({ editor: true });
});

test.each([
  ['a title of 2 characters', { title: 'AI' }],
  ['a title padded to 3 with spaces', { title: ' A ' }],
  ['a title of 141 characters', { title: 'x'.repeat(141) }],
  ['a description of 5,001 characters', { description: 'x'.repeat(5001) }],
  ['an organizer of 101 characters', { organizer: 'x'.repeat(101) }],
  ['an end before the start', { startDate: '2027-03-02', endDate: '2027-03-01' }],
  ['an endless deadline', { deadline: 'infinity' }],
  ['a published item with a blank description', { description: ' \n' }],
  ['a published item with only an end date', { deadline: null, endDate: '2027-03-01' }],
  ['six links', { links: times(6, () => link()) }],
  ['a blank label', { links: [link({ label: ' ' })] }],
  ['a label of 41 characters', { links: [link({ label: 'x'.repeat(41) })] }],
  ...[
    'http://example.org',
    'javascript:alert(1)',
    'https:foo',
    'https://',
    'https://.',
    'https://exa\u00a0mple.org',
    'https://example.org/a b',
    'https://user:secret@example.org',
  ].map((url) => [`the link ${url}`, { links: [link({ url })] }]),
])('the database refuses %s', async (_name, fields) => {
  await expect(insertItem(fields)).rejects.toMatchObject({ code: BROKEN_RULE });
});

test.each([
  [
    'text at each limit',
    { title: '🎓'.repeat(140), description: 'x'.repeat(5000), organizer: 'x'.repeat(100) },
  ],
  ['a title that folding makes much longer', { title: '\ufdfa'.repeat(140) }],
  [
    'a one-day event with no deadline',
    { deadline: null, startDate: '2027-03-01', endDate: '2027-03-01' },
  ],
  [
    'a draft with only a title and a category',
    { status: 'draft', description: '', deadline: null, links: [] },
  ],
  ['five links, in order', { links: times(5, (index) => link({ label: `Link ${5 - index}` })) }],
  ['a link in another script', { links: [link({ url: 'https://пример.рф:8443/путь?a=1#b' })] }],
])('the database takes %s', async (_name, fields) => {
  expect(await insertItem(fields)).toMatchObject(fields);
});

test.each([[{ category: 'webinar' }], [{ status: 'hidden' }]])(
  '%j is no known value',
  async (fields) => {
    await expect(insertItem(fields)).rejects.toThrow(/invalid input value for enum/);
  },
);

test.each([
  [{ display_name: '' }, BROKEN_RULE],
  [{ display_name: 'x'.repeat(61) }, BROKEN_RULE],
  [{ place: 'x'.repeat(81) }, BROKEN_RULE],
  [{ display_name: 'x'.repeat(60), place: 'x'.repeat(80) }, undefined],
])('the profile change %j gives %s', async (change, code) => {
  expect(await errorCodeOf(editor.client.from('profiles').update(change).eq('id', editor.id))).toBe(
    code,
  );
});

test.each([
  ['favorites', {}],
  ['notices', { kind: 'deadline_soon' }],
])('%s holds a member and an item once', async (table, fields) => {
  const row = { user_id: editor.id, opportunity_id: (await insertItem()).id, ...fields };
  await dataOf(operator.from(table).insert(row));
  expect(await errorCodeOf(operator.from(table).insert(row))).toBe(DUPLICATE);
});

describe('status', () => {
  test.each([
    ['published', 'archived', undefined],
    ['archived', 'published', undefined],
    ['draft', 'published', REFUSED],
    ['draft', 'archived', BROKEN_RULE],
    ['published', 'draft', BROKEN_RULE],
    ['archived', 'draft', BROKEN_RULE],
  ])("an editor's update from %s to %s gives %s", async (from, to, code) => {
    const item = await insertItem({ status: from });
    expect(await errorCodeOf(updateItem(editor.client, item, { status: to }))).toBe(code);
    expect(await readItem(editor.client, item)).toMatchObject({
      status: code ? from : to,
      publishedAt: item.publishedAt,
    });
  });

  const complete = {
    title: 'Direct',
    category: 'grant',
    description: 'Text',
    deadline: '2030-01-01',
  };

  test.each(['published', 'archived'])('an editor cannot insert an item as %s', async (status) => {
    const insert = editor.client.from('opportunities').insert({ ...complete, status });
    expect(await errorCodeOf(insert)).toBe(REFUSED);
  });

  test("an operator's published row gets its time and notifies nobody", async () => {
    const insert = operator.from('opportunities').insert({ ...complete, status: 'published' });
    const row = await dataOf(insert.select().single());
    expect(row.published_at).toEqual(expect.any(String));
    expect(await dataOf(operator.from('notices').select().eq('opportunity_id', row.id))).toEqual(
      [],
    );
  });

  test('the time of publishing is set once, even for an operator', async () => {
    const item = await insertItem();
    await dataOf(updateItem(operator, item, { published_at: '2020-01-01T00:00:00Z' }));
    expect((await readItem(operator, item)).publishedAt).toBe(item.publishedAt);
  });
});
