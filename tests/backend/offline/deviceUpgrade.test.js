import { buildItem, createMember, insertItems } from '../../support/backend.js';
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

function oldPhone(more) {
  const phone = new Phone();
  const values = {
    [`queue/${added.id}`]: { item: added, saved: true },
    [`queue/${removed.id}`]: { item: removed, saved: false },
    [`cache/favorites/${kept.id}`]: kept,
    [`cache/favorites/${removed.id}`]: removed,
    'cache/favoritesVersion': 0,
    'cache/profile': PROFILE,
    'cache/unsentReads': [{ opportunityId: kept.id, kind: 'new_item' }],
    ...more,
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

/** Kills the first start after so many writes, and starts again. Gives whether none was left. */
async function killAfter(writes, phone) {
  phone.slowDisk = true;
  phone.start(member);
  await pass();
  for (let step = 0; step < writes; step += 1) await pass(phone.diskSteps.shift()?.());
  const isDone = phone.diskSteps.length === 0;
  phone.slowDisk = false;
  await phone.start();
  return isDone;
}

test('it opens whole after a kill between any two writes', async () => {
  for (let writes = 0, isDone = false; !isDone; writes += 1) {
    const phone = oldPhone();
    isDone = await killAfter(writes, phone);
    await expectWhole(phone);
  }
});

test('on a full disk, a kill between any two writes loses no change and no favorite', async () => {
  for (let writes = 0, isDone = false; !isDone; writes += 1) {
    const phone = oldPhone();
    phone.storage.capacity = phone.storage.size();
    isDone = await killAfter(writes, phone);
    expect(phone.data.unsent()).toBe(3);
    expect([kept, removed, added].map(phone.heart)).toEqual([true, false, true]);
    if (isDone) expectOpen(phone);
  }
});

describe('with all that release 1.0.0 could store in a browser', () => {
  const long = () => buildItem({ description: 'Long. '.repeat(830), updatedAt: '2027-01-01' });
  const [favorites, hearts] = [times(470, long), times(310, long)];

  function fullPhone(freeBytes) {
    const phone = oldPhone({
      ...Object.fromEntries(favorites.map((item) => [`cache/favorites/${item.id}`, item])),
      ...Object.fromEntries(hearts.map((item) => [`queue/${item.id}`, { item, saved: true }])),
      'cache/notices': 'x'.repeat(300_000),
    });
    phone.storage.values.set('device/feed', 'x'.repeat(500_000));
    phone.storage.capacity = phone.storage.size() + freeBytes;
    return phone;
  }

  const counts = ({ data }) => ({
    unsent: data.unsent(),
    listed: data.favorites().length,
    described: data.favorites().filter(({ item }) => item.description).length,
  });

  test('it keeps everything, in a tenth of the room that a second copy would take', async () => {
    const phone = fullPhone(400_000);
    await phone.start(member);
    await phone.start();
    await phone.sync();
    expect(counts(phone)).toEqual({ unsent: 313, listed: 782, described: 782 });
    expect(phone.storedKeys('cache/favorites')).toEqual([]);
    expect(phone.storedKeys('cache/notices')).toHaveLength(1);
    expect(phone.storage.values.has('device/feed')).toBe(true);
  });

  test.each([5, 20, 150, 1000])(
    'with no room at all, a kill after %i writes loses no change and no favorite',
    async (writes) => {
      const phone = fullPhone(0);
      await killAfter(writes, phone);
      await phone.start();
      expect(counts(phone)).toMatchObject({ unsent: 313, listed: 782 });
      expect(phone.storedKeys('cache/favorites')).toEqual([]);
    },
  );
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
