import * as fc from 'fast-check';
import { CACHE_BYTES, takeWithin } from '../../../src/domain/storage/cacheBudget.js';
import { shiftDay } from '../../../src/domain/dates.js';
import { PAGE_SIZE, searchTerm, selectFeed, VIEWS } from '../../../src/domain/feed/feed.js';
import { withHeadings } from '../../../src/domain/feed/feedRows.js';
import { holdItems } from '../../../src/domain/feed/heldItems.js';
import { anItem, titlesOf, TODAY } from '../../support/items.js';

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
  expect(titlesOf(holdItems(cached).takePage(page, filters, due(5)))).toEqual(['Day 11']);
  expect(holdItems(cached).takePage([], filters, null)).toEqual(selectFeed(cached, filters));
});

test('a list with pages spliced in is the list sorted afresh, whatever the server changed', () => {
  const numbered = (id, days) => due(days, { id: `item ${id}`, startDate: '2027-06-01' });
  const step = fc.record({
    view: fc.constantFrom(...VIEWS),
    search: fc.constantFrom('', 'day 1'),
    skip: fc.nat(50),
    edits: fc.array(fc.tuple(fc.nat(70), fc.integer({ min: -5, max: 30 })), { maxLength: 3 }),
  });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const server = Array.from({ length: 60 }, (_, id) => numbered(id, id % 30));
      const held = holdItems([]);
      for (const { skip, edits, ...filters } of steps) {
        for (const [id, days] of edits) server[id] = numbered(id, days);
        const criteria = { ...filters, today: TODAY };
        const listed = selectFeed(server, criteria);
        const from = Math.min(skip, listed.length);
        const page = listed.slice(from, from + PAGE_SIZE);
        held.takePage(page, criteria, listed[from - 1]);

        const list = held.list(criteria);
        expect(list).toEqual(selectFeed(held.all(), criteria));
        expect(list.slice(list.indexOf(page[0])).slice(0, page.length)).toEqual(page);
      }
    }),
  );
});

test('a page far down reads few of the items above it, and a page seen before changes nothing', () => {
  const read = new Set();
  const watched = (item) =>
    new Proxy(item, { get: (target, field) => read.add(item) && target[field] });
  const items = Array.from({ length: 2020 }, (_, index) =>
    watched(due(index >> 4, { id: String(10_000 + index) })),
  );
  const criteria = { today: TODAY, view: 'closing' };
  const held = holdItems(items.slice(0, 2000));
  held.list(criteria);

  read.clear();
  held.takePage(items.slice(2000), criteria, items[1999]);
  const list = held.list(criteria);
  withHeadings(list, criteria);
  expect(read.size).toBeLessThan(150);
  expect(list).toHaveLength(2020);

  held.takePage(items.slice(0, PAGE_SIZE), criteria, null);
  expect(held.list(criteria)).toBe(list);
});

test('a cache is bounded in bytes, not characters, and all caches leave the queue room', () => {
  const items = Array.from({ length: 200 }, () => anItem({ description: '学'.repeat(5000) }));
  const bytes = Buffer.byteLength(JSON.stringify(takeWithin(items, CACHE_BYTES.feed)));
  expect(bytes).toBeLessThanOrEqual(CACHE_BYTES.feed);
  expect(bytes).toBeGreaterThan(CACHE_BYTES.feed - 16_000);
  expect(Object.values(CACHE_BYTES).reduce((sum, size) => sum + size)).toBeLessThan(4_000_000);
});
