// The numbered promises of docs/offline.md, for every kind of change.
import { KINDS } from '../../../src/state/outbox/changeKinds.js';
import { createMember, insertItems } from '../../support/backend.js';
import { coveringEveryKind, field, resetAccount, serverState } from './fields.js';
import { pass, Phone } from './Phone.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

let member, other, saved, unsaved, fields, phone;

beforeAll(async () => {
  [member, other] = [await createMember(), await createMember()];
  [saved, unsaved] = await insertItems([{}, {}]);
  fields = coveringEveryKind([
    field.saved(unsaved),
    field.stage(saved),
    field.note(saved),
    field.otherNote(saved),
    field.step(saved, 'essay'),
    field.stepDone(saved, 'cv'),
    field.setting('place', 'place', [null, 'Almaty']),
    field.category('grant'),
    field.alarmDay(7),
    field.read(saved),
  ]);
});

beforeEach(async () => {
  await resetAccount(member, [saved]);
  phone = await Phone.of(member);
});

function theField(kind) {
  const find = () => fields.find((each) => each.kind === kind);
  return {
    change: () => find().set(phone, find().values[1]),
    changeBack: () => find().set(phone, find().values[0]),
    expectShown(index) {
      if (find().shown) expect(find().shown(phone)).toEqual(find().values[index]);
    },
    expectStored: async (index) =>
      expect(find().stored(await serverState(member))).toEqual(find().values[index]),
  };
}

const [OLD, NEW] = [0, 1];

describe.each(Object.keys(KINDS))('a change of the kind %s', (kind) => {
  const { change, expectShown, expectStored } = theField(kind);

  test('1. is stored and marked before it is sent, and stays until the server has it', async () => {
    phone.slowDisk = true;
    await change();
    expect(phone.batches()).toEqual([]);
    while (phone.batches().length === 0) await pass(phone.diskSteps.shift()());
    const [key] = phone.storedKeys('queue');
    expect(JSON.parse(phone.storage.values.get(key))).toMatchObject({ kind, sent: true });

    await phone.requests[0].fail();
    await phone.finishDisk();
    expect(phone.storedKeys('queue')).toEqual([key]);
    await phone.reconnect();
    expect(phone.storedKeys('queue')).toEqual([]);
    await expectStored(NEW);
  });

  test('2. survives a kill between any two steps, and its replay is harmless', async () => {
    for (let steps = 0, isDone = false; !isDone; steps += 1) {
      await resetAccount(member, [saved]);
      phone = await Phone.of(member);
      await change();
      phone.slowDisk = true;
      const [request] = phone.requests;
      if (steps > 0) await request.arrive();
      if (steps > 1) await request.answer();
      for (let step = 2; step < steps; step += 1) await pass(phone.diskSteps.shift()?.());
      isDone = phone.storedKeys('queue').length === 0;

      Object.assign(phone, { slowDisk: false, online: false });
      await phone.start();
      expectShown(NEW);
      await phone.reconnect();
      expectShown(NEW);
      await expectStored(NEW);
      expect(phone.storedKeys('queue')).toEqual([]);
    }
  });

  test('4. is not flipped back by a refresh, while it waits or just after', async () => {
    await change();
    const [write] = phone.requests;
    await (await phone.refresh()).answer();
    expectShown(NEW);

    const stale = await phone.refresh();
    await stale.arrive();
    await write.answer();
    await stale.answer();
    expectShown(NEW);
  });

  test('5. is retried with backoff while the server is down', async () => {
    await change();
    for (const delay of [1000, 2000, 4000, 8000, 15_000, 15_000]) {
      await phone.requests[0].fail('server');
      expect([phone.data.status.stalled, phone.data.unsent()]).toEqual([true, 1]);
      await pass(delay - 1);
      expect(phone.requests).toEqual([]);
      await pass(1);
    }
    await phone.answerAll();
    expect(phone.data.status.stalled).toBe(false);
    await expectStored(NEW);
  });

  test('6. shows at once offline, also after a restart', async () => {
    phone.online = false;
    change();
    expectShown(NEW);
    await pass();
    await phone.start();
    expectShown(NEW);
    expect(phone.data.unsent()).toBe(1);
  });

  test('8 and 9. outlives an expired session, and waits for its own member', async () => {
    await change();
    await phone.requests[0].fail('expired');
    await pass(60_000);
    await phone.switchTo(other);
    await phone.sync();
    expect([phone.data.unsent(), phone.data.favorites()]).toEqual([0, []]);
    expect(phone.batches()).toHaveLength(1);
    expect(phone.storedKeys('cache', member)).toEqual([]);

    await phone.switchTo(member);
    await phone.answerAll();
    await expectStored(NEW);
  });
});

const TWO_WAY = Object.keys(KINDS).filter((kind) => !['read', 'otherNote'].includes(kind));

describe.each(TWO_WAY)('of several changes of the kind %s', (kind) => {
  const { change, changeBack, expectShown, expectStored } = theField(kind);

  test('3. five made offline go as one', async () => {
    phone.online = false;
    for (const tap of [change, changeBack, change, changeBack, change]) await tap();
    await phone.reconnect();
    expect(phone.batches()).toMatchObject([[{ kind }]]);
    await expectStored(NEW);
  });

  test.each([
    ['is answered', (request) => request.answer()],
    ['loses its reply', (request) => request.loseReply()],
    ['times out and arrives late', (request) => request.fail()],
  ])('3. the last wins when the first %s', async (_, end) => {
    await change();
    const [request] = phone.requests;
    await changeBack();
    await end(request);
    expectShown(OLD);
    await phone.reconnect();
    await request.arrive();
    await expectStored(OLD);
  });

  test('10. two that cancel out send nothing, across a restart too', async () => {
    phone.online = false;
    await change();
    await phone.start();
    await changeBack();
    await phone.reconnect();
    expect([phone.batches(), phone.storedKeys('queue')]).toEqual([[], []]);
  });

  test('10. two that cancel out are sent if the first may have gone before a restart', async () => {
    await change();
    await phone.requests[0].arrive();
    phone.online = false;
    await phone.start();
    await changeBack();
    await phone.reconnect();
    await expectStored(OLD);
  });
});
