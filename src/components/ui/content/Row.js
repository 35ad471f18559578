import { StyleSheet, View } from 'react-native';

export function Row({ gap = 12, wrap, style, ...props }) {
  return <View {...props} style={[styles.row, wrap && styles.wrap, { gap }, style]} />;
}

/** The part of a row that takes the room left over. */
export function Fill({ style, ...props }) {
  return <View {...props} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
