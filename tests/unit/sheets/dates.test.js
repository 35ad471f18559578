import { toCsv } from '../../../src/domain/sheets/writeCsv.js';
import { preview } from '../../support/editor/sheets.js';

const withCells = (headings, rows, choices) =>
  preview(
    toCsv(
      ['Title', 'Description', 'Link', ...headings],
      rows.map((cells, index) => [
        `Camp ${index}`,
        'Labs.',
        `https://example.org/${index}`,
        ...cells,
      ]),
    ),
    choices,
  );
const withDeadlines = (cells, choices) =>
  withCells(
    ['Deadline'],
    cells.map((cell) => [cell]),
    choices,
  );
const rowWith = async (cell, choices) => (await withDeadlines([cell], choices)).rows[0];
const deadlinesOf = ({ items }) => items.map(({ deadline }) => deadline);

test.each([
  '2027-03-02',
  '2027-3-2',
  '2027/03/02',
  '20270302',
  '2027-03-02T23:59:00-08:00',
  '2027-03-02T00:00:00.000Z',
  '2027-03-02 5 PM ET',
  '2027-03-02 EST',
  '2027-03-02 5:00 PM (EST)',
  'rolling until 2027-03-02',
  'from 1 February to 2 March 2027',
  '2027-02-01 ~ 2027-03-02',
  'March 2nd, 2027',
  'MARCH 2 2027',
  '2 March 2027 (17:00 local)',
  'Tue, 2 Mar 2027',
  '2nd of March, 2027 at 11.59pm',
  '02-Mar-27',
  "Mar. 2 '27",
  'by March 2, 2027',
  '46448',
  '2027年3月2日',
  '2 de marzo de 2027',
  '2. März 2027',
  '2 марта 2027 г.',
  '1 February – 2 March 2027',
])('%s is 2 March 2027, with nothing to check', async (cell) => {
  expect(await rowWith(cell)).toMatchObject({
    item: { deadline: '2027-03-02', description: 'Labs.' },
    problems: [],
  });
});

describe('the order of day and month', () => {
  test('is settled for a whole column by one date that shows it', async () => {
    expect(deadlinesOf(await withDeadlines(['04.08.2027', '3/15/2027 22:59']))).toEqual([
      '2027-04-08',
      '2027-03-15',
    ]);
    expect(deadlinesOf(await withDeadlines(['04.08.27', '15-3-27']))).toEqual([
      '2027-08-04',
      '2027-03-15',
    ]);
  });

  test('is asked once when no date shows it, and nothing is guessed meanwhile', async () => {
    const cells = ['04.08.2027', '05.02.2027'];
    const asked = await withDeadlines(cells);
    expect(asked.questions.order).toEqual({
      count: 2,
      text: '04.08.2027',
      readings: ['4 Aug', '8 Apr'],
    });
    expect(deadlinesOf(asked)).toEqual([null, null]);
    expect(deadlinesOf(await withDeadlines(cells, { dateOrder: 'day-first' }))).toEqual([
      '2027-08-04',
      '2027-02-05',
    ]);
  });

  test('is asked when a column mixes both, for the dates that could be either', async () => {
    const mixed = await withDeadlines(['13/01/2027', '1/14/2027', '2/3/2027']);
    expect(deadlinesOf(mixed)).toEqual(['2027-01-13', '2027-01-14', null]);
    expect(mixed.questions.order.count).toBe(1);
  });

  test('is asked of a date with no year, whatever stands beside it', async () => {
    expect((await withDeadlines(['3/4', 'Thu 3/4 5pm', '3/4-5/6'])).questions.order.count).toBe(3);
  });

  test('is not taken from numbers that are no date', async () => {
    expect(deadlinesOf(await withDeadlines(['3/4/2027', '24/7 online']))).toEqual([null, null]);
  });

  test('is taken from another date column, or from the heading', async () => {
    expect(
      deadlinesOf(await withCells(['Deadline', 'Start'], [['04.08.2027', '25.09.2027']])),
    ).toEqual(['2027-08-04']);
    expect(deadlinesOf(await withCells(['Due (mm/dd/yy)'], [['04/08/27']]))).toEqual([
      '2027-04-08',
    ]);
    expect(deadlinesOf(await withCells(['Due (yyyy-mm-dd)'], [['04/08/27']]))).toEqual([null]);
  });
});

test('a date with no year is offered its next such day, and gets it only when accepted', async () => {
  const offered = await withDeadlines(['November 15', 'January 3']);
  expect(deadlinesOf(offered)).toEqual([null, null]);
  expect(offered.rows[0].problems[0]).toMatch(/has no year. The next is 15 Nov 2027/);
  expect(
    deadlinesOf(await withDeadlines(['November 15', 'January 3'], { acceptsYears: true })),
  ).toEqual(['2027-11-15', '2028-01-03']);
});

