import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import {
  eventually,
  holdsAlarms,
  killApp,
  openApp,
  setHour,
  setOnline,
  shownTitles,
  startEachOnNewPhone,
} from '../../support/alerts/alertRig.js';
import { createMember, insertItem, insertItems, sql } from '../../support/backend.js';
import { system } from '../../support/phone/phoneSystem.js';
import { addFavorites, addNotices, archive, inDays, rowsOf } from '../../support/records.js';

let member, item;

startEachOnNewPhone();
beforeEach(async () => {
  member = await createMember();
  item = await insertItem({ title: 'Travel Grant', category: 'grant', deadline: inDays(10) });
});

async function openWithFavorite() {
  await addFavorites(member, [item]);
  const app = await openApp(member);
  await holdsAlarms([3, 9, 10]);
  return app;
}

const aPush = (data) => ({ identifier: 'push', content: { data }, trigger: { type: 'push' } });

test('a save made offline sets alarms, which follow the stage, the times and the switches', async () => {
  system.token = null;
  const app = await openApp(member);
  setOnline(false);
  app.toggleFavorite({ ...item, category: 'event', startDate: inDays(30) });
  await holdsAlarms([3, 9, 10, 29]);
  app.setAlarmDay(7, false);
  app.changeProfile({ alarmHour: 18 });
  await holdsAlarms([9, 10, 29], 18);
  app.setStage(item.id, 'applied');
  await holdsAlarms([29], 18);
  app.changeProfile({ deadlineReminders: false });
  await holdsAlarms([]);
});

test('iOS is given a local hour that travels, and Android an instant on its channel', async () => {
  await openWithFavorite();
  const { trigger, content } = system.pending.get(inDays(9));
  expect(content).toMatchObject({ title: 'Closes tomorrow', body: 'Travel Grant' });
  expect(trigger.timezone).toBeUndefined();
  expect(trigger).toMatchObject(
    Platform.select({
      ios: { type: 'calendar', repeats: false },
      android: { type: 'date', channelId: 'reminders' },
    }),
  );
});

test('the nearest 64 days are held, and a nearer one pushes the last out', async () => {
  const days = Array.from({ length: 70 }, (_, index) => 20 + index);
  await addFavorites(member, await insertItems(days.map((day) => ({ deadline: inDays(day) }))));
  const app = await openApp(member);
  const held = days.map((day) => day - 7).slice(0, 64);
  await holdsAlarms(held);
  app.toggleFavorite(item);
  await holdsAlarms([3, 9, 10, ...held.slice(0, 61)]);
});

test('a pushed change moves the alarms, and a withdrawal ends them', async () => {
  await openWithFavorite();
  await sql('update opportunities set deadline = $1 where id = $2', [inDays(40), item.id]);
  await system.deliver(aPush({ kind: 'deadline_changed', opportunityId: item.id }));
  await holdsAlarms([33, 39, 40]);
  await archive(item);
  await system.deliver(aPush({ kind: 'withdrawn', opportunityId: item.id }));
  await holdsAlarms([]);
});

describe('today’s alarm', () => {
  let app;
  beforeEach(async () => {
    setHour(8);
    await addFavorites(member, [await insertItem({ deadline: inDays(7) })]);
    app = await openApp(member);
    await app.syncAlarms();
    await holdsAlarms([0, 6, 7]);
    killApp();
    setHour(10);
  });

  test('is not set again for a later hour, after a restart too', async () => {
    await system.deliver(system.pending.get(inDays(0)));
    app = await openApp();
    app.changeProfile({ alarmHour: 18 });
    await holdsAlarms([6, 7], 18);
  });

  test('rings at once if the system is late with it, and only once', async () => {
    app = await openApp();
    await holdsAlarms([6, 7]);
    await eventually(() => expect(shownTitles()).toEqual(['Closes in 7 days']));
    system.shown.clear();
    await app.syncAlarms();
    expect(shownTitles()).toEqual([]);
  });
});

