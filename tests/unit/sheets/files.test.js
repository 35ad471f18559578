import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { openFile } from '../../../src/domain/sheets/files/openSheet.js';
import { describeHeader } from '../../../src/domain/sheets/table.js';
import { preview, season, workbook } from '../../support/editor/sheets.js';

const SEASON = readFileSync('tests/fixtures/season.csv', 'utf8');
const [HEADER, ...ROWS] = Papa.parse(SEASON.trim()).data;
const write = (rows, delimiter = ',') => Papa.unparse(rows, { delimiter });
const tabs = (length, tab) =>
  Array.from({ length }, (_, index) => ({ ...tab, name: `Tab ${index}` }));
const titlesOf = ({ items }) => items.map((item) => item?.title);

test('a plain sheet gives its items', async () => {
  const { rows } = await preview(SEASON);
  expect(rows.map(({ number, problems }) => [number, ...problems])).toEqual([[2], [3], [4], [5]]);
  expect(rows[0].item).toEqual({
    title: 'Summer School in Optics',
    category: 'course',
    organizer: 'Fjordline Institute',
    deadline: '2047-03-02',
    startDate: '2047-06-21',
    endDate: '2047-07-04',
    rolling: false,
    description: 'Two weeks of lectures, labs and a "mini" thesis.',
    links: [{ label: 'Website', url: 'https://example.org/optics' }],
  });
});

test.each([
  ['semicolons', write([HEADER, ...ROWS], ';')],
  ['tabs', write([HEADER, ...ROWS], '\t')],
  ['bars', write([HEADER, ...ROWS], '|')],
  ['a space after each comma', Papa.unparse([HEADER, ...ROWS], { delimiter: ', ', quotes: true })],
  ['a byte order mark', Buffer.from(`\ufeff${SEASON}`)],
  ['mixed line ends', SEASON.replace('\n', '\r\n').replace(/optics\n/, 'optics\r')],
  ['capital headings', write([HEADER.map((name) => name.toUpperCase()), ...ROWS])],
  ['its columns reversed', write([HEADER, ...ROWS].map((row) => row.toReversed()))],
  ['empty rows', write([[], HEADER, [], ['', ' '], ...ROWS, []])],
  ['a separator after each row', write([HEADER, ...ROWS.map((row) => [...row, ''])])],
  [
    'a title above',
    write(
      [['Grants, courses, and deadlines'], ['Updated', '2027-01-05'], [], HEADER, ...ROWS],
      ';',
    ),
  ],
  [
    'headings over the headings',
    write([['About', 'About', 'About', 'When', 'When', 'When', 'More', 'More'], HEADER, ...ROWS]),
  ],
  ['the form of a workbook', workbook({ rows: [HEADER, ...ROWS] })],
])('the same sheet with %s gives the same items', async (_, variant) => {
  expect((await preview(variant)).items).toEqual((await preview(SEASON)).items);
});

test('rows have the numbers that a spreadsheet shows', async () => {
  const { rows, table } = await preview(
    'Our list\n\nTitle,Description\nMath Camp,"Two\nlines"\n\nArt Camp,One',
  );
  expect(rows.map(({ number }) => number)).toEqual([4, 6]);
  expect(describeHeader(table)).toBe('Row 3 is the header, and what is above it is left out');
});

test('a row with more cells than the header is named, not read shifted', async () => {
  const { rows } = await preview(
    'Title,Organizer,Notes\nMath Camp,Circle,\nArt, Craft Camp,Guild,\nTitle,Organizer,Notes\nShort Camp',
  );
  expect(rows).toMatchObject([
    { item: { title: 'Math Camp' } },
    { number: 3, item: null, problems: [expect.stringContaining('4 cells for 3 columns')] },
    { number: 4, item: null, problems: ['Repeats the header'] },
    { item: { title: 'Short Camp' } },
  ]);
});

test('pasted cells that open with a quotation mark swallow no rows', async () => {
  const pasted =
    'Title\tOrganizer\n"Be Bold" Award\tBold\nA 5" Telescope Grant\t"Sky" Club\nLast Prize\tEnd';
  expect(titlesOf(await preview(pasted))).toEqual([
    '"Be Bold" Award',
    'A 5" Telescope Grant',
    'Last Prize',
  ]);
});

test('a cell of megabytes costs only its own row', async () => {
  const { rows } = await preview(
    `Title,Description\nArt Camp,"${'a""'.repeat(1e6)}"\nMath Camp,Labs.`,
  );
  expect(rows).toMatchObject([
    { item: null, problems: [expect.stringMatching(/^Description: Use at most/)] },
    { item: { title: 'Math Camp' } },
  ]);
});

