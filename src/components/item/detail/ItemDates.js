import { View } from 'react-native';
import { space } from '../../../config/theme';
import { listDates } from '../../../domain/item/dateFacts';
import { isOver } from '../../../domain/item/deadlines';
import { useToday } from '../../../state/app/device';
import { Card } from '../../ui/content/Card';
import { Text } from '../../ui/content/Text';
import { themedStyles } from '../../ui/theming';
import { DateBlock } from '../DateBlock';

function Fact({ label, text, variant }) {
  return (
    <View accessible style={useStyles().fact}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant={variant}>{text}</Text>
    </View>
  );
}

/** The date that matters most, then the others. Children close the card. */
export function ItemDates({ item, children }) {
  const styles = useStyles();
  const today = useToday();
  const [leading, ...others] = listDates(item, today);
  if (!leading) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <DateBlock item={item} muted={isOver(item, today)} />
        <Fact {...leading} variant="cardTitle" />
      </View>
      {others.length > 0 && (
        <View style={[styles.line, styles.ruled]}>
          {others.map((fact) => (
            <Fact key={fact.label} {...fact} variant="detailStrong" />
          ))}
        </View>
      )}
      {children && <View style={styles.ruled}>{children}</View>}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0, paddingVertical: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.row, paddingVertical: space.row },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  fact: { flex: 1 },
}));
