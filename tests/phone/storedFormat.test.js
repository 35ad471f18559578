// What a phone holds in format 1. Every later release must open it whole: never edit the fixture.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { settings } from '../../src/config/settings';
import { useAlertsSetup } from '../../src/state/notices/alerts/alertsSetup';
import { useFavorites } from '../../src/state/favorites/favorites';
import { useFeedCache } from '../../src/state/feed/feedCache';
import { restoreDevice } from '../../src/state/app/lifecycle';
import { queryClient } from '../../src/state/app/queryClient';
import { useSession } from '../../src/state/account/session';
import format1 from './format1.json';

afterAll(() => queryClient.clear());

test('format 1 opens whole, beside a damaged value and another project’s data', async () => {
  const key = (name, url = settings.url) => `foothold|1|${url}|${name}`;
  await AsyncStorage.multiSet([
    ...Object.entries(format1).map(([name, value]) => [key(name), JSON.stringify(value)]),
    [key('account/m/queue/damaged'), '{"saved":tr'],
    [
      key('account/m/queue/foreign', 'https://other.example'),
      JSON.stringify(format1['account/m/queue/a']),
    ],
  ]);
  await restoreDevice();

  expect(useSession.getState().member).toEqual(format1['device/member']);
  expect(useFeedCache.getState().items).toEqual(format1['device/feed']);
  expect(useFavorites.getState().waiting).toEqual({ a: format1['account/m/queue/a'] });
  expect(useFavorites.getState().confirmed).toEqual({ a: format1['account/m/cache/favorites/a'] });
  expect(useAlertsSetup.getState().offered).toBe(false);
  for (const name of ['profile', 'unread', 'unsentReads']) {
    expect(queryClient.getQueryData([name, 'm'])).toEqual(format1[`account/m/cache/${name}`]);
  }
  expect(queryClient.getQueryData(['notices', 'm']).pages).toEqual([
    format1['account/m/cache/notices'],
  ]);
});
