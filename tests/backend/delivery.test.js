import { waitFor } from '../../scripts/lib/waitFor.js';
import { createMember, insertItem, operator, sql, startPushGateway } from '../support/backend.js';
import {
  addCrowd,
  callAsOperator,
  clearEverything,
  countRows,
  dataOf,
  deliveryFinished,
  noticesOf,
  publish,
  registerDevice,
  setPrefs,
  updateItem,
} from './helpers.js';

let gateway;
let editor;
let device;
let draft;

beforeEach(async () => {
  await clearEverything();
  gateway = await startPushGateway();
  editor = await createMember({ editor: true });
  device = await registerDevice(editor);
  draft = await insertItem({ status: 'draft' });
});
afterEach(() => gateway.close());

// The publish function's own first step, with no worker after it.
const publishAndDie = ({ withPush = true } = {}) =>
  dataOf(operator.rpc('publish_opportunities', { p_ids: [draft.id], p_has_gateway: withPush }));

const attemptsReach = (count) => waitFor(`${count} sends`, () => gateway.attempts.length >= count);
const skipTheWait = () => sql('update private.push_outbox set due_at = now()');

async function continueDelivery() {
  await callAsOperator('continue-delivery');
  await deliveryFinished();
}

describe('the gateway', () => {
  test('holds up neither the reply nor later notices, and gets 20 sends at a time', async () => {
    await addCrowd(49);
    gateway.stall();
    expect((await publish(editor, draft)).status).toBe(200);
    await attemptsReach(20);
    expect(await countRows('notices')).toBe(50);
    expect(gateway.attempts).toHaveLength(20);

    await publish(editor, await insertItem({ status: 'draft' }));
    expect(await countRows('notices')).toBe(100);

    gateway.recover();
    await deliveryFinished();
    expect(gateway.sends).toHaveLength(100);
  });

  test('is given up on when it never answers, and the next sends go out', async () => {
    await addCrowd(20);
    gateway.stall();
    await publish(editor, draft);
    await attemptsReach(21);
    gateway.recover();
    await waitFor('the last send', async () => (await countRows('private.push_outbox')) < 21);
    expect(gateway.sends).toContainEqual(gateway.attempts[20]);
    expect(await countRows('private.push_outbox')).toBeGreaterThan(0);
  });

  test.each([
    ['failing', () => gateway.failWith(503)],
    ['unreachable', () => gateway.becomeUnreachable()],
  ])('may be %s: the notice comes now and the push later', async (_name, breakGateway) => {
    breakGateway();
    expect((await publish(editor, draft)).status).toBe(200);
    await attemptsReach(1);
    expect(await noticesOf(editor)).toHaveLength(1);

    gateway.recover();
    await skipTheWait();
    await continueDelivery();
    expect(gateway.sends).toMatchObject([{ token: device.token }]);
  });

  test('calls a token gone, and that token alone is removed', async () => {
    gateway.forgetToken((await registerDevice(editor)).token);
    await publish(editor, draft);
    await deliveryFinished();
    expect(await sql('select token from device_tokens')).toEqual([{ token: device.token }]);
  });

  test('need not be set: notices come, and no push piles up', async () => {
    await publishAndDie({ withPush: false });
    expect(await noticesOf(editor)).toHaveLength(1);
    expect(await countRows('private.push_outbox')).toBe(0);
  });
});

describe('unfinished work', () => {
  test('passes from turn to turn without the editor, until everyone has one push', async () => {
    await addCrowd(2299);
    await publish(editor, draft);
    await deliveryFinished();
    expect(await countRows('notices')).toBe(2300);
    expect(gateway.sends).toHaveLength(2300);
    expect(new Set(gateway.sends.map(({ token }) => token)).size).toBe(2300);
  });

  test('of a function that died between batches is finished by the schedule', async () => {
    await addCrowd(6499);
    await publishAndDie({ withPush: false });
    expect(await countRows('notices')).toBeLessThan(6500);
    await continueDelivery();
    expect(await countRows('notices')).toBe(6500);
  });

  test('of a function that died while sending is left alone for a while, then sent', async () => {
    const claim = async () => (await dataOf(operator.rpc('claim_pushes', { p_limit: 10 }))).pushes;
    await publishAndDie();
    expect(await claim()).toHaveLength(1);
    expect(await claim()).toEqual([]);
    await skipTheWait();
    await continueDelivery();
    expect(gateway.sends).toHaveLength(1);
  });

  test.each([
    ['archived', () => dataOf(updateItem(operator, draft, { status: 'archived' }))],
    ['deleted', () => sql('delete from opportunities')],
  ])('stops when the item is %s', async (_name, withdraw) => {
    await addCrowd(1200);
    await publishAndDie();
    await withdraw();
    const notices = await countRows('notices');
    await continueDelivery();
    expect(await countRows('notices')).toBe(notices);
    expect(gateway.attempts).toEqual([]);
  });
});

test.each([
  ['the phone changed hands', async () => registerDevice(await createMember(), device.token)],
  ['the member turned push off', () => setPrefs(editor, { push_enabled: false })],
  ['it is too old', () => sql('update private.push_outbox set expires_at = now()')],
])('a waiting push is dropped when %s', async (_name, change) => {
  await publishAndDie();
  expect(await countRows('private.push_outbox')).toBe(1);
  await change();
  await continueDelivery();
  expect(gateway.attempts).toEqual([]);
});
