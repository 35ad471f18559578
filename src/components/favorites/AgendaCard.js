import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LABELS } from '../../domain/categories';
import { describeStart, describeSteps } from '../../domain/favorites/progress';
import { isToDo, stageLabel } from '../../domain/favorites/stages';
import { isOver } from '../../domain/item/deadlines';
import { useToday } from '../../state/app/device';
import { DateBlock } from '../item/DateBlock';
import { DeadlineBadge } from '../item/DeadlineBadge';
import { Badge } from '../ui/content/Badge';
import { Card } from '../ui/content/Card';
import { Icon } from '../ui/content/Icon';
import { MarkedText } from '../item/MarkedText';
import { Text } from '../ui/content/Text';

const STAGE_LOOKS = {
  applying: { tone: 'accent' },
  applied: { tone: 'success', icon: 'tick' },
  accepted: { tone: 'success', icon: 'accepted' },
  declined: { tone: 'neutral' },
};

export const AgendaCard = memo(function AgendaCard({ favorite, day, search, onPress }) {
  const { item, stage, steps, hasNote } = favorite;
  const { title, category, organizer } = item;
  const today = useToday();
  const isPast = isOver(item, today) && !(day >= today);
  const progress = [describeSteps(steps), describeStart(favorite, today)].filter(Boolean);
  return (
    <Card testID="agenda-card" onPress={onPress} style={styles.card}>
      <DateBlock small item={item} day={day} muted={isPast || stage === 'declined'} />
      <View style={styles.words}>
        <Text
          testID="card-title"
          variant="detailStrong"
          numberOfLines={2}
          style={styles.besideHeart}
        >
          <MarkedText text={title} search={search} />
        </Text>
        <View style={[styles.byline, styles.besideHeart]}>
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.shrinks}>
            {CATEGORY_LABELS[category]}
            {organizer && ' · '}
            {organizer && <MarkedText text={organizer} search={search} />}
          </Text>
          {hasNote && (
            <View role="img" aria-label="Has a note">
              <Icon name="note" size={14} color="accent" />
            </View>
          )}
        </View>
        <View style={styles.facts}>
          {item.status === 'archived' && <Badge tone="neutral" icon="archive" label="Archived" />}
          {stage !== 'saved' && (
            <Badge {...STAGE_LOOKS[stage]} label={stageLabel(stage, category)} />
          )}
          {isToDo(stage) && <DeadlineBadge item={item} today={today} />}
          {progress.length > 0 && (
            <Text variant="caption" color="secondary">
              {progress.join(' · ')}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: 10 },
  words: { flex: 1, justifyContent: 'center', minHeight: 48 },
  besideHeart: { marginRight: 30 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrinks: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 4,
    marginTop: 4,
  },
});
