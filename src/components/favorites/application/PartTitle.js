import { StyleSheet } from 'react-native';
import { Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';

export function PartTitle({ title, aside }) {
  return (
    <Row wrap gap={4} style={styles.row}>
      <Text variant="detailStrong" level={3}>
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {aside}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
