import { createMember, insertItems } from '../../support/backend.js';
import { addFavorites, addNotices } from '../../support/records.js';
import { idsOf, times } from '../helpers.js';
import { savedIds, serverState } from './fields.js';
import { pass, Phone } from './Phone.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const PROFILE = {
  displayName: 'reader',
  place: null,
  isEditor: false,
  pushEnabled: true,
  categories: ['grant'],
  deadlineReminders: true,
};

let member, kept, removed, added;

beforeEach(async () => {
  member = await createMember();
  const items = await insertItems(times(3, () => ({ description: 'Long. '.repeat(300) })));
  [kept, removed, added] = items.map(({ rolling, ...asIn100 }) => asIn100);
  await addFavorites(member, [kept, removed]);
  await addNotices(member, [kept]);
});

function oldPhone() {
  const phone = new Phone();
  const values = {
    [`queue/${added.id}`]: { item: added, saved: true },
    [`queue/${removed.id}`]: { item: removed, saved: false },
    [`cache/favorites/${kept.id}`]: kept,
    [`cache/favorites/${removed.id}`]: removed,
    'cache/favoritesVersion': 0,
    'cache/profile': PROFILE,
    'cache/unsentReads': [{ opportunityId: kept.id, kind: 'new_item' }],
  };
  for (const [name, value] of Object.entries(values)) {
    phone.storage.values.set(`account/${member.id}/${name}`, JSON.stringify(value));
  }
  return Object.assign(phone, { online: false });
}

function expectOpen({ data }) {
  const shown = data.favorites().map(({ item }) => item);
  expect(idsOf(shown).sort()).toEqual(idsOf([kept, added]).sort());
  expect(data.profile()).toMatchObject(PROFILE);
  expect(data.unsent()).toBe(3);
}

async function expectWhole(phone) {
  expectOpen(phone);
  await phone.sync();
  for (const item of [kept, added]) expect(phone.data.favorite(item.id).item).toEqual(item);
}

async function expectSent(phone) {
  await phone.reconnect();
  expect((await savedIds(member)).sort()).toEqual(idsOf([kept, added]).sort());
  expect((await serverState(member)).read).toEqual([kept.id]);
}

test('a device of release 1.0.0 opens whole, sends what waits, and keeps no old key', async () => {
  const phone = oldPhone();
  await phone.start(member);
  await expectWhole(phone);
  await expectSent(phone);
  await phone.sync();
  const folders = phone.storedKeys('').map((key) => key.split('/').slice(2, 4).join('/'));
  expect(new Set(folders)).toEqual(new Set(['cache/account', 'cache/rows', 'cache/descriptions']));
});

test('it opens whole after a kill between any two writes', async () => {
  for (let writes = 0, isDone = false; !isDone; writes += 1) {
    const phone = Object.assign(oldPhone(), { slowDisk: true });
    phone.start(member);
    await pass();
    for (let step = 0; step < writes; step += 1) await pass(phone.diskSteps.shift()());
    isDone = phone.diskSteps.length === 0;
    phone.slowDisk = false;
    await phone.start();
    await expectWhole(phone);
  }
});

test('on a full disk, a kill between any two writes loses no change', async () => {
  for (let writes = 0, isDone = false; !isDone; writes += 1) {
    const phone = Object.assign(oldPhone(), { slowDisk: true });
    phone.storage.capacity = phone.storage.size();
    phone.start(member);
    await pass();
    for (let step = 0; step < writes; step += 1) await pass(phone.diskSteps.shift()());
    isDone = phone.diskSteps.length === 0;
    phone.slowDisk = false;
    await phone.start();
    expect(phone.data.unsent()).toBe(3);
    if (isDone) expectOpen(phone);
  }
});

test('it opens and sends on a disk that takes no write', async () => {
  const phone = Object.assign(oldPhone(), { brokenDisk: true });
  await phone.start(member);
  expectOpen(phone);
  await expectSent(phone);
});

test('a converted heart may have gone out, so taking it back is sent', async () => {
  await addFavorites(member, [added]);
  const phone = oldPhone();
  await phone.start(member);
  await phone.tap(added);
  await phone.reconnect();
  expect(await savedIds(member)).toEqual([kept.id]);
});
