import { useOnline } from '../../../state/app/device';
import { Icon } from '../../ui/content/Icon';
import { Fill, Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';

/** Stands in for text that gave way to the storage budget, which must never look empty. */
export function NotOnDevice({ what }) {
  const online = useOnline();
  return (
    <Row gap={8}>
      <Icon name={online ? 'syncing' : 'offline'} size={18} color="muted" />
      <Fill>
        <Text variant="detail" color="muted">
          {online ? `${what} hasn’t loaded yet.` : `${what} needs a connection.`}
        </Text>
      </Fill>
    </Row>
  );
}
