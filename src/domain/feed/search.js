// The twin of private.fold_text in the migrations. Change both, or offline search will disagree.
const APOSTROPHES = /[`\u00b4\u02b9\u02bb\u02bc\u2018-\u201b\u2032]/g;
const QUOTES = /[\u00ab\u00bb\u201c-\u201f\u2033]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670]/g;
const INVISIBLE = /[\ufe00-\ufe0f\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SPACES = /[\t-\r \u0085\u1680\u2028\u2029]+/g;
// Most text is this, and needs only two of the steps below.
const PLAIN_ASCII = /^[ -_a-~]*$/;

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ı: 'i',
  ς: 'σ',
  // Persian and Arabic keyboards encode yeh and kaf differently.
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
};
const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const foldUnicode = (text) =>
  text
    .replace(APOSTROPHES, "'")
    .replace(QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DASHES, '-')
    .replace(ACCENTS, '')
    .replace(INVISIBLE, '')
    .replace(UNSPLIT_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .replace(SPACES, ' ')
    .trim()
    .normalize('NFC');

/** Text as search compares it: without case, accents, punctuation style or stray spaces. */
export const foldText = (text) =>
  PLAIN_ASCII.test(text) ? text.toLowerCase().replace(SPACES, ' ').trim() : foldUnicode(text);

// Every search reads every cached item, and an item never changes in place.
const foldedItems = new WeakMap();

export function foldItem(item) {
  if (!foldedItems.has(item))
    foldedItems.set(item, {
      title: foldText(item.title),
      organizer: foldText(item.organizer ?? ''),
    });
  return foldedItems.get(item);
}

/** Gives a test of whether an item's title holds `search`. An empty search matches every item. */
export function titleMatcher(search) {
  const folded = search && foldText(search);
  return (item) => !folded || foldItem(item).title.includes(folded);
}

export function organizerMatcher(organizer) {
  const folded = foldText(organizer);
  return (item) => foldItem(item).organizer === folded;
}
