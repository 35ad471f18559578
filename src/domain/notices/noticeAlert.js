import { formatDay } from '../dates.js';
import { formatCount, plural } from '../text.js';
import { describeNotice } from './noticeKinds.js';

// An alert may be read tomorrow, so it names days and never counts them.
function headline(notice, today) {
  if (notice.kind === 'deadline_soon') return `Closes on ${formatDay(notice.deadline, today)}`;
  const { label, detail } = describeNotice(notice, today);
  return notice.kind === 'deadline_changed' ? `${label}. ${detail}` : label;
}

/** One alert, shaped as a push, for `count` notices of which `first` is the most pressing. */
export function noticeAlert({ first, count }, today) {
  const { opportunityId, kind, item } = first;
  const alert = { title: headline(first, today), body: item.title, opportunityId, kind, count };
  if (count === 1) return alert;
  if (kind !== 'new_item') {
    return { ...alert, body: `${item.title}, and ${plural(count - 1, 'other update')}` };
  }
  const title = `${formatCount(count)} new opportunities`;
  return { ...alert, title, body: `${item.title}, and ${formatCount(count - 1)} more` };
}
