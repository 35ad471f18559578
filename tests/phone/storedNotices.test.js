import { DiskService } from '../../src/services/device/DiskService';
import { announceItems } from '../../src/state/app/itemChanges';
import { queryClient } from '../../src/state/app/queryClient';
import { loadedNotices, noticeKeys } from '../../src/state/notices/noticeCache';
import { openNotices, restoreNoticeLists } from '../../src/state/notices/storedNotices';
import { anItem } from '../support/items.js';

const notices = ['kept', 'deleted'].map((id) => ({
  id,
  createdAt: '2027-01-01T09:00:00+00:00',
  item: anItem({ id, updatedAt: '2027-01-01T09:00:00+00:00' }),
}));

let close;
beforeEach(async () => {
  await DiskService.accountCache('m').write({ notices, unread: 2 });
  close = await openNotices('m');
});
afterEach(() => close());

test('the start restores the badge alone, and the lists then take what changed meanwhile', async () => {
  expect(queryClient.getQueryData(noticeKeys.unread('m'))).toBe(2);
  expect(loadedNotices('m')).toEqual([]);
  announceItems([{ id: 'deleted', item: null }]);
  await restoreNoticeLists();
  expect(loadedNotices('m')).toEqual([notices[0]]);
});

test('lists that are still being read at sign-out are dropped', async () => {
  const restoring = restoreNoticeLists();
  close();
  await restoring;
  expect(loadedNotices('m')).toEqual([]);
});
