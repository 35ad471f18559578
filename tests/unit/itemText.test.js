import { splitAtAddresses } from '../../src/domain/item/addresses.js';
import { shareText } from '../../src/domain/item/shareText.js';
import { anItem } from '../support/items.js';

test.each([
  ['Form: https://example.org/form.', ['https://example.org/form']],
  ['(see https://example.org/wiki/Prize_(2027))', ['https://example.org/wiki/Prize_(2027)']],
  [
    '“https://example.org/a” and «https://example.org/b»',
    ['https://example.org/a', 'https://example.org/b'],
  ],
  ['见https://example.org/a。谢谢', ['https://example.org/a']],
  [
    'www.example.org, or example.org/apply',
    ['https://www.example.org', 'https://example.org/apply'],
  ],
  ['Write to office@example.org.', ['mailto:office@example.org']],
  ['javascript:alert(1) or a < b', []],
  ['ftp://example.org/a file:///notes.txt', []],
  ['For B.Tech and M.Sc/PhD students who know ASP.NET or Node.js', []],
  ['', []],
])('the addresses in %j', (text, urls) => {
  const runs = splitAtAddresses(text);
  expect(runs.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(runs.map((run) => run.text).join('')).toBe(text);
});

test('shared text links to the item’s own page where the web build is hosted', () => {
  expect(shareText(anItem({ deadline: '2027-02-01' }))).toBe(
    'Math Camp\nDeadline: 1 Feb 2027\nhttps://example.org/apply',
  );
  expect(shareText(anItem({ rolling: true }), 'https://foothold.example')).toBe(
    'Math Camp\nRolling deadline\nhttps://foothold.example/opportunity/a',
  );
});
