import { StyleSheet } from 'react-native';
import { AboutService } from '../../../services/device/AboutService';
import { Text } from '../../ui/content/Text';

export function VersionLine() {
  return (
    <Text variant="caption" color="muted" selectable style={styles.line}>
      Foothold {AboutService.version}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'center' } });
