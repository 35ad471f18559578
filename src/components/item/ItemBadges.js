import { categoryIcons } from '../../config/theme';
import { CATEGORY_LABELS } from '../../domain/categories';
import { closedOn, countdown } from '../../domain/item/deadlines';
import { Badge } from '../ui/content/Badge';
import { Row } from '../ui/content/Row';

/** An item's category and how it stands today. Children are further badges. */
export function ItemBadges({ item, today, showCountdown = true, style, children }) {
  const { category, deadline, status } = item;
  const left = showCountdown && countdown(item, today);
  return (
    <Row gap={6} wrap style={style}>
      {category && (
        <Badge tone={category} icon={categoryIcons[category]} label={CATEGORY_LABELS[category]} />
      )}
      {left?.soon && (
        <Badge
          tone={left.urgent ? 'danger' : 'warning'}
          icon={left.urgent ? 'alarm' : 'time'}
          label={left.label}
        />
      )}
      {!deadline && closedOn(item, today) && <Badge tone="neutral" label="Ended" />}
      {status === 'archived' && <Badge tone="neutral" icon="archive" label="Archived" />}
      {children}
    </Row>
  );
}
