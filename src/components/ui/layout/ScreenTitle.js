import { StyleSheet } from 'react-native';
import { space } from '../../../config/theme';
import { Fill, Row } from '../content/Row';
import { Text } from '../content/Text';

/** The top of a tab. Children are its actions. */
export function ScreenTitle({ title, subtitle, children }) {
  return (
    <Row gap={8} style={styles.header}>
      <Fill>
        <Text variant="title" level={1}>
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {subtitle}
        </Text>
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: 14, paddingBottom: space.row },
});
