import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/text';
import { Icon } from '../ui/content/Icon';
import { IconTile } from '../ui/content/IconTile';
import { Fill } from '../ui/content/Row';
import { Text } from '../ui/content/Text';
import { Button } from '../ui/controls/Button';
import { Spinner } from '../ui/feedback/Spinner';
import { RowFrame } from './RowFrame';
import { RowTitle, UnreadDot } from './Unread';

/** Stands for new items that came together, and opens to show them. */
export function FoldRow({ row: { fold, open, first, last }, onPress }) {
  const title = `${formatCount(fold.count)} new opportunities`;
  const unread = fold.unread > 0;
  const progress = unread ? `${formatCount(fold.unread)} unread` : 'All read';
  return (
    <RowFrame
      first={first}
      last={last}
      washed={open}
      label={`${title}. ${progress}`}
      aria-expanded={open}
      onPress={() => onPress(fold)}
    >
      <View style={styles.tile}>
        <IconTile icon="new" size={48} />
      </View>
      <Fill>
        <RowTitle unread={unread}>{title}</RowTitle>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {open ? progress : `${fold.titles.join(', ')} and more`}
        </Text>
      </Fill>
      <Icon name={open ? 'collapse' : 'expand'} size={18} />
      {unread && <UnreadDot />}
    </RowFrame>
  );
}

/** Holds the place of an open fold's notices that are not on the device yet. */
export function RestOfFold({ row: { failed, last }, onRetry }) {
  return (
    <RowFrame last={last} washed>
      <View style={styles.tile}>{failed ? <Icon name="offline" /> : <Spinner aria-hidden />}</View>
      <Fill>
        <Text variant="detail" color="secondary">
          {failed ? 'Couldn’t load these' : 'Loading…'}
        </Text>
      </Fill>
      {failed && <Button small kind="plain" label="Retry" onPress={onRetry} />}
    </RowFrame>
  );
}

// The size of a small date block, so that all titles line up.
const styles = StyleSheet.create({
  tile: { width: 52, height: 48, alignItems: 'center', justifyContent: 'center' },
});
