import { useAction } from '../../../state/app/useAction';
import { IconButton } from './IconButton';

/** Browsers have no pull to refresh. */
export function RefreshButton({ onRefresh }) {
  const [refreshing, run] = useAction();
  return (
    <IconButton
      icon="refresh"
      color="secondary"
      label="Refresh"
      busy={refreshing}
      onPress={() => run(onRefresh)}
    />
  );
}
