import { View } from 'react-native';
import { radius } from '../../config/theme';
import { CATEGORIES, CATEGORY_LABELS } from '../../domain/categories';
import { Icon } from '../ui/content/Icon';
import { Text } from '../ui/content/Text';
import { themedStyles, useColors } from '../ui/theming';
import { selectedState, Touchable } from '../ui/controls/Touchable';

/** The six kinds as options, for choosing one or several. */
export function CategoryGrid({ isSelected, onPress }) {
  const styles = useStyles();
  const { tones } = useColors();
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => {
        const selected = isSelected(category);
        return (
          <Touchable
            key={category}
            label={CATEGORY_LABELS[category]}
            {...selectedState(selected)}
            onPress={() => onPress(category)}
            style={[styles.option, selected && styles.selected]}
          >
            <Icon
              name={selected ? 'done' : category}
              size={16}
              color={selected ? 'accent' : tones[category].text}
            />
            <Text variant="detailStrong">{CATEGORY_LABELS[category]}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: '48.7%',
    gap: 5,
    paddingLeft: 8,
    paddingRight: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.field,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
