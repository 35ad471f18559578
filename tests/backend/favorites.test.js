import { randomUUID } from 'node:crypto';
import {
  createMember,
  guestClient,
  insertItem,
  insertItems,
  operator,
} from '../support/backend.js';
import {
  changeFavorites,
  dataOf,
  errorCodeOf,
  favorite,
  idsOf,
  inDays,
  raceWith,
  REFUSED,
  times,
  updateItem,
} from './helpers.js';

let member;
beforeEach(async () => {
  member = await createMember();
});

const save = ({ id }) => ({ id, saved: true });
const remove = ({ id }) => ({ id, saved: false });
const savedItems = ({ client } = member) => dataOf(client.rpc('list_favorites'));

test('a batch saves and removes, and its replay is harmless', async () => {
  const [kept, removed] = await insertItems([{}, {}]);
  await favorite(member, removed);
  for (const version of [1, 2]) {
    const reply = await dataOf(changeFavorites(member, [save(kept), remove(removed)], version));
    expect(reply).toEqual({ applied: true, version: version + 1, dropped: [] });
    expect(await savedItems()).toEqual([kept]);
  }
});

test('a batch that arrives after a newer one changes nothing', async () => {
  const item = await insertItem();
  await dataOf(changeFavorites(member, [save(item)], 0));
  const late = await dataOf(changeFavorites(member, [remove(item)], 0));
  expect(late).toEqual({ applied: false, version: 1 });
  expect(await savedItems()).toEqual([item]);
});

test('of batches sent at once with one version, one is applied', async () => {
  const items = await insertItems(times(5, () => ({})));
  const replies = await Promise.all(
    items.map((item) => dataOf(changeFavorites(member, [save(item)]))),
  );
  expect(await savedItems()).toEqual([items[replies.findIndex(({ applied }) => applied)]]);
});

test("an item's last change in a batch wins", async () => {
  const [first, second] = await insertItems([{}, {}]);
  await dataOf(changeFavorites(member, [save(first), remove(second), remove(first), save(second)]));
  expect(await savedItems()).toEqual([second]);
});

test('saves of deleted and archived items are dropped, and the others go on', async () => {
  const [open, archived] = await insertItems([{}, { status: 'archived' }]);
  const deleted = { id: randomUUID() };
  const { dropped } = await favorite(member, deleted, open, archived);
  expect(dropped.sort()).toEqual([deleted.id, archived.id].sort());
  expect(await savedItems()).toEqual([open]);
});

test('a favorite stays when its deadline passes or it is archived, and saving it again is no loss', async () => {
  const [closed, withdrawn] = await insertItems([{ deadline: inDays(-1) }, {}]);
  await favorite(member, closed, withdrawn);
  await dataOf(updateItem(operator, withdrawn, { status: 'archived' }));
  expect(await favorite(member, withdrawn)).toMatchObject({ dropped: [] });
  expect(await savedItems()).toMatchObject([closed, { id: withdrawn.id, status: 'archived' }]);
});

test('an item deleted while a batch runs is dropped without failing the batch', async () => {
  const [doomed, kept] = await insertItems([{}, {}]);
  const reply = await raceWith('delete from opportunities where id = $1', [doomed.id], () =>
    favorite(member, doomed, kept),
  );
  expect(reply.dropped).toEqual([doomed.id]);
  expect(await savedItems()).toEqual([kept]);
});

test("a queue is refused under anyone else's session", async () => {
  const changes = [save(await insertItem())];
  const other = await createMember();
  for (const client of [other.client, guestClient()]) {
    expect(await errorCodeOf(changeFavorites({ id: member.id, client }, changes))).toBe(REFUSED);
  }
  expect([...(await savedItems()), ...(await savedItems(other))]).toEqual([]);
});

test.each([
  ['501 changes', times(501, () => save({ id: randomUUID() }))],
  ['a change without saved', [{ id: randomUUID() }]],
])('a batch of %s is refused as bad input', async (_name, changes) => {
  expect(await errorCodeOf(changeFavorites(member, changes))).toBe('22023');
});

test('2,000 favorites all load', async () => {
  const items = await insertItems(times(2000, () => ({})));
  for (let start = 0; start < items.length; start += 500) {
    await favorite(member, ...items.slice(start, start + 500));
  }
  expect(idsOf(await savedItems()).sort()).toEqual(idsOf(items).sort());
});

test("acceptance 9: an item that an editor deletes leaves the member's favorites and notices", async () => {
  const item = await insertItem();
  await favorite(member, item);
  await dataOf(
    operator
      .from('notices')
      .insert({ user_id: member.id, opportunity_id: item.id, kind: 'new_item' }),
  );

  const editor = await createMember({ editor: true });
  await dataOf(editor.client.from('opportunities').delete().eq('id', item.id));

  expect(await savedItems()).toEqual([]);
  for (const table of ['favorites', 'notices', 'links']) {
    expect(await dataOf(operator.from(table).select().eq('opportunity_id', item.id))).toEqual([]);
  }
});
