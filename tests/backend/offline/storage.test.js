import { CACHE_BYTES } from '../../../src/domain/storage/cacheBudget.js';
import { createMember, insertItems, sql } from '../../support/backend.js';
import { addFavorites } from '../../support/records.js';
import { idsOf, inDays, times } from '../helpers.js';
import { savedIds } from './fields.js';
import { Phone } from './Phone.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const LONG = '学'.repeat(5000);
let member, phone, closed, open;

beforeAll(async () => {
  const make = (count, daysAway) =>
    insertItems(
      times(count, (index) => ({ description: LONG, deadline: inDays(daysAway(index)) })),
    );
  closed = await make(100, (index) => -1 - index);
  open = await make(532, (index) => index);
});

beforeEach(async () => {
  member = await createMember();
});

async function restartOffline() {
  phone.online = false;
  await phone.start();
  await phone.sync();
}

const idsWith = (items, has) => idsOf(items).filter((id) => has(phone.data.favorite(id)));
const isDescribed = ({ item }) => item.description !== undefined;
const storedBytes = () => Buffer.byteLength([...phone.storage.values.values()].join(''));

describe('past the budget', () => {
  beforeEach(() => addFavorites(member, [...closed, ...open]));

  test('every favorite is listed offline, and the nearest open ones keep their descriptions', async () => {
    phone = await Phone.of(member);
    await restartOffline();
    expect(phone.data.favorites()).toHaveLength(632);
    const described = idsWith([...open, ...closed], isDescribed);
    expect(described).toEqual(idsOf(open).slice(0, described.length));
    expect(storedBytes()).toBeGreaterThan(CACHE_BYTES.favorites * 0.95);
    expect(storedBytes()).toBeLessThan(CACHE_BYTES.favorites);

    phone.online = true;
    await phone.sync();
    expect(phone.fetchedIds()).toEqual([]);
    await Promise.all([phone.data.fetchWhole([closed[0].id]), phone.answerAll()]);
    expect(phone.data.favorite(closed[0].id).item).toEqual(closed[0]);
  });

  test('notes give way after every description, and a missing one is not an empty one', async () => {
    const note = '学'.repeat(2000);
    await sql('update favorites set note = $2 where user_id = $1', [member.id, note]);
    phone = await Phone.of(member);
    await restartOffline();
    expect(idsWith([...open, ...closed], isDescribed)).toEqual([]);
    expect(phone.data.favorite(open[0].id).note).toBe(note);
    expect(phone.data.favorite(closed[0].id)).toMatchObject({ note: undefined, hasNote: true });
    expect(storedBytes()).toBeLessThan(CACHE_BYTES.favorites);

    phone.online = true;
    await Promise.all([phone.data.fetchWhole([closed[0].id]), phone.answerAll()]);
    await phone.sync();
    expect(phone.data.favorite(closed[0].id).note).toBe(note);
  });
});

describe('12. on a full disk', () => {
  beforeEach(async () => {
    await addFavorites(member, closed);
    await sql("update favorites set note = 'Sent' where user_id = $1", [member.id]);
    phone = await Phone.of(member);
    await phone.disk.device.cache({ feed: open.slice(0, 20) });
    phone.storage.capacity = phone.storage.size();
    phone.online = false;
  });

  test('532 changes are all kept, and only descriptions give way', async () => {
    for (const item of open) await phone.tap(item);
    await restartOffline();
    expect([phone.data.unsent(), phone.diskWarnings]).toEqual([532, 0]);
    expect(idsWith(closed, ({ note }) => note === 'Sent')).toHaveLength(100);
    expect(phone.storage.values.has('device/feed')).toBe(true);
    await phone.reconnect();
    expect(await savedIds(member)).toHaveLength(632);
  });

  test('every cache gives way to the session, and the outbox does not', async () => {
    await phone.tap(open[0]);
    const { storage, storageKey } = phone.disk.sessionStorage;
    const session = 'x'.repeat(phone.storage.capacity - 1000);
    await storage.setItem(storageKey, session);
    expect(phone.storage.values.get(storageKey) === session).toBe(true);
    await restartOffline();
    expect([phone.heart(open[0]), phone.data.isComplete()]).toEqual([true, false]);
  });

  test('a cache does not push out one that is worth more', async () => {
    const huge = 'x'.repeat(phone.storage.capacity - 1000);
    expect(await phone.disk.device.cache({ feed: huge })).toBe(false);
    await restartOffline();
    expect(idsWith(closed, ({ note }) => note === 'Sent')).toHaveLength(100);
  });

  test('descriptions that find no room are not downloaded again at every start', async () => {
    phone.storedKeys('cache/descriptions').forEach((key) => phone.storage.values.delete(key));
    phone.storage.capacity = phone.storage.size();
    phone.online = true;
    await phone.start();
    await phone.sync();
    expect(phone.fetchedIds()).toHaveLength(2);
  });
});

describe('on a disk that takes nothing', () => {
  beforeEach(async () => {
    phone = await Phone.of(member);
    Object.assign(phone, { brokenDisk: true, online: false });
    await phone.tap(open[0]);
  });

  test('the member is warned once, and the change still goes out', async () => {
    await phone.reconnect();
    expect(phone.diskWarnings).toBe(1);
    expect(await savedIds(member)).toEqual([open[0].id]);
  });

  test('the change is stored once the disk works again', async () => {
    phone.brokenDisk = false;
    await phone.wake();
    await phone.start();
    expect(phone.heart(open[0])).toBe(true);
  });

  test('a renewed session is kept in memory, and stored once the disk works again', async () => {
    const { storage, storageKey } = phone.disk.sessionStorage;
    await storage.setItem(storageKey, 'renewed');
    expect(await storage.getItem(storageKey)).toBe('renewed');
    phone.brokenDisk = false;
    await storage.getItem(storageKey);
    expect(phone.storage.values.get(storageKey)).toBe('renewed');
  });
});
