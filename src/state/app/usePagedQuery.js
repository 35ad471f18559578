import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { nextCursor, uniqueById } from '../../domain/feed/feed';
import { queryClient } from './queryClient';

// The next page is asked for while the reader is within this many rows of the end.
const LOOKAHEAD = 10;
const NO_ROWS = [];
const flatten = ({ pages }) => uniqueById(pages.flat());
const firstPageOnly = (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] };

/** A list paged by cursor, in the shape that ListView draws. `loadPage` gets the last row so far. */
export function usePagedQuery(queryKey, loadPage) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => loadPage(pageParam, signal),
    initialPageParam: null,
    getNextPageParam: nextCursor,
    select: flatten,
  });
  const { isFetching, hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  const rows = query.data ?? NO_ROWS;

  // How far down the reader is, in coarse steps so that scrolling seldom renders.
  const [rowsWanted, setRowsWanted] = useState(0);
  const noteLastSeen = useCallback(
    (index) => setRowsWanted(Math.ceil((index + 1) / LOOKAHEAD) * LOOKAHEAD),
    [],
  );
  const needsMore = rowsWanted >= rows.length && hasNextPage && !isFetching && !query.isError;
  useEffect(() => {
    if (needsMore) fetchNextPage({ cancelRefetch: false });
  }, [needsMore, rows, fetchNextPage]);

  return {
    rows,
    rowsWanted,
    noteLastSeen,
    loaded: query.data !== undefined,
    failed: query.isError && !isFetching && !isFetchNextPageError,
    hasMore: hasNextPage,
    loadingMore: query.isFetchingNextPage,
    moreFailed: isFetchNextPageError && !isFetching,
    loadMore: () => fetchNextPage(),
    refresh() {
      queryClient.setQueryData(queryKey, firstPageOnly);
      return query.refetch();
    },
  };
}
