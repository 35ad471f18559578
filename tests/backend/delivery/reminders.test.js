import { hasApplied, STAGES } from '../../../src/domain/favorites/stages.js';
import { REMINDER_LEAD_DAYS } from '../../../src/domain/notices/noticeKinds.js';
import {
  callFunction,
  createMember,
  insertItem,
  operator,
  sql,
  startPushGateway,
} from '../../support/backend.js';
import {
  addCrowd,
  callAsOperator,
  clearEverything,
  countRows,
  dataOf,
  deliveryFinished,
  favorite,
  inUtcDays,
  noticesOf,
  registerDevice,
  setPrefs,
  times,
  updateItem,
} from '../helpers.js';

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

async function runReminders() {
  const { status, body } = await callAsOperator('deadline-reminders');
  expect(status).toBe(200);
  await deliveryFinished();
  return body.created;
}

async function saveItemClosingIn(days) {
  const item = await insertItem({ deadline: inUtcDays(days) });
  await favorite(member, item);
  return item;
}

test('acceptance 10: two runs make one notice and one push', async () => {
  const item = await saveItemClosingIn(3);
  expect([await runReminders(), await runReminders()]).toEqual([1, 0]);

  const notice = { kind: 'deadline_soon', opportunityId: item.id };
  const title = expect.stringMatching(`^Closes on ${Number(item.deadline.slice(8))} [A-Z][a-z]+$`);
  expect(await noticesOf(member)).toMatchObject([notice]);
  expect(gateway.sends).toEqual([
    { token: device.token, payload: { ...notice, title, body: item.title } },
  ]);
});

test('runs at once, over several batches, remind each member once for each item', async () => {
  await addCrowd(2000);
  await sql('delete from device_tokens where user_id <> $1', [member.id]);
  await Promise.all(times(6, () => saveItemClosingIn(3)));
  await sql(`
    insert into favorites select profiles.id, opportunities.id from profiles, opportunities
    on conflict do nothing`);

  await Promise.all(times(3, runReminders));

  expect(await countRows('notices')).toBe(6 * 2001);
  expect(gateway.sends).toMatchObject([{ payload: { kind: 'deadline_soon', count: 6 } }]);
});

test.each([
  { closesIn: 4, savedOn: -9, at: '12:00', reminders: 0 },
  { closesIn: 2, savedOn: -1, at: '23:59', reminders: 1 },
  { closesIn: 2, savedOn: 0, at: '00:00', reminders: 0 },
  { closesIn: 0, savedOn: -9, at: '12:00', reminders: 1 },
  { closesIn: -1, savedOn: -9, at: '12:00', reminders: 0 },
])(
  'closing in $closesIn days and saved on day $savedOn at $at UTC makes $reminders',
  async ({ closesIn, savedOn, at, reminders }) => {
    await saveItemClosingIn(closesIn);
    await sql('update favorites set created_at = $1', [`${inUtcDays(savedOn)}T${at}Z`]);
    expect(await runReminders()).toBe(reminders);
    expect(gateway.sends).toHaveLength(reminders);
  },
);

test.each([
  ['the item is archived', (item) => dataOf(updateItem(operator, item, { status: 'archived' }))],
  ['reminders are off', () => setPrefs(member, { deadline_reminders: false })],
  ['the heart was taken back', () => sql('delete from favorites')],
])('nobody is reminded when %s', async (_name, change) => {
  await change(await saveItemClosingIn(3));
  expect(await runReminders()).toBe(0);
  expect(gateway.attempts.map(({ payload }) => payload.kind)).not.toContain('deadline_soon');
});

test.each(STAGES)('the stage %s reminds exactly when it comes before Applied', async (stage) => {
  await saveItemClosingIn(3);
  await sql('update favorites set stage = $1', [stage]);
  expect(await runReminders()).toBe(hasApplied(stage) ? 0 : 1);
});

test('a reminder keeps its deadline, and an extension brings no second one', async () => {
  const item = await saveItemClosingIn(2);
  await sql("update favorites set created_at = now() - interval '9 days'");
  await runReminders();
  await dataOf(updateItem(operator, item, { deadline: inUtcDays(3) }));
  expect(await runReminders()).toBe(0);
  expect(await noticesOf(member)).toMatchObject([
    { kind: 'deadline_changed' },
    { kind: 'deadline_soon', deadline: item.deadline },
  ]);
});

test('the app and the server agree on the lead', async () => {
  expect(await sql('select private.reminder_lead_days() as days')).toEqual([
    { days: REMINDER_LEAD_DAYS },
  ]);
});

test('a run records its time, and that a gateway is set', async () => {
  await sql('update private.delivery_state set reminders_ran_at = null, has_gateway = false');
  await runReminders();
  expect(await sql('table private.delivery_state')).toMatchObject([
    { reminders_ran_at: expect.anything(), has_gateway: true },
  ]);
});

test('with push and every category off, the notice still comes, without a push', async () => {
  await saveItemClosingIn(3);
  await setPrefs(member, { push_enabled: false, categories: [] });
  expect(await runReminders()).toBe(1);
  expect(gateway.attempts).toEqual([]);
});

test.each(['deadline-reminders', 'continue-delivery'])(
  '%s takes only the secret key',
  async (name) => {
    await saveItemClosingIn(3);
    const { jwt } = await createMember({ editor: true });
    for (const request of [{}, { jwt }, { apikey: jwt }, { apikey: '' }]) {
      expect((await callFunction(name, request)).status).toBe(401);
    }
    expect(await noticesOf(member)).toEqual([]);
  },
);
