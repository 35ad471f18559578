import { storableText } from '../../src/domain/favorites/favorites.js';
import { describeRefusals, refusedText } from '../../src/domain/favorites/refusals.js';
import { worthOf } from '../../src/domain/storage/cacheBudget.js';

test.each([
  ['  Two  spaces\n\n🎓 学 ', '  Two  spaces\n\n🎓 学 '],
  ['From a PDF\u0000', 'From a PDF'],
  [`Cut short ${'🎓'.slice(0, 1)}`, 'Cut short '],
])('the note %j is stored as %j', (typed, stored) => {
  expect(storableText(typed)).toBe(stored);
});

test('refusals are told once for each reason, and typed text is given back', () => {
  const camp = { id: 'a', title: 'Math Camp', reason: 'unavailable' };
  const refusals = [
    { ...camp, kind: 'stage', value: 'applied' },
    { ...camp, kind: 'note', value: 'Ask Dana' },
    { ...camp, kind: 'step', value: 'Essay' },
    { ...camp, kind: 'step', value: null },
    { kind: 'saved', id: 'b', title: 'Travel Fund', value: false, reason: 'unseenWork' },
    { kind: 'setting', id: 'alarmHour', value: 24, reason: 'invalid' },
  ];
  expect(describeRefusals(refusals).split('. ')).toEqual([
    '“Math Camp” is no longer available, so it wasn’t saved',
    '“Travel Fund” stays in Favorites, as you worked on it on another device',
    '1 change couldn’t be saved',
  ]);
  expect(refusedText(refusals)).toBe('Ask Dana\n\nEssay');
});

test.each([
  'device/member',
  'device/pushReceipt',
  'account/m/queue/a',
  'account/m/refusals',
  'account/m/forms/new',
  'account/m/cache/unsentReads',
])('%s gives way to nothing, not even the session', (key) => {
  expect(worthOf(key)).toBe(worthOf('session'));
});
