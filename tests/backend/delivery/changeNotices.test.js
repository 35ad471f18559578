import { tellsSavers } from '../../../src/domain/notices/changeNotices.js';
import {
  callFunction,
  clearItems,
  createMember,
  insertItem,
  sql,
  startPushGateway,
} from '../../support/backend.js';
import { addFavorites, archive } from '../../support/records.js';
import {
  countRows,
  dataOf,
  deliveryFinished,
  inDays,
  noticesOf,
  raceWith,
  registerDevice,
  today,
  updateItem,
} from '../helpers.js';
import { applyMarks, continueDelivery, createNotices, markOf, unreadCount } from './steps.js';

const [JAN_5, JAN_12, JAN_20] = ['2999-01-05', '2999-01-12', '2999-01-20'];

let editor;
let member;
let gateway;

beforeAll(async () => {
  [editor, member] = await Promise.all([createMember({ editor: true }), createMember()]);
  await registerDevice(member);
});
beforeEach(async () => {
  await clearItems();
  gateway = await startPushGateway();
});
afterEach(() => gateway.close());

async function savedItem(fields) {
  const item = await insertItem({ deadline: JAN_20, ...fields });
  await addFavorites(member, [item]);
  return item;
}

const save = (item, changes) =>
  dataOf(
    editor.client.rpc('save_opportunity', {
      p_item: { ...item, ...changes },
      p_expected_updated_at: item.updatedAt,
    }),
  );

async function change(item, ...changes) {
  for (const columns of changes) await dataOf(updateItem(editor.client, item, columns));
  await createNotices();
  return noticesOf(member);
}

test('an editor’s save tells those who saved the item, and only an editor starts delivery', async () => {
  const item = await savedItem();
  await save(item, { deadline: JAN_12 });
  await addFavorites(editor, [item]);
  expect((await callFunction('start-delivery', {})).status).toBe(401);
  expect((await callFunction('start-delivery', { jwt: member.jwt })).status).toBe(403);
  expect((await callFunction('start-delivery', { jwt: editor.jwt })).status).toBe(200);
  await deliveryFinished();

  const notice = { kind: 'deadline_changed', opportunityId: item.id };
  expect(await noticesOf(member)).toMatchObject([
    { ...notice, previousDeadline: JAN_20, deadline: JAN_12 },
  ]);
  expect(gateway.sends).toMatchObject([{ payload: { ...notice, body: item.title } }]);
  expect(await noticesOf(editor)).toEqual([]);
});

const STARTING = { deadline: null, startDate: JAN_20 };
const ROLLING = { deadline: null, rolling: true };

test.each([
  ['a deadline', {}, { deadline: JAN_12 }, 'Deadline moved from 20 January to 12 January'],
  [
    'its year',
    {},
    { deadline: '2998-01-20' },
    'Deadline moved from 20 January 2999 to 20 January 2998',
  ],
  ['a start', STARTING, { startDate: JAN_5 }, 'Start date moved from 20 January to 5 January'],
  ['to a deadline', STARTING, { deadline: JAN_5 }, 'Deadline set for 5 January'],
  ['to rolling', {}, ROLLING, 'Deadline removed'],
  ['a rolling item’s start', ROLLING, { startDate: JAN_5 }, 'Start date set for 5 January'],
  [
    'a passed deadline to a new one',
    { deadline: inDays(-3) },
    { deadline: JAN_5 },
    expect.any(String),
  ],
  ['a passed deadline to another', { deadline: inDays(-3) }, { deadline: inDays(-4) }, null],
  ['a start beside a deadline', {}, { startDate: JAN_20 }, null],
  ['a rolling item’s title', ROLLING, { title: 'Renamed' }, null],
  ['an end date', STARTING, { endDate: JAN_20 }, null],
])(
  'changing %s: the form foretells what the server does',
  async (_name, fields, changes, title) => {
    const item = await savedItem(fields);
    await save(item, changes);
    await continueDelivery();
    expect(gateway.sends.map(({ payload }) => payload.title)).toEqual(title ? [title] : []);
    expect(await countRows('notices')).toBe(title ? 1 : 0);
    expect(tellsSavers(item, { ...item, ...changes }, today)).toBe(Boolean(title));
  },
);