test('10,000 rows are all read, in order', async () => {
  const { rows } = await preview(season(10_000));
  expect(
    rows.filter(({ number, item }) => item.title === `Travel Grant ${number - 1}`),
  ).toHaveLength(10_000);
});

test.each([
  ['Latin-1 text', () => Buffer.from(SEASON, 'latin1'), /CSV UTF-8/],
  ['UTF-16 text', () => Buffer.from('Title\nMath Camp', 'utf16le'), /CSV UTF-8/],
  ['nothing', () => ' \n', /empty/],
  ['a header alone', () => 'Title,Link', /no rows/],
  [
    'a quote that never closes',
    () => 'Title,Notes\nMath Camp,ok\nArt Camp,"oh\nLast,ok',
    /^Row 3 has a stray/,
  ],
  [
    'a late quote that never closes',
    () => `${season(5000)}"Art Camp,oh\nLast,ok`,
    /^Row 5002 has a stray/,
  ],
  [
    '9 MB of stray quotes',
    () => `Title,Notes\nArt Camp,"a,${'"a'.repeat(4.5e6)}`,
    /^Row 2 has a stray/,
  ],
  ['10,001 rows', () => season(10_001), /more than 10,000 rows/],
  ['201 columns', () => `${'a,'.repeat(200)}a\n`.repeat(2), /more than 200 columns/],
  ['11 MB', () => new Uint8Array(11 * 2 ** 20), /larger than 10 MB/],
  ['11 MB once unpacked', () => workbook({ rows: [['a'.repeat(11 * 2 ** 20)]] }), /10 MB unpacked/],
  [
    'a cell a million rows down',
    () => workbook({ firstRow: 1e6, rows: [HEADER] }),
    /row 1,000,000/,
  ],
  [
    'one long text merged over many rows',
    () =>
      workbook({
        merges: ['B1:B400'],
        rows: [['Camp', 'a'.repeat(30_000)], ...Array(399).fill(['Camp'])],
      }),
    /10 MB unpacked/,
  ],
  [
    'many tabs that each reach far down',
    () => workbook(...tabs(20, { firstRow: 100_000, rows: [HEADER] })),
    /row 100,000/,
  ],
  ['201 tabs', () => workbook(...tabs(201, { rows: [HEADER, ...ROWS] })), /more than 200 tabs/],
  [
    'merges that overlap',
    () => workbook({ merges: Array(60).fill('A1:A100000'), firstRow: 100_000, rows: ROWS }),
    /can’t be read/,
  ],
  ['half a workbook', () => workbook({ rows: ROWS }).slice(0, 400), /can’t be read/],
])('a file of %s is refused with the cause', async (_, make, cause) => {
  await expect(preview(make())).rejects.toMatchObject({
    name: 'SheetError',
    message: expect.stringMatching(cause),
  });
});

describe('a workbook', () => {
  test('gives its dates, the links behind its words, and merged cells to each of their rows', async () => {
    const { rows } = await preview(
      workbook({
        firstRow: 3,
        merges: ['B4:B5'],
        rows: [
          ['Name', 'Sponsor', 'Deadline', 'Apply'],
          [
            'Math Camp',
            'Halden Trust',
            { dayCount: 46448.99 },
            { text: 'Here', href: 'https://example.org/?a=1&b=2' },
          ],
          [
            'Art Camp',
            null,
            null,
            { text: 'Form', formula: 'HYPERLINK("https://example.org/art","Form")' },
          ],
        ],
      }),
    );
    expect(rows).toMatchObject([
      {
        number: 4,
        item: {
          deadline: '2027-03-02',
          links: [{ label: 'Apply', url: 'https://example.org/?a=1&b=2' }],
        },
      },
      {
        number: 5,
        item: { organizer: 'Halden Trust', links: [{ url: 'https://example.org/art' }] },
      },
    ]);
  });

  test('gives a date stored as ISO text its written day, in any time zone', async () => {
    const times = ['00:00:00', '23:59:00', '23:59:00-08:00'];
    const rows = times.map((time, index) => [`Camp ${index}`, { iso: `2027-03-02T${time}` }]);
    const { items } = await preview(workbook({ rows: [['Title', 'Deadline'], ...rows] }));
    expect(items.map(({ deadline }) => deadline)).toEqual(Array(3).fill('2027-03-02'));
  });

  test('opens on its list, and offers its other filled tabs', async () => {
    const bytes = workbook(
      { name: 'Read me', rows: [['How to use this list'], ['Ask us first']] },
      { name: 'Blank', rows: [] },
      { name: 'Spring', rows: [HEADER, ROWS[0]] },
    );
    expect((await openFile(bytes)).map(({ name }) => name)).toEqual(['Read me', 'Spring']);
    expect(titlesOf(await preview(bytes))).toEqual([ROWS[0][0]]);
  });
});
