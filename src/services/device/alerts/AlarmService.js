// Notifications that the phone shows by itself. Their taps arrive through PushGateway.onReceive.
import { setHours } from 'date-fns/setHours';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { localMidnight } from '../../../domain/dates';
import { CHANNELS, isChannelBlocked } from './channels';

const BUTTON_TITLES = { applied: 'I applied', registered: 'I registered' };

// What this run has set, by day. A force-stopped Android app still lists the alarms that it lost,
// so each run sets every alarm once.
const setThisRun = new Map();
const knownButtons = new Set();

function triggerAt({ day, hour }) {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android')
    return { type: DATE, date: setHours(localMidnight(day), hour), channelId: CHANNELS.reminders };
  // With no time zone named, iOS keeps to the local hour wherever the phone goes.
  const [year, month, date] = day.split('-').map(Number);
  return { type: CALENDAR, year, month, day: date, hour, minute: 0 };
}

async function prepareButton(button) {
  if (!button || knownButtons.has(button)) return;
  // A button that leaves the app closed runs no JavaScript once the app has been killed.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(button, [
    { identifier: button, buttonTitle: BUTTON_TITLES[button], options },
  ]);
  knownButtons.add(button);
}

const toContent = ({ title, body, button, ...data }) => ({
  title,
  body,
  data,
  sound: true,
  ...(button && { categoryIdentifier: button }),
});

async function setAlarm({ day, hour, overdue, message }, isPending) {
  const trigger = overdue ? { channelId: CHANNELS.reminders } : triggerAt({ day, hour });
  const request = { identifier: day, content: toContent(message), trigger };
  const version = JSON.stringify(request);
  if (isPending && setThisRun.get(day) === version) return;
  await prepareButton(message.button);
  await Notifications.scheduleNotificationAsync(request);
  setThisRun.set(day, version);
}

async function pendingDays() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

export const AlarmService = {
  canRing: true,

  /** The days whose alarm the system still holds. */
  pendingDays,

  /** Leaves the system holding just these alarms: `{ day, hour, overdue, message }`. */
  async hold(alarms) {
    const pending = await pendingDays();
    const ahead = alarms.filter(({ overdue }) => !overdue).map(({ day }) => day);
    const unwanted = pending.filter((day) => !ahead.includes(day));
    await Promise.all(unwanted.map((day) => Notifications.cancelScheduledNotificationAsync(day)));
    for (const alarm of alarms) await setAlarm(alarm, pending.includes(alarm.day));
  },

  /** Shows `{ title, body, ...payload }` now. `channel` is 'notices' or 'reminders'. */
  show: (message, channel) =>
    Notifications.scheduleNotificationAsync({
      content: toContent(message),
      trigger: { channelId: CHANNELS[channel] },
    }),

  readBlocked: async () => ({
    notices: await isChannelBlocked(CHANNELS.notices),
    reminders: await isChannelBlocked(CHANNELS.reminders),
  }),
};
