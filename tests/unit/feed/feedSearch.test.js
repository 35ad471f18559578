import * as fc from 'fast-check';
import { searchError, selectFeed } from '../../../src/domain/feed/feed.js';
import { markMatches } from '../../../src/domain/feed/marks.js';
import { titleMatcher } from '../../../src/domain/feed/search.js';
import { anItem, TODAY } from '../../support/items.js';
import { RELATED_CASES } from '../../support/relatedCases.js';

const bracketed = (text, search) =>
  markMatches(text, search)
    .map((part) => (part.marked ? `[${part.text}]` : part.text))
    .join('');

test.each(RELATED_CASES)(
  '%j, with %j by %j: related is %s',
  (search, title, organizer, isRelated) => {
    const item = anItem({ title, organizer });
    expect(titleMatcher(search)(item)).toBe(false);
    expect(selectFeed([item], { today: TODAY, search })).toEqual(isRelated ? [item] : []);
  },
);

test.each([
  ['mmer sch', 'Su[mmer Sch]ool'],
  ['intern software', '[Software] Engineering [Intern]ship'],
  ['kestrel intern', '[Kestrel] Maps'],
  ['frontend', '[Front-End] Bootcamp'],
  ['back end', '[Backend] Bootcamp'],
  ['cs101', '[CS 101]: First Programs'],
  ['lab art', 'Smart [Art] [Lab]'],
  ['strasse cafe', '[Cafe\u0301] an der [Straße] 5'],
  ["xi'an", '🎓 [Xi’an] School'],
  ['夏令营 大学', '清华[大学]学生[夏令营]'],
  ['장학', '국가 [장학]금'],
  ['منحة', '[مُنْحَة] دراسية'],
  ['camp c++', '[C++] [Camp]'],
  ['--', 'Math Camp'],
  ['', 'Math Camp'],
])('%j marks %j', (search, marked) => {
  expect(bracketed(marked.replace(/[[\]]/g, ''), search)).toBe(marked);
});

test('marking keeps every character of the text, whatever is typed', () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(anyText, anyText, (text, search) => {
      const parts = markMatches(text + search, search);
      expect(parts.map((part) => part.text).join('')).toBe(text + search);
    }),
    { numRuns: 500 },
  );
});

test('a search longer than any title says so', () => {
  expect(searchError('🎓'.repeat(140))).toBeUndefined();
  expect(searchError('a'.repeat(141))).toBe('Use at most 140 characters (1 too many)');
});
