import { StyleSheet, View } from 'react-native';
import { radius } from '../../config/theme';
import { dateOf, formatDay, monthOf, yearOf } from '../../domain/dates';
import { leadingDay } from '../../domain/item/deadlines';
import { useToday } from '../../state/app/device';
import { Icon } from '../ui/content/Icon';
import { Text } from '../ui/content/Text';
import { useColors } from '../ui/theming';

function describe({ deadline, startDate, rolling }, day, today) {
  if (!day) return rolling ? 'Rolling deadline' : 'No date';
  if (day === deadline) return `Deadline ${formatDay(day, today)}`;
  return `${day === startDate ? 'Start' : 'End'} ${formatDay(day, today)}`;
}

/** Foothold's own mark: month over day in the category's tint, at the start of every card and row. */
export function DateBlock({ item, day = leadingDay(item), small, muted }) {
  const today = useToday();
  const { text, tint } = useColors().tones[muted ? 'neutral' : (item.category ?? 'neutral')];
  const part = (variant, words, style) => (
    <Text variant={variant} color={text} maxFontSizeMultiplier={1.3} style={style}>
      {words}
    </Text>
  );
  return (
    <View
      role="img"
      aria-label={describe(item, day, today)}
      style={[styles.block, small && styles.small, { backgroundColor: tint }]}
    >
      {day ? (
        <>
          {part('label', monthOf(day))}
          {part(small ? 'section' : 'heading', dateOf(day), small ? styles.smallDate : styles.date)}
          {yearOf(day) !== yearOf(today) && part('badge', yearOf(day))}
        </>
      ) : (
        <>
          <Icon
            name={item.rolling ? 'rolling' : (item.category ?? 'date')}
            size={small ? 20 : 24}
            color={text}
          />
          {item.rolling && part('badge', 'Rolling')}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    minHeight: 56,
    padding: 4,
    borderRadius: radius.field,
  },
  small: { minHeight: 48 },
  date: { lineHeight: 26 },
  smallDate: { lineHeight: 22 },
});
