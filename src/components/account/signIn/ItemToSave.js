import { DateBlock } from '../../item/DateBlock';
import { Card } from '../../ui/content/Card';
import { Fill, Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';

/** The item whose heart led here. */
export function ItemToSave({ item }) {
  return (
    <Card>
      <Row>
        <DateBlock small item={item} />
        <Fill>
          <Text variant="detailStrong" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="caption" color="muted">
            Saves when you sign in
          </Text>
        </Fill>
      </Row>
    </Card>
  );
}
