import { useOnline } from '../../../state/app/device';
import { useAction } from '../../../state/app/useAction';
import { Icon } from '../../ui/content/Icon';
import { Fill, Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';

/** Stands in for text that gave way to the storage budget, which must never look empty. */
export function NotOnDevice({ what, onRetry }) {
  const online = useOnline();
  const [retrying, run] = useAction();
  return (
    <Row gap={8}>
      <Icon name={online ? 'syncing' : 'offline'} size={18} color="muted" />
      <Fill>
        <Text variant="detail" color="muted">
          {online ? `${what} hasn’t loaded yet.` : `${what} needs a connection.`}
        </Text>
      </Fill>
      {online && onRetry && (
        <Button small kind="plain" label="Try again" busy={retrying} onPress={() => run(onRetry)} />
      )}
    </Row>
  );
}
