import { StyleSheet, View } from 'react-native';
import { radius } from '../../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from '../theming';

export function Badge({ label, icon, tone }) {
  const { text, tint } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="badge" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
