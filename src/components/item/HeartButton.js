import { useIsSaved } from '../../state/favorites/favorites';
import { toggleFavorite } from '../../state/favorites/hearts';
import { IconButton } from '../ui/controls/IconButton';

/** With `undoable`, a removal offers Undo: for lists from which the item then disappears. */
export function HeartButton({ item, undoable, ...props }) {
  const saved = useIsSaved(item.id);
  // Only a published item can be newly saved.
  if (!saved && item.status !== 'published') return null;
  return (
    <IconButton
      icon={saved ? 'favoriteActive' : 'favorite'}
      iconSize={24}
      color={saved ? 'heart' : 'secondary'}
      label={saved ? `Remove ${item.title} from favorites` : `Save ${item.title}`}
      onPress={() => toggleFavorite(item, { undoable })}
      {...props}
    />
  );
}
