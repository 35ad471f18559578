import debounce from 'lodash.debounce';
import { useMemo } from 'react';
import { create } from 'zustand';
import { searchTerm } from '../../domain/feed/feed';
import { useToday } from './device';

const SEARCH_DELAY_MS = 300;

/** A list's chosen chip and search field. `typed` follows the keys; `search` follows after a pause. */
function createFilters(firstChip) {
  return create((set) => {
    const searchSoon = debounce((search) => set({ search }), SEARCH_DELAY_MS);
    function type(typed) {
      set({ typed });
      searchSoon(searchTerm(typed));
      if (!typed) searchSoon.flush();
    }
    return {
      chip: firstChip,
      typed: '',
      search: '',
      type,
      choose: (chip) => set({ chip }),
      clear() {
        set({ chip: firstChip });
        type('');
      },
    };
  });
}

export const useFeedFilters = createFilters(null);
export const useEditorFilters = createFilters('draft');

/** Narrows the feed to one organizer's open items. The caller then goes to the Feed tab. */
export function showOrganizer(organizer) {
  useFeedFilters.getState().clear();
  useFeedFilters.setState({ organizer });
}

/** What the feed is asked for. */
export function useFeedCriteria() {
  const today = useToday();
  const category = useFeedFilters((state) => state.chip);
  const search = useFeedFilters((state) => state.search);
  return useMemo(() => ({ today, category, search }), [today, category, search]);
}
