import { StyleSheet } from 'react-native';
import { needsArchiving } from '../../../domain/item/deadlines';
import { describeLacks, draftLacks } from '../../../domain/item/readiness';
import { plural } from '../../../domain/text';
import { useToday } from '../../../state/app/device';
import { Badge } from '../../ui/content/Badge';
import { Text } from '../../ui/content/Text';
import { useColors } from '../../ui/theming';

function Readiness({ lacks }) {
  const { warning } = useColors().tones;
  if (lacks.length === 0) return <Badge tone="success" icon="tick" label="Ready" />;
  return (
    <Text variant="captionStrong" color={warning.text} style={styles.lacks}>
      {describeLacks(lacks)}
    </Text>
  );
}

/** What an item asks of its editors. */
export function ItemStanding({ item, reports }) {
  const today = useToday();
  return (
    <>
      {item.status === 'draft' && <Readiness lacks={draftLacks(item, today)} />}
      {needsArchiving(item, today) && <Badge tone="neutral" icon="archive" label="To archive" />}
      {reports > 0 && <Badge tone="warning" icon="report" label={plural(reports, 'report')} />}
    </>
  );
}

const styles = StyleSheet.create({ lacks: { width: '100%' } });
