// What a phone holds in format 1. Every later release must open it whole: never edit the fixture.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { settings } from '../../src/config/settings';
import { DiskService } from '../../src/services/device/DiskService';
import { readProfile } from '../../src/state/account/profile';
import { useSession } from '../../src/state/account/session';
import { restoreDevice } from '../../src/state/app/lifecycle';
import { queryClient } from '../../src/state/app/queryClient';
import { readFavorite } from '../../src/state/favorites/favorites';
import { useFeedCache } from '../../src/state/feed/feedCache';
import { useAlertsSetup } from '../../src/state/notices/alerts/alertsSetup';
import { noticeKeys } from '../../src/state/notices/noticeCache';
import { restoreNoticeLists } from '../../src/state/notices/storedNotices';
import { currentData, waitingReads } from '../../src/state/outbox/accountData';
import format1 from './format1.json';

afterAll(() => queryClient.clear());

test('format 1 opens whole, beside a damaged value and another project’s data', async () => {
  const key = (name, url = settings.url) => `foothold|1|${url}|${name}`;
  await AsyncStorage.multiSet([
    ...Object.entries(format1).map(([name, value]) => [key(name), JSON.stringify(value)]),
    [key('session'), '{"refresh_token":"kept"}'],
    [key('account/m/queue/damaged'), '{"saved":tr'],
    [
      key('account/m/queue/foreign', 'https://other.example'),
      JSON.stringify(format1['account/m/queue/a']),
    ],
  ]);
  await restoreDevice();
  await restoreNoticeLists();

  const { storage, storageKey } = DiskService.sessionStorage;
  expect(await storage.getItem(storageKey)).toBe('{"refresh_token":"kept"}');
  expect(useSession.getState().member).toEqual(format1['device/member']);
  expect(useFeedCache.getState().items).toEqual(format1['device/feed']);
  expect(currentData().unsent()).toBe(2);
  expect(readFavorite('a')).toBeUndefined();
  expect(waitingReads()).toEqual(format1['account/m/cache/unsentReads']);
  expect(readProfile()).toMatchObject(format1['account/m/cache/profile']);
  expect(useAlertsSetup.getState().offered).toBe(false);
  expect(queryClient.getQueryData(noticeKeys.unread('m'))).toEqual(
    format1['account/m/cache/unread'],
  );
  expect(queryClient.getQueryData(noticeKeys.list('m')).pages).toEqual([
    format1['account/m/cache/notices'],
  ]);
});
