import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { BackgroundService } from '../../../src/services/device/alerts/BackgroundService';
import { PushGateway } from '../../../src/services/device/alerts/PushGateway';
import { system } from '../../support/phone/phoneSystem.js';

beforeEach(async () => {
  system.reset();
  isRunningInExpoGo.mockReturnValue(false);
  await AsyncStorage.clear();
});

test('"denied" counts only once the user has been asked', async () => {
  Object.assign(system, { permission: 'undetermined', answer: 'denied' });
  expect(await PushGateway.register({ ask: false })).toEqual({ permission: 'undetermined' });
  expect(system.prompts).toBe(0);

  await PushGateway.register({ ask: true });
  expect(await PushGateway.register({ ask: false })).toEqual({ permission: 'denied' });
});

test('a granted permission gives the native token', async () => {
  expect(await PushGateway.register({ ask: false })).toEqual({
    permission: 'granted',
    token: system.token,
    platform: Platform.OS,
  });
});

test('a push gets a banner with the app in front, and it, its tap and new tokens are heard', async () => {
  const listener = jest.fn();
  const payload = { opportunityId: 'a', kind: 'new_item' };
  const push = { identifier: 'push', content: { data: payload }, trigger: { type: 'push' } };
  PushGateway.onReceive(listener);
  PushGateway.onTokenChange(listener);

  // ExpoNotificationBuilder.kt makes it silent without sound, and a silent one has no banner.
  expect(await system.deliver(push)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
  system.tap(push);
  system.renewToken('renewed');
  expect(listener.mock.calls.flat()).toEqual([
    { payload, tapped: false },
    { payload, tapped: true },
    'renewed',
  ]);
});

test('Expo Go has alarms, but no background task, and no push on Android', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  expect(await PushGateway.readPermission({ ask: true })).toBe('granted');
  expect(await BackgroundService.setWanted(true)).toBe(false);
  const { permission } = await PushGateway.register({ ask: true });
  expect(permission).toBe(Platform.select({ android: 'unavailable', ios: 'granted' }));
});

if (Platform.OS === 'android') {
  const { DEFAULT, HIGH, NONE } = AndroidImportance;

  test.each([
    ['gives way to one that shows banners', DEFAULT, HIGH],
    ['stays off if the user turned it off', NONE, NONE],
  ])('the channel of 1.0.0 %s', async (_, before, after) => {
    system.channels.set('opportunities', { importance: before });
    await PushGateway.readPermission({ ask: false });
    expect([...system.channels].map(([id, { importance }]) => [id, importance])).toEqual([
      ['notices', after],
      ['reminders', HIGH],
    ]);
  });
}
