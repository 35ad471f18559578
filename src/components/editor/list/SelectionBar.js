import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../../config/theme';
import { BULK_ACTIONS } from '../../../domain/editor/bulkReview';
import { formatCount, plural } from '../../../domain/text';
import { useWide } from '../../../hooks/useWide';
import { useBulkProgress } from '../../../state/editor/bulkChanges';
import { clearSelection, useSelectedCount } from '../../../state/editor/selection';
import { Fill, Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { Spinner } from '../../ui/feedback/Spinner';
import { BottomBar } from '../../ui/layout/BottomBar';
import { useColors } from '../../ui/theming';

const MOVES = { draft: 'publish', published: 'archive', archived: 'restore' };

function Progress({ action, count, total }) {
  const label = `${BULK_ACTIONS[action].doing} ${plural(total, 'item')}…`;
  return (
    <Row role="status" style={styles.line}>
      <Spinner aria-hidden />
      <Fill style={styles.progress}>
        <Text variant="detailStrong">{label}</Text>
        {count > 0 && <ProgressBar label={label} value={count / total} />}
      </Fill>
    </Row>
  );
}

function Actions({ count, status, bulk }) {
  const wide = useWide();
  const propsFor = (action) => ({
    icon: action,
    label: BULK_ACTIONS[action].verb,
    busy: bulk.loading === action,
    onPress: () => bulk.reviewSelection(action),
  });
  return (
    <Row gap={4} style={styles.line}>
      <IconButton
        icon="close"
        color="secondary"
        label="Clear selection"
        onPress={clearSelection}
        style={styles.clear}
      />
      <Fill role="status">
        <Text variant="detailStrong">{`${formatCount(count)} selected`}</Text>
      </Fill>
      {wide ? (
        <Button small kind="plainDanger" {...propsFor('delete')} />
      ) : (
        <IconButton color="danger" {...propsFor('delete')} />
      )}
      <Button small {...propsFor(MOVES[status])} />
    </Row>
  );
}

/**
 * What can be done with the selected items, and how far that has come. On a phone it is under the
 * thumb; at a desk it stands above the table, where the keyboard reaches it without passing every row.
 */
export function SelectionBar({ status, bulk }) {
  const wide = useWide();
  const { tones } = useColors();
  const count = useSelectedCount();
  const { progress } = useBulkProgress();
  if (!progress && count === 0) return null;
  const content = progress ? (
    <Progress {...progress} />
  ) : (
    <Actions count={count} status={status} bulk={bulk} />
  );
  if (!wide) return <BottomBar aboveTabs>{content}</BottomBar>;
  return <View style={[styles.atDesk, { backgroundColor: tones.accent.tint }]}>{content}</View>;
}

const styles = StyleSheet.create({
  atDesk: { paddingLeft: space.row, borderRadius: radius.field },
  line: { minHeight: size.touch },
  progress: { gap: 6 },
  clear: { marginLeft: -10 },
});
