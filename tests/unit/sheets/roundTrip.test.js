import * as fc from 'fast-check';
import Papa from 'papaparse';
import { CATEGORIES } from '../../../src/domain/categories.js';
import { cleanItem, validateItem } from '../../../src/domain/item/itemRules.js';
import { itemsToCsv } from '../../../src/domain/sheets/exportedSheet.js';
import { toCsv } from '../../../src/domain/sheets/writeCsv.js';
import { preview } from '../../support/editor/sheets.js';

const PIECES = [
  '=1+1',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  ' ',
  '-',
  '@',
  '|',
  'TBA',
  '<b>x</b>',
  '&amp;',
  'Camp',
  'Олимп',
  '🎓',
  '2027-03-02',
  'https://example.org',
];
const words = fc.array(fc.constantFrom(...PIECES), { maxLength: 6 }).map((parts) => parts.join(''));
const link = fc.record({
  label: words,
  url: fc.constantFrom(
    'https://example.org/a,b',
    'https://example.org/?next=a,https://example.com',
    'https://example.org/Prize_(2027)',
  ),
});
const content = fc
  .record({
    title: words,
    category: fc.constantFrom(...CATEGORIES),
    organizer: words,
    description: words,
    deadline: fc.constantFrom(null, '2027-03-02'),
    startDate: fc.constantFrom(null, '2026-04-05'),
    endDate: fc.constantFrom(null, '2027-05-04'),
    rolling: fc.boolean(),
    links: fc.array(link, { maxLength: 5 }),
  })
  .map(cleanItem)
  .filter((item) => Object.keys(validateItem(item)).length === 0);

test('any list imports back as it was exported', () =>
  fc.assert(
    fc.asyncProperty(fc.array(content, { minLength: 1, maxLength: 4 }), async (contents) => {
      const items = contents.map((item) => ({ ...item, id: crypto.randomUUID(), status: 'draft' }));
      expect((await preview(Buffer.from(itemsToCsv(items)))).items).toEqual(contents);
    }),
    { numRuns: 300 },
  ));

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t=1', '=1\n+1'])(
  '%j is written so that a spreadsheet shows it as text',
  (cell) => {
    expect(Papa.parse(toCsv(['Title', 'Note'], [[cell, null]])).data[1]).toEqual([`'${cell}`, '']);
  },
);
