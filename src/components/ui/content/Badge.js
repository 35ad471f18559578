import { StyleSheet, View } from 'react-native';
import { radius } from '../../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from '../theming';

export function Badge({ label, icon, tone }) {
  const { text, tint } = useColors().tones[tone];
  if (!icon) {
    return (
      <Text variant="badge" color={text} style={[styles.badge, { backgroundColor: tint }]}>
        {label}
      </Text>
    );
  }
  return (
    <View style={[styles.badge, styles.withIcon, { backgroundColor: tint }]}>
      <Icon name={icon} size={13} color={text} />
      <Text variant="badge" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
