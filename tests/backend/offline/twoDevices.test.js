import { createMember, insertItems } from '../../support/backend.js';
import { addFavorites, archive } from '../../support/records.js';
import { times } from '../helpers.js';
import { favoriteOn } from './fields.js';
import { Phone } from './Phone.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

let member, camp, fund, phone, tablet;

/** The phone's changes reach the server first. Gives the favorite, which both must show alike. */
async function meet() {
  await phone.reconnect();
  await tablet.reconnect();
  for (const device of [phone, tablet]) {
    await device.sync();
    device.online = false;
  }
  expect(phone.data.favorite(camp.id)).toEqual(tablet.data.favorite(camp.id));
  return phone.data.favorite(camp.id);
}

beforeEach(async () => {
  member = await createMember();
  [camp, fund] = await insertItems([{}, {}]);
  await addFavorites(member, [camp]);
  [phone, tablet] = [await Phone.of(member), await Phone.of(member)];
  phone.online = tablet.online = false;
});

test('11. different fields of the profile are all kept', async () => {
  await phone.submit({ kind: 'setting', id: 'place', value: 'Almaty' });
  await phone.submit({ kind: 'category', id: 'grant', value: false });
  await phone.submit({ kind: 'alarmDay', id: '14', value: true });
  await tablet.submit({ kind: 'setting', id: 'displayName', value: 'Ada' });
  await tablet.submit({ kind: 'setting', id: 'alarmHour', value: 18 });
  await tablet.submit({ kind: 'setting', id: 'deadlineReminders', value: false });
  await tablet.submit({ kind: 'category', id: 'event', value: false });
  await tablet.submit({ kind: 'alarmDay', id: '0', value: false });
  await meet();
  expect(phone.data.profile()).toEqual(tablet.data.profile());
  expect(phone.data.profile()).toMatchObject({
    displayName: 'Ada',
    place: 'Almaty',
    categories: ['course', 'internship', 'olympiad', 'scholarship'],
    deadlineReminders: false,
    alarmDays: [14, 7, 1],
    alarmHour: 18,
  });
});

test('11. a favorite merges by field and by step', async () => {
  for (const step of ['cv', 'fee']) await phone.edit(camp, 'step', step, { step });
  await meet();
  await phone.edit(camp, 'stage', 'applying');
  await phone.edit(camp, 'stepDone', true, { step: 'cv' });
  await phone.edit(camp, 'step', null, { step: 'fee' });
  await phone.edit(camp, 'step', 'Essay', { step: 'essay' });
  await tablet.edit(camp, 'note', 'Ask Dana');
  await tablet.edit(camp, 'step', 'Update the CV', { step: 'cv' });
  await tablet.edit(camp, 'stepDone', true, { step: 'fee' });
  await tablet.edit(camp, 'step', 'Letter', { step: 'letter' });
  expect(await meet()).toMatchObject({
    stage: 'applying',
    note: 'Ask Dana',
    steps: [
      { text: 'Update the CV', done: true },
      { text: 'Essay', done: false },
      { text: 'Letter', done: false },
    ],
  });
});

test('saving and unsaving offline leaves an item that another device saved', async () => {
  await phone.tap(fund);
  await tablet.tap(fund);
  await tablet.tap(fund);
  await meet();
  expect([phone.heart(fund), tablet.heart(fund)]).toEqual([true, true]);
});

test('saving again counts once the device has learned that the other removed it too', async () => {
  await phone.tap(camp);
  await phone.reconnect();
  await tablet.tap(camp, { holdMs: 5000 });
  tablet.online = true;
  await tablet.sync();
  await tablet.tap(camp);
  expect(await meet()).toBeDefined();
});

test.each([
  ['both write', '', 'Ask Dana', 'Pay the fee', 'Pay the fee\n\nAsk Dana'],
  ['both add a line', 'Essay', 'Essay\nCV', 'Essay\nFee', 'Essay\nFee\n\nCV'],
  ['both change a line', 'Essay', 'Essay: done', 'Essay, 500', 'Essay, 500\n\nEssay: done'],
  ['one text is inside a word of the other', '', 'banana', 'a', 'a\n\nbanana'],
  ['both write the same', '', 'Same', 'Same', 'Same'],
  ['the first clears it', 'Old', '', 'Old and new', 'Old and new'],
  ['the second clears it', 'Old', 'Old\n\nOne\n\nTwo', '', 'One\n\nTwo'],
])('neither text is lost when %s', async (_, base, first, second, merged) => {
  await phone.edit(camp, 'note', base);
  await meet();
  await phone.edit(camp, 'note', first);
  await tablet.edit(camp, 'note', second);
  expect(await meet()).toMatchObject({ note: merged, otherNote: '' });
});

