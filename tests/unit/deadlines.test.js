import { execFileSync } from 'node:child_process';
import {
  closedOn,
  countdown,
  describeDates,
  needsArchiving,
} from '../../src/domain/item/deadlines.js';
import { anItem, TODAY } from '../support/items.js';

test.each([
  ['2027-01-07', { label: 'closes today', urgency: 'now' }],
  ['2027-01-08', { label: 'closes in 1 day', urgency: 'now' }],
  ['2027-01-09', { urgency: 'week' }],
  ['2027-01-14', { urgency: 'week' }],
  ['2027-01-15', { urgency: 'fortnight' }],
  ['2027-01-21', { label: 'closes in 14 days', urgency: 'fortnight' }],
  ['2027-01-22', { urgency: null }],
])('the countdown to %s', (deadline, expected) => {
  expect(countdown(anItem({ deadline }), TODAY)).toMatchObject(expected);
});

test.each([{}, { deadline: '2027-01-06' }, { deadline: TODAY, status: 'archived' }])(
  '%j has no countdown',
  (item) => {
    expect(countdown(anItem(item), TODAY)).toBeNull();
  },
);

// Santiago's clocks skip midnight itself. A process keeps one time zone, hence a new one for each.
test.each(['America/Los_Angeles', 'America/Santiago', 'Australia/Lord_Howe'])(
  'every day of a year is one day long in %s',
  (TZ) => {
    const script = `import { daysBetween, shiftDay } from './src/domain/dates.js';
    let day = '2027-01-01', total = 0;
    for (let step = 0; step < 365; step += 1) total += daysBetween(day, (day = shiftDay(day, 1)));
    process.stdout.write(day + ' ' + total);`;
    const output = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
      env: { TZ },
    });
    expect(String(output)).toBe('2028-01-01 365');
  },
);

test.each([
  ['2027-03-09', '2027-03-11', '9–11 Mar'],
  ['2027-03-09', '2027-03-09', '9 Mar'],
  ['2028-03-30', '2028-04-02', '30 Mar – 2 Apr 2028'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
  ['2027-03-01', null, 'Starts 1 Mar'],
  ['2027-01-05', null, 'Started 5 Jan'],
])('%s to %s reads "%s"', (startDate, endDate, text) => {
  expect(describeDates({ startDate, endDate }, TODAY)).toBe(text);
});

test.each([
  [{ startDate: '2027-01-05' }, null, false],
  [{ rolling: true }, null, false],
  [{ startDate: '2027-01-05', endDate: '2027-01-06' }, '2027-01-06', true],
  [{ startDate: '2027-01-05', endDate: TODAY }, null, false],
  [{ deadline: '2027-01-01', startDate: '2027-03-01' }, '2027-01-01', true],
])('%j closed on %s; to be archived: %s', (dates, closed, over) => {
  expect(closedOn(anItem(dates), TODAY)).toBe(closed);
  expect(needsArchiving(anItem(dates), TODAY)).toBe(over);
});
