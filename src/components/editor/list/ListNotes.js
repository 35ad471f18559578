import { StyleSheet, View } from 'react-native';
import { ITEM_LIMITS } from '../../../domain/item/itemRules';
import { cleanLine, plural } from '../../../domain/text';
import { useWide } from '../../../hooks/useWide';
import { useEditorFilters } from '../../../state/app/filters';
import { useBulkProgress } from '../../../state/editor/bulkChanges';
import { useUnsavedForms } from '../../../state/editor/form/unsavedForms';
import { Banner } from '../../ui/feedback/Banner';

/** What waits for the editor, above the list. */
export function ListNotes({ memberId, list: { counts, view, criteria }, bulk, onOpen }) {
  const unsavedForms = useUnsavedForms(memberId);
  const changing = useBulkProgress((state) => state.progress !== null);
  const wide = useWide();
  const isWhole = !criteria.search && !criteria.only;

  const notes = [
    counts?.remindersLate && {
      id: 'reminders',
      tone: 'danger',
      title: 'Deadline reminders have stopped',
      message:
        'The daily job hasn’t run for 36 hours. Ask your operator to run “npm run project:check”.',
    },
    ...unsavedForms.map(({ routeId, title }) => ({
      id: routeId,
      tone: 'accent',
      icon: 'edit',
      message: `Unsaved: ${cleanLine(title).slice(0, ITEM_LIMITS.title.max) || 'an untitled opportunity'}`,
      action: { label: 'Continue', onPress: () => onOpen(routeId) },
    })),
    // On a phone, the Reported chip is out of sight.
    !wide &&
      isWhole &&
      counts?.reported > 0 && {
        id: 'reported',
        icon: 'report',
        title: `${plural(counts.reported, 'item has', 'items have')} reports`,
        action: { label: 'Show', onPress: () => useEditorFilters.getState().choose('reported') },
      },
    isWhole &&
      view === 'published' &&
      counts?.over > 0 && {
        id: 'over',
        tone: 'neutral',
        icon: 'deadline',
        title: `${plural(counts.over, 'item is', 'items are')} over`,
        action: !changing && {
          label: bulk.loading === 'over' ? 'Checking…' : 'Archive all',
          onPress: bulk.reviewOverItems,
        },
      },
  ].filter(Boolean);

  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map(({ id, ...note }) => (
        <View key={id} style={[styles.note, note.title && note.message && styles.longNote]}>
          <Banner {...note} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingBottom: 8 },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 360 },
  longNote: { flexBasis: '100%' },
});
