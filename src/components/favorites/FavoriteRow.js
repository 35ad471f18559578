import { memo, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { readFavorite, useIsSaved } from '../../state/favorites/favorites';
import { removeWithUndo, toggleFavorite } from '../../state/favorites/hearts';
import { HeartButton } from '../item/HeartButton';
import { AgendaCard } from './AgendaCard';
import { SwipeToRemove } from './SwipeToRemove';

/** A row of the agenda, removed by a swipe or by its heart. Once removed, it takes no more taps. */
export const FavoriteRow = memo(function FavoriteRow({ favorite, day, search, onHeart }) {
  const { item } = favorite;
  const openItem = useOpenItem();
  const isSaved = useIsSaved(item.id);
  // Letting go of a mouse after a swipe also counts as a click.
  const swiping = useRef(false);
  const noteSwiping = useCallback((isSwiping) => {
    swiping.current = isSwiping;
  }, []);

  const handleOpen = useCallback(() => {
    if (readFavorite(item.id) && !swiping.current) openItem(item.id);
  }, [item.id, openItem]);

  function handleHeart() {
    if (!isSaved || swiping.current) return;
    onHeart();
    toggleFavorite(item, { undoable: true });
  }

  return (
    <SwipeToRemove
      subject={isSaved && item.id}
      onSwiping={noteSwiping}
      onRemove={() => removeWithUndo(item)}
    >
      <View testID="card" style={[styles.row, !isSaved && styles.removed]}>
        <AgendaCard favorite={favorite} day={day} search={search} onPress={handleOpen} />
        <HeartButton item={item} onPress={handleHeart} style={styles.heart} />
      </View>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  removed: { opacity: 0.45 },
  heart: { position: 'absolute', top: 0, right: 2 },
});
