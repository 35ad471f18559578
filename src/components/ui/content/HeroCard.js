import { View } from 'react-native';
import { radius, space } from '../../../config/theme';
import { dateOf, monthOf } from '../../../domain/dates';
import { Card } from './Card';
import { Fill } from './Row';
import { Text } from './Text';
import { themedStyles } from '../theming';

/** A screen's one solid card: a calendar leaf for `day`, beside what falls on it. */
export function HeroCard({ day, eyebrow, title, detail, onPress }) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.hero}>
      <Fill style={styles.words}>
        <Text variant="label" color="onSolidMuted">
          {eyebrow}
        </Text>
        <Text variant="cardTitle" color="onSolid" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="detail" color="onSolidMuted">
          {detail}
        </Text>
      </Fill>
      <View aria-hidden style={styles.leaf}>
        <Text variant="label" color="solid">
          {monthOf(day)}
        </Text>
        <Text variant="title" color="solid">
          {dateOf(day)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.card,
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.solid,
    boxShadow: colors.raisedShadow,
  },
  words: { gap: 4 },
  leaf: {
    alignItems: 'center',
    minWidth: 68,
    padding: 8,
    paddingBottom: 4,
    borderRadius: radius.card,
    backgroundColor: colors.onSolid,
  },
}));
