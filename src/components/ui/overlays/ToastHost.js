import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes, radius, size, space } from '../../../config/theme';
import { hideToast, useToast } from '../../../state/app/toast';
import { Entrance } from '../content/Entrance';
import { Text } from '../content/Text';
import { themedStyles } from '../theming';
import { Touchable } from '../controls/Touchable';
import { useToastFloor } from './toastFloor';

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const floor = useToastFloor();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    // A phone's keyboard would cover it.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  function handleAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.host, { bottom: bottom + floor + space.row }]}
    >
      {toast && (
        <Entrance style={styles.toast}>
          <Text variant="detail" color="onSolid" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={handleAction} style={styles.action}>
              <Text variant="detailStrong" color={palettes.dark.accent}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Entrance>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.dialog,
    borderRadius: radius.field,
    backgroundColor: colors.toast,
    boxShadow: colors.raisedShadow,
  },
  message: { flex: 1, paddingHorizontal: space.card, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingHorizontal: space.card },
}));