test.each([
  ['Letter 2027-02-01, application 2027-03-01', '2027-02-01'],
  ['Letter 2026-12-01, application 2027-03-01', '2027-03-01'],
  ['March 1 and April 1, 2027', '2027-03-01'],
  ['Opens 2027-03-15', '2027-03-15'],
  ['from 15 March 2027', '2027-03-15'],
  ['Rolling from 2027-03-15', '2027-03-15'],
  ['est 2027-03-15', '2027-03-15'],
  ['15 March 2027 (est.)', '2027-03-15'],
  ['~15 March 2027', '2027-03-15'],
  ['2027-03-15?', '2027-03-15'],
  ['2026-11-01; 2026-12-01', '2026-12-01'],
])('%s gives %s, is marked for a look, and keeps its words', async (cell, deadline) => {
  const { item, problems } = await rowWith(cell);
  expect(item).toMatchObject({ deadline, description: `Labs.\n\nDeadline: ${cell}` });
  expect(problems[0]).toMatch(/^Check the deadline/);
});

test.each([
  'Rolling',
  'rolling, all year',
  'Open until filled',
  'Year-round',
  'Applications accepted on a rolling basis',
])('%s is a rolling item', async (cell) => {
  expect(await rowWith(cell)).toMatchObject({
    item: { rolling: true, deadline: null },
    problems: [],
  });
});

test.each(['Rolling until March 2027', 'No deadline announced yet', 'Rolling (paused)'])(
  '%s is rolling, is marked for a look, and keeps its words',
  async (cell) => {
    expect(await rowWith(cell)).toMatchObject({
      item: { rolling: true, description: `Labs.\n\nDeadline: ${cell}` },
      problems: [`Check that it is rolling: the sheet says “${cell}”`],
    });
  },
);

test.each(['TBA', 'Check site', 'N/A', '', 'Not rolling', 'Dates may vary'])(
  '"%s" makes a draft that says it lacks a date',
  async (cell) => {
    expect(await rowWith(cell)).toMatchObject({
      item: { rolling: false, deadline: null, description: 'Labs.' },
      problems: ['Needs a date'],
    });
  },
);

test.each([
  '2027-02-30',
  '30 February 2027',
  '31 April 2027',
  '13/13/2027',
  'March 2027',
  'in 3 days',
  '5 days ago',
  '1767225600',
  '2027-28',
  'Closed',
  'Round 1: 3/4',
])('%s is named, and never read as some other day', async (cell) => {
  const { item, problems } = await rowWith(cell, { acceptsYears: true });
  expect(item.deadline).toBeNull();
  expect(problems[0]).toContain(`“${cell}”`);
});

test.each([
  ['9–11 March 2027', '2027-03-09', '2027-03-11'],
  ['14.-16.03.2027', '2027-03-14', '2027-03-16'],
  ['Dec 30 - Jan 2, 2028', '2027-12-30', '2028-01-02'],
  ['2027-06-01 to 2027-08-31', '2027-06-01', '2027-08-31'],
  ['21.06.2027 - 04.07.2027', '2027-06-21', '2027-07-04'],
])('%s fills the start and the end', async (cell, startDate, endDate) => {
  expect((await withCells(['Dates'], [[cell]])).rows).toMatchObject([
    { item: { startDate, endDate }, problems: [] },
  ]);
});

test('"until" a day is no start date without a look', async () => {
  const [{ problems }] = (await withCells(['Dates'], [['until 2 March 2027']])).rows;
  expect(problems).toEqual([expect.stringMatching(/^Check the start date/)]);
});

test('of several deadlines, the description says which is which', async () => {
  const headings = ['Spring deadline', 'autumn_deadline'];
  expect((await withCells(headings, [['2027-03-01', '2027-10-01']])).items).toMatchObject([
    { deadline: '2027-03-01', description: 'Labs.\n\nAutumn deadline: 2027-10-01' },
  ]);
});

test('bare numbers are dates only under a heading that says so', async () => {
  expect(deadlinesOf(await withCells(['Budget'], [['50000'], ['48000']]))).toEqual([null, null]);
});

test('an end before the start is left out and named', async () => {
  const [{ item, problems }] = (await withCells(['Start', 'End'], [['2027-06-02', '2027-06-01']]))
    .rows;
  expect(item).toMatchObject({ startDate: '2027-06-02', endDate: null });
  expect(problems).toEqual([expect.stringContaining('before the start')]);
});

test('beside a column of prose, a column of bare dates decides, and the prose fills its gaps', async () => {
  const { items } = await withCells(
    ['Deadline', 'Next deadline'],
    [
      ['opens 2027-02-01, due 2027-03-01', '2027-03-01'],
      ['rolling', ''],
    ],
  );
  expect(items).toMatchObject([{ deadline: '2027-03-01' }, { rolling: true }]);
});

test('a Rolling column counts only where there is no deadline', async () => {
  const { items } = await withCells(
    ['Deadline', 'Rolling?'],
    [
      ['', 'Yes'],
      ['2027-03-01', 'Yes'],
      ['', 'No'],
    ],
  );
  expect(items.map(({ rolling }) => rolling)).toEqual([true, false, false]);
});
