// The model is each member's last tap on each item. Whatever the schedule, every heart
// must show it at every step, and the server must end at it.
import * as fc from 'fast-check';
import { pass, QueueRig } from '../support/queueRig.js';

const SCHEDULES = Number(process.env.QUEUE_SCHEDULES ?? 300);
const SEED = Number(process.env.QUEUE_SEED ?? 20270107);
const ITEMS = ['a', 'b', 'c'];
const MEMBERS = ['first', 'second'];

jest.useFakeTimers();

const someRequest = ({ requests }, pick) => requests[pick % requests.length];

async function tap(phone, lastTaps, pick, options) {
  const id = ITEMS[pick % ITEMS.length];
  const saved = lastTaps[phone.member];
  if (!saved.delete(id)) saved.add(id);
  await phone.tap(id, options);
}

const STEPS = {
  tap,
  tapAgain: tap,
  heldTap: (phone, lastTaps, pick) => tap(phone, lastTaps, pick, { holdMs: 5000 }),
  arrive: (phone, _, pick) => someRequest(phone, pick)?.arrive(),
  answer: (phone, _, pick) => someRequest(phone, pick)?.answer(),
  dropRequest: (phone, _, pick) => someRequest(phone, pick)?.fail(),
  refuseSession: (phone, _, pick) => someRequest(phone, pick)?.fail('expired'),
  loseReply(phone, _, pick) {
    someRequest(phone, pick)?.arrive();
    return someRequest(phone, pick)?.fail();
  },
  arriveLate: ({ abandoned }, _, pick) => abandoned.at(-1 - pick)?.arrive(),
  refresh: (phone) => phone.refresh(),
  wait: (_, __, pick) => pass(pick * 1000),
  writeToDisk: (phone) => phone.diskSteps.shift()?.(),
  flipConnection(phone) {
    phone.online = !phone.online;
    return phone.wake();
  },
  restart: (phone) => phone.finishDisk().then(() => phone.start()),
  async switchAccount(phone) {
    await phone.finishDisk();
    await phone.switchTo(MEMBERS.find((member) => member !== phone.member));
  },
};

const schedules = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(5)), {
  maxLength: 60,
  size: 'max',
});

async function play(schedule, slowDisk) {
  const phone = new QueueRig();
  const lastTaps = { first: new Set(), second: new Set() };
  await phone.start();
  phone.slowDisk = slowDisk;

  for (const [step, pick] of schedule) {
    await STEPS[step](phone, lastTaps, pick);
    await pass();
    expect(new Set(ITEMS.filter(phone.heart))).toEqual(lastTaps[phone.member]);
  }

  Object.assign(phone, { online: true, slowDisk: false });
  for (let turn = 0; turn < MEMBERS.length; turn += 1) {
    await STEPS.switchAccount(phone);
    await phone.answerAll();
    phone.abandoned.forEach((request) => request.arrive());
    expect(phone.serverOf()).toEqual(lastTaps[phone.member]);
    expect(phone.storedQueue()).toEqual([]);
  }
}

test(
  `the server ends at the last tap, over ${SCHEDULES} schedules`,
  () =>
    fc.assert(fc.asyncProperty(schedules, fc.boolean(), play), { numRuns: SCHEDULES, seed: SEED }),
  SCHEDULES * 1000,
);
