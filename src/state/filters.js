import debounce from 'lodash.debounce';
import { create } from 'zustand';
import { searchTerm } from '../domain/feed';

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
