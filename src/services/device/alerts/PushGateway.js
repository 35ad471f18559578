// The device half of push. The sending half and the message formats are in docs/push.md.
import { isRunningInExpoGo } from 'expo';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { DiskService } from '../DiskService';
import { prepareChannels } from './channels';

const ON_ANDROID = Platform.OS === 'android';

// Expo Go on Android has no remote push, and its token calls throw. Local alerts work there.
const hasTokens = () => !(ON_ANDROID && isRunningInExpoGo());

/** Prompts only if `ask`. The same permission covers pushes and the phone's own alarms. */
async function readPermission({ ask }) {
  // Android shows no permission prompt until a channel exists.
  await prepareChannels();
  const { status, canAskAgain } = await (ask
    ? Notifications.requestPermissionsAsync()
    : Notifications.getPermissionsAsync());
  // Android 13 says "denied" before it has ever asked, so we remember whether it has.
  if (ask) await DiskService.device.cache({ pushAsked: true });
  const neverAsked = canAskAgain && !(await DiskService.device.read('pushAsked', Boolean));
  return status === 'denied' && neverAsked ? 'undetermined' : status;
}

export const PushGateway = {
  readPermission,

  /** The permission, with the native APNs or FCM token when granted. Offline, it can wait long. */
  async register({ ask }) {
    const permission = hasTokens() ? await readPermission({ ask }) : 'unavailable';
    if (permission !== 'granted') return { permission };
    const device = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return { permission, token: device?.data, platform: Platform.OS };
  },

  /** Stops pushes to this device: at once on iOS, and on Android only with a connection. */
  async unregister() {
    if (hasTokens()) await Notifications.unregisterForNotificationsAsync();
  },

  /**
   * Calls `listener({ payload, tapped, button })`, also for the tap that started the app.
   * `button` names the notification's own button, if that was pressed.
   */
  onReceive(listener) {
    const report = (notification, tapped, button) =>
      listener({ payload: notification.request.content.data ?? {}, tapped, button });
    const handleTap = ({ notification, actionIdentifier }) => {
      Notifications.clearLastNotificationResponse();
      const onButton = actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER;
      // Android leaves a notification up after its button is pressed.
      if (onButton)
        Notifications.dismissNotificationAsync(notification.request.identifier).catch(() => {});
      report(notification, true, onButton ? actionIdentifier : undefined);
    };
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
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
    if (!hasTokens()) return () => {};
    const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  openSettings: () => openSettings(),
};
