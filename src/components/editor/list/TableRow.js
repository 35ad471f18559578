import { View } from 'react-native';
import { radius, space } from '../../../config/theme';
import { CATEGORY_LABELS } from '../../../domain/categories';
import { formatDay, toDay } from '../../../domain/dates';
import { describeDates, isOver } from '../../../domain/item/deadlines';
import { useToday } from '../../../state/app/device';
import { useIsSelected } from '../../../state/editor/selection';
import { DateBlock } from '../../item/DateBlock';
import { DeadlineBadge } from '../../item/DeadlineBadge';
import { Badge } from '../../ui/content/Badge';
import { MarkedText } from '../../item/MarkedText';
import { Fill } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';
import { Touchable } from '../../ui/controls/Touchable';
import { themedStyles } from '../../ui/theming';
import { ItemStanding } from './ItemStanding';
import { SelectBox } from './SelectBox';

const COLUMNS = {
  title: 'Opportunity',
  category: 'Category',
  dates: 'Takes place',
  standing: 'State',
  changed: 'Changed',
};

/** `children` is the box that selects every row. */
export function TableHead({ children }) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, styles.head]}>
      <View role="cell">{children}</View>
      {Object.entries(COLUMNS).map(([column, label]) => (
        <View key={column} role="columnheader" style={styles[column]}>
          <Text variant="label" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TableRow({ item, search, reports, isLast, onPress }) {
  const styles = useStyles();
  const today = useToday();
  const selected = useIsSelected(item.id);
  const { title, organizer, category } = item;
  const changedOn = toDay(new Date(item.updatedAt));
  return (
    <View
      role="row"
      testID="card"
      style={[styles.row, isLast && styles.last, selected && styles.selected]}
    >
      <View role="cell">
        <SelectBox item={item} />
      </View>
      <View role="cell" style={styles.title}>
        <Touchable onPress={onPress} style={styles.opener}>
          <DateBlock small item={item} muted={isOver(item, today)} />
          <Fill>
            <Text testID="card-title" variant="detailStrong" numberOfLines={2}>
              <MarkedText text={title} search={search} />
            </Text>
            {organizer ? (
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {organizer}
              </Text>
            ) : null}
          </Fill>
        </Touchable>
      </View>
      <View role="cell" style={styles.category}>
        <Badge tone={category} icon={category} label={CATEGORY_LABELS[category]} />
      </View>
      <View role="cell" style={styles.dates}>
        <Text variant="caption" color="secondary">
          {describeDates(item, today) ?? '—'}
        </Text>
      </View>
      <View role="cell" style={styles.standing}>
        {item.status === 'published' && <DeadlineBadge item={item} today={today} />}
        <ItemStanding item={item} reports={reports} />
      </View>
      <View role="cell" style={styles.changed}>
        <Text variant="caption" color="secondary">
          {changedOn === today ? 'Today' : formatDay(changedOn, today)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  head: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  selected: { backgroundColor: colors.accentWash },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    marginVertical: 8,
    borderRadius: radius.field,
  },
  title: { flex: 5, marginRight: space.row },
  category: { width: 124, alignItems: 'flex-start' },
  dates: { flex: 1.6, marginRight: space.row },
  standing: { flex: 2.4, flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginRight: space.row },
  changed: { width: 92 },
}));
