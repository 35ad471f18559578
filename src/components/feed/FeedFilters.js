import { memo } from 'react';
import { useFeedFilters } from '../../state/app/filters';
import { CATEGORY_CHIPS } from '../item/categoryChips';
import { FilterBar } from '../ui/controls/FilterBar';
import { OrganizerFilter } from './OrganizerFilter';
import { ViewSwitch } from './ViewSwitch';

const CHIPS = [{ value: null, label: 'All' }, ...CATEGORY_CHIPS];

// Memoized, since the screen renders with every page and each control follows the store by itself.
export const FeedFilters = memo(function FeedFilters() {
  return (
    <>
      <FilterBar filters={useFeedFilters} chips={CHIPS}>
        <ViewSwitch />
      </FilterBar>
      <OrganizerFilter />
    </>
  );
});
