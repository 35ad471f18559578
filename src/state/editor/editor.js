import { useQuery } from '@tanstack/react-query';
import { titleMatcher } from '../../domain/feed/search';
import { EditorService } from '../../services/supabase/EditorService';
import { OpportunityService } from '../../services/supabase/OpportunityService';
import { useDevice, useToday } from '../app/device';
import { refreshFavorites } from '../favorites/favorites';
import { cacheItem } from '../feed/feedCache';
import { useEditorFilters } from '../app/filters';
import { queryClient, reload } from '../app/queryClient';
import { resumingAfterSignIn } from '../account/session';
import { usePagedQuery } from '../app/usePagedQuery';

export function useEditorList(memberId) {
  const today = useToday();
  const status = useEditorFilters((state) => state.chip);
  const search = useEditorFilters((state) => state.search);
  const list = usePagedQuery(['editor', memberId, status, search], (before) =>
    EditorService.loadPage(memberId, { status, search }, before),
  );
  const counts = useQuery({
    queryKey: ['editor', memberId, 'counts', today],
    queryFn: () => EditorService.loadCounts(memberId, today),
  });
  const refresh = () => Promise.all([list.refresh(), counts.refetch()]);
  return { ...list, refresh, status, search, counts: counts.data };
}

/** The item as the server has it when its form opens. A form never starts from a cached copy. */
export const useItemToEdit = (memberId, id) =>
  useQuery({
    queryKey: ['editing', id],
    queryFn: () => OpportunityService.load(memberId, id),
    enabled: (query) => Boolean(id) && query.state.data === undefined,
    gcTime: 0,
  });

function reloadLists() {
  reload('editor', 'feed', 'opportunity', 'notices', 'unread');
  refreshFavorites();
}

/** Moves the item to the top of its status at once, since the reload can be slow or fail. */
function placeInLists(id, item) {
  for (const [key, data] of queryClient.getQueriesData({ queryKey: ['editor'] })) {
    if (!data?.pages) continue;
    const [, , status, search] = key;
    const pages = data.pages.map((page) => page.filter((row) => row.id !== id));
    if (item?.status === status && titleMatcher(search)(item)) pages[0].unshift(item);
    queryClient.setQueryData(key, { ...data, pages });
  }
}

/** Brings the editor's own lists up to date; `item` is null once deleted. */
export function showItemChange(id, item) {
  cacheItem(id, item);
  placeInLists(id, item);
  if (item) useEditorFilters.getState().choose(item.status);
  reloadLists();
}

export async function deleteItem(memberId, id) {
  await resumingAfterSignIn(memberId, () => EditorService.remove(memberId, id));
  showItemChange(id, null);
}

/** Archives every published item that is over. */
export async function archiveFinished(memberId) {
  const archiveBatch = () => EditorService.archiveFinished(memberId, useDevice.getState().today);
  try {
    let count;
    do count = await resumingAfterSignIn(memberId, archiveBatch);
    while (count > 0);
  } finally {
    reloadLists();
  }
}
