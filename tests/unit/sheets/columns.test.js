import { assignField } from '../../../src/domain/sheets/columns/fields.js';
import { preview } from '../../support/editor/sheets.js';

const sheet = (...rows) => rows.map((cells) => cells.join('\t')).join('\n');
const oneRow = async (cells, choices) =>
  (await preview(sheet(Object.keys(cells), Object.values(cells)), choices)).rows[0];
const urlsOf = ({ item }) => item.links.map(({ url }) => url);

test('headings are read by their meaning, and bookkeeping and contacts stay out', async () => {
  const columns = {
    'Company name': ['Kestrel Maps', 'organizer'],
    'Contact name': ['Ada', null],
    Role: ['Design Intern', 'title'],
    programType: ['Internships', 'category'],
    'Application start date': ['2027-01-10', null],
    'Application end date': ['2027-02-10', 'deadline'],
    start_date: ['2027-06-01', 'startDate'],
    'Date added': ['2027-01-02', null],
    Logo: ['https://example.org/logo.png', null],
    'More info': ['https://example.org/job', 'link'],
    'Job description': ['Draw maps.', 'description'],
    Stipend: ['$2,000', 'detail'],
    Notes: ['Ask Ada first', null],
  };
  const entries = Object.entries(columns);
  const { fields, items } = await preview(
    sheet(
      Object.keys(columns),
      entries.map(([, [cell]]) => cell),
    ),
  );
  expect(fields).toEqual(Object.fromEntries(entries.map(([name, [, field]]) => [name, field])));
  expect(items[0].description).toBe('Draw maps.\n\nStipend: $2,000');
});

test('between two likely headings, the titles are the column that reads like titles', async () => {
  const { fields } = await preview(
    sheet(
      ['Título', 'Programa'],
      ...['Suelos y aguas', 'Piscicultura', 'Sanidad animal'].map((name) => ['Certificado', name]),
    ),
  );
  expect(fields).toEqual({ Título: null, Programa: 'title' });
});

test.each([
  ['no header', []],
  ['headings in a language that is not known', [['名称', '类别', '截止', '网址', '简介']]],
])('with %s, the contents decide', async (_, header) => {
  const row = [
    'Summer Math Camp',
    'Course',
    '2027-03-02',
    'https://example.org',
    'A week of problems, lectures and long walks.',
  ];
  expect((await preview(sheet(...header, row))).rows).toMatchObject([
    {
      item: { title: row[0], category: 'course', deadline: row[2], description: row[4] },
      problems: [],
    },
  ]);
});

test('a bare list of names keeps its first row', async () => {
  const { items } = await preview('Chevening Scholarship\nRhodes Award');
  expect(items.map(({ title }) => title)).toEqual(['Chevening Scholarship', 'Rhodes Award']);
});

test('a field moves from its old column, unless several columns can share it', () => {
  expect(assignField(['title', 'link', null], 2, 'title')).toEqual([null, 'link', 'title']);
  expect(assignField(['title', 'link', null], 2, 'link')).toEqual(['title', 'link', 'link']);
});

describe('categories', () => {
  const words = [
    'Fellowships',
    'accelerator',
    'ACCELERATOR ',
    'Grant or internship',
    'constructor',
    '',
  ];
  const text = sheet(['Title', 'Category'], ...words.map((word, index) => [`Item ${index}`, word]));
  const categoriesOf = ({ items }) => items.map((item) => item?.category);

  test('each of the sheet’s words is mapped once, however it is spelled', async () => {
    const read = await preview(text, {
      categoryWords: { accelerator: 'course' },
      category: 'event',
    });
    expect(read.categoryWords[0]).toMatchObject({ word: 'accelerator', count: 2 });
    expect(categoriesOf(read)).toEqual([
      'scholarship',
      'course',
      'course',
      'event',
      'event',
      'event',
    ]);
  });

  test('a row with none is named until one is chosen for the rest', async () => {
    const { rows, questions } = await preview(text, { category: null });
    expect(questions.category.count).toBe(5);
    expect(rows[1]).toMatchObject({
      item: null,
      problems: [expect.stringMatching(/^Needs a category.*accelerator/)],
    });
  });
});

