// Runs the app's state without its screens, and can kill and start it as the system does.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setHours } from 'date-fns/setHours';
import { setTimeout as pause } from 'node:timers/promises';
import { localMidnight, localToday, shiftDay, toDay } from '../../src/domain/dates.js';
import { clearItems } from './backend.js';
import { system } from './phoneSystem.js';

const realFetch = globalThis.fetch;
// The phone lives a day behind, so at no hour does its access token look expired.
const PHONE_DAY = shiftDay(localToday(), -1);
const TIMERS = ['Timeout', 'Interval', 'Immediate'].flatMap((name) => [
  `set${name}`,
  `clear${name}`,
]);

let online = true;
let stopWatching;

export const setHour = (hour) =>
  jest.useFakeTimers({
    now: setHours(localMidnight(PHONE_DAY), hour),
    advanceTimers: true,
    doNotFake: [...TIMERS, 'nextTick', 'queueMicrotask', 'performance', 'hrtime'],
  });

export function setOnline(value) {
  online = value;
}

export function killApp() {
  stopWatching?.();
  system.killApp();
  // Each run gets its own, so that a killed one's retries reach nobody.
  globalThis.fetch = function fetchOfRun(...request) {
    return online && globalThis.fetch === fetchOfRun
      ? realFetch(...request)
      : Promise.reject(new TypeError('Network request failed'));
  };
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
}

function loadBundle() {
  killApp();
  require('../../src/state/notices/alerts/backgroundTask').defineBackgroundTask();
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
    ...require('../../src/state/account/account'),
    ...require('../../src/state/account/profile'),
    ...require('../../src/state/app/lifecycle'),
    ...require('../../src/state/app/question'),
    ...require('../../src/state/favorites/applications'),
    ...require('../../src/state/favorites/favorites'),
    ...require('../../src/state/favorites/hearts'),
    ...require('../../src/state/notices/alerts/alarms'),
    ...require('../../src/state/notices/alerts/offerAlarms'),
    ...require('../../src/state/notices/alerts/push'),
    ...require('../../src/state/notices/alerts/watchAlerts'),
    ...require('../../src/state/outbox/accountData'),
    ...require('../../src/services/supabase/SignInService'),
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
  for (let triesLeft = 400; ; triesLeft -= 1) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await pause(50);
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
    if (require('../../src/state/account/session').currentMemberId())
      await require('../../src/state/account/account').signOut();
    await require('../../src/state/notices/alerts/push').reconcileDevice();
    require('../../src/state/app/toast').hideToast();
    killApp();
    jest.useRealTimers();
  });
}
