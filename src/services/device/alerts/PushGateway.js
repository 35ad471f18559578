// The device half of push. The sending half and the message formats are in docs/push.md.
import { isRunningInExpoGo } from 'expo';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { DiskService } from '../DiskService';

const CHANNEL = 'opportunities';

// Expo Go on Android has no remote push, and its token calls throw.
const isUnavailable = () => Platform.OS === 'android' && isRunningInExpoGo();

async function readPermission(ask) {
  // Android shows no permission prompt until a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Opportunities and deadlines',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { status, canAskAgain } = await (ask
    ? Notifications.requestPermissionsAsync()
    : Notifications.getPermissionsAsync());
  // Android 13 says "denied" before it has ever asked, so we remember whether it has.
  if (ask) await DiskService.device.cache({ pushAsked: true });
  const neverAsked = canAskAgain && !(await DiskService.device.read('pushAsked', Boolean));
  return status === 'denied' && neverAsked ? 'undetermined' : status;
}

export const PushGateway = {
  /** The permission, with the native APNs or FCM token when granted. Prompts only if `ask`. */
  async register({ ask }) {
    const permission = isUnavailable() ? 'unavailable' : await readPermission(ask);
    if (permission !== 'granted') return { permission };
    const device = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return { permission, token: device?.data, platform: Platform.OS };
  },

  /** Calls `listener({ payload, tapped })`, also for the tap that started the app. */
  onReceive(listener) {
    const report = (notification, tapped) =>
      listener({ payload: notification.request.content.data ?? {}, tapped });
    const handleTap = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      report(notification, true);
    };
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => report(notification, false)),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) handleTap(launchTap);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  onTokenChange(listener) {
    if (isUnavailable()) return () => {};
    const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  openSettings: () => openSettings(),
};
