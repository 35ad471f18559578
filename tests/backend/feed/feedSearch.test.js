import * as fc from 'fast-check';
import { shiftDay } from '../../../src/domain/dates.js';
import { selectFeed, VIEWS } from '../../../src/domain/feed/feed.js';
import { clearItems, insertItems, sql } from '../../support/backend.js';
import { TODAY } from '../../support/items.js';
import { RELATED_CASES } from '../../support/relatedCases.js';
import { readFeed } from './feedCalls.js';
import { idsOf, times } from '../helpers.js';

// Few pieces, so that terms often match, and nearly match.
const piece = fc.constantFrom(
  ..."a b é Ж 大 学 ท 🎓 1 + ( \\ ' % & : * - – ab abab".split(' '),
  ' ',
  ' ',
);
const text = (minLength, maxLength) => fc.string({ unit: piece, minLength, maxLength });
const day = fc.option(
  fc.integer({ min: -2, max: 4 }).map((days) => shiftDay(TODAY, days)),
  { freq: 3 },
);
const category = fc.constantFrom('course', 'grant');

const generatedItem = fc
  .record({
    title: text(3, 14).filter((title) => [...title.trim()].length >= 3),
    organizer: fc.oneof(fc.constantFrom(null, 'Ab', 'ÁB'), text(1, 6)),
    category,
    deadline: day,
    startDate: day,
    ends: fc.boolean(),
    hour: fc.nat(3),
  })
  .map(({ ends, hour, ...item }) => ({
    ...item,
    rolling: !item.deadline && !item.startDate,
    endDate: ends ? item.startDate : null,
    publishedAt: `2027-01-01T0${hour}:00:00Z`,
  }));

const generatedCriteria = fc.record({
  today: fc.constant(TODAY),
  view: fc.constantFrom(...VIEWS),
  category: fc.option(category, { freq: 2 }),
  organizer: fc.constantFrom(null, null, null, 'ab'),
  search: text(1, 5).filter((search) => search.trim()),
});

// These lead every view and match no term, so a search finds nothing in the rows that it reads first.
const FILLER = {
  title: 'zzz',
  deadline: TODAY,
  startDate: TODAY,
  publishedAt: '2027-01-02T00:00:00Z',
};

afterAll(clearItems);

describe.each([
  ['near the top', 0],
  ['far down, through the index', 2000],
])('%s', (_, fillers) => {
  let cases;
  let generated;

  beforeAll(async () => {
    await clearItems();
    await insertItems(times(fillers, () => FILLER));
    cases = await insertItems(
      RELATED_CASES.map(([, title, organizer]) => ({ title, organizer, deadline: '2027-02-01' })),
    );
    generated = await insertItems(fc.sample(generatedItem, 300));
    await sql('analyze opportunities');
  });

  test.each(RELATED_CASES.map((row, index) => [...row, index]))(
    '%j, with %j by %j: related is %s',
    async (search, title, organizer, isRelated, index) => {
      expect(idsOf(await readFeed({ search })).includes(cases[index].id)).toBe(isRelated);
    },
  );

  test('a title match is listed once', async () => {
    expect(idsOf(await readFeed({ search: 'summer school' }))).toEqual([cases[0].id]);
  });

  test('the database and the app list the same items in the same order, over all pages', () =>
    fc.assert(
      fc.asyncProperty(generatedCriteria, async (criteria) => {
        expect(await readFeed(criteria)).toEqual(selectFeed([...cases, ...generated], criteria));
      }),
      { numRuns: 150 },
    ));
});