test('two notes too long to join are kept side by side, until one is dismissed', async () => {
  const [first, second] = ['a'.repeat(2000), 'b'.repeat(2000)];
  await phone.edit(camp, 'note', first);
  await tablet.edit(camp, 'note', second);
  expect(await meet()).toMatchObject({ note: second, otherNote: first });

  await tablet.edit(camp, 'otherNote', '', { base: 'an older text' });
  expect((await meet()).otherNote).toBe(first);
  await tablet.edit(camp, 'otherNote', '', { base: first });
  expect(await meet()).toMatchObject({ note: second, otherNote: '' });
});

test('typing on while a merge is under way keeps the other text, once', async () => {
  await phone.edit(camp, 'note', 'Ask Dana');
  await tablet.edit(camp, 'note', 'Pay');
  await phone.reconnect();
  tablet.online = true;
  await tablet.wake();
  await tablet.requests[0].answer(); // Its version was old.
  await tablet.requests[0].arrive();
  await tablet.edit(camp, 'note', 'Pay the fee');
  expect((await meet()).note).toBe('Pay the fee\n\nAsk Dana');
});

test('typing on while the merged note is being stored keeps the other text', async () => {
  await phone.edit(camp, 'note', 'Ask Dana');
  await tablet.edit(camp, 'note', 'Pay');
  await phone.reconnect();
  tablet.online = true;
  await tablet.wake();
  await tablet.requests[0].answer();
  tablet.slowDisk = true;
  await tablet.requests[0].answer();
  await tablet.edit(camp, 'note', `${tablet.data.favorite(camp.id).note} the fee`);
  expect((await meet()).note).toBe('Pay the fee\n\nAsk Dana');
});

describe('a favorite that one device removed', () => {
  test.each([
    ['note', 'Ask Dana'],
    ['stage', 'applied'],
  ])('comes back with a late %s', async (kind, value) => {
    await phone.tap(camp);
    await tablet.edit(camp, kind, value);
    expect(await meet()).toMatchObject({ [kind]: value });
  });

  test('gives a late note back to its writer, if the item is no longer published', async () => {
    await phone.tap(camp);
    await tablet.edit(camp, 'note', 'Ask Dana');
    await archive(camp);
    expect(await meet()).toBeUndefined();
    expect(tablet.refusals).toMatchObject([
      { value: 'Ask Dana', title: camp.title, reason: 'unavailable' },
    ]);
  });

  test.each([
    ['a note', '', ['note', 'Ask Dana'], { note: 'Ask Dana' }],
    ['more of its note', 'Essay', ['note', 'Essay\nAsk Dana'], { note: 'Essay\nAsk Dana' }],
    ['a stage', '', ['stage', 'applied'], { stage: 'applied' }],
    ['a checklist', '', ['step', 'CV', { step: 'cv' }], { steps: [{ text: 'CV' }] }],
  ])('stays if it has %s that this device never saw', async (_, known, change, work) => {
    await phone.edit(camp, 'note', known);
    await meet();
    await phone.edit(camp, ...change);
    await tablet.tap(camp);
    expect(await meet()).toMatchObject(work);
    expect(tablet.refusals).toMatchObject([{ reason: 'unseenWork' }]);

    await tablet.tap(camp);
    await meet();
    expect(await favoriteOn(member, camp)).toBeUndefined();
  });

  test.each([
    ['note', 'Ask Dana'],
    ['stage', 'applied'],
  ])('goes with its own %s, whose reply was lost', async (kind, value) => {
    phone.online = true;
    await phone.edit(camp, kind, value);
    await phone.requests[0].loseReply();
    await phone.tap(camp);
    expect([await meet(), phone.refusals]).toEqual([undefined, []]);
  });
});

test('a step that would be the 21st is given back to its writer', async () => {
  for (const step of times(20, String)) await phone.edit(camp, 'step', step, { step });
  await tablet.edit(camp, 'step', 'One more', { step: 'more' });
  expect((await meet()).steps).toHaveLength(20);
  expect(tablet.refusals).toMatchObject([{ value: 'One more', reason: 'checklistFull' }]);
});
