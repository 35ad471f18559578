import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { countdown } from '../../domain/item/deadlines';
import { capitalize } from '../../domain/text';
import { exportDeadlines } from '../../state/favorites/calendarExport';
import { Button } from '../ui/controls/Button';
import { Card } from '../ui/content/Card';
import { HeroCard } from '../ui/content/HeroCard';
import { Text } from '../ui/content/Text';
import { useOpenItem } from '../../hooks/useOpenItem';

function StatTile({ count, label }) {
  return (
    <Card accessible role="group" aria-label={`${label}: ${count}`} style={styles.tile}>
      <Text variant="heading" color="accent" maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
      <Text variant="label" color="muted" maxFontSizeMultiplier={1.2} style={styles.tileLabel}>
        {label}
      </Text>
    </Card>
  );
}

export function FavoritesSummary({ groups }) {
  const { upcoming, total, closingThisWeek, closed, today } = groups;
  const openItem = useOpenItem();
  const [next] = upcoming;
  return (
    <View style={styles.summary}>
      {next && (
        <HeroCard
          day={next.deadline}
          eyebrow="Next deadline"
          title={next.title}
          detail={capitalize(countdown(next, today).label)}
          onPress={() => openItem(next.id)}
        />
      )}
      <View style={styles.tiles}>
        <StatTile count={total} label="Saved" />
        <StatTile count={closingThisWeek} label="Closing this week" />
        <StatTile count={closed.length} label="Closed" />
      </View>
      {next && (
        <Button
          small
          kind="tinted"
          icon="calendar-outline"
          label="Add deadlines to calendar"
          onPress={() => exportDeadlines(upcoming)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.row, paddingBottom: space.block },
  tiles: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 6, paddingVertical: 10 },
  tileLabel: { maxWidth: 88, textAlign: 'center' },
});
