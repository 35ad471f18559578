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

/** Props for a checkbox, radio or switch. In a browser, only buttons get the space bar by themselves. */
export const checkable = (role, checked, onPress) => ({
  role,
  'aria-checked': checked,
  onPress,
  onKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
});
