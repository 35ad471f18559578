import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readListings } from '../../dev/listingsFile.js';
import { loadItems } from '../../dev/loadItems.js';
import { sampleItems } from '../../dev/sampleItems.js';
import { remember } from '../../scripts/lib/instances/instanceMemory.js';
import { clearItems, instance, operator, sql } from '../support/backend.js';
import { countRows, dataOf, inDays, readItem, today, updateItem } from './helpers.js';

test('a later load doubles nothing, moves the dates along, and keeps edits and deletions', async () => {
  await clearItems();
  await remember(instance, 'loaded-items', {});
  const later = sampleItems(inDays(7));
  const [edited, deleted] = later;
  expect(await loadItems(instance, sampleItems(today))).toBe(later.length);
  await dataOf(updateItem(operator, edited, { title: 'Edited' }));
  await sql('delete from opportunities where id = $1', [deleted.id]);

  expect(await loadItems(instance, later)).toBe(0);

  expect(await countRows('opportunities')).toBe(later.length - 1);
  expect(await readItem(operator, edited)).toMatchObject({
    title: 'Edited',
    deadline: edited.deadline,
  });
});

describe('a listings file', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'listings-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  function read(contents, shiftDays, name = 'listings.json') {
    const file = path.join(folder, name);
    writeFileSync(file, Array.isArray(contents) ? JSON.stringify(contents) : contents);
    return readListings(file, shiftDays);
  }

  const row = {
    title: 'Math Camp',
    category: 'course',
    description: 'A week of problems.',
    deadline: '2026-01-17',
    links: [{ label: 'Apply', url: 'https://example.org' }],
  };

  test('is sorted into published items, drafts and rows skipped by reason', async () => {
    const { items, skipped, notes } = await read([
      { ...row, source: 'a list' },
      { ...row, description: null },
      { ...row, links: [] },
      row,
      { ...row, deadline: '01/02/2026' },
      { ...row, title: 2026 },
      { ...row, links: ['https://example.org'] },
      null,
    ]);
    expect(items.map(({ status }) => status)).toEqual(['published', 'draft', 'draft']);
    expect(notes).toEqual(['Ignored fields: source']);
    expect(skipped).toEqual({
      'Repeats an earlier row': [4],
      'deadline: Enter a real date (YYYY-MM-DD)': [5],
      'title: Must be text': [6],
      'links: Must be a list of { label, url }': [7],
      'Not an object': [8],
    });
  });

  test('has its undated rows published as rolling, if they lack nothing else', async () => {
    const undated = { ...row, deadline: null };
    expect((await read([undated, { ...undated, links: [] }])).items).toMatchObject([
      { status: 'published', rolling: true },
      { status: 'draft', rolling: false },
    ]);
  });

  test('can be a sheet', async () => {
    const text =
      'Name;Due;About;Link\nPolar Scholarship;17 January 2026;Full fees;http://example.org';
    expect((await read(text, 365, 'list.csv')).items).toMatchObject([
      { status: 'published', category: 'scholarship', deadline: '2027-01-17' },
    ]);
  });

  test('keeps its ids when its dates are moved or it gains a byte order mark', async () => {
    const [plain] = (await read([row])).items;
    expect((await read(`\ufeff${JSON.stringify([row])}`, 365)).items).toEqual([
      { ...plain, deadline: '2027-01-17' },
    ]);
  });

  test.each([
    ['title,category', /as JSON in UTF-8/],
    [Buffer.from('["café"]', 'latin1'), /as JSON in UTF-8/],
    ['{}', /must hold a JSON list/],
  ])('that holds %s is refused by name', async (contents, message) => {
    await expect(read(contents)).rejects.toThrow(message);
  });
});
