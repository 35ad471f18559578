import { deadlinesCalendar, itemCalendar } from '../../src/domain/item/calendar.js';
import { readEvents } from '../support/calendar.js';
import { anItem } from '../support/items.js';

const item = anItem({ deadline: '2027-02-01', startDate: '2027-03-09', endDate: '2027-03-11' });
const uids = (file) => readEvents(file).map(({ uid }) => uid);

test('the file holds the deadline with its alarm, and the dates as whole days', () => {
  expect(itemCalendar(item)).toContain('DTEND;VALUE=DATE:20270312');
  expect(readEvents(itemCalendar(item))).toMatchObject([
    { summary: 'Deadline: Math Camp', start: '2027-02-01', end: '2027-02-02', alarm: '-P3D' },
    { summary: 'Math Camp', start: '2027-03-09', end: '2027-03-12', alarm: undefined },
  ]);
});

test('an entry has the same UID in every export', () => {
  const [deadline, dates] = uids(itemCalendar(item));
  expect(deadline).not.toBe(dates);
  expect(uids(itemCalendar({ ...item, deadline: '2027-02-10' }))).toEqual([deadline, dates]);
  expect(uids(deadlinesCalendar([item]))).toEqual([deadline]);
});

test('text stays text', () => {
  const title = `A, B; C\\D ${'奥林匹克🎓'.repeat(20)}`;
  const description = 'One\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Two';
  const file = itemCalendar({ ...item, title, description, deadline: null, links: [] });
  expect(readEvents(file)).toMatchObject([{ summary: title, description }]);
});
