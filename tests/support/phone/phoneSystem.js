// The native halves of expo-notifications, expo-background-task and expo-task-manager, after their
// Swift and Kotlin sources. The libraries' own JavaScript runs on top.
import { EventEmitter, once } from 'node:events';
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;
const DEFAULT_TAP = 'expo.modules.notifications.actions.DEFAULT';
const onAndroid = Platform.OS === 'android';
const events = new EventEmitter();

const newPhone = () => ({
  permission: 'granted',
  answer: 'granted',
  prompts: 0,
  token: `token-${crypto.randomUUID()}`,
  takesPushes: false,
  online: true,
  failing: false,
  pending: new Map(),
  shown: new Map(),
  buttons: new Map(),
  channels: new Map(),
  tasks: new Set(),
  lastTap: null,
});

export const system = {
  ...newPhone(),
  reset: () => Object.assign(system, newPhone()),
  killApp: () => events.removeAllListeners(),

  /** Shows a push or an alarm. Gives how the app, if it is open, wants it shown. */
  async deliver(request) {
    system.pending.delete(request.identifier);
    system.shown.set(request.identifier, request);
    const notification = { request: serialize(request) };
    events.emit('onDidReceiveNotification', notification);
    const isOpen = events.emit('onHandleNotification', { id: request.identifier, notification });
    return isOpen ? (await once(events, 'handled'))[0] : null;
  },

  tap(request, actionIdentifier = DEFAULT_TAP) {
    if (!onAndroid || actionIdentifier === DEFAULT_TAP) system.shown.delete(request.identifier);
    system.lastTap = { actionIdentifier, notification: { request: serialize(request) } };
    events.emit('onDidReceiveNotificationResponse', system.lastTap);
  },

  renewToken(devicePushToken) {
    system.token = devicePushToken;
    events.emit('onDevicePushToken', { devicePushToken });
  },

  /** Gives the task's result. */
  async runBackgroundTask() {
    const [taskName] = system.tasks;
    if (!taskName) throw new Error('No background task is registered');
    const finished = once(events, 'taskFinished');
    events.emit('TaskManager.executeTask', { executionInfo: { eventId: '1', taskName } });
    return (await finished)[0];
  },
};

// NotificationSerializer.java hands a local notification's data back as text.
function serialize({ content: { data, ...content }, ...request }) {
  const asText = onAndroid && request.trigger?.type !== 'push';
  return {
    ...request,
    content: { ...content, ...(asText ? { dataString: JSON.stringify(data) } : { data }) },
  };
}

async function schedule(identifier, content, trigger) {
  if (system.failing) throw new Error('Failed to schedule the notification');
  if (onAndroid && trigger.type === 'calendar') throw new Error('Not supported on Android');
  if (onAndroid && !system.channels.has(trigger.channelId)) throw new Error('No such channel');
  const request = { identifier, content, trigger };
  const isFull = !onAndroid && system.pending.size >= IOS_PENDING_LIMIT;
  if (!trigger || trigger.type === 'channel') system.deliver(request);
  else if (!isFull || system.pending.has(identifier)) system.pending.set(identifier, request);
  return identifier;
}

// Android 13 says "denied" until it has asked.
const readPermission = async () => ({
  status: onAndroid && system.permission === 'undetermined' ? 'denied' : system.permission,
  canAskAgain: onAndroid || system.permission === 'undetermined',
});

const NATIVE_MODULES = {
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: schedule,
    cancelScheduledNotificationAsync: async (id) => system.pending.delete(id),
    getAllScheduledNotificationsAsync: async () => [...system.pending.values()].map(serialize),
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: async (id) => system.shown.delete(id),
    dismissAllNotificationsAsync: async () => system.shown.clear(),
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id, buttons) => system.buttons.set(id, buttons),
  },
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async (id) => system.channels.get(id) ?? null,
    // An app cannot raise the importance of a channel that exists.
    setNotificationChannelAsync: async (id, channel) =>
      system.channels.set(id, { ...channel, ...system.channels.get(id) }),
    deleteNotificationChannelAsync: async (id) => system.channels.delete(id),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: readPermission,
    requestPermissionsAsync() {
      if (system.permission === 'undetermined') {
        system.prompts += 1;
        system.permission = system.answer;
      }
      return readPermission();
    },
  },
  ExpoPushTokenManager: {
    getDevicePushTokenAsync() {
      system.takesPushes = true;
      // Without a connection, iOS never answers.
      return new Promise((resolve) => system.token && resolve(system.token));
    },
    async unregisterForNotificationsAsync() {
      if (onAndroid && !system.online) throw new Error('SERVICE_NOT_AVAILABLE');
      system.takesPushes = false;
    },
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => system.lastTap,
    clearLastNotificationResponse: () => (system.lastTap = null),
  },
  ExpoNotificationsHandlerModule: {
    handleNotificationAsync: async (_, behavior) => events.emit('handled', behavior),
  },
  ExpoBackgroundTask: {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name) => system.tasks.add(name),
    unregisterTaskAsync: async (name) => system.tasks.delete(name),
  },
  ExpoTaskManager: {
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (name) => system.tasks.has(name),
    notifyTaskFinishedAsync: async (_, { result }) => events.emit('taskFinished', result),
  },
};

export function installNativeAlerts() {
  for (const [name, functions] of Object.entries(NATIVE_MODULES)) {
    globalThis.expo.modules[name] = {
      ...functions,
      __expo_module_name__: name,
      addListener(event, listener) {
        events.on(event, listener);
        return { remove: () => events.off(event, listener) };
      },
    };
  }
}
