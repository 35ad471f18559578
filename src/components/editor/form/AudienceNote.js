import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { toPreview } from '../../../domain/item/itemForm';
import { tellsSavers } from '../../../domain/notices/changeNotices';
import { plural } from '../../../domain/text';
import { useToday } from '../../../state/app/device';
import { useAudience } from '../../../state/editor/form/useAudience';
import { Icon } from '../../ui/content/Icon';
import { Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';

function describe({ subscribers, savers, saversOfOpen }, stored, typed, today) {
  const status = stored?.status ?? 'draft';
  if (status === 'draft') return `Publishing notifies ${plural(subscribers, 'member')}.`;
  if (savers > 0 && tellsSavers({ ...stored, status: 'published' }, typed, today)) {
    const members = `${plural(savers, 'member')} who saved it`;
    return status === 'archived'
      ? `Restoring tells ${members} of the new date.`
      : `${members} will be told of the new date.`;
  }
  return saversOfOpen > 0 && `Archiving tells ${plural(saversOfOpen, 'member')} who saved it.`;
}

/** How many members the buttons under it will reach. */
export function AudienceNote({ memberId, stored }) {
  const typed = toPreview(useWatch());
  const today = useToday();
  const audience = useAudience(memberId, stored, typed.category);
  const note = audience && describe(audience, stored, typed, today);
  if (!note) return null;
  return (
    <Row gap={6} role="status">
      <Icon name="notice" size={16} color="secondary" />
      <Text variant="caption" color="secondary" style={styles.note}>
        {note}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { flexShrink: 1 } });
