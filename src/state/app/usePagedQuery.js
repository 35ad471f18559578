import { noop, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { nextCursor, uniqueById } from '../../domain/feed/feed';
import { queryClient } from './queryClient';

// The next page is asked for while the reader is within this many rows of the end.
const LOOKAHEAD = 10;
const NO_ROWS = [];
const flatten = ({ pages }) => uniqueById(pages.flat());

const pagingOptions = (queryKey, loadPage) => ({
  queryKey,
  queryFn: ({ pageParam, signal }) => loadPage(pageParam, signal),
  initialPageParam: null,
  getNextPageParam: nextCursor,
});

/** Starts a list again from its first page. If that fails, `failed` says so and the pages stay. */
export async function refreshPages(queryKey, loadPage) {
  await queryClient.cancelQueries({ queryKey, exact: true });
  const firstPage = { ...pagingOptions(queryKey, loadPage), pages: 1, staleTime: 0 };
  await queryClient.infiniteQuery(firstPage).catch(noop);
}

/** A list paged by cursor, in the shape that ListView draws. `loadPage` gets the last row so far. */
export function usePagedQuery(queryKey, loadPage, { enabled = true } = {}) {
  const query = useInfiniteQuery({
    ...pagingOptions(queryKey, loadPage),
    select: flatten,
    enabled,
  });
  const { isFetching, hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  const rows = query.data ?? NO_ROWS;

  // How far down the reader is, in coarse steps so that scrolling seldom renders.
  const [rowsWanted, setRowsWanted] = useState(LOOKAHEAD);
  const noteLastSeen = useCallback(
    (index) => setRowsWanted(Math.ceil((index + 1) / LOOKAHEAD) * LOOKAHEAD),
    [],
  );
  // Only a failed page stops paging, since only that puts Retry at the end of the list.
  const needsMore =
    rowsWanted >= rows.length && hasNextPage && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (needsMore) fetchNextPage({ cancelRefetch: false });
  }, [needsMore, rows, fetchNextPage]);

  return {
    rows,
    rowsWanted,
    noteLastSeen,
    loaded: query.data !== undefined,
    failed: query.isError && !isFetching && !isFetchNextPageError,
    error: query.error,
    hasMore: hasNextPage,
    loadingMore: query.isFetchingNextPage,
    moreFailed: isFetchNextPageError && !isFetching,
    loadMore: () => fetchNextPage(),
    refresh: () => refreshPages(queryKey, loadPage),
  };
}
