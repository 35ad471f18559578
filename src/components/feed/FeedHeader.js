import { categoryIcons } from '../../config/theme';
import { CATEGORIES, CATEGORY_LABELS } from '../../domain/categories';
import { useFeedFilters } from '../../state/app/filters';
import { FilterBar } from '../ui/controls/FilterBar';
import { ScreenTitle } from '../ui/layout/ScreenTitle';

const CHIPS = [
  { value: null, label: 'All' },
  ...CATEGORIES.map((value) => ({
    value,
    label: CATEGORY_LABELS[value],
    icon: categoryIcons[value],
    tone: value,
  })),
];

/** Children are the title's actions. */
export function FeedHeader({ children }) {
  return (
    <>
      <ScreenTitle title="Foothold" subtitle="Find your next opportunity">
        {children}
      </ScreenTitle>
      <FilterBar filters={useFeedFilters} chips={CHIPS} />
    </>
  );
}
