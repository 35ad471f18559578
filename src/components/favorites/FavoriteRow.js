import { useLayoutEffect, useRef } from 'react';
import { Animated, Platform } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { radius, space } from '../../config/theme';
import { removeWithUndo } from '../../state/favorites/favorites';
import { FeedCard } from '../feed/FeedCard';
import { Icon } from '../ui/content/Icon';
import { Text } from '../ui/content/Text';
import { themedStyles } from '../ui/theming';
import { useOpenItem } from '../../hooks/useOpenItem';

/** A saved item's card, removed by a swipe to the left or by its heart. */
export function FavoriteRow({ item }) {
  const openItem = useOpenItem();
  const styles = useStyles();
  const swipeable = useRef(null);
  // Letting go of a mouse after a swipe also counts as a click.
  const swiping = useRef(false);

  // The list recycles this view for other items.
  useLayoutEffect(() => {
    swiping.current = false;
    swipeable.current?.reset();
  }, [item.id]);

  const renderBackdrop = (progress) => (
    <Animated.View
      aria-hidden
      style={[
        styles.backdrop,
        {
          opacity: progress.interpolate({
            inputRange: [0, 0.05],
            outputRange: [0, 1],
            extrapolate: 'clamp',
          }),
        },
      ]}
    >
      <Icon name="heart-dislike" size={24} color="onSolid" />
      <Text variant="detailStrong" color="onSolid">
        Remove
      </Text>
    </Animated.View>
  );

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={96}
      overshootRight={false}
      useNativeAnimations={Platform.OS !== 'web'}
      renderRightActions={renderBackdrop}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => removeWithUndo(item)}
      containerStyle={styles.container}
    >
      <FeedCard item={item} onOpen={(id) => swiping.current || openItem(id)} undoable />
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  container: { overflow: 'visible' },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingRight: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.dangerSolid,
  },
}));
