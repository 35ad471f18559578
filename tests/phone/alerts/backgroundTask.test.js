import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult } from 'expo-background-task';
import { Platform } from 'react-native';
import {
  eventually,
  holdsAlarms,
  killApp,
  loseRepliesOf,
  openApp,
  runInBackground,
  setHour,
  setOnline,
  shownTitles,
  startEachOnNewPhone,
} from '../../support/alerts/alertRig.js';
import { createMember, insertItem, insertItems, sql } from '../../support/backend.js';
import { system } from '../../support/phone/phoneSystem.js';
import { addFavorites, addNotices, inDays, rowsOf } from '../../support/records.js';

let app, member, item;

const setGateway = (isSet) => sql('update private.delivery_state set has_gateway = $1', [isSet]);
const publish = async (count) => addNotices(member, await insertItems(Array(count).fill({})));

/** The titles that one run shows. */
async function announced() {
  system.shown.clear();
  expect(await runInBackground()).toBe(BackgroundTaskResult.Success);
  return shownTitles();
}

startEachOnNewPhone();
beforeEach(async () => {
  [member, item] = await Promise.all([createMember(), insertItem(), setGateway(false)]);
  await addFavorites(member, [item]);
  app = await openApp(member);
  await holdsAlarms([3, 9, 10]);
  await eventually(async () => expect(await rowsOf('device_tokens', member)).toHaveLength(1));
});

test('with the app closed, a moved deadline moves the alarms', async () => {
  killApp();
  await sql('update opportunities set deadline = $1 where id = $2', [inDays(4), item.id]);
  await runInBackground();
  expect([...system.pending.keys()].sort()).toEqual([inDays(3), inDays(4)]);
  expect(system.pending.get(inDays(3)).content.title).toBe('Closes tomorrow');
});

test('what is unread is announced in one notification, and never again', async () => {
  await publish(3);
  expect(await announced()).toEqual(['3 new opportunities']);
  expect(await announced()).toEqual([]);

  await (await openApp()).signOut();
  await openApp(member);
  await publish(1);
  expect(await announced()).toEqual(['New course']);
});

test('news that the system failed to show is announced by the next run', async () => {
  await publish(1);
  system.failing = true;
  expect(await runInBackground()).toBe(BackgroundTaskResult.Failed);
  system.failing = false;
  expect(await announced()).toEqual(['New course']);
});

test('news waits through the night', async () => {
  await publish(1);
  for (const hour of [22, 7]) {
    setHour(hour);
    expect(await announced()).toEqual([]);
  }
  setHour(8);
  expect(await announced()).toEqual(['New course']);
});

test('what a gateway pushes is not announced, even once the gateway is gone', async () => {
  await Promise.all([setGateway(true), publish(1)]);
  expect(await announced()).toEqual([]);
  await setGateway(false);
  expect(await announced()).toEqual([]);
});

test('a master switch turned off offline is sent first, and silences the news', async () => {
  await publish(1);
  setOnline(false);
  app.changeProfile({ pushEnabled: false });
  await app.syncAccount();
  setOnline(true);
  expect(await announced()).toEqual([]);
});

test('a run that cannot reach the server keeps the alarms, and the news for the next', async () => {
  await publish(1);
  setOnline(false);
  expect(await announced()).toEqual([]);
  await holdsAlarms([3, 9, 10]);
  setOnline(true);
  expect(await announced()).toEqual(['New course']);
});

test('signing out offline silences the phone at once, and the task releases the token later', async () => {
  await system.deliver(system.pending.get(inDays(3)));
  setOnline(false);
  await app.signOut();
  await holdsAlarms([]);
  await eventually(() => expect(shownTitles()).toEqual([]));
  // Android gives up its token only with a connection.
  expect(system.takesPushes).toBe(Platform.OS === 'android');
  await app.reconcileDevice();
  expect(await rowsOf('device_tokens', member)).toHaveLength(1);

  setOnline(true);
  await runInBackground();
  expect(await rowsOf('device_tokens', member)).toEqual([]);
  expect(system.takesPushes).toBe(false);
  expect(system.tasks.size).toBe(0);
});

test('a token whose registration was never confirmed is given up too', async () => {
  await app.signOut();
  await app.reconcileDevice();
  loseRepliesOf('register_device');
  await app.signIn(member);
  await eventually(async () => expect(await rowsOf('device_tokens', member)).toHaveLength(1));
  setOnline(false);
  await app.signOut();
  await app.reconcileDevice();

  setOnline(true);
  if (system.tasks.size > 0) await runInBackground();
  expect([system.takesPushes, system.tasks.size]).toEqual([false, 0]);
});

test('a sign-out that was cut short by a kill is finished by the task', async () => {
  killApp();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeItem(keys.find((key) => key.endsWith('device/member')));
  await runInBackground();
  expect([system.pending.size, system.takesPushes]).toEqual([0, false]);
});

test('an app that was put to sleep offline finds its connection when the task wakes it', async () => {
  const NetInfo = require('@react-native-community/netinfo');
  const stopWatching = require('../../../src/state/app/device').watchConnection(() => {});
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ isConnected: false });
  NetInfo.refresh.mockImplementation(async () => report({ isConnected: true }));
  await publish(1);
  await system.runBackgroundTask();
  stopWatching();
  expect(shownTitles()).toEqual(['New course']);
});
