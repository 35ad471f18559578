import { StyleSheet, View } from 'react-native';
import { radius } from '../../../config/theme';
import { Icon } from '../content/Icon';
import { Fill, Row } from '../content/Row';
import { Text } from '../content/Text';
import { useColors } from '../theming';
import { Touchable } from '../controls/Touchable';

/** `action` is `{ label, onPress }`. It sits beside a one-line banner and under a longer one. */
export function Banner({ tone = 'warning', icon = 'alert', title, message, action, role }) {
  const { text, tint } = useColors().tones[tone];
  const isLong = Boolean(title && message);
  const button = action && (
    <Touchable onPress={action.onPress} style={[styles.action, isLong && styles.actionBelow]}>
      <Text variant="detailStrong" color={text} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View role={role} style={[styles.banner, { backgroundColor: tint }]}>
      <Row gap={10} style={isLong && styles.fromTop}>
        <Icon name={icon} color={text} />
        <Fill>
          {title && (
            <Text variant="detailStrong" color={text}>
              {title}
            </Text>
          )}
          {message && (
            <Text variant="detail" color={text}>
              {message}
            </Text>
          )}
          {isLong && button}
        </Fill>
        {!isLong && button}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: 12,
    paddingHorizontal: 16,
    borderRadius: radius.field,
  },
  fromTop: { alignItems: 'flex-start' },
  action: { alignItems: 'center', justifyContent: 'center', marginVertical: -12 },
  actionBelow: { alignSelf: 'flex-start', marginTop: -4 },
  actionLabel: { textDecorationLine: 'underline' },
});
