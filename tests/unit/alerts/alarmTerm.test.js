import { liveTerm } from '../../support/alerts/termSimulation.js';

test('over a term, 10,000 students get every alarm that is due, no other, and one a day at most', () => {
  const tally = {};
  const faults = Array.from({ length: 10_000 }, (_, index) => liveTerm(index + 1, tally)).flat();
  expect(faults.slice(0, 10)).toEqual([]);

  expect(tally.alarm).toBeGreaterThan(100_000);
  for (const hardCase of ['overdue alarm', 'late save', 'moved deadline', 'days offline', 'travel'])
    expect(tally[hardCase]).toBeGreaterThan(500);
});
