import { isQuietHour, readClock, recordAlarms } from '../../../src/domain/alarms/clock.js';
import { findNextReminder } from '../../../src/domain/alarms/nextReminder.js';
import { planAlarms } from '../../../src/domain/alarms/plan.js';
import { describeAlarm } from '../../../src/domain/alarms/wording.js';
import { shiftDay } from '../../../src/domain/dates.js';
import { anItem, TODAY } from '../../support/items.js';

const DEFAULTS = { pushEnabled: true, deadlineReminders: true, alarmDays: [7, 1, 0], alarmHour: 9 };
const NOON = { today: TODAY, hour: 12, rung: [] };

const saved = (fields, stage = 'saved') => ({
  item: anItem({ category: 'grant', ...fields }),
  stage,
});
const closing = (title, days) => saved({ title, deadline: shiftDay(TODAY, days) });
const plan = (favorites, settings, clock = NOON) =>
  planAlarms({ favorites, settings: { ...DEFAULTS, ...settings }, clock });
const times = (alarms) => alarms.map(({ day, hour }) => `${day.slice(5)} ${hour}h`);

describe('the plan', () => {
  const camp = { category: 'event', deadline: '2027-01-20', startDate: '2027-03-01' };

  test.each([
    ['saved', ['01-13 9h', '01-19 9h', '01-20 9h', '02-28 9h']],
    ['applying', ['01-13 9h', '01-19 9h', '01-20 9h', '02-28 9h']],
    ['applied', ['02-28 9h']],
    ['accepted', ['02-28 9h']],
    ['declined', []],
  ])('for an event that is %s', (stage, expected) => {
    expect(times(plan([saved(camp, stage)]))).toEqual(expected);
  });

  test('saved 2 days before its deadline, it rings the day before and the last day', () => {
    expect(times(plan([closing('A', 2)]))).toEqual(['01-08 9h', '01-09 9h']);
  });

  test('follows the chosen days and hour, today too while the hour is ahead', () => {
    const alarms = plan([closing('A', 14)], { alarmDays: [14, 0], alarmHour: 13 });
    expect(times(alarms)).toEqual(['01-07 13h', '01-21 13h']);
  });

  test.each([
    ['a withdrawn item', saved({ ...camp, status: 'archived' }), {}],
    ['the start of a grant', saved({ startDate: '2027-03-01' }), {}],
    ['a rolling course', saved({ category: 'course', rolling: true }), {}],
    ['the master switch off', saved(camp), { pushEnabled: false }],
    ['reminders off', saved(camp), { deadlineReminders: false }],
  ])('is empty for %s', (_, favorite, settings) => {
    expect(plan([favorite], settings)).toEqual([]);
  });

  test('keeps the nearest 64 days', () => {
    const alarms = plan(
      Array.from({ length: 200 }, (_, index) => closing(`${index}`, 200 - index)),
    );
    expect(alarms.map(({ day }) => day)).toEqual(
      Array.from({ length: 64 }, (_, index) => shiftDay(TODAY, index + 1)),
    );
  });
});

describe('today’s alarm', () => {
  const favorites = [closing('A', 0), closing('B', 1), closing('C', 12)];
  const at = (time, utcOffset = 0) => ({ time: Date.parse(`${TODAY}T${time}Z`), utcOffset });
  const dawn = readClock(at('06:00'));
  const record = recordAlarms(dawn, plan(favorites, {}, dawn));
  const allPending = record.set.map(({ day }) => day);
  const afterRinging = allPending.slice(1);

  test.each([
    ['a later hour is chosen', at('12:00'), { alarmHour: 18 }],
    ['the phone flies west', at('12:00', -480), {}],
    ['the clock is set back', at('07:00'), {}],
  ])('does not ring again when %s', (_, moment, settings) => {
    const [next] = plan(favorites, settings, readClock(moment, record, afterRinging));
    expect(next.day).toBe('2027-01-08');
  });

  test.each([
    ['the system is late', at('09:20')],
    ['a flight east skips its hour', at('07:00', 300)],
  ])('rings at once when %s', (_, moment) => {
    const [first] = plan(favorites, {}, readClock(moment, record, allPending));
    expect(first).toMatchObject({ day: TODAY, overdue: true });
  });

  test('keeps its time when an hour that has passed is chosen', () => {
    const alarms = plan(favorites, { alarmHour: 6 }, readClock(at('07:00'), record, allPending));
    expect(times(alarms).slice(0, 2)).toEqual(['01-07 9h', '01-08 6h']);
  });

  test('later alarms that the system lost are set again', () => {
    const alarms = plan(favorites, {}, readClock(at('12:00'), record, []));
    expect(alarms.map(({ day }) => day)).toEqual(afterRinging);
  });
});

describe('the words', () => {
  const tomorrows = (favorites) => describeAlarm(plan(favorites)[0]);

  test('one item is named, and offers its button', () => {
    expect(tomorrows([closing('Travel Grant', 8)])).toEqual({
      title: 'Closes in 7 days',
      body: 'Travel Grant',
      opportunityId: 'Travel Grant',
      button: 'applied',
    });
  });

  test('an event that closes and starts on one day is still one item', () => {
    const fair = { category: 'event', deadline: '2027-01-09', startDate: '2027-01-09' };
    expect(tomorrows([saved(fair)])).toMatchObject({
      title: 'Closes tomorrow and starts tomorrow',
      button: 'registered',
    });
    expect(tomorrows([saved(fair, 'applied')])).toMatchObject({
      title: 'Starts tomorrow',
      button: undefined,
    });
  });

  test('several are counted, and lead to no one item', () => {
    expect(tomorrows([...'ABC'].map((title) => closing(title, 2)))).toEqual({
      title: '3 close tomorrow',
      body: 'A, B and C',
    });
  });

  test('the most urgent comes first, and a long list is cut short', () => {
    expect(tomorrows([...[...'ABCDE'].map((title) => closing(title, 8)), closing('Z', 1)])).toEqual(
      {
        title: '1 closes today, 5 more coming up',
        body: '1 closes today: Z\n5 close in 7 days: A, B, C and 2 more',
      },
    );
  });
});

describe('the next reminder', () => {
  test('has its time and its occasion', () => {
    expect(findNextReminder(closing('A', 13), DEFAULTS, NOON)).toEqual({
      day: '2027-01-13',
      when: 'on 13 Jan at 09:00',
      lead: 'A week before it closes',
    });
  });

  test.each([
    [saved({ deadline: '2027-02-01', status: 'archived' }), 'It was withdrawn.'],
    [saved({ deadline: '2027-02-01' }, 'applied'), 'You marked it “Applied”.'],
    [saved({ deadline: '2027-02-01' }, 'declined'), 'You marked it “Not this time”.'],
    [closing('A', -1), 'It has closed.'],
    [closing('A', 0), 'It closes today.'],
    [saved({ rolling: true }), 'It has no deadline.'],
  ])('or says why there is none (%#)', (favorite, reason) => {
    expect(findNextReminder(favorite, DEFAULTS, NOON)).toEqual({ reason });
  });
});

test('the quiet hours run from 22:00 to 08:00', () => {
  expect([21, 22, 0, 7, 8].map(isQuietHour)).toEqual([false, true, true, true, false]);
});
