import { StyleSheet, useWindowDimensions } from 'react-native';
import { markAllRead } from '../../state/notices/readMarks';
import { Button } from '../ui/controls/Button';
import { IconButton } from '../ui/controls/IconButton';

// The narrowest screen on which the words fit beside the title.
const WIDTH_FOR_WORDS = 390;

export function MarkAllRead() {
  const { width, fontScale } = useWindowDimensions();
  const action = { label: 'Mark all read', onPress: markAllRead };
  return width / fontScale < WIDTH_FOR_WORDS ? (
    <IconButton {...action} icon="markAllRead" color="accent" />
  ) : (
    <Button {...action} small kind="plain" style={styles.words} />
  );
}

const styles = StyleSheet.create({ words: { paddingHorizontal: 0 } });
