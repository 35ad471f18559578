import { View } from 'react-native';
import { radius } from '../../../config/theme';
import { Text } from '../content/Text';
import { themedStyles, useColors } from '../theming';
import { selectedState, Touchable } from './Touchable';

/** Views of one list: `{ value, label, count, name }`, where `name` is what a screen reader says. */
export function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const { accent } = useColors().tones;
  return (
    <View role="group" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.name ?? (option.count ? `${option.label} ${option.count}` : option.label)}
            {...selectedState(selected)}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {selected && <View style={styles.thumb} />}
            <Text
              variant="captionStrong"
              color={selected ? accent.text : 'secondary'}
              style={styles.label}
            >
              {option.label}
            </Text>
            {option.count ? (
              <Text variant="badge" color={accent.text} style={styles.count}>
                {option.count}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.field,
    backgroundColor: colors.tones.neutral.tint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    borderRadius: radius.field,
  },
  thumb: {
    position: 'absolute',
    top: 3,
    right: 3,
    bottom: 3,
    left: 3,
    borderRadius: radius.field - 3,
    backgroundColor: colors.raised,
    boxShadow: colors.cardShadow,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  count: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.tones.accent.tint,
  },
}));
