import { Pressable, StyleSheet } from 'react-native';
import { size } from '../../../config/theme';

/** Anything tappable: thumb-sized, with a role, and dimmed while pressed. */
export function Touchable({ label, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

/** Props for a button that stays on: browsers call that "pressed", and phones "selected". */
export const selectedState = (selected) => ({
  'aria-pressed': selected,
  accessibilityState: { selected },
});

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
});
