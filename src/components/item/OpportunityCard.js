import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../config/theme';
import { CATEGORY_LABELS } from '../../domain/categories';
import { countdown, isOver, leadingDay } from '../../domain/item/deadlines';
import { otherDates } from '../../domain/item/otherDates';
import { useToday } from '../../state/app/device';
import { Badge } from '../ui/content/Badge';
import { Card } from '../ui/content/Card';
import { Icon } from '../ui/content/Icon';
import { MarkedText } from './MarkedText';
import { Text } from '../ui/content/Text';
import { useColors } from '../ui/theming';
import { DateBlock } from './DateBlock';
import { DeadlineBadge } from './DeadlineBadge';

/** What the date block leaves unsaid: how soon it closes, or else its other dates. */
function Timing({ item, day, today }) {
  if (item.status === 'archived') return <Badge tone="neutral" label="Archived" />;
  if (isOver(item, today))
    return <Badge tone="neutral" label={item.deadline ? 'Closed' : 'Ended'} />;
  if (countdown(item, today)?.urgency) return <DeadlineBadge item={item} today={today} />;
  return (
    <Text variant="caption" color="muted">
      {otherDates(item, day, today)}
    </Text>
  );
}

function Byline({ organizer, search, stage }) {
  const name = organizer ? (
    <Text variant="caption" color="secondary" numberOfLines={1} style={styles.organizer}>
      <MarkedText text={organizer} search={search} />
    </Text>
  ) : null;
  if (!stage) return name;
  return (
    <View style={styles.byline}>
      <Badge tone="accent" label={stage} />
      {name}
    </View>
  );
}

/**
 * `day` is the date that leads, `search` the words to mark, and `stage` a stage's label. `corner`
 * lies beside the tappable card and not in it, so a screen reader reaches both.
 */
export function OpportunityCard({
  item,
  onPress,
  corner,
  badge,
  footer,
  isNew,
  day = leadingDay(item),
  ...marks
}) {
  const today = useToday();
  const colors = useColors();
  const { title, category, organizer } = item;
  const over = isOver(item, today);
  const ended = over && !item.deadline;
  const categoryColor = over ? 'muted' : colors.tones[category]?.text;
  return (
    <View testID="card" style={styles.grows}>
      <Card onPress={onPress} style={[styles.grows, styles.card, ended && styles.ended]}>
        <DateBlock item={item} day={day} small={ended} muted={over} />
        {isNew && (
          <Text
            variant="badge"
            color="card"
            maxFontSizeMultiplier={1.3}
            style={[styles.newMark, { backgroundColor: colors.accent }]}
          >
            New
          </Text>
        )}
        <View style={styles.words}>
          <Text
            testID="card-title"
            variant={ended ? 'detailStrong' : 'cardTitle'}
            color={over ? 'muted' : 'text'}
            numberOfLines={ended ? 1 : 3}
            style={corner && styles.besideCorner}
          >
            <MarkedText text={title} search={marks.search} />
          </Text>
          {!ended && <Byline organizer={organizer} {...marks} />}
          <View style={styles.facts}>
            {category && (
              <>
                <Icon name={category} size={13} color={categoryColor} />
                <Text variant="captionStrong" color={categoryColor} style={styles.category}>
                  {CATEGORY_LABELS[category]}
                </Text>
              </>
            )}
            <Timing item={item} day={day} today={today} />
            {badge}
          </View>
        </View>
        {footer && <View style={[styles.footer, { borderColor: colors.line }]}>{footer}</View>}
      </Card>
      {corner && <View style={styles.corner}>{corner}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', padding: space.row },
  ended: {
    alignItems: 'center',
    paddingVertical: 8,
    backgroundColor: 'transparent',
    boxShadow: 'none',
  },
  // Like a tab on the date block, across the card's edge.
  newMark: {
    position: 'absolute',
    top: -7,
    left: 18,
    minWidth: 40,
    textAlign: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  words: { flex: 1, gap: 2 },
  besideCorner: { marginRight: 32 },
  corner: { position: 'absolute', top: 2, right: 4 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  organizer: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    minHeight: 22,
    marginTop: 2,
    alignContent: 'center',
  },
  footer: { width: '100%', gap: 4, paddingTop: 8, borderTopWidth: 1 },
  category: { marginRight: 4 },
});
