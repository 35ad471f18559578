import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { duration } from '../../../config/theme';
import { useReducedMotion } from '../../../hooks/useReducedMotion';

/** Fades and rises into place. */
export function Entrance({ rise = 16, style, ...props }) {
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: still ? 0 : duration.normal,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [progress, still]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return (
    <Animated.View {...props} style={[style, { opacity: progress, transform: [{ translateY }] }]} />
  );
}
