import { countdown } from '../../domain/item/deadlines';
import { Badge } from '../ui/content/Badge';

const TONES = { now: 'danger', week: 'warning', fortnight: 'neutral' };

/** "closes in N days", from 14 days before the deadline. */
export function DeadlineBadge({ item, today }) {
  const left = countdown(item, today);
  return left?.urgency ? <Badge tone={TONES[left.urgency]} label={left.label} /> : null;
}
