// Android files each notification under a channel, which the user can silence by itself.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const CHANNELS = { notices: 'notices', reminders: 'reminders' };

// Release 1.0.0 made this one too quiet for a banner, and Android never lets an app raise that.
const FIRST_CHANNEL = 'opportunities';

/** Makes the channels that are missing. What the user has chosen for one stays. */
export async function prepareChannels() {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  const first = await Notifications.getNotificationChannelAsync(FIRST_CHANNEL);
  await Notifications.setNotificationChannelAsync(CHANNELS.notices, {
    name: 'New opportunities and changes',
    importance: first?.importance < DEFAULT ? first.importance : HIGH,
  });
  await Notifications.setNotificationChannelAsync(CHANNELS.reminders, {
    name: 'Deadline reminders',
    importance: HIGH,
  });
  if (first) await Notifications.deleteNotificationChannelAsync(FIRST_CHANNEL);
}

export async function isChannelBlocked(id) {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(id);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
