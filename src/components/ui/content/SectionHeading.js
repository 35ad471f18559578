import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function SectionHeading({ style, ...props }) {
  return (
    <Text variant="label" color="muted" level={2} {...props} style={[styles.heading, style]} />
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 4 } });
