import { useLayoutEffect, useRef } from 'react';
import { Animated, Platform } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { radius, space } from '../../config/theme';
import { Icon } from '../ui/content/Icon';
import { Text } from '../ui/content/Text';
import { themedStyles } from '../ui/theming';

const FADE_IN = { inputRange: [0, 0.05], outputRange: [0, 1], extrapolate: 'clamp' };

/** Calls `onRemove` after a swipe to the left. The list recycles rows, so a new `subject` resets it. */
export function SwipeToRemove({ subject, onRemove, onSwiping, children }) {
  const styles = useStyles();
  const swipeable = useRef(null);

  useLayoutEffect(() => {
    if (!subject) return;
    onSwiping(false);
    swipeable.current?.reset();
  }, [subject, onSwiping]);

  const renderBackdrop = (progress) => (
    <Animated.View
      aria-hidden
      style={[styles.backdrop, { opacity: progress.interpolate(FADE_IN) }]}
    >
      <Icon name="unsave" size={22} color="onSolid" />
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
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableOpen={onRemove}
      containerStyle={styles.container}
      childrenContainerStyle={styles.grows}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  container: { flexGrow: 1, overflow: 'visible' },
  grows: { flexGrow: 1 },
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
