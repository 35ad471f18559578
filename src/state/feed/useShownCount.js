import { useState } from 'react';
import { countUpTo, feedOrder, PAGE_SIZE } from '../../domain/feed/feed';

/**
 * The furthest item that the server has sent for these criteria. A reload brings as many pages as
 * before, so with new items above they end earlier, perhaps above the reader.
 */
function useFurthest(lastFetched, criteria) {
  const [furthest, setFurthest] = useState(null);
  if (!lastFetched) return null;
  if (furthest?.criteria === criteria && feedOrder(criteria)(furthest.item, lastFetched) >= 0)
    return furthest.item;
  setFurthest({ criteria, item: lastFetched });
  return lastFetched;
}

/**
 * How many of the cached `items` to show. Past what the server has confirmed they may have gaps,
 * so while pages can be had, those stay only under a reader who is already there.
 */
export function useShownCount(items, pages, criteria, online) {
  const { rows, loaded, hasMore, rowsWanted } = pages;
  const furthest = useFurthest(rows.at(-1), criteria);
  const confirmed = furthest ? countUpTo(items, furthest, criteria) : 0;
  const awaitsPages = loaded && online && hasMore;

  const [reachedBefore, setReached] = useState(rowsWanted);
  const reached = awaitsPages ? Math.min(reachedBefore, rowsWanted) : rowsWanted;
  if (reached !== reachedBefore) setReached(reached);

  return Math.min(items.length, Math.max(confirmed, awaitsPages ? reached : reached + PAGE_SIZE));
}
