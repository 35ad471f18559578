import { Icon } from '../ui/content/Icon';
import { Fill, Row } from '../ui/content/Row';
import { Text } from '../ui/content/Text';

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Row gap={6} role="alert" aria-live="polite">
      <Icon name="alert" size={16} color="danger" />
      <Fill>
        <Text variant="detail" color="danger">
          {message}
        </Text>
      </Fill>
    </Row>
  );
}
