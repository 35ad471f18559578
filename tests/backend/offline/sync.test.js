import { randomUUID } from 'node:crypto';
import { withConnection } from '../../../scripts/lib/database.js';
import {
  createMember,
  insertItem,
  insertItems,
  instance,
  operator,
  sql,
} from '../../support/backend.js';
import { addFavorites, archive, remove } from '../../support/records.js';
import { dataOf, idsOf, inDays, readItem, times } from '../helpers.js';
import { Phone } from './Phone.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

let member, phone, camp, fund;

const byId = (a, b) => a.id.localeCompare(b.id);
const shownItems = () => phone.data.favorites().map(({ item }) => item);

/** What the phone has stored must be what the server lists. */
async function expectInStep() {
  phone.online = false;
  await phone.start();
  await phone.sync();
  const listed = await dataOf(member.client.rpc('list_favorites'));
  expect(shownItems().sort(byId)).toEqual(listed.sort(byId));
  expect(phone.data.isComplete()).toBe(true);
  phone.online = true;
}

beforeEach(async () => {
  member = await createMember();
  [camp, fund] = await insertItems([{}, {}]);
  await addFavorites(member, [camp, fund]);
  phone = await Phone.of(member);
});

const onCamp = (statement) => () => sql(statement, [camp.id]);

test.each([
  ['a new title', onCamp("update opportunities set title = 'Renamed' where id = $1")],
  ['a new description', onCamp("update opportunities set description = 'New' where id = $1")],
  ['an edited link', onCamp("update links set label = 'Form' where opportunity_id = $1")],
  ['a removed link', onCamp('delete from links where opportunity_id = $1')],
  [
    'an added link',
    onCamp(`insert into links (opportunity_id, label, url, position)
            values ($1, 'More', 'https://example.org', 1)`),
  ],
  ['archiving', () => archive(camp)],
  ['a deleted item', () => remove(camp)],
  ['a removed favorite', onCamp('delete from favorites where opportunity_id = $1')],
])('%s is fetched and stored, and no other favorite is', async (_, change) => {
  await change();
  await phone.sync();
  expect(phone.fetchedIds()).not.toContain(fund.id);
  await expectInStep();
});

test('an edited item is announced to the other caches, whole', async () => {
  await sql("update opportunities set title = 'Renamed' where id = $1", [camp.id]);
  await phone.sync();
  expect(phone.editedItems).toEqual([await readItem(operator, camp)]);
});

test('a write that commits after a later one was synced is not missed', async () => {
  await withConnection(instance, async (slow) => {
    await slow.query('begin');
    await slow.query("update opportunities set title = 'Late' where id = $1", [camp.id]);
    await sql("update opportunities set title = 'Early' where id = $1", [fund.id]);
    await phone.sync();
    await slow.query('commit');
  });
  await phone.sync();
  expect(phone.data.favorite(camp.id).item.title).toBe('Late');
});

test('the device’s own changes leave nothing to fetch', async () => {
  await phone.tap(await insertItem());
  await phone.edit(camp, 'note', 'Ask Dana');
  await phone.tap(fund);
  await phone.answerAll();
  await phone.start();
  await phone.sync();
  expect(phone.fetchedIds()).toEqual([]);
});

test('a list hears of a tap once, and not of its reply, of typing or of an empty sync', async () => {
  const { item } = phone.data.favorite(camp.id);
  phone.listChanges = 0;
  await phone.edit(camp, 'stage', 'applied');
  for (const value of ['A', 'As', 'Ask']) {
    await phone.submit({ kind: 'note', id: camp.id, value, edit: value }, { typingMs: 800 });
  }
  await phone.reconnect();
  await phone.sync();
  expect(phone.listChanges).toBe(2);
  expect(phone.data.favorite(camp.id).item).toBe(item);
});

test('an item that was saved from an old copy is fetched again', async () => {
  const prize = await insertItem();
  await sql("update opportunities set title = 'Renamed' where id = $1", [prize.id]);
  await phone.tap(prize);
  await phone.answerAll();
  await phone.sync();
  await expectInStep();
});

