import { View } from 'react-native';
import { space } from '../../config/theme';
import { Icon } from '../ui/content/Icon';
import { Fill } from '../ui/content/Row';
import { Text } from '../ui/content/Text';
import { checkable, Touchable } from '../ui/controls/Touchable';
import { themedStyles } from '../ui/theming';

/** `checked` is true, false or 'mixed'. */
export function Checkbox({ label, detail, hideLabel, checked, onChange, style }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      {...checkable('checkbox', checked, () => onChange(checked !== true))}
      style={[styles.row, hideLabel && styles.boxOnly, style]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name={checked === true ? 'tick' : 'mixed'} size={16} color="card" />}
      </View>
      {!hideLabel && (
        <Fill>
          <Text>{label}</Text>
          {detail && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </Fill>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  boxOnly: { justifyContent: 'center' },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: 6,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
