import { randomUUID } from 'node:crypto';
import {
  clearItems,
  createMember,
  guestClient,
  insertItem,
  insertItems,
} from '../../support/backend.js';
import { addFavorites } from '../../support/records.js';
import {
  BROKEN_RULE,
  countRows,
  dataOf,
  errorCodeOf,
  idsOf,
  inDays,
  raceWith,
  REFUSED,
  times,
} from '../helpers.js';

let editor;
let member;
beforeAll(async () => {
  [editor, member] = await Promise.all([createMember({ editor: true }), createMember()]);
});
beforeEach(clearItems);

const call = (name, parameters) => dataOf(editor.client.rpc(name, parameters));
const move = async (items, status, onlyOver) =>
  (
    await call('move_opportunities', {
      p_ids: idsOf(items),
      p_status: status,
      p_only_over: onlyOver,
    })
  ).items;
const removeUnsaved = (items) => call('delete_unsaved_opportunities', { p_ids: idsOf(items) });
const someIds = (count) => times(count, () => randomUUID());

test('archiving and restoring leave drafts alone, and answer alike when repeated', async () => {
  const items = await insertItems([{}, { status: 'draft' }]);
  for (const status of ['archived', 'published']) {
    const moved = await move(items, status);
    expect(moved).toMatchObject([{ id: items[0].id, status }]);
    expect(await move(items, status)).toEqual(moved);
  }
  expect(await countRows("opportunities where status = 'draft'")).toBe(1);
});

test('nothing can be moved back to a draft', async () => {
  const request = editor.client.rpc('move_opportunities', {
    p_ids: [(await insertItem()).id],
    p_status: 'draft',
  });
  expect(await errorCodeOf(request)).toBe(BROKEN_RULE);
});

test('Restore takes an item that is over and has no link', async () => {
  const item = await insertItem({ status: 'archived', deadline: inDays(-3), links: [] });
  expect(await move([item], 'published')).toMatchObject([{ status: 'published' }]);
});

test('archiving what is over spares an item that is extended after the review', async () => {
  const items = await insertItems(times(2, () => ({ deadline: inDays(-3) })));
  await insertItem({ deadline: null, startDate: inDays(-30) });
  const { ids } = await call('editor_ids', { p_status: 'published', p_only: 'over' });
  expect(ids.sort()).toEqual(idsOf(items).sort());
  const moved = await raceWith(
    'update opportunities set deadline = $1 where id = $2',
    [inDays(5), items[0].id],
    () => move(items, 'archived', true),
  );
  expect(idsOf(moved)).toEqual([items[1].id]);
});

test('Delete keeps what anyone has saved, and answers alike when repeated', async () => {
  const items = await insertItems([{}, {}]);
  await addFavorites(member, [items[0]]);
  const reply = { kept: [items[0].id], deleted: [items[1].id] };
  expect([await removeUnsaved(items), await removeUnsaved(items)]).toEqual([reply, reply]);
  expect(await countRows('opportunities')).toBe(1);
});

test('Delete keeps an item that is being saved at that moment', async () => {
  const item = await insertItem();
  const reply = await raceWith(
    'insert into favorites (user_id, opportunity_id) values ($1, $2)',
    [member.id, item.id],
    () => removeUnsaved([item]),
  );
  expect(reply).toEqual({ kept: [item.id], deleted: [] });
});

test.each([
  ['editor_page', { p_search: 'x'.repeat(141) }],
  ['editor_ids', { p_search: 'x'.repeat(141) }],
  ['review_opportunities', { p_ids: someIds(10_001) }],
  ['move_opportunities', { p_ids: someIds(101), p_status: 'archived' }],
  ['delete_unsaved_opportunities', { p_ids: someIds(101) }],
  ['find_link_duplicates', { p_urls: someIds(1001) }],
  ['find_link_duplicates', { p_urls: ['x'.repeat(2049)] }],
])('%s refuses an argument over its limit', async (name, parameters) => {
  expect((await editor.client.rpc(name, parameters)).error.message).toMatch('is over the limit');
});

test.each([
  ['editor_ids', {}],
  ['review_opportunities', { p_ids: someIds(1) }],
  ['move_opportunities', { p_ids: someIds(1), p_status: 'archived' }],
  ['delete_unsaved_opportunities', { p_ids: someIds(1) }],
  ['item_reports', { p_id: randomUUID() }],
  ['resolve_report', { p_id: randomUUID(), p_report_id: randomUUID() }],
])('%s answers editors alone', async (name, parameters) => {
  const clients = [guestClient(), member.client, editor.client];
  const codes = await Promise.all(
    clients.map((client) => errorCodeOf(client.rpc(name, parameters))),
  );
  expect(codes).toEqual([REFUSED, REFUSED, undefined]);
});
