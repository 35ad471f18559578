import { noticeAlert } from '../../../src/domain/notices/noticeAlert.js';
import { describeNotice } from '../../../src/domain/notices/noticeKinds.js';
import { noticeRows } from '../../../src/domain/notices/noticeList.js';
import { withOneRead } from '../../../src/domain/notices/readMarks.js';
import { anItem, TODAY } from '../../support/items.js';

const [JAN_10, JAN_12, JAN_20] = ['2027-01-10', '2027-01-12', '2027-01-20'];

const aNotice = (fields) => ({
  id: 'n',
  kind: 'new_item',
  opportunityId: 'a',
  createdAt: `${TODAY}T12:00:00`,
  readAt: null,
  item: anItem({ deadline: JAN_10, organizer: 'Euler Circle' }),
  ...fields,
});
const reminder = (deadline) => ({ kind: 'deadline_soon', deadline });
const move = (dates) => ({ kind: 'deadline_changed', ...dates });
const EARLIER = move({ previousDeadline: JAN_20, deadline: JAN_12 });

test.each([
  ['New course', 'Euler Circle', {}],
  ['Deadline reminder', 'Closes in 3 days', reminder(JAN_10)],
  ['Deadline reminder', 'Closes in 3 days', reminder(undefined)],
  ['Deadline reminder', 'Was due 20 Jan', reminder(JAN_20)],
  ['Deadline changed', 'Moved from 20 Jan to 12 Jan', EARLIER],
  ['Deadline changed', 'Now set for 12 Jan', move({ deadline: JAN_12, previousStartDate: JAN_20 })],
  ['Deadline changed', 'Was 12 Jan, now none', move({ previousDeadline: JAN_12 })],
  [
    'Start date changed',
    'Moved from 12 Jan to 20 Jan',
    move({ previousStartDate: JAN_12, startDate: JAN_20 }),
  ],
  [
    'Deadline changed',
    'Moved back to 20 Jan',
    move({ previousDeadline: JAN_20, deadline: JAN_20 }),
  ],
  [
    'Dates changed',
    'Now back as they were',
    move({ previousStartDate: JAN_20, startDate: JAN_20 }),
  ],
  ['Dates changed', 'Now back as they were', move({})],
  ['Withdrawn', 'No longer on offer', { kind: 'withdrawn', item: anItem({ status: 'archived' }) }],
  ['Withdrawn', 'Since restored', { kind: 'withdrawn' }],
])('a notice reads "%s: %s"', (label, detail, fields) => {
  expect(describeNotice(aNotice(fields), TODAY)).toMatchObject({ label, detail });
});

test('a kind from a newer server is a neutral row', () => {
  expect(describeNotice(aNotice({ kind: 'results_out' }), TODAY)).toMatchObject({
    label: 'Update',
    tone: 'neutral',
  });
});

test.each([
  ['New course', 'Math Camp', {}, 1],
  ['1,200 new opportunities', 'Math Camp, and 1,199 more', {}, 1200],
  ['Closes on 10 Jan', 'Math Camp, and 1 other update', reminder(JAN_10), 2],
  ['Deadline changed. Moved from 20 Jan to 12 Jan', 'Math Camp', EARLIER, 1],
])('the phone’s own alert reads "%s: %s"', (title, body, fields, count) => {
  const alert = noticeAlert({ first: aNotice(fields), count }, TODAY);
  expect(alert).toMatchObject({ title, body, count, opportunityId: 'a' });
});

test('each day is one group, with an open fold’s notices inside it and no nameless row', () => {
  const entries = [
    aNotice({ id: 'first' }),
    { id: 'newest', createdAt: `${TODAY}T11:00:00`, count: 5 },
    aNotice({ id: 'older', createdAt: '2027-01-06T12:00:00' }),
    aNotice({ id: 'gone', createdAt: '2027-01-02T12:00:00', item: null }),
  ];
  const notices = [aNotice({ id: 'newest' }), aNotice({ id: 'deleted', item: null })];
  const rows = noticeRows(entries, { id: 'newest', notices, complete: false }, TODAY);
  const sketch = ({ heading, id, first, last }) =>
    heading ?? `${first ? '(' : ''}${id}${last ? ')' : ''}`;
  expect(rows.map(sketch).join(' ')).toBe(
    'Today (first fold/newest newest rest/newest) Yesterday (older)',
  );
});

test.each([
  ['new_item', '12:00:00', 4],
  ['new_item', '12:05:00.25', 4],
  ['new_item', '12:05:00.251', 5],
  ['new_item', '11:59:59.9', 5],
  ['deadline_soon', '12:02:00', 5],
])('opening a %s notice of %s leaves a fold %i unread', (kind, time, unread) => {
  const at = (clock) => `${TODAY}T${clock}+00:00`;
  const fold = { kind: 'new_item', foldedSince: at('12:00:00'), createdAt: at('12:05:00.25') };
  const notice = aNotice({ kind, createdAt: at(time) });
  expect(withOneRead({ ...fold, count: 5, unread: 5 }, notice).unread).toBe(unread);
});
