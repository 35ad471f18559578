import {
  clearItems,
  createMember,
  insertItem,
  insertItems,
  operator,
} from '../../support/backend.js';
import { TODAY } from '../../support/items.js';
import { guest } from './feedCalls.js';
import { dataOf, idsOf, readAllPages, times, titlesOf } from '../helpers.js';

const feedPage = ({ client = guest, today = TODAY, category, search, after } = {}) =>
  dataOf(
    client.rpc('feed_page', {
      p_today: today,
      p_category: category,
      p_search: search,
      p_after_deadline: after?.deadline,
      p_after_published_at: after?.publishedAt,
      p_after_id: after?.id,
    }),
  );

const closing = (deadline, fields) => ({ deadline, startDate: '2027-03-01', ...fields });

beforeEach(clearItems);

test('an empty database gives an empty page', async () => {
  expect(await feedPage()).toEqual([]);
});

test('an Item carries every field and its links in order', async () => {
  const fields = {
    title: 'Math Camp',
    category: 'olympiad',
    description: 'Line one\n<b>not markup</b>',
    organizer: 'Lemma Society',
    startDate: '2027-03-09',
    endDate: '2027-03-11',
    deadline: '2027-01-17',
    rolling: false,
    status: 'published',
    publishedAt: '2027-01-01T10:00:00.123456+00:00',
    updatedAt: '2027-01-02T10:00:00.654321+00:00',
    links: [
      { label: 'Rules', url: 'https://example.org/rules' },
      { label: 'Apply', url: 'https://example.org/apply' },
    ],
  };
  const { id } = await insertItem(fields);
  expect(await feedPage()).toEqual([{ id, ...fields }]);
});

test('the nearest deadline comes first, then undated items, newest first', async () => {
  await insertItems([
    closing(null, { title: 'None, older', publishedAt: '2027-01-01T00:00:00.000001Z' }),
    closing(null, { title: 'None, newer', publishedAt: '2027-01-01T00:00:00.000002Z' }),
    closing('2027-02-01', { title: '1 February' }),
    closing('2027-01-09', { title: '9 January' }),
  ]);
  expect(titlesOf(await feedPage())).toEqual([
    '9 January',
    '1 February',
    'None, newer',
    'None, older',
  ]);
});

test("an item stays through its last day by the device's date, then leaves every view", async () => {
  const item = await insertItem(closing(TODAY, { title: 'Last call' }));
  expect(await feedPage()).toEqual([item]);
  for (const filter of [{}, { category: item.category }, { search: 'last' }]) {
    expect(await feedPage({ ...filter, today: '2027-01-08' })).toEqual([]);
  }
});

test('drafts and archived items stay out of the feed, for an editor too', async () => {
  await insertItems(['draft', 'archived'].map((status) => closing('2027-02-01', { status })));
  expect(await feedPage(await createMember({ editor: true }))).toEqual([]);
});

test('a category combines with search', async () => {
  await insertItems([
    closing(null, { title: 'Physics Course', category: 'course' }),
    closing(null, { title: 'Physics Olympiad', category: 'olympiad' }),
    closing(null, { title: 'Biology Olympiad', category: 'olympiad' }),
  ]);
  expect(titlesOf(await feedPage({ category: 'olympiad', search: 'phys' }))).toEqual([
    'Physics Olympiad',
  ]);
});

describe('paging', () => {
  test('pages run from dated into undated items, with ties broken by id', async () => {
    const dated = await insertItems(times(30, () => closing('2027-02-01')));
    const undated = await insertItems(times(35, () => closing(null)));
    const pages = await readAllPages((after) => feedPage({ after }));
    expect(pages.map((page) => page.length)).toEqual([20, 20, 20, 5]);
    expect(idsOf(pages.flat())).toEqual([...idsOf(dated).sort(), ...idsOf(undated).sort()]);
  });

  test('none of 45 items repeats or is skipped when others come and go between pages', async () => {
    const items = await insertItems(times(45, () => closing('2027-02-01')));
    const pages = await readAllPages(async (after) => {
      if (after) {
        await insertItem(closing('2027-02-01'));
        await dataOf(operator.from('opportunities').delete().eq('id', after.id));
      }
      return feedPage({ after });
    });
    expect(idsOf(pages.flat())).toEqual(idsOf(items).sort());
  });

  test('a cursor from before midnight brings back nothing that has closed since', async () => {
    await insertItems(times(25, () => closing(TODAY)));
    const open = await insertItem(closing('2027-01-08'));
    const after = (await feedPage()).at(-1);
    expect(await feedPage({ after, today: '2027-01-08' })).toEqual([open]);
  });
});

describe('search', () => {
  const TITLES = [
    'C++ Camp',
    'C Camp',
    'Xi’an School',
    'Olympiáda',
    'Олимпиада',
    '100% funded',
    'snake_case, a\\b (draft)',
    'A* search',
    'Łódź Hackathon',
    'ΟΔΟΣ Festival',
    '清华大学夏令营',
  ];

  test.each([
    ['C++', ['C++ Camp']],
    ["xi'an", ['Xi’an School']],
    ['olympiada', ['Olympiáda']],
    ['ОЛИМП', ['Олимпиада']],
    ['  c\u00a0 camp\u200b ', ['C Camp']],
    ['lodz', ['Łódź Hackathon']],
    ['οδός', ['ΟΔΟΣ Festival']],
    ['大学', ['清华大学夏令营']],
    ['%', ['100% funded']],
    ['_', ['snake_case, a\\b (draft)']],
    [', a\\b (', ['snake_case, a\\b (draft)']],
    ['a*', ['A* search']],
    ['.*', []],
    ['mentor', []],
    ['  ', TITLES],
  ])('%j finds %j', async (search, found) => {
    await insertItems(TITLES.map((title) => closing(null, { title })));
    expect(titlesOf(await feedPage({ search })).sort()).toEqual([...found].sort());
  });
});
