import { plural } from '../../../domain/text';
import { useOnline } from '../../../state/app/device';
import { useStalledCount } from '../../../state/outbox/accountData';
import { Icon } from '../content/Icon';
import { Row } from '../content/Row';
import { Text } from '../content/Text';
import { themedStyles } from '../theming';

/** Says that the device is offline, and how many changes could not be sent yet. */
export function ConnectionBar() {
  const styles = useStyles();
  const online = useOnline();
  const waiting = useStalledCount();
  if (online && waiting === 0) return null;
  return (
    <Row role="status" aria-live="polite" gap={8} wrap style={styles.bar}>
      <Icon name={online ? 'syncing' : 'offline'} size={16} color="onSolid" />
      {!online && (
        <Text variant="detailStrong" color="onSolid">
          Offline
        </Text>
      )}
      {waiting > 0 && (
        <Text variant="detail" color="onSolid">{`${plural(waiting, 'change')} waiting`}</Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { justifyContent: 'center', paddingVertical: 6, backgroundColor: colors.toast },
}));
