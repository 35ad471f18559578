import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppService } from '../../src/services/device/AppService';
import { NetworkService } from '../../src/services/device/NetworkService';
import { ShareService } from '../../src/services/device/ShareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the connection is followed without calling anyone', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const seen = [];
  NetworkService.onChange(() => seen.push(NetworkService.isConnected()));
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

test('a shared file stays until it is forgotten', async () => {
  await ShareService.forgetFiles();
  for (const text of ['An older note', 'A note'])
    await ShareService.shareFile('notes.csv', 'text/csv', text);
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(await file.text()).toBe('A note');
  await ShareService.forgetFiles();
  expect(file.exists).toBe(false);
});
