import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { InfoRow } from './InfoRow';
import { Text } from './Text';

/** A row that leads on. `value` is what is chosen there now. */
export function LinkRow({ value, ...row }) {
  return (
    <InfoRow {...row}>
      {value ? (
        <Text variant="detail" color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      <Icon name="onward" size={18} color="muted" />
    </InfoRow>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '45%', marginRight: -6 } });
