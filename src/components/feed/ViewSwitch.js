import { describeNewCount } from '../../domain/feed/newItems';
import { chooseView, useFeedFilters } from '../../state/app/filters';
import { useNewCount } from '../../state/feed/useNewCount';
import { Segments } from '../ui/controls/Segments';

export function ViewSwitch() {
  const view = useFeedFilters((filters) => filters.view);
  const newCount = useNewCount();
  const count = newCount > 0 ? describeNewCount(newCount) : undefined;
  const options = [
    { value: 'closing', label: 'Closing soon' },
    { value: 'newest', label: 'Newest', count, name: count && `Newest, ${count} new` },
    { value: 'starting', label: 'Starting soon' },
  ];
  return <Segments label="View" options={options} value={view} onChange={chooseView} />;
}
