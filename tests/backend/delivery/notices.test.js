import { createMember, insertItems, operator } from '../../support/backend.js';
import { dataOf, favorite, idsOf, noticesOf, readAllPages, times, updateItem } from '../helpers.js';

let member;
beforeEach(async () => {
  member = await createMember();
});

const notify = (items, fields) =>
  dataOf(
    operator.from('notices').insert(
      items.map(({ id }) => ({
        user_id: member.id,
        opportunity_id: id,
        kind: 'new_item',
        ...fields,
      })),
    ),
  );

const unreadCount = ({ client }) => dataOf(client.rpc('unread_notice_count'));

test('notices come newest first, each with its item', async () => {
  const [older, newer] = await insertItems([{}, {}]);
  await notify([older], { created_at: '2027-01-01T09:00:00Z' });
  await notify([newer], { created_at: '2027-01-02T09:00:00Z', kind: 'deadline_soon' });
  expect(await noticesOf(member)).toEqual([
    {
      id: expect.any(String),
      kind: 'deadline_soon',
      opportunityId: newer.id,
      createdAt: '2027-01-02T09:00:00+00:00',
      readAt: null,
      item: newer,
    },
    expect.objectContaining({ kind: 'new_item', item: older }),
  ]);
});

test('notices made in one instant page without a repeat or a gap', async () => {
  const items = await insertItems(times(45, () => ({})));
  await notify(items);
  const pages = await readAllPages((last) =>
    dataOf(
      member.client.rpc('notices_page', {
        p_before_created_at: last?.createdAt,
        p_before_id: last?.id,
      }),
    ),
  );
  expect(
    pages
      .flat()
      .map(({ item }) => item.id)
      .sort(),
  ).toEqual(idsOf(items).sort());
});

test("an archived item's notice leaves the list and the count, unless it is saved", async () => {
  const [saved, unsaved] = await insertItems([{}, {}]);
  await favorite(member, saved);
  for (const item of [saved, unsaved]) {
    await notify([item]);
    await dataOf(updateItem(operator, item, { status: 'archived' }));
  }
  expect(await noticesOf(member)).toMatchObject([
    { opportunityId: saved.id, item: { status: 'archived' } },
  ]);
  expect(await unreadCount(member)).toBe(1);

  await dataOf(updateItem(operator, unsaved, { status: 'published' }));
  expect(await unreadCount(member)).toBe(2);
});

test("the unread count follows marking one and all, which leaves others' notices alone", async () => {
  const other = await createMember();
  const items = await insertItems(times(1100, () => ({})));
  await notify(items);
  await notify(items.slice(0, 2), { user_id: other.id });
  const markRead = () =>
    member.client.from('notices').update({ read_at: new Date().toISOString() });
  expect(await unreadCount(member)).toBe(1100);

  await dataOf(markRead().eq('opportunity_id', items[0].id));
  expect(await unreadCount(member)).toBe(1099);

  await dataOf(markRead().is('read_at', null));
  expect([await unreadCount(member), await unreadCount(other)]).toEqual([0, 2]);
});
