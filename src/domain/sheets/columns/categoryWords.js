import { CATEGORIES } from '../../categories.js';
import { cleanLine } from '../../text.js';
import { anyOf, wordsOf } from './words.js';

const LONGEST_WORD = 100;

const KINDS = {
  course: anyOf(`course*, class, classes, bootcamp*, camp, camps, training*, mooc*, summer school*,
    winter school*, curso*, cours, kurs*, курс*`),
  event:
    anyOf(`event*, conference*, workshop*, webinar*, seminar*, meetup*, summit*, symposi*, fair,
    fairs, hackathon*, congres*, veranstaltung*, мероприяти*`),
  internship: anyOf(`intern, interns, internship*, apprenticeship*, traineeship*, placement*, co op,
    práctica*, pasantía*, estágio*, praktik*, стажировк*`),
  grant: anyOf('grant*, microgrant*, funding, subven*, грант*'),
  olympiad: anyOf('olympiad*, olimp*, competition*, contest*, concurso*, wettbewerb*, олимпиад*'),
  scholarship:
    anyOf(`scholarship*, fellowship*, studentship*, bursar*, beca, becas, bolsa*, bourse*,
    stipendi*, стипенди*`),
};

/** What the spellings of one category word have in common. */
export const categoryKey = (cell) => wordsOf(cell.slice(0, LONGEST_WORD));

/** The category that a key stands for, or null when it could be none or several. */
export function guessCategory(key) {
  const fitting = CATEGORIES.filter((category) => KINDS[category].test(key));
  return fitting.length === 1 ? fitting[0] : null;
}

/** A column's own words, commonest first: `{ key, word, count, category }`. */
export function listCategoryWords(cells, chosen) {
  const counts = new Map();
  for (const cell of cells) counts.set(cell, (counts.get(cell) ?? 0) + 1);
  const words = new Map();
  for (const [cell, count] of counts) {
    const key = categoryKey(cell);
    if (!key) continue;
    const known = words.get(key) ?? {
      key,
      word: cleanLine(cell.slice(0, LONGEST_WORD)),
      count: 0,
      category: Object.hasOwn(chosen, key) ? chosen[key] : guessCategory(key),
    };
    words.set(key, { ...known, count: known.count + count });
  }
  return [...words.values()].sort((a, b) => b.count - a.count);
}
