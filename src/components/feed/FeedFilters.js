import { useFeedFilters } from '../../state/app/filters';
import { CATEGORY_CHIPS } from '../item/categoryChips';
import { FilterBar } from '../ui/controls/FilterBar';
import { OrganizerFilter } from './OrganizerFilter';
import { ViewSwitch } from './ViewSwitch';

const CHIPS = [{ value: null, label: 'All' }, ...CATEGORY_CHIPS];

export function FeedFilters() {
  return (
    <>
      <FilterBar filters={useFeedFilters} chips={CHIPS}>
        <ViewSwitch />
      </FilterBar>
      <OrganizerFilter />
    </>
  );
}
