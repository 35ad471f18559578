import NetInfo from '@react-native-community/netinfo';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { AppService } from '../../src/services/device/AppService';
import { NetworkService } from '../../src/services/device/NetworkService';
import { PushGateway } from '../../src/services/device/alerts/PushGateway';
import { exportItem } from '../../src/state/favorites/calendarExport';
import { readEvents } from '../support/calendar.js';
import { anItem } from '../support/items.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the connection is followed without calling anyone', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const seen = [];
  NetworkService.onChange(() => seen.push(NetworkService.isOnline()));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [false, null, true])
    report({ isConnected, isInternetReachable: false });
  expect(seen).toEqual([false, true, true]);
});

test('in development, a loopback server is looked for on the developer’s computer', () => {
  Constants.expoConfig.hostUri = 'laptop.example:8081';
  expect(AppService.reachableUrl('http://127.0.0.1:5000')).toBe('http://laptop.example:5000');
  expect(AppService.reachableUrl('https://localhost.example')).toBe('https://localhost.example');
});

test('a calendar file is written and shared on an engine without crypto', async () => {
  const original = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  delete globalThis.crypto;
  await exportItem(anItem({ deadline: '2027-02-01' }));
  Object.defineProperty(globalThis, 'crypto', original);

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/calendar');
  expect(readEvents(await new File(uri).text())).toMatchObject([{ start: '2027-02-01' }]);
});

describe('PushGateway', () => {
  const denied = { status: 'denied', canAskAgain: true };

  test('"denied" counts only once the user has been asked', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(denied);
    expect(await PushGateway.register({ ask: false })).toEqual({ permission: 'undetermined' });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    Notifications.requestPermissionsAsync.mockResolvedValueOnce(denied);
    await PushGateway.register({ ask: true });
    expect(await PushGateway.register({ ask: false })).toEqual({ permission: 'denied' });
  });

  test('a granted permission gives the native token, and Android its channel', async () => {
    expect(await PushGateway.register({ ask: true })).toEqual({
      permission: 'granted',
      token: 'native-token',
      platform: Platform.OS,
    });
    expect(Notifications.setNotificationChannelAsync.mock.lastCall?.[0]).toBe(
      Platform.select({ android: 'opportunities' }),
    );
  });

  test('arrivals, taps and new tokens reach their listeners', () => {
    const listener = jest.fn();
    const payload = { opportunityId: 'a', kind: 'new_item' };
    const notification = { request: { content: { data: payload } } };
    PushGateway.onReceive(listener);
    PushGateway.onTokenChange(listener);
    Notifications.addNotificationReceivedListener.mock.lastCall[0](notification);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });
    Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'renewed' });
    expect(listener.mock.calls.flat()).toEqual([
      { payload, tapped: false },
      { payload, tapped: true },
      'renewed',
    ]);
  });

  test('Expo Go has no push on Android', async () => {
    isRunningInExpoGo.mockReturnValue(true);
    const { permission } = await PushGateway.register({ ask: true });
    expect(permission).toBe(Platform.select({ android: 'unavailable', ios: 'granted' }));
  });
});
