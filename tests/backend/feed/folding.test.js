import * as fc from 'fast-check';
import { foldText } from '../../../src/domain/feed/search.js';
import { sql } from '../../support/backend.js';

const foldInDatabase = async (texts) =>
  (await sql('select private.fold_text(unnest($1::text[])) as text', [texts])).map(
    ({ text }) => text,
  );

test.each([
  ['Olympiáda', 'olympiada'],
  ['Olympia\u0301da', 'olympiada'],
  ['ŁÓDŹ Tromsø Đà Nẵng', 'lodz tromso da nang'],
  ['Straße STRAẞE Ærø Œuvre', 'strasse strasse aero oeuvre'],
  ['İSTANBUL Diyarbakır', 'istanbul diyarbakir'],
  ['ΟΔΟΣ οδός', 'οδοσ οδοσ'],
  ['ОЛИМПИАДА Ёлка ҚАЗАҚ', 'олимпиада елка қазақ'],
  ['Xi’an Xi`an Xi´an Hawaiʻi', "xi'an xi'an xi'an hawai'i"],
  ['«Импульс» „Jugend“', '"импульс" "jugend"'],
  ['2026–27 e\u2011learning', '2026-27 e-learning'],
  ['\ufeff a\u00a0\u3000\tb\u200bc\u00ad \u200b \n', 'a bc'],
  ['ＡＩ（夏令营） ﬁeld', 'ai(夏令营) field'],
  ['مُنْحَة', 'منحة'],
  ['한국 がっこう हिन्दी', '한국 がっこう हिन्दी'],
  ['C++ 100% a_b \\ * 🎓', 'c++ 100% a_b \\ * 🎓'],
  ['', ''],
])('%j folds to %j in the app and in the database', async (text, folded) => {
  expect(foldText(text)).toBe(folded);
  expect(await foldInDatabase([text])).toEqual([folded]);
});

// Long-settled blocks: the two sides know different versions of Unicode.
const BLOCKS = [
  [0x01, 0x7f],
  [0x80, 0x36f],
  [0x370, 0x6ff],
  [0x900, 0xe7f],
  [0x1e00, 0x22ff],
  [0x3000, 0x33ff],
  [0xac00, 0xd7a3],
  [0xfb00, 0xffef],
  [0x1d400, 0x1d7ff],
];

test('the app and the database agree on generated text', async () => {
  const unit = fc
    .oneof(...BLOCKS.map(([min, max]) => fc.integer({ min, max })), fc.constant(0x20))
    .map((codePoint) => String.fromCodePoint(codePoint));
  const batches = fc.array(fc.string({ unit, maxLength: 12 }), { maxLength: 500, size: 'max' });
  await fc.assert(
    fc.asyncProperty(batches, async (texts) => {
      expect(await foldInDatabase(texts)).toEqual(texts.map(foldText));
    }),
    { numRuns: 40 },
  );
});