test('"I applied" on a closed app sets the stage, opens Detail and ends the alarms', async () => {
  await openWithFavorite();
  killApp();
  const alarm = system.pending.get(inDays(3));
  const [button] = system.buttons.get(alarm.content.categoryIdentifier);
  expect(button).toMatchObject({
    buttonTitle: 'I applied',
    options: { opensAppToForeground: true },
  });
  await system.deliver(alarm);
  system.tap(alarm, button.identifier);

  const app = await openApp();
  expect(app.openItem.mock.calls).toEqual([[item.id]]);
  await holdsAlarms([]);
  expect(shownTitles()).toEqual([]);
  await app.syncAccount();
  expect(await rowsOf('favorites', member)).toMatchObject([{ stage: 'applied' }]);
});

test('an old alarm’s button does not take back a later stage', async () => {
  const app = await openWithFavorite();
  const alarm = system.pending.get(inDays(3));
  app.setStage(item.id, 'accepted');
  system.tap(alarm, 'applied');
  expect(app.readFavorite(item.id).stage).toBe('accepted');
});

test('an alarm about several opens Favorites', async () => {
  await addFavorites(member, [await insertItem({ deadline: item.deadline })]);
  const app = await openWithFavorite();
  const alarm = system.pending.get(inDays(9));
  expect(alarm.content.title).toBe('2 close tomorrow');
  system.tap(alarm);
  expect(app.openTab.mock.calls).toEqual([['Favorites']]);
});

test('a merged push opens Notifications; one that starts the app opens Detail and is read', async () => {
  await addNotices(member, [item]);
  const payload = { kind: 'new_item', opportunityId: item.id };
  const readAt = async () => (await rowsOf('notices', member))[0].read_at;
  let app = await openApp(member);
  system.tap(aPush({ ...payload, count: '3' }));
  await app.syncAccount();
  expect(app.openTab.mock.calls).toEqual([['Notifications']]);
  expect(await readAt()).toBeNull();

  killApp();
  system.tap(aPush(payload));
  app = await openApp();
  expect(app.openItem.mock.calls).toEqual([[item.id]]);
  await eventually(async () => expect(await readAt()).not.toBeNull());
});

describe('permission', () => {
  const question = (app) => app.useQuestion.getState().question;
  async function saveFirstDeadline() {
    system.permission = 'undetermined';
    const app = await openApp(member);
    expect(question(app)).toBeNull();
    app.toggleFavorite(item);
    await eventually(() => expect(question(app)?.title).toBe('Want a reminder in time?'));
    expect(system.prompts).toBe(0);
    return app;
  }

  test('is asked at the first saved deadline, and then the alarms are set', async () => {
    question(await saveFirstDeadline()).answer(true);
    await holdsAlarms([3, 9, 10]);
    expect(system.prompts).toBe(1);
  });

  test('is not asked again after "Not now"', async () => {
    question(await saveFirstDeadline()).answer();
    const app = await openApp();
    await app.syncAlarms();
    await app.offerAlarms();
    expect([question(app), system.prompts, system.pending.size]).toEqual([null, 0, 0]);
  });
});

test('favorites that gave way to a full disk leave their alarms standing', async () => {
  await openWithFavorite();
  killApp();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes('/cache/')));
  setOnline(false);
  const app = await openApp();
  await app.syncAlarms();
  expect(app.readFavorites()).toEqual([]);
  await holdsAlarms([3, 9, 10]);
});

test('deleting the account clears its alarms', async () => {
  const app = await openWithFavorite();
  await app.deleteAccount();
  await holdsAlarms([]);
});

test('another member who signs in finds no alarm or notification of the last', async () => {
  const app = await openWithFavorite();
  await system.deliver(system.pending.get(inDays(3)));
  await app.signIn(await createMember());
  await holdsAlarms([]);
  await eventually(() => expect(shownTitles()).toEqual([]));
});
