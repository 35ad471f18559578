// The feed on the disk, in two parts, so that a start parses only the cards that it paints.
import { isInstant } from '../../domain/dates';
import { PAGE_SIZE } from '../../domain/feed/feed';
import { CACHE_BYTES, takeWithin } from '../../domain/storage/cacheBudget';
import { isItemList } from '../../domain/storage/storedShapes';
import { DiskService } from '../../services/device/DiskService';

const TOP = 'cache/feedTop';
const REST = 'feed';
const FETCHED_AT = 'feedFetchedAt';

/** Stores as many of the leading items as the budget allows. */
export function storeFeed(items, fetchedAt) {
  const kept = takeWithin(items, CACHE_BYTES.feed);
  DiskService.device.cache({
    [TOP]: kept.slice(0, PAGE_SIZE),
    [REST]: kept.slice(PAGE_SIZE),
    [FETCHED_AT]: fetchedAt,
  });
}

export async function readStoredFeed() {
  const stored = await DiskService.device.readMany((name) =>
    [TOP, REST, FETCHED_AT].includes(name),
  );
  return {
    top: stored.get(TOP, isItemList) ?? [],
    parseRest: () => stored.get(REST, isItemList) ?? [],
    fetchedAt: stored.get(FETCHED_AT, isInstant) ?? null,
  };
}
