import { View } from 'react-native';
import { radius, space } from '../../../config/theme';
import { Card } from '../content/Card';
import { themedStyles } from '../theming';

const LINES = [
  { width: '88%', height: 18 },
  { width: '52%', height: 12 },
  { width: '36%', height: 16 },
];

export function Skeleton({ cards = 4 }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.shape, styles.block]} />
          <View style={styles.lines}>
            {LINES.map((line) => (
              <View key={line.width} style={[styles.shape, line]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cards: { gap: space.row },
  card: { flexDirection: 'row' },
  shape: { borderRadius: radius.field, backgroundColor: colors.sunken },
  block: { width: 52, height: 56 },
  lines: { flex: 1, gap: 8 },
}));
