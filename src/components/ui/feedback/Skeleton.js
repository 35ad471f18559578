import { View } from 'react-native';
import { radius, space } from '../../../config/theme';
import { Card } from '../content/Card';
import { themedStyles } from '../theming';

const LINES = [
  { width: '28%', height: 24 },
  { width: '88%', height: 20 },
  { width: '52%', height: 14 },
  { width: '36%', height: 14 },
];

export function Skeleton({ cards = 4 }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {LINES.map((line) => (
            <View key={line.width} style={[styles.line, line]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cards: { gap: space.row },
  line: { borderRadius: radius.badge, backgroundColor: colors.sunken },
}));
