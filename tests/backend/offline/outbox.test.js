import { MAX_FAVORITES } from '../../../src/domain/favorites/favorites.js';
import { createMember, insertItems, sql } from '../../support/backend.js';
import { addFavorites, archive, remove } from '../../support/records.js';
import { favorite, idsOf, times } from '../helpers.js';
import { favoriteOn, savedIds, serverState } from './fields.js';
import { pass, Phone } from './Phone.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

let member, phone, camp, fund, prize;

beforeEach(async () => {
  member = await createMember();
  [camp, fund, prize] = await insertItems([{}, {}, {}]);
  phone = await Phone.of(member);
  phone.online = false;
});

test('6. an item saved offline is a whole favorite, also after a restart', async () => {
  await phone.tap(camp);
  expect(phone.data.favorites()).toMatchObject([{ item: camp, stage: 'saved', note: '' }]);
  await phone.start();
  await phone.sync();
  await phone.start();
  await phone.data.fetchWhole([camp.id]);
  expect(phone.data.favorite(camp.id).item).toEqual(camp);
});

describe('7. what the server refuses for good is dropped alone, and reported', () => {
  test('saves of deleted and archived items', async () => {
    for (const item of [camp, fund, prize]) await phone.tap(item);
    await Promise.all([remove(camp), archive(prize)]);
    await phone.reconnect();
    expect(phone.refusals).toMatchObject([
      { title: camp.title, reason: 'unavailable' },
      { title: prize.title, reason: 'unavailable' },
    ]);
    expect([camp, fund, prize].map(phone.heart)).toEqual([false, true, false]);
    expect(phone.storedKeys('queue')).toEqual([]);
  });

  test.each([
    ['a value that breaks a rule', 'x'.repeat(81)],
    ['a value for which PostgreSQL rejects the whole batch', 'a\u0000b'],
  ])('%s', async (_, value) => {
    await phone.tap(camp);
    await phone.submit({ kind: 'setting', id: 'place', value });
    await phone.submit({ kind: 'setting', id: 'displayName', value: 'Ada' });
    await phone.tap(fund);
    await phone.reconnect();
    expect(phone.refusals).toMatchObject([{ id: 'place', reason: 'invalid' }]);
    expect(phone.data.profile()).toMatchObject({ displayName: 'Ada', place: null });
    expect(await savedIds(member)).toHaveLength(2);
    expect(phone.data.unsent()).toBe(0);
  });

  test('saves past the limit, by every path', async () => {
    const many = await insertItems(times(MAX_FAVORITES - 1, () => ({ links: [] })));
    await addFavorites(member, many);
    for (const item of [camp, fund]) await phone.tap(item);
    await phone.reconnect();
    expect([camp, fund].map(phone.heart)).toEqual([true, false]);
    expect(phone.refusals).toMatchObject([{ id: fund.id, reason: 'full' }]);

    expect(await favorite(member, fund)).toMatchObject({ dropped: [fund.id] });
    const { error } = await member.client.from('favorites').insert({ opportunity_id: fund.id });
    expect(error.message).toMatch('You can keep 5,000 favorites');
    expect(await savedIds(member)).toHaveLength(MAX_FAVORITES);
    await sql('delete from opportunities where id = any ($1)', [idsOf(many)]);
  });
});

test('1,100 waiting changes go in three requests', async () => {
  const items = await insertItems(times(1100, () => ({ links: [] })));
  items.forEach((item) => phone.tap(item));
  await phone.reconnect();
  expect(phone.batches().map((batch) => batch.length)).toEqual([500, 500, 100]);
  expect(await savedIds(member)).toHaveLength(1100);
});

test('a batch that times out is sent in smaller parts', async () => {
  (await insertItems(times(100, () => ({})))).forEach((item) => phone.tap(item));
  phone.online = true;
  await phone.wake();
  await phone.requests[0].fail();
  await phone.reconnect();
  expect(phone.batches().map((batch) => batch.length)).toEqual([100, 25, 50, 25]);
});

test('a reconnect during a doomed request sends again as soon as that fails', async () => {
  phone.online = true;
  await phone.tap(camp);
  await phone.wake();
  await phone.requests[0].fail();
  expect(phone.batches()).toHaveLength(2);
});

test('a reply that comes after sign-out stores nothing', async () => {
  phone.online = true;
  await phone.tap(camp);
  await phone.refresh();
  await phone.switchTo(await createMember());
  await phone.answerAll();
  expect(phone.storedKeys('cache', member)).toEqual([]);
  expect(phone.heart(camp)).toBe(false);
});

describe('a held removal', () => {
  const HOLD = { holdMs: 10_000 };

  beforeEach(async () => {
    await phone.tap(camp);
    await phone.edit(camp, 'note', 'Sent');
    await phone.reconnect();
    await archive(camp);
    phone.online = false;
    await phone.edit(camp, 'stage', 'applied');
    await phone.tap(camp, HOLD);
    await phone.reconnect();
    await pass(HOLD.holdMs - 1);
  });

  test('is not sent, so Undo brings back all of an archived favorite', async () => {
    expect([phone.heart(camp), phone.batches().length]).toEqual([false, 1]);
    await phone.tap(camp);
    await pass(HOLD.holdMs);
    await phone.answerAll();
    const work = { stage: 'applied', note: 'Sent' };
    expect(phone.data.favorite(camp.id)).toMatchObject(work);
    expect(await favoriteOn(member, camp)).toMatchObject(work);
  });

  test.each([
    ['its time is over', () => pass(1)],
    ['the app restarts', () => phone.start()],
  ])('goes without the edits that it voids once %s', async (_, end) => {
    await end();
    await phone.answerAll();
    expect(phone.batches()[1]).toMatchObject([{ kind: 'saved', value: false }]);
    expect([await savedIds(member), phone.storedKeys('queue')]).toEqual([[], []]);
  });
});

test('typing a note sends one request after the pause', async () => {
  await phone.tap(camp);
  await phone.reconnect();
  for (const value of ['A', 'As', 'Ask']) {
    await phone.submit({ kind: 'note', id: camp.id, value, edit: value }, { typingMs: 800 });
    await pass(799);
  }
  await pass(1);
  expect(phone.batches().slice(1)).toMatchObject([[{ value: 'Ask', base: '' }]]);
});

test('a note over the limit stays on the device until it fits, and holds nothing up', async () => {
  await phone.tap(camp);
  await phone.edit(camp, 'note', '🎓'.repeat(2001));
  await phone.edit(camp, 'stage', 'applying');
  await phone.reconnect();
  await phone.start();
  expect(phone.data.favorite(camp.id).note).toBe('🎓'.repeat(2001));
  expect(await favoriteOn(member, camp)).toMatchObject({ stage: 'applying', note: '' });

  await phone.edit(camp, 'note', '🎓'.repeat(2000));
  await phone.answerAll();
  expect((await serverState(member)).favorites[camp.id].note).toBe('🎓'.repeat(2000));
});

test('an entry too large for Android to read spares the others', async () => {
  await phone.tap(camp);
  await phone.edit(camp, 'note', 'A whole book');
  const { getItem, multiGet } = phone.storage;
  const failingOnNotes = (read) => (keys) =>
    String(keys).includes('queue/note') ? Promise.reject(new Error('Row too big')) : read(keys);
  phone.storage.getItem = failingOnNotes(getItem);
  phone.storage.multiGet = failingOnNotes(multiGet);
  await phone.start();
  expect([phone.heart(camp), phone.data.isComplete()]).toEqual([true, true]);
});
