import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { LIST_VIEWS } from '../../domain/editor/listViews';
import { searchError } from '../../domain/feed/feed';
import { titleMatcher } from '../../domain/feed/search';
import { EditorService } from '../../services/supabase/EditorService';
import { useEditorFilters } from '../app/filters';
import { announceItems, onItemChanges } from '../app/itemChanges';
import { queryClient } from '../app/queryClient';
import { usePagedQuery } from '../app/usePagedQuery';
import { feedKey } from '../feed/feedCache';
import { reloadNotices } from '../notices/noticeCache';
import { clearSelection, deselect, select } from './selection';

const listKey = (...parts) => ['editorList', ...parts];
const countsKey = (...parts) => ['editorCounts', ...parts];

// Each new value sends the list back to its top.
const useVisit = create(() => 0);

export function useEditorList(memberId) {
  const view = useEditorFilters((state) => state.chip);
  const search = useEditorFilters((state) => state.search);
  const criteria = { ...LIST_VIEWS[view], search };
  const list = usePagedQuery(listKey(memberId, criteria), (before) =>
    searchError(search) ? [] : EditorService.loadPage(memberId, criteria, before),
  );
  const counts = useQuery({
    queryKey: countsKey(memberId),
    queryFn: () => EditorService.loadCounts(memberId),
  });
  useEffect(() => forgetPlace, [memberId]);

  return {
    ...list,
    refresh: () => Promise.all([list.refresh(), counts.refetch()]),
    view,
    criteria,
    counts: counts.data,
    subject: `${view} ${search} ${useVisit()}`,
  };
}

function forgetPlace() {
  useEditorFilters.getState().clear();
  clearSelection();
}

export function reloadEditorLists() {
  for (const queryKey of [listKey(), countsKey()]) {
    // A first load that is under way would be kept, though it may be from before the change.
    queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

const loadedLists = () =>
  queryClient.getQueriesData({ queryKey: listKey() }).filter(([, data]) => data);

/** Moves the items to the top of their lists at once, since the reload can be slow or fail. */
function placeInLists(changes) {
  const changedIds = new Set(changes.map(({ id }) => id));
  for (const [key, data] of loadedLists()) {
    const { status, only, search } = key.at(-1);
    const matches = titleMatcher(search);
    const listedIds = new Set(data.pages.flat().map(({ id }) => id));
    // Only the server knows what joins a narrowed list.
    const belongs = (item) =>
      item?.status === status && matches(item) && (!only || listedIds.has(item.id));
    const pages = data.pages.map((page) => page.filter(({ id }) => !changedIds.has(id)));
    pages[0] = [...changes.map(({ item }) => item).filter(belongs), ...pages[0]];
    queryClient.setQueryData(key, { ...data, pages });
  }
}

/** Shows what this editor changed, here and in every other cache: `[{ id, item }]`, null if deleted. */
export function noteOwnChanges(changes) {
  const { status } = LIST_VIEWS[useEditorFilters.getState().chip];
  deselect(changes.filter(({ item }) => item?.status !== status).map(({ id }) => id));
  placeInLists(changes);
  announceItems(changes);
  reloadEditorLists();
  if (changes.some(({ item }) => item?.status === 'published')) {
    queryClient.invalidateQueries({ queryKey: feedKey() });
    reloadNotices();
  }
}

/** Sets the list so that an item that was just saved is its first row. */
export function bringIntoSight(item) {
  const { typed, choose, type } = useEditorFilters.getState();
  choose(item.status);
  if (!titleMatcher(typed)(item)) type('');
  useVisit.setState((visit) => visit + 1);
}

/** Shows the drafts with these selected, so that Publish is the next tap. */
export function showDraftsToPublish(ids) {
  forgetPlace();
  select(ids);
  useVisit.setState((visit) => visit + 1);
  reloadEditorLists();
}

onItemChanges((changes) => {
  const versions = new Map(changes.map(({ id, item }) => [id, item?.updatedAt]));
  const isStale = ({ id, updatedAt }) => versions.has(id) && versions.get(id) !== updatedAt;
  if (loadedLists().some(([, { pages }]) => pages.flat().some(isStale))) reloadEditorLists();
});
