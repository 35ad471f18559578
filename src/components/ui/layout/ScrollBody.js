import { createContext, use, useCallback, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../config/theme';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { BottomBar } from './BottomBar';
import { useReportScroll } from './scrolledState';

const Reveal = createContext(() => {});

/** Gives a function that scrolls a view of the surrounding ScrollBody to the top. */
export const useReveal = () => use(Reveal);

/** A screen's scrolling content, kept clear of the home bar, over an optional footer. */
export function ScrollBody({ footer, children }) {
  const { bottom } = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const reportScroll = useReportScroll();
  const scroller = useRef(null);
  const content = useRef(null);
  const offset = useRef(0);

  const reveal = useCallback(
    (view) =>
      view.measureLayout(content.current, (x, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - space.block), animated }),
      ),
    [animated],
  );

  function handleScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
    reportScroll(offset.current);
  }

  // The keyboard has shortened this view. Android and browsers follow the focus by themselves.
  function keepFocusInSight({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (x, y, width, height) => {
        const needed = Math.min(y, y + height + space.row - layout.height);
        if (needed > offset.current) scroller.current?.scrollTo({ y: needed, animated });
      },
    );
  }

  return (
    <View style={styles.body}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={Platform.OS === 'ios' ? keepFocusInSight : undefined}
        tabIndex={0}
      >
        <View
          ref={content}
          collapsable={false}
          style={[styles.content, !footer && { marginBottom: bottom }]}
        >
          <Reveal value={reveal}>{children}</Reveal>
        </View>
      </ScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    gap: space.card,
    paddingHorizontal: space.gutter,
    paddingTop: 4,
    paddingBottom: space.block,
  },
});
