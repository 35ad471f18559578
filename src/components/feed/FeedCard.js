import { stageLabel } from '../../domain/favorites/stages';
import { useStage } from '../../state/favorites/favorites';
import { HeartButton } from '../item/HeartButton';
import { OpportunityCard } from '../item/OpportunityCard';

/** A card with its heart and the member's stage. Other props go to OpportunityCard. */
export function FeedCard({ item, onOpen, ...marks }) {
  const stage = useStage(item.id);
  return (
    <OpportunityCard
      {...marks}
      item={item}
      stage={stage && stage !== 'saved' ? stageLabel(stage, item.category) : undefined}
      onPress={() => onOpen(item.id)}
      corner={<HeartButton item={item} />}
    />
  );
}
