import { StyleSheet } from 'react-native';
import { radius } from '../../../config/theme';
import { Icon } from '../content/Icon';
import { Spinner } from '../feedback/Spinner';
import { Text } from '../content/Text';
import { useColors } from '../theming';
import { Touchable } from './Touchable';

const KINDS = {
  solid: (colors) => ({ tint: colors.solid, text: colors.onSolid }),
  tinted: (colors) => colors.tones.accent,
  outline: (colors) => ({ tint: colors.card, text: colors.text, line: colors.line }),
  plain: (colors) => ({ text: colors.accent }),
  danger: (colors) => ({ tint: colors.dangerSolid, text: colors.onSolid }),
  plainDanger: (colors) => ({ text: colors.danger }),
};

const greyed = ({ tint }, colors) => ({ tint: tint && colors.sunken, text: colors.secondary });

export function Button({ label, icon, kind = 'solid', small, busy, disabled, style, ...props }) {
  const colors = useColors();
  const look = KINDS[kind](colors);
  const { tint, text, line } = disabled ? greyed(look, colors) : look;
  return (
    <Touchable
      aria-busy={Boolean(busy)}
      disabled={Boolean(disabled)}
      {...props}
      style={[
        styles.button,
        small ? styles.small : styles.large,
        { backgroundColor: tint, borderColor: line ?? 'transparent' },
        style,
      ]}
    >
      {busy ? (
        <Spinner aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <Text variant={small ? 'detailStrong' : 'strong'} color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  large: { paddingHorizontal: 16, paddingVertical: 11 },
  small: { paddingHorizontal: 12, paddingVertical: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
});
