import { CACHE_BYTES, takeWithin } from '../../src/domain/storage/cacheBudget.js';
import { shiftDay } from '../../src/domain/dates.js';
import { missingFromPage, searchTerm, selectFeed, VIEWS } from '../../src/domain/feed/feed.js';
import { anItem, titlesOf, TODAY } from '../support/items.js';

const due = (days, overrides) =>
  anItem({ title: `Day ${days}`, deadline: shiftDay(TODAY, days), ...overrides });

test('the order is 9 January, 1 February, none; ties go to the newest, then by id', () => {
  const ordered = [
    anItem({ title: 'newer', deadline: '2027-01-09', publishedAt: '2027-01-01T10:00:00.5+00:00' }),
    anItem({ title: 'a', deadline: '2027-01-09' }),
    anItem({ title: 'b', deadline: '2027-01-09' }),
    anItem({ title: 'February', deadline: '2027-02-01' }),
    anItem({ title: 'None' }),
  ];
  expect(selectFeed([due(-1), ...ordered.toReversed()], { today: TODAY })).toEqual(ordered);
});

test.each(VIEWS)('the view "%s" lists a cached item through its last day', (view) => {
  const items = [due(-1), due(0)].map((item) => ({ ...item, startDate: '2027-03-01' }));
  expect(titlesOf(selectFeed(items, { today: TODAY, view }))).toEqual(['Day 0']);
});

test.each([
  [' a ', ''],
  ['🎓', ''],
  ['数学', '数学'],
  [' a\u00a0 b\u0000', 'a b'],
])('typing %j searches for %j', (typed, term) => {
  expect(searchTerm(typed)).toBe(term);
});

test('a page removes only the cached items that should have been on it', () => {
  const page = Array.from({ length: 20 }, (_, index) => due(10 + index * 2));
  const cached = [due(1), due(5), due(11), due(13, { category: 'grant' }), due(90)];
  const filters = { today: TODAY, category: 'course' };
  expect(titlesOf(missingFromPage(cached, page, filters, due(5)))).toEqual(['Day 11']);
  expect(missingFromPage(cached, [], filters, null)).toEqual(selectFeed(cached, filters));
});

test('a cache is bounded in bytes, not characters, and all caches leave the queue room', () => {
  const items = Array.from({ length: 200 }, () => anItem({ description: '学'.repeat(5000) }));
  const bytes = Buffer.byteLength(JSON.stringify(takeWithin(items, CACHE_BYTES.feed)));
  expect(bytes).toBeLessThanOrEqual(CACHE_BYTES.feed);
  expect(bytes).toBeGreaterThan(CACHE_BYTES.feed - 16_000);
  expect(Object.values(CACHE_BYTES).reduce((sum, size) => sum + size)).toBeLessThan(4_000_000);
});