describe('links', () => {
  test.each([
    ['example.org/apply', ['https://example.org/apply']],
    ['(https://example.org/apply).', ['https://example.org/apply']],
    ['https://example.org/wiki/Prize_(2027)', ['https://example.org/wiki/Prize_(2027)']],
    ['[Apply here](https://example.org/a)', ['https://example.org/a']],
    ['<a href="https://example.org/a">Apply</a>', ['https://example.org/a']],
    [
      'https://example.org/a;https://example.org/b',
      ['https://example.org/a', 'https://example.org/b'],
    ],
    ['See www.example.org, or write to ada@example.org', ['https://www.example.org']],
    ['javascript:alert(1)', []],
  ])('%s gives %j', async (Link, urls) => {
    expect(urlsOf(await oneRow({ Title: 'Math Camp', Link }))).toEqual(urls);
  });

  test('an http link is named and left out, until one answer turns them all', async () => {
    const cells = { Title: 'Math Camp', Link: 'http://example.org' };
    const refused = await oneRow(cells);
    expect(urlsOf(refused)).toEqual([]);
    expect(refused.problems[0]).toContain('not https');
    expect(urlsOf(await oneRow(cells, { https: true }))).toEqual(['https://example.org']);
  });

  test.each([
    [`https://example.org/${'a'.repeat(3000)}`, /at most 2,048/],
    ['https://example.org/the rules.pdf', /^Check the link/],
    ['Click here', /not a web address/],
    [
      [1, 2, 3, 4, 5, 6].map((page) => `https://example.org/${page}`).join(' '),
      /org\/6.*at most 5/,
    ],
  ])('what cannot be kept is named (%#)', async (Link, problem) => {
    expect((await oneRow({ Title: 'Math Camp', Link })).problems[0]).toMatch(problem);
  });
});

test('markup becomes text', async () => {
  const { item } = await oneRow({
    Title: 'Math Camp',
    Description: '<p>Two&nbsp;weeks</p><ul><li>Labs</li></ul>',
  });
  expect(item.description).toMatch(/^Two weeks\n.*Labs$/);
});

test.each([
  [{ Title: '', Organizer: 'Circle' }, 'Has no title'],
  [
    { Title: 'a'.repeat(150), Organizer: 'Circle' },
    'Title: Use at most 140 characters (10 too many)',
  ],
])('a row that breaks an item’s rules is named with the rule (%#)', async (cells, problem) => {
  expect(await oneRow(cells)).toMatchObject({ number: 2, item: null, problems: [problem] });
});

test('a repeat needs the same title, organizer and first link; a shared link only warns', async () => {
  const { rows } = await preview(
    sheet(
      ['Title', 'Organizer', 'Link', 'Deadline', 'Description'],
      ...[
        ['Café Intern', 'Kestrel', 'https://example.org/a'],
        ['CAFE  intern', 'kestrel', 'https://example.org/a/?utm_source=x'],
        ['Café Intern', 'Halden', 'https://example.org/b'],
        ['Map Intern', 'Kestrel', 'https://example.org/a'],
      ].map((cells) => [...cells, 'Rolling', 'Paid.']),
    ),
  );
  expect(rows.map(({ action, problems }) => [action, ...problems])).toEqual([
    ['add'],
    ['skip', expect.stringMatching(/^Repeats row 2/)],
    ['add'],
    ['add', 'Likely a duplicate: it has the same link as row 2'],
  ]);
});

test('a row with nothing but a title is marked for a look', async () => {
  const { problems } = await oneRow({ Title: 'MARCH', Organizer: '', Deadline: '', Link: '' });
  expect(problems[0]).toContain('may be a heading');
});
