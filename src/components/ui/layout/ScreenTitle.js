import { useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { duration, size, space, type } from '../../../config/theme';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { Row } from '../content/Row';
import { Text } from '../content/Text';
import { useScrolled } from './scrolledState';

/** Runs from 0 to 1 as the screen's content leaves the top. */
function useShrinking() {
  const target = Number(useScrolled());
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(target));
  const lastTarget = useRef(target);
  useEffect(() => {
    if (lastTarget.current === target) return;
    lastTarget.current = target;
    // Padding is layout, which the native driver cannot move.
    const timing = { duration: still ? 0 : duration.quick, useNativeDriver: false };
    Animated.timing(progress, { toValue: target, ...timing }).start();
  }, [progress, still, target]);
  return (from, to) => progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
}

/** The top of a tab. Children are its actions. */
export function ScreenTitle({ title, subtitle, children }) {
  const between = useShrinking();
  const scale = between(1, type.section.fontSize / type.title.fontSize);
  return (
    <Animated.View
      style={[styles.header, { paddingTop: between(10, 0), paddingBottom: between(6, 0) }]}
    >
      <Row gap={4} style={styles.line}>
        <Animated.View style={[styles.title, { transform: [{ scale }] }]}>
          <Text variant="title" level={1} numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        </Animated.View>
        {children}
      </Row>
      {subtitle ? (
        <Text variant="detail" color="muted" style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter },
  // Actions that do not fit beside the title go under it.
  line: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: size.touch,
    alignContent: 'center',
  },
  title: { flexGrow: 1, flexShrink: 1, transformOrigin: 'left' },
  subtitle: { marginTop: -2, marginBottom: 4 },
});
