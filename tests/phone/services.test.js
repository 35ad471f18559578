import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppService } from '../../src/services/device/AppService';
import { NetworkService } from '../../src/services/device/NetworkService';
import { exportItem } from '../../src/state/favorites/calendarExport';
import { readEvents } from '../support/calendar.js';
import { anItem } from '../support/items.js';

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
