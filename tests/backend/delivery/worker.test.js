import { waitFor } from '../../../scripts/lib/waitFor.js';
import {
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
  noticesOf,
  publish,
  registerDevice,
  updateItem,
} from '../helpers.js';
import { continueDelivery, createNotices, publishAndDie, skipTheWait } from './steps.js';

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

const attemptsReach = (count) => waitFor(`${count} sends`, () => gateway.attempts.length >= count);
const sendsReach = (count) => waitFor(`${count} pushes`, () => gateway.sends.length >= count);

const failuresReach = (count) =>
  waitFor(`${count} failures`, () => countRows(`private.push_outbox where attempts = ${count}`));

describe('the gateway', () => {
  test('holds up neither the reply nor later notices, and gets 20 sends at a time', async () => {
    await addCrowd(49);
    gateway.stall();
    expect((await publish(editor, draft)).status).toBe(200);
    await attemptsReach(20);
    expect(await countRows('notices')).toBe(50);
    expect(gateway.attempts).toHaveLength(20);

    const later = await insertItem({ status: 'draft' });
    await publish(editor, later);
    expect(await countRows('notices')).toBe(100);

    gateway.recover();
    await deliveryFinished();
    expect(gateway.sends).toHaveLength(100);
    const own = gateway.sends.filter(({ token }) => token === device.token);
    expect(own.map(({ payload }) => payload.body)).toEqual([draft.title, later.title]);
  });

  test('may take several seconds over a push, which it then gets once', async () => {
    gateway.stall();
    await publish(editor, draft);
    await attemptsReach(1);
    setTimeout(gateway.recover, 6000);
    await continueDelivery();
    expect([gateway.attempts.length, gateway.sends.length]).toEqual([1, 1]);
  });

  test.each([
    ['failing', () => gateway.failWith(503)],
    ['refusing our secret', () => gateway.failWith(401)],
    ['unreachable', () => gateway.becomeUnreachable()],
  ])('may be %s: the notice comes now and the push later', async (_name, breakGateway) => {
    breakGateway();
    expect((await publish(editor, draft)).status).toBe(200);
    await failuresReach(1);
    expect(await noticesOf(editor)).toHaveLength(1);

    gateway.recover();
    await skipTheWait();
    await continueDelivery();
    expect(gateway.sends).toMatchObject([{ token: device.token }]);
  });

  test('may be down for a day: tries stay under 10 minutes apart, and the push arrives', async () => {
    const WAIT =
      'select ceil(extract(epoch from due_at - now()) / 60)::int from private.push_outbox';
    gateway.failWith(503);
    await publishAndDie([draft]);
    const minutes = [];
    while (minutes.length < 6) {
      await sql(
        "update private.push_outbox set due_at = now(), expires_at = expires_at - '4 hours'::interval",
      );
      await callAsOperator('continue-delivery');
      await failuresReach(minutes.length + 1);
      minutes.push((await sql(WAIT))[0].ceil);
    }
    expect(minutes).toEqual([1, 2, 4, 8, 8, 8]);

    gateway.recover();
    await skipTheWait();
    await continueDelivery();
    expect(gateway.sends).toHaveLength(1);
  });

  test('drops a push with 400, and its token too with 410', async () => {
    gateway.forgetToken((await registerDevice(editor)).token);
    gateway.failToken(device.token, 400);
    await publish(editor, draft);
    await deliveryFinished();
    expect(gateway.attempts).toHaveLength(2);
    expect(await sql('select token from device_tokens')).toEqual([{ token: device.token }]);
  });

  test('need not be set: notices come, and no push piles up', async () => {
    await publishAndDie([draft], { hasGateway: false });
    expect(await noticesOf(editor)).toHaveLength(1);
    expect(await countRows('private.push_outbox')).toBe(0);
    expect(await sql('select private.has_gateway()')).toEqual([{ has_gateway: false }]);
  });
});

describe('nobody waits behind tokens', () => {
  test('that fail by the hundred', async () => {
    for (const token of await addCrowd(450)) gateway.failToken(token, 500);
    await publishAndDie([draft]);
    await sql('update private.push_outbox set due_at = now() where device_id = $1', [device.id]);
    await callAsOperator('continue-delivery');
    await attemptsReach(451);
    expect(gateway.sends).toMatchObject([{ token: device.token }]);
  });

  test('that never get an answer', async () => {
    const tokens = await addCrowd(450);
    for (const token of tokens.slice(0, 10)) gateway.stallToken(token);
    await publish(editor, draft);
    await sendsReach(441);
    expect(await countRows('private.push_outbox where attempts > 0')).toBe(0);
  });

  test('that have failed before', async () => {
    await addCrowd(5);
    await publishAndDie([draft]);
    await sql(
      "update private.push_outbox set attempts = 1, due_at = 'yesterday' where device_id <> $1",
      [device.id],
    );
    const { pushes } = await dataOf(operator.rpc('claim_pushes', { p_limit: 1 }));
    expect(pushes).toMatchObject([{ token: device.token }]);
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

  test('reaches all 10,006 members, though the item is archived and restored on the way', async () => {
    await addCrowd(10_005);
    await sql('delete from device_tokens');
    await publishAndDie([draft]);
    await dataOf(updateItem(editor.client, draft, { status: 'archived' }));
    await createNotices();
    expect(await countRows('notices')).toBeLessThan(10_006);
    expect(await countRows('private.visible_notices')).toBe(0);

    await dataOf(updateItem(editor.client, draft, { status: 'published' }));
    await continueDelivery();
    expect(await countRows('private.visible_notices')).toBe(10_006);
  });

  test('of a function that died while sending is left alone for a while, then sent', async () => {
    const claim = async () => (await dataOf(operator.rpc('claim_pushes', { p_limit: 10 }))).pushes;
    await publishAndDie([draft]);
    expect(await claim()).toHaveLength(1);
    await publishAndDie([await insertItem({ status: 'draft' })]);
    expect(await claim()).toEqual([]);
    await skipTheWait();
    await continueDelivery();
    expect(gateway.sends).toMatchObject([{ payload: { count: 2 } }]);
  });

  test('stops when the item is deleted', async () => {
    await addCrowd(2100);
    await publishAndDie([draft]);
    await sql('delete from opportunities');
    await continueDelivery();
    expect(await countRows('notices')).toBe(0);
    expect(gateway.attempts).toEqual([]);
  });

  test('that is done twice tells nobody twice', async () => {
    await publish(editor, draft);
    await deliveryFinished();
    await sql("insert into private.notice_jobs (item_ids, kind) values ($1, 'new_item')", [
      [draft.id],
    ]);
    await continueDelivery();
    expect([await countRows('notices'), gateway.sends.length]).toEqual([1, 1]);
  });
});
