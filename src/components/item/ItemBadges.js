import { CATEGORY_LABELS } from '../../domain/categories';
import { isOver } from '../../domain/item/deadlines';
import { Badge } from '../ui/content/Badge';
import { Row } from '../ui/content/Row';
import { DeadlineBadge } from './DeadlineBadge';

/** An item's category and how it stands today. Children are further badges. */
export function ItemBadges({ item, today, showCountdown = true, style, children }) {
  const { category, deadline, status } = item;
  return (
    <Row gap={6} wrap style={style}>
      {category && <Badge tone={category} icon={category} label={CATEGORY_LABELS[category]} />}
      {showCountdown && <DeadlineBadge item={item} today={today} />}
      {!deadline && isOver(item, today) && <Badge tone="neutral" label="Ended" />}
      {status === 'archived' && <Badge tone="neutral" icon="archive" label="Archived" />}
      {children}
    </Row>
  );
}
