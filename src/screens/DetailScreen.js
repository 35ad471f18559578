import { ItemPage } from '../components/item/detail/ItemPage';
import { MissingItem } from '../components/item/detail/MissingItem';
import { useIsSaved } from '../state/favorites/favorites';
import { useOpportunity } from '../state/feed/useOpportunity';

export function DetailScreen({ route }) {
  const { id } = route.params;
  const { item, error, retry } = useOpportunity(id);
  const isSaved = useIsSaved(id);
  if (!item) return <MissingItem gone={item === null} error={error} onRetry={retry} />;
  return <ItemPage item={item} isSaved={isSaved} isStale={Boolean(error)} onRetry={retry} />;
}
