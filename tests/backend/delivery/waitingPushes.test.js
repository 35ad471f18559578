import {
  createMember,
  insertItem,
  insertItems,
  operator,
  sql,
  startPushGateway,
} from '../../support/backend.js';
import { addFavorites, archive } from '../../support/records.js';
import {
  clearEverything,
  countRows,
  dataOf,
  inDays,
  inUtcDays,
  registerDevice,
  setPrefs,
  times,
  updateItem,
} from '../helpers.js';
import { continueDelivery, createNotices, publishAndDie } from './steps.js';

let gateway;
let member;
let device;

beforeEach(async () => {
  await clearEverything();
  gateway = await startPushGateway();
  member = await createMember();
  device = await registerDevice(member);
});
afterEach(() => gateway.close());

const payloads = () => gateway.attempts.map(({ payload }) => payload);
const unannounced = (after) => dataOf(member.client.rpc('unannounced_notices', { p_after: after }));

async function queueNewItems(list) {
  const drafts = await insertItems(list.map((fields) => ({ ...fields, status: 'draft' })));
  for (const draft of drafts) await publishAndDie([draft]);
  return drafts;
}

async function queueReminder() {
  const item = await insertItem({ deadline: inUtcDays(3) });
  await addFavorites(member, [item]);
  await dataOf(operator.rpc('start_daily_job'));
  await createNotices();
  return item;
}

test.each([
  ['the phone changed hands', async () => registerDevice(await createMember(), device.token)],
  ['the member turned push off', () => setPrefs(member, { push_enabled: false })],
  ['the member turned the category off', () => setPrefs(member, { categories: ['grant'] })],
  ['the notice was read', () => sql('update notices set read_at = now()')],
  ['the item was archived', archive],
  ['the item is over', (item) => dataOf(updateItem(operator, item, { deadline: inDays(-2) }))],
  ['it is too old', () => sql('update private.push_outbox set expires_at = now()')],
])('a new item’s push is dropped when %s', async (_name, change) => {
  const [item] = await queueNewItems([{}]);
  expect(await countRows('private.push_outbox')).toBe(1);
  await change(item);
  await continueDelivery();
  expect(payloads()).toEqual([]);
});

test.each([
  ['the member has applied', () => sql("update favorites set stage = 'applied'")],
  ['the heart was taken back', () => sql('delete from favorites')],
  ['reminders were turned off', () => setPrefs(member, { deadline_reminders: false })],
])('a reminder’s push is dropped when %s', async (_name, change) => {
  await queueReminder();
  expect(await countRows('private.push_outbox')).toBe(1);
  await change();
  await continueDelivery();
  expect(payloads()).toEqual([]);
});

test('50 that wait for one device go as one, which counts only those still wanted', async () => {
  const [, soonest] = await queueNewItems([
    { category: 'grant', deadline: inDays(4) },
    { title: 'Math Camp', deadline: inDays(5) },
    ...times(49, () => ({})),
  ]);
  await setPrefs(member, { categories: ['course'] });
  await continueDelivery();
  expect(payloads()).toEqual([
    {
      title: '50 new opportunities',
      body: 'Math Camp, and 49 more',
      opportunityId: soonest.id,
      kind: 'new_item',
      count: 50,
    },
  ]);
});

test('a merged push leads with a reminder, not with the new items around it', async () => {
  await queueNewItems([{ deadline: inDays(1) }]);
  const { id, title } = await queueReminder();
  await queueNewItems([{}]);
  await continueDelivery();
  expect(payloads()).toMatchObject([
    { kind: 'deadline_soon', opportunityId: id, body: `${title}, and 2 other updates`, count: 3 },
  ]);
});

test('a phone that makes its own alerts hears of each notice once, by the same rules', async () => {
  expect(await unannounced()).toBeNull();
  await queueNewItems([{}, { category: 'grant' }]);
  const item = await queueReminder();
  await setPrefs(member, { categories: ['course'] });

  const summary = await unannounced();
  expect(summary).toMatchObject({ count: 2, first: { kind: 'deadline_soon', item } });
  expect(await unannounced(summary.newestAt)).toBeNull();

  const [{ id }] = await queueNewItems([{}]);
  expect(await unannounced(summary.newestAt)).toMatchObject({ count: 1, first: { item: { id } } });
  expect(await dataOf((await createMember()).client.rpc('unannounced_notices'))).toBeNull();
});
