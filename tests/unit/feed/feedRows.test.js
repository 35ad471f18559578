import { describeMoment } from '../../../src/domain/dates.js';
import { selectFeed } from '../../../src/domain/feed/feed.js';
import { withHeadings } from '../../../src/domain/feed/feedRows.js';
import { describeNewCount, isNew } from '../../../src/domain/feed/newItems.js';
import { timeHeading } from '../../../src/domain/item/deadlines.js';
import { anItem, TODAY } from '../../support/items.js';

const at = (day, time = '12:00') => new Date(`${day}T${time}`).toISOString();

const ITEMS = [
  { title: 'Art Camp', deadline: TODAY, startDate: '2027-03-01', publishedAt: at('2026-12-01') },
  { title: 'Bio Camp', deadline: '2027-02-02', publishedAt: at('2027-01-06') },
  { title: 'Fair', organizer: 'Campus', startDate: '2027-01-12', publishedAt: at(TODAY) },
  { title: 'Prize', organizer: 'Campus', deadline: '2027-02-01', publishedAt: at('2027-01-02') },
].map(anItem);

test.each([
  ['closing', '', '#Today, Art Camp, #February, Prize, Bio Camp, #No deadline, Fair'],
  ['starting', '', '#Next week, Fair, #March, Art Camp'],
  [
    'newest',
    '',
    '#Added today, Fair, #Added yesterday, Bio Camp, #Added in the past week, Prize, #Added earlier, Art Camp',
  ],
  ['closing', 'camp', '#Today, Art Camp, #February, Bio Camp, #Related, Prize, Fair'],
])('%s with the search %j reads %s', (view, search, expected) => {
  const criteria = { today: TODAY, view, search };
  const rows = withHeadings(selectFeed(ITEMS, criteria), criteria);
  expect(rows.map((row) => row.title ?? `#${row.heading}`).join(', ')).toBe(expected);
});

// 7 January 2027 is a Thursday.
test.each([
  [TODAY, '2027-01-10', 'This week'],
  [TODAY, '2027-01-11', 'Next week'],
  [TODAY, '2027-01-17', 'Next week'],
  [TODAY, '2027-01-18', 'Later in January'],
  [TODAY, '2028-01-18', 'January 2028'],
  ['2027-01-10', '2027-01-11', 'Next week'],
  ['2026-12-31', '2027-01-02', 'This week'],
])('on %s, %s is under "%s"', (today, day, heading) => {
  expect(timeHeading(day, today)).toBe(heading);
});

test('an item is new if it is open and came after the last visit, if there was one', () => {
  const item = anItem({ publishedAt: '2027-01-05T10:00:00.5+00:00' });
  expect(isNew(item, '2027-01-05T10:00:00+00:00', TODAY)).toBe(true);
  expect(isNew(item, '2027-01-05T10:00:01+00:00', TODAY)).toBe(false);
  expect(isNew(item, null, TODAY)).toBe(false);
  expect(isNew({ ...item, endDate: '2027-01-06' }, '2027-01-01T00:00:00Z', TODAY)).toBe(false);
  expect([99, 100].map(describeNewCount)).toEqual(['99', '99+']);
});

test.each([
  [TODAY, '09:05', 'today at 09:05'],
  ['2027-01-06', '23:59', 'yesterday at 23:59'],
  ['2027-01-04', '23:59', '3 days ago'],
])('%s %s is "%s"', (day, time, text) => {
  expect(describeMoment(at(day, time), TODAY)).toBe(text);
});
