import { HeartButton } from '../item/HeartButton';
import { OpportunityCard } from '../item/OpportunityCard';

/** A card with its heart. Other props go to OpportunityCard. */
export function FeedCard({ item, onOpen, undoable, ...marks }) {
  return (
    <OpportunityCard
      {...marks}
      item={item}
      onPress={() => onOpen(item.id)}
      corner={<HeartButton item={item} undoable={undoable} />}
    />
  );
}
