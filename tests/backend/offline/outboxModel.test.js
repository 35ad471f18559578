// Two devices of one member change their own fields of the same records, and add lines to one note.
// Whatever the schedule, each device shows its last change at every step, and the server ends at it.
// Only a change that was not on the disk when the app was killed may be missing.
import * as fc from 'fast-check';
import { createMember, insertItems } from '../../support/backend.js';
import { times } from '../helpers.js';
import { coveringEveryKind, field, resetAccount, serverState } from './fields.js';
import { ModelledPhone } from './ModelledPhone.js';
import { pass } from './Phone.js';

const SCHEDULES = Number(process.env.QUEUE_SCHEDULES ?? 40);
const SEED = Number(process.env.QUEUE_SEED ?? 20270107);

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

let member, stranger, shared, saved, fieldsByDevice;

beforeAll(async () => {
  [member, stranger] = [await createMember(), await createMember()];
  const items = await insertItems(times(5, () => ({})));
  const [first, second, own, left, right] = items;
  [shared, saved] = [own, [own, left, right]];
  fieldsByDevice = [
    [
      field.saved(first),
      field.stage(shared),
      field.note(left),
      field.step(shared, 'essay'),
      field.setting('place', 'place', [null, 'Almaty', 'Riga']),
      field.category('grant'),
      field.alarmDay(7),
      field.read(left),
      field.otherNote(right),
    ],
    [
      field.saved(second),
      field.stepDone(shared, 'cv'),
      field.note(right),
      field.step(shared, 'letter'),
      field.setting('pushEnabled', 'push_enabled', [true, false]),
      field.category('event'),
      field.alarmDay(0),
      field.read(right),
      field.stage(left),
    ],
  ];
  coveringEveryKind(fieldsByDevice.flat());
});

const someRequest = ({ requests }, pick) => requests[pick % requests.length];

// [weight, step]
const STEPS = {
  change: [4, (phone, pick) => phone.changeField(pick)],
  changeAgain: [4, (phone) => phone.changeField()],
  holdHeart: [1, (phone) => phone.changeField(0, { holdMs: 5000 })],
  addLine: [2, (phone) => phone.addLine(shared)],
  arrive: [1, (phone, pick) => someRequest(phone, pick)?.arrive()],
  answer: [8, (phone, pick) => someRequest(phone, pick)?.answer()],
  dropRequest: [1, (phone, pick) => someRequest(phone, pick)?.fail()],
  refuseSession: [1, (phone, pick) => someRequest(phone, pick)?.fail('expired')],
  loseReply: [2, (phone, pick) => someRequest(phone, pick)?.loseReply()],
  arriveLate: [1, ({ abandoned }, pick) => abandoned.at(-1 - (pick % 3))?.arrive()],
  refresh: [2, (phone) => phone.refresh()],
  wait: [2, (_, pick) => pass(pick * 1000)],
  writeToDisk: [6, (phone) => phone.diskSteps.shift()?.()],
  finishDisk: [3, (phone) => phone.finishDisk()],
  flipConnection: [1, (phone) => phone.flip('online')],
  flipDisk: [1, (phone, pick) => (phone.brokenDisk || pick < 4) && phone.flip('brokenDisk')],
  kill: [2, (phone) => phone.kill()],
  lend: [1, (phone, pick) => pick < 3 && phone.lendTo(stranger)],
};

const stepNames = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
);
const schedules = fc.array(fc.tuple(stepNames, fc.nat(1), fc.nat(8)), {
  maxLength: 200,
  size: 'max',
});

async function play(schedule, slowDisk) {
  jest.clearAllTimers();
  await resetAccount(member, saved);
  const phones = [];
  for (const fields of fieldsByDevice) {
    phones.push(Object.assign(await ModelledPhone.with(member, fields), { slowDisk }));
  }

  for (const [name, device, pick] of schedule) {
    await STEPS[name][1](phones[device], pick);
    await pass();
    phones.forEach((phone) => phone.checkShown());
  }

  for (const phone of phones) await phone.recover();
  for (const request of phones.flatMap(({ abandoned }) => abandoned)) await request.arrive();
  const state = await serverState(member);
  for (const phone of phones) {
    await phone.sync();
    phone.checkAgainst(state, shared);
    expect([phone.storedKeys('queue'), phone.refusals]).toEqual([[], []]);
  }
}

test(
  `two devices and the server end at the last changes, over ${SCHEDULES} schedules`,
  () =>
    fc.assert(fc.asyncProperty(schedules, fc.boolean(), play), { numRuns: SCHEDULES, seed: SEED }),
  SCHEDULES * 5000,
);
