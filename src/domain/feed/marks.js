import { searchPatterns } from './related.js';
import { foldText } from './search.js';

const LETTER_WITH_ACCENTS = /\P{M}\p{M}*|\p{M}+/gu;

/** The `[from, to)` stretches of folded text that the search finds. */
function findStretches(folded, search) {
  const term = foldText(search);
  const at = term ? folded.indexOf(term) : -1;
  if (at >= 0) return [[at, at + term.length]];
  const patterns = searchPatterns(search);
  if (!patterns) return [];
  return [patterns.together, ...patterns.words]
    .flatMap((pattern) => [...folded.matchAll(pattern)])
    .map(({ 0: whole, 1: word, index }) => {
      const to = index + whole.length;
      return [to - word.length, to];
    });
}

/** Splits text into `[{ text, marked }]`, where what the search finds is marked. */
export function markMatches(text, search) {
  if (!text || !search) return [{ text, marked: false }];
  // Folding changes lengths, so each letter is folded alone to know where it lands.
  const letters = text.match(LETTER_WITH_ACCENTS);
  const foldedLetters = letters.map((letter) => (letter.trim() ? foldText(letter) : ' '));
  const stretches = findStretches(foldedLetters.join(''), search);

  const parts = [];
  let end = 0;
  letters.forEach((letter, index) => {
    const start = end;
    end += foldedLetters[index].length;
    const marked = stretches.some(([from, to]) => start < to && end > from);
    if (parts.at(-1)?.marked === marked) parts.at(-1).text += letter;
    else parts.push({ text: letter, marked });
  });
  return parts;
}
