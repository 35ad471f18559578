import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '../../../config/theme';
import { IconButton } from '../controls/IconButton';
import { Fill, Row } from '../content/Row';
import { Text } from '../content/Text';

/** The top of a pushed screen. Children are its actions. */
export function BackBar({ title, closes, children }) {
  const navigation = useNavigation();
  return (
    <Row gap={8} style={styles.bar}>
      <IconButton
        round
        icon={closes ? 'close' : 'back'}
        label={closes ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Fill style={styles.title}>
        {title && (
          <Text variant="section" level={1} numberOfLines={2}>
            {title}
          </Text>
        )}
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingVertical: 8 },
  title: { marginLeft: 4 },
});
