import { withoutMarkup, withPasteAsText } from '../../src/domain/item/htmlText.js';
import { cleanItem, validateItem } from '../../src/domain/item/itemRules.js';
import { cleanUrl, isInsecure, urlError, withHttps } from '../../src/domain/item/links.js';

const description = (text) => cleanItem(withoutMarkup({ description: text })).description;
const title = (text) => cleanItem({ title: text }).title;

test.each([
  ['<p>Two&nbsp;weeks</p><ul><li>Labs</li></ul>', 'Two weeks\n• Labs'],
  ['<ul>\n <li><p>One</p></li>\n <li>Two</li>\n</ul><p>End</p>', '• One\n• Two\n\nEnd'],
  ['<DIV>One</DIV><div>Two<br/>Three</div>', 'One\nTwo\nThree'],
  ['Boston<br>or remote</br>Paris <br> Rome', 'Boston\nor remote\nParis\nRome'],
  ['<b>Note: </b> apply early', 'Note: apply early'],
  ['<p>Close it with &lt;/div&gt; too</p>', 'Close it with </div> too'],
  ['<style>p{}</style><!-- x --><p>R&amp;D</p><script>alert(1)</script>', 'R&D'],
  ['&lt;p&gt;Escaped &amp;amp; sent&lt;/p&gt;', 'Escaped & sent'],
  ['<p>Use the &lt;div&gt; tag</p>', 'Use the <div> tag'],
  ['<a href="https://a.org/?x=1&amp;y=2">Apply</a> now', 'Apply (https://a.org/?x=1&y=2) now'],
  ['<a href="https://a.org">https://a.org</a>', 'https://a.org'],
  ['<a href="javascript:alert(1)">Go</a>', 'Go'],
])('the markup %j becomes text, and stays that text', (html, text) => {
  expect(description(html)).toBe(text);
  expect(description(text)).toBe(text);
});

test.each([
  'a < b and b > c',
  'javascript:alert(1)',
  'List<T>, and the <p> tag',
  'Why a stray </div> breaks a page',
  'Wrap it in <div> and </div>, then add `<br>`.',
  'Use <br> for a new line',
  'Write to <office@example.org>',
  'https://a.org/?a=1&copy=2&reg=3',
  'Two  spaces\n\n\n  and an indent',
])('%j is prose, and is kept as typed', (text) => expect(description(text)).toBe(text));

test('markup that shows markup keeps it', () => {
  expect(description('<p>Write &lt;b&gt;bold&lt;/b&gt;</p>')).toBe('Write <b>bold</b>');
});

test('in a field only a paste is read as markup, and what is typed is stored as typed', () => {
  const lesson = 'Write <b>bold</b><br>&amp; more';
  const typed = [...lesson].reduce((text, key) => withPasteAsText(text, text + key), '');
  expect(cleanItem({ title: typed, description: typed })).toMatchObject({
    title: lesson,
    description: lesson,
  });
  expect(withPasteAsText(`${typed}.`, `${typed} <i>for $1</i>.`)).toBe(`${lesson} for $1.`);
});

test.each(['\u200b\u200b\u200b', '\u200d\u200c\u200f', '\u3164\u3164\u3164'])(
  'a title that shows nothing is empty (%#)',
  (typed) => expect(validateItem(cleanItem({ title: typed })).title).toBe('Enter a title'),
);

test('a title loses control characters, overrides and half an emoji, and keeps its script', () => {
  expect(title('Ma\u0007th \u202eCamp\u202c\u2066\u009b\ud83c')).toBe('Math Camp');
  for (const kept of ['می\u200cخواهم', 'منحة C++\u200e الدراسية', '👩\u200d🔬 Lab']) {
    expect(title(kept)).toBe(kept);
  }
});

test.each([
  'example.org/apply',
  '(https://example.org/apply).',
  '<https://example.org/apply>,',
  '[Apply here](https://example.org/apply)',
  '\u200eHTTPS://example.org/apply\u200f',
  '//example.org/apply',
])('%j is https://example.org/apply', (typed) =>
  expect(cleanUrl(typed)).toBe('https://example.org/apply'),
);

test('brackets that belong to an address stay', () => {
  const url = 'https://example.org/wiki/Prize_(2027)';
  expect([cleanUrl(url), cleanUrl(`(${url}).`)]).toEqual([url, url]);
});

test.each(['office@example.org', 'rules.pdf', '04.08.2027', 'N.A.', 'see example.org'])(
  '%j is not made into a link',
  (typed) => expect(urlError(cleanUrl(typed))).toBe('The link must start with https://'),
);

test('an http link is refused, and can be mended', () => {
  const url = cleanUrl('Http://example.org');
  expect([urlError(url), isInsecure(url)]).toEqual(['The link must start with https://', true]);
  expect(urlError(withHttps(url))).toBeUndefined();
});

test('a link has at most 2,048 characters', () => {
  const ofLength = (length, filler = 'a') => cleanUrl('https://a.org/'.padEnd(length, filler));
  expect(urlError(ofLength(2048))).toBeUndefined();
  expect(urlError(ofLength(2049))).toBe('Use at most 2,048 characters (1 too many)');
  expect(urlError(ofLength(2_200_000, ')'))).toMatch('at most 2,048');
});
