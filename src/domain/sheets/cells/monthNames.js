import { monthOf } from '../../dates.js';
import { foldText } from '../../feed/search.js';

// The languages whose headings are known.
const LANGUAGES = ['es', 'pt', 'fr', 'it', 'de', 'ru'];
const WORD = /[a-zа-я]{3,}/g;

let englishNames;

function learnNames() {
  const days = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2000, month, 15)));
  return new Map(
    LANGUAGES.flatMap((language) => {
      // Beside a day, a month takes the form that it has in dates.
      const { format } = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long' });
      return days.map((day) => [
        foldText(format(day)).match(WORD)?.[0],
        monthOf(day.toISOString()),
      ]);
    }),
  );
}

/** Folded text such as "15 de marzo de 2027" or "15. marz 2027", as "15 Mar 2027". */
export function withEnglishMonths(text) {
  englishNames ??= learnNames();
  return text
    .replace(WORD, (word) => englishNames.get(word) ?? word)
    .replace(/ del? /g, ' ')
    .replace(/(\d)(\.|er) (?=[a-z])/gi, '$1 ');
}
