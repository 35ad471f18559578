import debounce from 'lodash.debounce';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { searchTerm } from '../../domain/feed/feed';
import { useDevice, useToday } from './device';

const SEARCH_DELAY_MS = 300;

/**
 * A list's chosen chip and search field. `typed` follows the keys; `search` follows after a pause.
 * `clear` also puts back `otherFilters`, and leaves `settings` as they are.
 */
function createFilters(firstChip, { otherFilters, settings } = {}) {
  return create((set) => {
    const searchSoon = debounce((search) => set({ search }), SEARCH_DELAY_MS);
    function type(typed) {
      set({ typed });
      searchSoon(searchTerm(typed));
      if (!typed) searchSoon.flush();
    }
    return {
      ...settings,
      ...otherFilters,
      chip: firstChip,
      typed: '',
      search: '',
      type,
      choose: (chip) => set({ chip }),
      clear() {
        set({ ...otherFilters, chip: firstChip });
        type('');
      },
    };
  });
}

export const useFeedFilters = createFilters(null, {
  otherFilters: { organizer: null },
  settings: { view: 'closing' },
});
export const useEditorFilters = createFilters('draft');

export const chooseView = (view) => useFeedFilters.setState({ view });

/** Narrows the feed to all of one organizer's open items. The caller then goes to the Feed tab. */
export function showOrganizer(organizer) {
  useFeedFilters.getState().clear();
  useFeedFilters.setState({ organizer, view: 'closing' });
}

export const showAllOrganizers = () => useFeedFilters.setState({ organizer: null });

const toCriteria = ({ view, chip, organizer, search }, today) => ({
  today,
  view,
  category: chip,
  organizer,
  search,
});

/** What the feed is asked for. */
export const readFeedCriteria = () =>
  toCriteria(useFeedFilters.getState(), useDevice.getState().today);

export function useFeedCriteria() {
  const today = useToday();
  return useFeedFilters(useShallow((filters) => toCriteria(filters, today)));
}