describe('4. a refresh that was read before a change arrived', () => {
  test('does not bring back its older row', async () => {
    await sql("update favorites set stage = 'applying' where opportunity_id = $1", [camp.id]);
    await (await phone.refresh()).answer();
    const [stale] = phone.requests;
    await stale.arrive();
    await phone.edit(camp, 'stage', 'applied');
    await phone.requests[1].answer();
    await stale.answer();
    expect(phone.data.favorite(camp.id).stage).toBe('applied');
  });

  test('does not remove what it failed to list', async () => {
    const neighbour = await insertItem({ id: randomUUID().slice(0, -2) + camp.id.slice(-2) });
    await remove(camp);
    const stale = await phone.refresh();
    await stale.arrive();
    await phone.tap(neighbour);
    await phone.requests[1].answer();
    await stale.answer();
    expect([phone.heart(camp), phone.heart(neighbour)]).toEqual([false, true]);
  });
});

test('a damaged value is noticed, spares the others, and is fetched again', async () => {
  phone.storage.values.set(phone.storedKeys('cache/rows')[0], '{"cut sh');
  await phone.start();
  expect(phone.data.isComplete()).toBe(false);
  await phone.sync();
  await expectInStep();
});

describe('with 700 favorites', () => {
  let items;

  beforeAll(async () => {
    items = await insertItems(times(700, (index) => ({ deadline: inDays(index - 100) })));
  });
  beforeEach(async () => {
    await sql('delete from favorites where user_id = $1', [member.id]);
    await addFavorites(member, items);
    phone = new Phone();
    await phone.start(member);
  });

  test('a first sync comes in pages, nearest deadline first, and descriptions last', async () => {
    await phone.sync();
    const calls = phone.calls('get_favorites');
    const firstOpen = idsOf(items).indexOf(calls[0].p_ids[0]);
    // The server's "open" is that of the time zone furthest behind.
    expect([98, 99, 100]).toContain(firstOpen);
    expect(phone.fetchedIds().slice(0, 600)).toEqual(
      idsOf(items).slice(firstOpen, firstOpen + 600),
    );
    expect(calls[0].p_ids).toHaveLength(20);
    const described = calls.map((call) => call.p_with_descriptions);
    expect(described).toEqual(described.toSorted());
    await expectInStep();
  });

  test('a start makes two reads, and one small request if nothing changed', async () => {
    await phone.sync();
    phone.log = [];
    await phone.start();
    expect([phone.readsBeforePaint, phone.heart(items[0])]).toEqual([2, true]);
    await phone.sync();
    expect(phone.log).toHaveLength(1);
    const { data } = await phone.log[0].arrive();
    expect(JSON.stringify([phone.log[0].args, data]).length).toBeLessThan(1500);
  });

  test('a first sync that is cut short goes on where it stopped', async () => {
    await phone.refresh();
    for (let step = 0; step < 5; step += 1) await phone.requests[0].answer();
    const stored = idsOf(shownItems());
    phone.log = [];
    await phone.start();
    expect(phone.data.isComplete()).toBe(false);
    await phone.refresh();
    await phone.answerAll();
    expect([...stored, ...phone.fetchedIds()].sort()).toEqual(idsOf(items).sort());
  });

  test('a deadline that moves between two pages loses no favorite', async () => {
    await (await phone.refresh()).answer();
    await sql('update opportunities set deadline = $2 where id = $1', [items[650].id, inDays(5)]);
    await phone.sync();
    await expectInStep();
  });

  test('a tap writes one entry and one bucket', async () => {
    await phone.sync();
    const before = new Map(phone.storage.values);
    await phone.edit(items[0], 'stage', 'applied');
    await phone.answerAll();
    const written = [...phone.storage.values].filter(([key, text]) => before.get(key) !== text);
    expect(written.map(([key]) => key.split('/')[3]).sort()).toEqual(['account', 'rows']);
  });
});
