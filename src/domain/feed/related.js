// The twin of private.word_pattern in the migrations. Change both, or offline search will disagree.
import { foldItem, foldText } from './search.js';

const SIGNS = ' -/:-@\\[-`{-~\u00a1-\u00bf\u060c\u061b\u061f\u0964\u2000-\u2bff\u{1f000}-\u{1faff}';
// Thai, Lao, Tibetan, Burmese, Khmer, Chinese and Japanese put no spaces between words.
const UNSPACED = '\u0e00-\u109f\u1780-\u17ff\u2e80-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}';
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');

const escape = (character) => character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&');

/** Finds a word where one begins, across spaces and hyphens. Its one group is the match. */
function wordPattern(word) {
  const start = STARTS_UNSPACED.test(word) ? '' : `(?:^|[${SIGNS}${UNSPACED}])`;
  return new RegExp(`${start}(${[...word].map(escape).join('[ -]*')})`, 'gu');
}

/** Patterns over folded text: one for each typed word, and one for the words run together. */
export function searchPatterns(search) {
  if (!search) return null;
  const words = foldText(search).replaceAll('-', '').split(' ').filter(Boolean);
  if (words.length === 0) return null;
  return { words: words.map(wordPattern), together: wordPattern(words.join('')) };
}

/** Gives a test of whether an item's title and organizer have the typed words. */
export function relatedMatcher(search) {
  const patterns = searchPatterns(search);
  return (item) => {
    if (!patterns) return false;
    const { title, organizer } = foldItem(item);
    // Folding leaves no backtick, so no match runs from the title on into the organizer.
    const text = `${title}\`${organizer}`;
    const isFound = (pattern) => text.search(pattern) >= 0;
    return patterns.words.every(isFound) || isFound(patterns.together);
  };
}
