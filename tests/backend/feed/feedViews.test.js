import { clearItems, insertItem, insertItems } from '../../support/backend.js';
import { TODAY } from '../../support/items.js';
import { guest, readFeed } from './feedCalls.js';
import { BROKEN_RULE, dataOf, times, titlesOf } from '../helpers.js';

const listed = async (criteria) => titlesOf(await readFeed(criteria));
const countNew = (since) =>
  dataOf(guest.rpc('count_new_items', { p_today: TODAY, p_since: since }));

const ITEMS = [
  { title: 'Closes first', deadline: '2027-01-08', startDate: '2027-06-01' },
  { title: 'Grant', deadline: '2027-02-01', category: 'grant', organizer: 'Someone Else' },
  { title: 'Next week', startDate: '2027-01-14', endDate: '2027-01-14' },
  { title: 'Starts today', startDate: TODAY, organizer: 'KESTREL  maps' },
  { title: 'Under way', startDate: '2026-12-01' },
  { title: 'Rolling', rolling: true },
  { title: 'Ended', startDate: '2027-01-05', endDate: '2027-01-06' },
  { title: 'Closed but ahead', deadline: '2027-01-01', startDate: '2027-03-01' },
].map((item, index) => ({
  deadline: null,
  organizer: 'Kestrel Maps',
  publishedAt: `2027-01-07T0${index}:00:00Z`,
  ...item,
}));

beforeEach(async () => {
  await clearItems();
  await insertItems(ITEMS);
});

test.each([
  [
    'closing',
    ['Closes first', 'Grant', 'Ended', 'Rolling', 'Under way', 'Starts today', 'Next week'],
  ],
  ['newest', ['Rolling', 'Under way', 'Starts today', 'Next week', 'Grant', 'Closes first']],
  ['starting', ['Starts today', 'Next week', 'Closes first']],
])('the view "%s" lists %j', async (view, titles) => {
  expect(await listed({ view })).toEqual(titles);
});

test.each([{ organizer: 'Kestrel Maps' }, { search: 'kestrel' }])(
  '%j leaves out what has ended or closed',
  async (criteria) => {
    expect(await listed(criteria)).toEqual([
      'Closes first',
      'Rolling',
      'Under way',
      'Starts today',
      'Next week',
    ]);
  },
);

test('a call that does not ask for Related gets title matches alone', async () => {
  expect(await dataOf(guest.rpc('feed_page', { p_today: TODAY, p_search: 'kestrel' }))).toEqual([]);
});

test('the new count has open published items from after the given time, up to 100', async () => {
  await insertItems(['draft', 'archived'].map((status) => ({ ...ITEMS[5], status })));
  expect(await countNew('2027-01-07T03:00:00Z')).toMatchObject({ count: 2 });
  expect(await countNew(null)).toMatchObject({ count: 0 });
  await insertItems(times(120, () => ITEMS[5]));
  expect(await countNew('2027-01-07T03:00:00Z')).toMatchObject({ count: 100 });
});

test('counting from the time that the last count gave finds what came since', async () => {
  await clearItems();
  await insertItem({ rolling: true });
  const { countedAt } = await countNew(null);
  await insertItem({ rolling: true });
  expect(await countNew(countedAt)).toMatchObject({ count: 1 });
});

test.each([
  ['p_search', 140, 'The search is over the limit of 140.'],
  ['p_organizer', 100, 'The organizer is over the limit of 100.'],
])('%s takes %i characters, and more is refused unread', async (name, limit, message) => {
  const ask = (text) =>
    guest.rpc('feed_page', { p_today: TODAY, p_with_related: true, [name]: text });
  // This one character folds to eighteen.
  expect(await dataOf(ask('ﷺ'.repeat(limit)))).toEqual([]);
  for (const text of ['a'.repeat(limit + 1), `a${'\u0301\u0323'.repeat(26_000)}`]) {
    expect((await ask(text)).error).toMatchObject({ code: BROKEN_RULE, message });
  }
});
