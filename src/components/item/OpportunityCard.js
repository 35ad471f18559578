import { StyleSheet, View } from 'react-native';
import { closedOn, describeDates, describeDeadline } from '../../domain/item/deadlines';
import { useToday } from '../../state/app/device';
import { Card } from '../ui/content/Card';
import { Icon } from '../ui/content/Icon';
import { ItemBadges } from './ItemBadges';
import { Text } from '../ui/content/Text';

function Fact({ icon, text }) {
  if (!text) return null;
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={15} color="muted" />
      <Text variant="detail" color="secondary" style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

/** `corner` lies beside the tappable card and not in it, so a screen reader reaches both. */
export function OpportunityCard({ item, onPress, corner, badge }) {
  const today = useToday();
  const deadline = describeDeadline(item, today);
  const dates = describeDates(item, today);
  return (
    <View testID="card">
      <Card onPress={onPress} style={styles.card}>
        <ItemBadges item={item} today={today} style={corner && styles.badges}>
          {badge}
        </ItemBadges>
        <View>
          <Text
            testID="card-title"
            variant="cardTitle"
            color={closedOn(item, today) ? 'muted' : 'text'}
            numberOfLines={3}
          >
            {item.title}
          </Text>
          {item.organizer ? (
            <Text variant="detail" color="muted" numberOfLines={1}>
              {item.organizer}
            </Text>
          ) : null}
        </View>
        {deadline || dates ? (
          <View style={styles.facts}>
            <Fact icon="flag-outline" text={deadline} />
            <Fact icon="calendar-clear-outline" text={dates} />
          </View>
        ) : null}
      </Card>
      {corner && <View style={styles.corner}>{corner}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  badges: { paddingRight: 36 },
  corner: { position: 'absolute', top: 6, right: 6 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 2 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  factText: { flexShrink: 1 },
});
