import { calendarEntries, deadlineEntry, hasDayAhead } from '../../src/domain/item/calendar.js';
import { calendarFile } from '../../src/domain/item/calendarFile.js';
import { readEvents } from '../support/calendar.js';
import { anItem, TODAY } from '../support/items.js';

const NOON = new Date(`${TODAY}T12:00`);
const item = anItem({ deadline: '2027-02-01', startDate: '2027-03-09', endDate: '2027-03-11' });
const fileOf = (changes, now = NOON) => calendarFile(calendarEntries({ ...item, ...changes }, now));
const eventsOf = (changes, now) => readEvents(fileOf(changes, now));

test('the file holds the deadline with its alarm, and the dates as whole days', () => {
  expect(fileOf()).toContain('DTEND;VALUE=DATE:20270312');
  expect(fileOf()).toMatch(/\r\nEND:VCALENDAR\r\n$/);
  expect(eventsOf()).toMatchObject([
    { summary: 'Deadline: Math Camp', start: '2027-02-01', alarm: '2027-01-29T09:00' },
    { summary: 'Math Camp', start: '2027-03-09', end: '2027-03-12', alarm: undefined },
  ]);
});

test.each([
  ['2027-01-10', '08:59', '2027-01-07T09:00'],
  ['2027-01-10', '09:00', '2027-01-09T09:00'],
  ['2027-01-08', '12:00', '2027-01-08T09:00'],
  ['2027-01-07', '07:00', '2027-01-07T09:00'],
  ['2027-01-07', '12:00', undefined],
])('the alarm for %s, added today at %s, is still ahead', (deadline, time, alarm) => {
  expect(eventsOf({ deadline }, new Date(`${TODAY}T${time}`))[0]).toMatchObject({
    start: deadline,
    alarm,
  });
});

test('a moved entry keeps its UID and has a higher SEQUENCE', () => {
  const before = eventsOf();
  const after = eventsOf({ deadline: '2027-02-10', updatedAt: '2027-01-01T10:00:01.5+00:00' });
  expect(before[0].uid).not.toBe(before[1].uid);
  expect(after.map(({ uid }) => uid)).toEqual(before.map(({ uid }) => uid));
  expect(after[0].sequence).toBeGreaterThan(before[0].sequence);
  expect(eventsOf({ updatedAt: '2090-01-01T00:00:00Z' })[0].sequence).toBeLessThan(2 ** 31);
  expect(readEvents(calendarFile([deadlineEntry(item, NOON)]))).toEqual([before[0]]);
});

test.each([
  [{ deadline: '2027-01-06' }, ['Math Camp']],
  [{ deadline: null, startDate: '2027-01-01', endDate: TODAY }, ['Math Camp']],
  [{ deadline: null, startDate: '2027-01-01', endDate: null }, []],
  [{ deadline: null, startDate: null, endDate: null, rolling: true }, []],
])('days that have passed stay out: %j', (changes, summaries) => {
  expect(eventsOf(changes).map(({ summary }) => summary)).toEqual(summaries);
  expect(hasDayAhead({ ...item, ...changes }, TODAY)).toBe(summaries.length > 0);
});

test('text stays text', () => {
  const title = `A, B; C\\D ${'奥林匹克🎓'.repeat(20)}`;
  const description = 'One\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Two';
  expect(eventsOf({ title, description, deadline: null, links: [] })).toMatchObject([
    { summary: title, description },
  ]);
});
