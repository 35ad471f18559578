import { View } from 'react-native';
import { radius } from '../../../config/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { themedStyles, useColors } from '../theming';
import { Touchable } from './Touchable';

/** A pill inside a thumb-sized target. Its row or group says what kind of control it is. */
export function Chip({ label, icon, tone = 'neutral', count, selected, columns, ...props }) {
  const styles = useStyles();
  const { tones } = useColors();
  const color = selected ? tones.accent.text : 'secondary';
  return (
    <Touchable
      label={count === undefined ? label : `${label} ${count}`}
      {...props}
      style={[styles.target, columns && { minWidth: `${100 / columns}%`, paddingHorizontal: 3 }]}
    >
      <View style={[styles.chip, columns && styles.inGrid, selected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={tones[selected ? 'accent' : tone].text} />}
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={color}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    backgroundColor: colors.tones.accent.tint,
  },
  inGrid: { paddingHorizontal: 4 },
  label: { flexShrink: 1 },
}));
