import { leadingDay } from '../../../src/domain/item/deadlines.js';
import { otherDates } from '../../../src/domain/item/otherDates.js';
import { anItem, TODAY } from '../../support/items.js';

const [DEADLINE, START, END] = ['2027-02-01', '2027-03-09', '2027-03-11'];

test.each([
  [{ deadline: DEADLINE }, null],
  [{ deadline: DEADLINE, startDate: START, endDate: END }, 'Runs 9–11 Mar'],
  [{ startDate: START, endDate: START }, 'On 9 Mar'],
  [{ startDate: START }, 'Starts 9 Mar'],
  [{ rolling: true }, null],
])('beside the date block of %j: %s', (dates, words) => {
  const item = anItem(dates);
  expect(otherDates(item, leadingDay(item), TODAY)).toBe(words);
});

test.each([
  [{ deadline: DEADLINE }, 'Closes 1 Feb'],
  [{ rolling: true }, 'Rolling deadline'],
])('where the start leads, %j is still said: %s', (dates, words) => {
  expect(otherDates(anItem({ ...dates, startDate: START }), START, TODAY)).toBe(words);
});
