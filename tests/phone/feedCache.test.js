import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { PAGE_SIZE } from '../../src/domain/feed/feed';
import { DiskService } from '../../src/services/device/DiskService';
import { announceItems } from '../../src/state/app/itemChanges';
import { queryClient } from '../../src/state/app/queryClient';
import {
  cachePage,
  findInFeed,
  MOST_HELD,
  openFeed,
  pagesKey,
  restoreFeedCache,
  storeFeedCacheNow,
  useFeedCache,
} from '../../src/state/feed/feedCache';
import { storeFeed } from '../../src/state/feed/storedFeed';
import { anItem } from '../support/items.js';
import { inDays } from '../support/records.js';

const shown = () => useFeedCache.getState().items;
const numbered = (length, category, firstDay = 0) =>
  Array.from({ length }, (_, index) =>
    anItem({ title: `${category} ${index}`, category, deadline: inDays(firstDay + index) }),
  );

async function restart() {
  storeFeedCacheNow();
  await DiskService.device.write({});
  await restoreFeedCache();
}

afterEach(async () => {
  await restart();
  queryClient.clear();
  await AsyncStorage.clear();
  await restart();
});

test('a start takes only the top of the stored feed, and loses none of the rest', async () => {
  const items = numbered(50, 'course');
  storeFeed(items, null);
  await restart();
  expect(shown()).toEqual(items.slice(0, PAGE_SIZE));
  expect(findInFeed(items[49].id)).toEqual(items[49]);

  await restart();
  announceItems([{ id: items[49].id, item: null }]);
  await restart();
  openFeed();
  expect(shown()).toEqual(items.slice(0, 49));
});

test('a start takes the whole stored feed when its top has closed', async () => {
  storeFeed(numbered(50, 'course', -15), null);
  await restart();
  expect(shown()).toHaveLength(50);
});

test('memory is bounded, but keeps the list in sight and the top of the feed', async () => {
  function scrollThrough(items) {
    const criteria = { today: inDays(0), category: items[0].category };
    const pages = [];
    for (let from = 0; from < items.length; from += PAGE_SIZE) {
      pages.push(items.slice(from, from + PAGE_SIZE));
      cachePage(pages.at(-1), criteria, items[from - 1]);
      queryClient.setQueryData(pagesKey(criteria), { pages: [...pages] });
    }
    return criteria;
  }
  const courses = numbered(MOST_HELD + 500, 'course');
  const grants = numbered(MOST_HELD + 500, 'grant', 100);
  const leftBehind = scrollThrough(courses);
  scrollThrough(grants);

  await waitFor(() => expect(shown()).toContain(grants.at(-1)));
  expect(shown().length).toBeLessThanOrEqual(grants.length + MOST_HELD);
  expect([...grants, courses[0]].filter(({ id }) => !findInFeed(id))).toEqual([]);
  expect(queryClient.getQueryData(pagesKey(leftBehind))).toBeUndefined();
});

test('the cache takes an announced item if it is newer and belongs in the feed', () => {
  const item = anItem({ id: 'announced', updatedAt: '2027-01-02T10:00:00+00:00' });
  function titleAfter(changes) {
    announceItems([{ id: item.id, item: changes && { ...item, ...changes } }]);
    return shown().find(({ id }) => id === item.id)?.title;
  }

  for (const withdrawal of [null, { status: 'archived' }, { deadline: inDays(-1) }]) {
    expect(titleAfter({ title: 'First' })).toBe('First');
    expect(titleAfter({ title: 'Older', updatedAt: '2027-01-01T10:00:00+00:00' })).toBe('First');
    expect(titleAfter({ title: 'Newer', updatedAt: '2027-01-03T10:00:00+00:00' })).toBe('Newer');
    expect(titleAfter(withdrawal)).toBeUndefined();
  }
});
