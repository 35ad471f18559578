// Two devices of one member change their own fields of the same records, and add lines to one note.
// Whatever the schedule, each device shows its last change at every step, and the server ends at it.
// Only a change that was not on the disk when the app was killed may be missing.
// Two browser tabs do the same over one storage, and there both change every field.
import * as fc from 'fast-check';
import { createMember, insertItems } from '../../support/backend.js';
import { times } from '../helpers.js';
import { coveringEveryKind, field, resetAccount, serverState } from './fields.js';
import { ModelledPhone } from './ModelledPhone.js';
import { pass } from './Phone.js';

const SCHEDULES = Number(process.env.QUEUE_SCHEDULES ?? 40);
const SEED = Number(process.env.QUEUE_SEED ?? 20270107);
const HOLD_MS = 5000;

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
  holdHeart: [1, (phone) => phone.changeField(0, { holdMs: HOLD_MS })],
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

// A tab hears of the other only when it comes to the front, as it does before any tap.
const inFront = (step) => async (tab, pick) => {
  await tab.data.followTabs();
  tab.checkShown();
  await step(tab, pick);
  tab.checkShown();
};

// A browser's storage writes at once.
const { writeToDisk, finishDisk, flipDisk, lend, ...COMMON_STEPS } = STEPS;
const TAB_STEPS = {
  ...COMMON_STEPS,
  ...Object.fromEntries(
    ['change', 'changeAgain', 'holdHeart', 'addLine', 'kill'].map((name) => {
      const [weight, step] = STEPS[name];
      return [name, [weight, inFront(step)]];
    }),
  ),
};

function schedulesOf(steps) {
  const names = Object.entries(steps).map(([name, [weight]]) => ({
    weight,
    arbitrary: fc.constant(name),
  }));
  return fc.array(fc.tuple(fc.oneof(...names), fc.nat(1), fc.nat(8)), {
    maxLength: 200,
    size: 'max',
  });
}

async function reset() {
  jest.clearAllTimers();
  // Schedules move the clock on, and after an hour of that the member's token would look expired.
  jest.setSystemTime(jest.getRealSystemTime());
  await resetAccount(member, saved);
}

async function checkEnd(phones) {
  for (const phone of phones) await phone.recover();
  for (const request of phones.flatMap(({ abandoned }) => abandoned)) await request.arrive();
  const state = await serverState(member);
  for (const phone of phones) {
    await phone.sync();
    phone.checkAgainst(state, shared);
    expect([phone.storedKeys('queue'), phone.refusals]).toEqual([[], []]);
  }
}

async function playDevices(schedule, slowDisk) {
  await reset();
  const phones = [];
  for (const fields of fieldsByDevice) {
    phones.push(Object.assign(await ModelledPhone.with(member, fields), { slowDisk }));
  }

  for (const [name, device, pick] of schedule) {
    await STEPS[name][1](phones[device], pick);
    await pass();
    phones.forEach((phone) => phone.checkShown());
  }
  await checkEnd(phones);
}

async function playTabs(schedule) {
  await reset();
  const first = await ModelledPhone.with(member, fieldsByDevice[0], { isBrowser: true });
  const tabs = [first, await first.openTab()];

  for (const [name, tab, pick] of schedule) {
    await TAB_STEPS[name][1](tabs[tab], pick);
    await pass();
  }
  // The hold of a tab that was killed ends only with its time.
  for (const tab of tabs) await tab.wake();
  await pass(HOLD_MS);
  await checkEnd(tabs);
}

test.each([
  ['devices', SCHEDULES, fc.asyncProperty(schedulesOf(STEPS), fc.boolean(), playDevices)],
  ['tabs', Math.ceil(SCHEDULES / 2), fc.asyncProperty(schedulesOf(TAB_STEPS), playTabs)],
])(
  'two %s and the server end at the last changes, over %i schedules',
  (_, numRuns, property) => fc.assert(property, { numRuns, seed: SEED }),
  SCHEDULES * 10_000,
);
