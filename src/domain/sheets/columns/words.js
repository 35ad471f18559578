import { foldText } from '../../feed/search.js';

/** "applyURL", "Apply_url" and "APPLY URL:" are all "apply url". */
export const wordsOf = (text) =>
  foldText(text.replace(/([a-z])([A-Z\d])/g, '$1 $2'))
    .replace(/[\s!-/:-@[-`{-~]+/g, ' ')
    .trim();

/** A test for any of these comma-separated words in `wordsOf` text. A star stands for any letters. */
export function anyOf(list) {
  const choices = foldText(list).replaceAll('*', '\\S*').replaceAll(', ', '|');
  return new RegExp(`(^| )(${choices})( |$)`);
}
