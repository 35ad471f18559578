import { ItemPage } from '../components/item/detail/ItemPage';
import { MissingItem } from '../components/item/detail/MissingItem';
import { useOpportunity } from '../state/feed/useOpportunity';

export function DetailScreen({ route }) {
  const { id } = route.params;
  const { item, error, retry } = useOpportunity(id);
  if (!item) return <MissingItem gone={item === null} error={error} onRetry={retry} />;
  return <ItemPage item={item} isStale={Boolean(error)} onRetry={retry} />;
}
