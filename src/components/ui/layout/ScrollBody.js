import { createContext, use, useCallback, useRef } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../config/theme';
import { themedStyles } from '../theming';
import { useReducedMotion } from '../../../hooks/useReducedMotion';

const Reveal = createContext(() => {});

/** Gives a function that scrolls a view of the surrounding ScrollBody to the top. */
export const useReveal = () => use(Reveal);

/** A screen's scrolling content, kept clear of the keyboard and the home bar, over an optional footer. */
export function ScrollBody({ footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const scroller = useRef(null);
  const content = useRef(null);

  const reveal = useCallback(
    (view) =>
      view.measureLayout(content.current, (x, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - space.block), animated }),
      ),
    [animated],
  );

  // iOS insets the scroll view by itself; edge-to-edge Android leaves that to the app.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      keyboardVerticalOffset={insets.top}
      style={styles.body}
    >
      <ScrollView
        ref={scroller}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        <View
          ref={content}
          collapsable={false}
          style={[styles.content, !footer && { marginBottom: insets.bottom }]}
        >
          <Reveal value={reveal}>{children}</Reveal>
        </View>
      </ScrollView>
      {footer && <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  body: { flex: 1 },
  content: {
    gap: space.card,
    paddingHorizontal: space.gutter,
    paddingTop: 4,
    paddingBottom: space.block,
  },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.row,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
