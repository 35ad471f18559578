import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** A covered screen keeps its layout and scroll position, but leaves the keyboard's tab order. */
export function HiddenWhenCovered({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { visibility: 'hidden' },
});
