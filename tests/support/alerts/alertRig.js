// Runs the app's state without its screens, and can kill and start it as the system does.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setHours } from 'date-fns/setHours';
import withRetries from 'fetch-retry';
import debounce from 'lodash.debounce';
import { setTimeout as pause } from 'node:timers/promises';
import { localMidnight, localToday, shiftDay, toDay } from '../../../src/domain/dates.js';
import { clearItems } from '../backend.js';
import { system } from '../phone/phoneSystem.js';

const realFetch = globalThis.fetch;
// The phone lives a day behind, so at no hour does its access token look expired.
const PHONE_DAY = shiftDay(localToday(), -1);
const TIMERS = ['Timeout', 'Interval', 'Immediate'].flatMap((name) => [
  `set${name}`,
  `clear${name}`,
]);

// These outlive a restart: the disk, a library that is slow to load, and two with shorter waits.
const KEPT = {
  '@react-native-async-storage/async-storage': AsyncStorage,
  '@supabase/supabase-js': require('@supabase/supabase-js'),
  'fetch-retry': (send, options) => withRetries(send, { ...options, retryDelay: 0 }),
  'lodash.debounce': (task) => debounce(task, 20),
};

let lostReplies = null;
let stopWatching;

export const setHour = (hour) =>
  jest.useFakeTimers({
    now: setHours(localMidnight(PHONE_DAY), hour),
    advanceTimers: true,
    doNotFake: [...TIMERS, 'nextTick', 'queueMicrotask', 'performance', 'hrtime'],
  });

export function setOnline(value) {
  system.online = value;
}

/** The server goes on doing this RPC, but its answers never come back. */
export function loseRepliesOf(rpc) {
  lostReplies = rpc;
}

export function killApp() {
  stopWatching?.();
  system.killApp();
  // Each run gets its own, so that a killed one's retries reach nobody.
  globalThis.fetch = async function fetchOfRun(url, options) {
    const reply =
      system.online && globalThis.fetch === fetchOfRun && (await realFetch(url, options));
    if (!reply || String(url).endsWith(`/rpc/${lostReplies}`))
      throw new TypeError('Network request failed');
    return reply;
  };
  jest.resetModules();
  for (const [name, kept] of Object.entries(KEPT)) jest.doMock(name, () => kept);
}

function loadBundle() {
  killApp();
  require('../../../src/state/notices/alerts/backgroundTask').defineBackgroundTask();
}

/** Starts the closed app for its background task alone. */
export function runInBackground() {
  loadBundle();
  return system.runBackgroundTask();
}

export async function winSession(SignInService, { email, password }) {
  const visit = SignInService.beginVisit();
  const member = await visit.signIn(email, password);
  await visit.keep();
  return member;
}

/** Opens the app, and signs the member in if one is given. Gives its state's functions. */
export async function openApp(member) {
  loadBundle();
  const app = {
    ...require('../../../src/state/account/account'),
    ...require('../../../src/state/account/profile'),
    ...require('../../../src/state/app/lifecycle'),
    ...require('../../../src/state/app/question'),
    ...require('../../../src/state/favorites/applications'),
    ...require('../../../src/state/favorites/favorites'),
    ...require('../../../src/state/favorites/hearts'),
    ...require('../../../src/state/notices/alerts/alarms'),
    ...require('../../../src/state/notices/alerts/offerAlarms'),
    ...require('../../../src/state/notices/alerts/push'),
    ...require('../../../src/state/notices/alerts/watchAlerts'),
    ...require('../../../src/state/outbox/accountData'),
    ...require('../../../src/services/supabase/SignInService'),
    async signIn(login) {
      await app.enterAccount(await winSession(app.SignInService, login));
      await app.syncAccount();
    },
    openItem: jest.fn(),
    openTab: jest.fn(),
  };
  await app.restoreDevice();
  stopWatching = app.watchAlerts(app);
  if (member) await app.signIn(member);
  return app;
}

export async function eventually(check) {
  for (let triesLeft = 1000; ; triesLeft -= 1) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await pause(20);
    }
  }
}

function timeOf({ type, timestamp, year, month, day, hour }) {
  const date = type === 'date' ? new Date(timestamp) : new Date(year, month - 1, day, hour);
  return `${toDay(date)} ${date.getHours()}h`;
}

/** Waits until the system holds alarms for just these days from today. */
export const holdsAlarms = (days, hour = 9) =>
  eventually(() =>
    expect([...system.pending.values()].map(({ trigger }) => timeOf(trigger)).sort()).toEqual(
      days.map((ahead) => `${shiftDay(PHONE_DAY, ahead)} ${hour}h`),
    ),
  );

export const shownTitles = () => [...system.shown.values()].map(({ content }) => content.title);

/** Each test starts at noon, on a new phone, with no items. */
export function startEachOnNewPhone() {
  beforeEach(async () => {
    system.reset();
    setHour(12);
    await Promise.all([AsyncStorage.clear(), clearItems()]);
  });
  afterEach(async () => {
    setOnline(true);
    loseRepliesOf(null);
    if (require('../../../src/state/account/session').currentMemberId())
      await require('../../../src/state/account/account').signOut();
    await require('../../../src/state/notices/alerts/push').reconcileDevice();
    require('../../../src/state/app/toast').hideToast();
    killApp();
    jest.useRealTimers();
  });
}
