import { HeartButton } from '../item/HeartButton';
import { OpportunityCard } from '../item/OpportunityCard';

export function FeedCard({ item, onOpen, undoable }) {
  return (
    <OpportunityCard
      item={item}
      onPress={() => onOpen(item.id)}
      corner={<HeartButton item={item} undoable={undoable} />}
    />
  );
}
