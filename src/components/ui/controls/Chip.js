import { View } from 'react-native';
import { radius } from '../../../config/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { themedStyles, useColors } from '../theming';
import { selectedState, Touchable } from './Touchable';

export function Chip({ label, icon, tone, count, selected, onPress }) {
  const styles = useStyles();
  const { tones } = useColors();
  return (
    <Touchable
      label={count === undefined ? label : `${label} ${count}`}
      {...selectedState(selected)}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={selected ? 'onSolid' : tones[tone].text} />}
        <Text variant="detailStrong" color={selected ? 'onSolid' : 'secondary'}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="detail" color={selected ? 'onSolidMuted' : 'muted'}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', borderRadius: radius.chip },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.solid, backgroundColor: colors.solid },
}));
