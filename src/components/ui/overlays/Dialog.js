import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { duration, radius, size, space } from '../../../config/theme';
import { useCovered } from '../../../hooks/useCovered';
import { useHomeBarInset } from '../../../hooks/useHomeBarInset';
import { useWide } from '../../../hooks/useWide';
import { Entrance } from '../content/Entrance';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { themedStyles } from '../theming';
import { useModalTurn } from './useModalTurn';

/** False at first, so that the second tap of a double tap neither confirms unread nor dismisses. */
function useSettled(title) {
  const [settledTitle, setSettledTitle] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledTitle(title), duration.slow);
    return () => clearTimeout(timer);
  }, [title]);
  return settledTitle === title;
}

function Sheet({ title, message, cancelLabel = 'Cancel', onClose, children }) {
  const styles = useStyles();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const bottom = useHomeBarInset();
  const settled = useSettled(title);
  const handleClose = () => onClose?.();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + space.block }]}
      >
        {/* Not a button: keyboards and screen readers have Escape and Cancel. */}
        <View
          testID="scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleClose}
          style={StyleSheet.absoluteFill}
        />
        <Entrance
          rise={wide ? 16 : 64}
          onAccessibilityEscape={handleClose}
          style={[styles.sheet, wide && styles.dialog]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: (wide ? 0 : bottom) + (onClose ? 8 : space.gutter) },
            ]}
          >
            <Text variant="section" level={2}>
              {title}
            </Text>
            {message && (
              <Text variant="detail" color="secondary" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
            {onClose && <Button kind="plain" label={cancelLabel} onPress={handleClose} />}
          </ScrollView>
        </Entrance>
        {!settled && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A bottom sheet on a phone, a dialog on a wide screen. Without `onClose` it cannot be dismissed. */
export function Dialog(props) {
  // A modal would lie over the screen in front too, such as Sign in after a session's end.
  const covered = useCovered();
  return useModalTurn(!covered) ? <Sheet {...props} /> : null;
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: colors.raisedShadow,
  },
  dialog: { maxWidth: size.dialog, marginBottom: space.block, borderRadius: radius.dialog },
  content: { gap: space.row, paddingHorizontal: space.gutter, paddingTop: space.block },
  message: { marginTop: -4, marginBottom: 4 },
}));
