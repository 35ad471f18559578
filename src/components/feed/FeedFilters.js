import { memo } from 'react';
import { CATEGORIES, CATEGORY_LABELS } from '../../domain/categories';
import { useFeedFilters } from '../../state/app/filters';
import { FilterBar } from '../ui/controls/FilterBar';
import { OrganizerFilter } from './OrganizerFilter';
import { ViewSwitch } from './ViewSwitch';

const CHIPS = [
  { value: null, label: 'All' },
  ...CATEGORIES.map((value) => ({
    value,
    label: CATEGORY_LABELS[value],
    icon: value,
    tone: value,
  })),
];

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
