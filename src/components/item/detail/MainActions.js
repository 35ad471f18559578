import { StyleSheet } from 'react-native';
import { applicationTitle } from '../../../domain/favorites/stages';
import { isOver } from '../../../domain/item/deadlines';
import { useToday } from '../../../state/app/device';
import { useIsSaved } from '../../../state/favorites/favorites';
import { Row } from '../../ui/content/Row';
import { Button } from '../../ui/controls/Button';

function ToApplication({ item: { id, category }, onPress }) {
  if (!useIsSaved(id)) return null;
  return (
    <Button
      small
      kind="tinted"
      label={applicationTitle(category)}
      onPress={onPress}
      style={styles.aside}
    />
  );
}

/** The first link and, with `onApplication`, the way to a saved item's application. */
export function MainActions({ item, onOpenLink, onApplication }) {
  const today = useToday();
  const [{ label, url }] = item.links;
  return (
    <Row wrap gap={8} style={styles.row}>
      <Button
        kind={item.status === 'archived' || isOver(item, today) ? 'outline' : 'solid'}
        icon="external"
        label={label}
        onPress={() => onOpenLink(url)}
        style={styles.main}
      />
      {onApplication && <ToApplication item={item} onPress={onApplication} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  main: { flexGrow: 100, maxWidth: '100%' },
  // It grows only when a long link leaves it a line of its own.
  aside: { flexGrow: 1, maxWidth: '100%' },
});