describe('a later move', () => {
  test('keeps the first "from" while unread, and starts anew once read', async () => {
    const item = await savedItem();
    const [first] = await change(item, { deadline: JAN_12 }, { deadline: JAN_5 });
    expect(first).toMatchObject({ previousDeadline: JAN_20, deadline: JAN_5 });

    await applyMarks(member, markOf(first));
    expect(await change(item, { deadline: JAN_12 })).toMatchObject([
      { id: first.id, previousDeadline: JAN_5, deadline: JAN_12, readAt: null },
    ]);
  });

  test('stays unread when the mark for the earlier one arrives after it', async () => {
    const item = await savedItem();
    const [seen] = await change(item, { deadline: JAN_12 });
    const [renewed] = await change(item, { deadline: JAN_5 });
    await applyMarks(member, markOf(seen), { upTo: seen.createdAt });
    expect(await unreadCount(member)).toBe(1);
    await applyMarks(member, markOf(renewed));
    expect(await unreadCount(member)).toBe(0);
  });

  test('back to the first date says so, and the one after still starts from that date', async () => {
    const item = await savedItem();
    expect(await change(item, { deadline: JAN_12 }, { deadline: JAN_20 })).toMatchObject([
      { previousDeadline: JAN_20, deadline: JAN_20 },
    ]);
    await continueDelivery();
    expect(gateway.sends).toMatchObject([
      { payload: { title: 'Deadline moved back to 20 January' } },
    ]);
    expect(await change(item, { deadline: JAN_5 })).toMatchObject([
      { previousDeadline: JAN_20, deadline: JAN_5 },
    ]);
  });

  test('that takes a new deadline away again claims no move of the start', async () => {
    await change(await savedItem(STARTING), { deadline: JAN_12 }, { deadline: null });
    await continueDelivery();
    expect(gateway.sends).toMatchObject([{ payload: { title: 'Dates are back as they were' } }]);
  });
});

describe('archiving', () => {
  test('tells savers of an open item by any path, and nobody of one that is over', async () => {
    const [open, over] = [await savedItem(), await savedItem({ deadline: inDays(-2) })];
    await Promise.all([archive(open), archive(over)]);
    await continueDelivery();
    const notice = { kind: 'withdrawn', opportunityId: open.id };
    expect(await noticesOf(member)).toMatchObject([notice]);
    expect(gateway.sends).toMatchObject([{ payload: { ...notice, title: 'Withdrawn' } }]);
  });

  test('is taken back by Restore while unread, and told again after a second time', async () => {
    const item = await savedItem();
    await change(item, { status: 'archived' });
    expect(await change(item, { status: 'published' })).toEqual([]);
    expect(await change(item, { status: 'archived' }, { status: 'published' })).toEqual([]);
    await continueDelivery();
    expect(gateway.attempts).toEqual([]);

    await change(item, { status: 'archived' });
    await sql('update notices set read_at = now()');
    expect(await change(item, { status: 'published' })).toHaveLength(1);
    expect(await change(item, { status: 'archived' })).toMatchObject([{ readAt: null }]);
  });

  test('holds back word of a move until the item is restored', async () => {
    const item = await savedItem();
    const edits = [{ status: 'archived' }, { deadline: JAN_12 }, { deadline: JAN_5 }];
    expect(await change(item, ...edits)).toMatchObject([{ kind: 'withdrawn' }]);
    expect(await change(item, { status: 'published' })).toMatchObject([
      { kind: 'deadline_changed', previousDeadline: JAN_20, deadline: JAN_5 },
    ]);
  });

  test('leaves no notice when Restore comes during its batch', async () => {
    const item = await savedItem();
    await archive(item);
    await raceWith('select create_notices(true)', [], () =>
      dataOf(updateItem(editor.client, item, { status: 'published' })),
    );
    expect(await countRows('notices')).toBe(0);
  });
});
