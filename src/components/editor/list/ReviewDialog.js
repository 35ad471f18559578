import { useState } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../../config/theme';
import { BULK_ACTIONS, describeReview } from '../../../domain/editor/bulkReview';
import { formatCount, plural } from '../../../domain/text';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { Dialog } from '../../ui/overlays/Dialog';
import { themedStyles } from '../../ui/theming';

// Few enough at first that the main button is in sight on a small phone.
const FIRST_SHOWN = 3;
const MORE_SHOWN = 100;

function SkippedItems({ action, skipped }) {
  const styles = useStyles();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const hidden = skipped.length - shown;
  return (
    <View style={styles.skipped}>
      <Text variant="label" color="secondary" level={3}>
        {`${formatCount(skipped.length)} won’t be ${BULK_ACTIONS[action].done.toLowerCase()}`}
      </Text>
      {skipped.slice(0, shown).map(({ id, title, reason }) => (
        <View key={id} accessible>
          <Text variant="detailStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {reason}
          </Text>
        </View>
      ))}
      {hidden > 0 && (
        <Button
          small
          kind="plain"
          label={`Show ${Math.min(hidden, MORE_SHOWN)} more`}
          onPress={() => setShown(shown + MORE_SHOWN)}
          style={styles.more}
        />
      )}
    </View>
  );
}

/** Offers to archive the published items that Delete skips. */
function ArchiveInstead({ review, onConfirm }) {
  const ids = review.skipped
    .filter(({ status, savers }) => status === 'published' && savers > 0)
    .map(({ id }) => id);
  if (ids.length === 0) return null;
  const label =
    review.ids.length > 0
      ? `Delete ${formatCount(review.ids.length)} and archive ${formatCount(ids.length)}`
      : `Archive ${plural(ids.length, 'item')} instead`;
  const { saversOfOpen } = review.audience;
  return (
    <>
      <Text variant="caption" color="secondary">
        {`An archived item stays in its members’ Favorites, with their notes. Archiving tells ${plural(saversOfOpen, 'member')}.`}
      </Text>
      <Button
        kind="outline"
        label={label}
        onPress={() => onConfirm(review, { action: 'archive', ids })}
      />
    </>
  );
}

export function ReviewDialog({ review, onConfirm, onClose }) {
  const { action, ids, skipped } = review;
  const deleting = action === 'delete';
  return (
    <Dialog
      {...describeReview(review)}
      cancelLabel={ids.length > 0 ? 'Cancel' : 'Close'}
      onClose={onClose}
    >
      {skipped.length > 0 && <SkippedItems action={action} skipped={skipped} />}
      {deleting && <ArchiveInstead review={review} onConfirm={onConfirm} />}
      {ids.length > 0 && (
        <Button
          kind={deleting ? 'danger' : 'solid'}
          label={BULK_ACTIONS[action].verb}
          onPress={() => onConfirm(review)}
        />
      )}
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  skipped: {
    gap: 8,
    padding: space.row,
    borderRadius: radius.field,
    backgroundColor: colors.sunken,
  },
  more: { alignSelf: 'flex-start', marginVertical: -8, marginLeft: -space.row },
}));
