import { isOver } from '../item/deadlines.js';

/** Whether saving this edit tells those who saved the item. The twin of private.queue_date_change. */
export function tellsSavers(before, after, today) {
  if (before?.status !== 'published') return false;
  if (isOver(before, today) && isOver(after, today)) return false;
  const field = before.deadline || after.deadline ? 'deadline' : 'startDate';
  return (before[field] ?? null) !== (after[field] ?? null);
}
