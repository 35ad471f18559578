import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { StateMessage } from '../ui/feedback/StateMessage';
import { NO_MATCH } from './emptyFeed';

/** Stands where the title matches would, when only related items follow. */
export function NoTitleMatch() {
  return (
    <View style={styles.message}>
      <StateMessage compact {...NO_MATCH} message="No title has exactly that." />
    </View>
  );
}

const styles = StyleSheet.create({ message: { paddingTop: 4, paddingBottom: space.row } });
