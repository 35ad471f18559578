import { formatDay } from '../dates.js';
import { countdown, describeDeadline } from '../item/deadlines.js';
import { capitalize } from '../text.js';

/** The server reminds this many days before a deadline: private.reminder_lead_days. */
export const REMINDER_LEAD_DAYS = 3;

const describeNewItem = ({ item }) => ({
  label: `New ${item.category}`,
  icon: item.category,
  tone: item.category,
  detail: item.organizer,
  detailIsMinor: true,
});

function describeReminder({ item, deadline = item.deadline }, today) {
  const reminder = { label: 'Deadline reminder', icon: 'reminder', tone: 'neutral' };
  if (deadline !== item.deadline) {
    return { ...reminder, detail: `Was due ${formatDay(deadline, today)}` };
  }
  const left = countdown(item, today);
  if (!left) return { ...reminder, detail: describeDeadline(item, today) };
  const tone = left.urgency === 'now' ? 'danger' : 'warning';
  return { ...reminder, tone, detail: capitalize(left.label) };
}

function wordMove(from, to, today) {
  if (!to) return `Was ${formatDay(from, today)}, now none`;
  if (!from) return `Now set for ${formatDay(to, today)}`;
  if (from === to) return `Moved back to ${formatDay(to, today)}`;
  return `Moved from ${formatDay(from, today)} to ${formatDay(to, today)}`;
}

function describeMove(label, from, to, today) {
  const leavesLessTime = to && (!from || to < from);
  const tone = leavesLessTime ? 'warning' : 'accent';
  return { label, icon: 'moved', tone, detail: wordMove(from, to, today) };
}

// Either the start moved and came back, or a deadline was set and removed.
const UNDONE = {
  label: 'Dates changed',
  icon: 'moved',
  tone: 'accent',
  detail: 'Now back as they were',
};

function describeChange({ deadline, previousDeadline, startDate, previousStartDate }, today) {
  if (deadline || previousDeadline) {
    return describeMove('Deadline changed', previousDeadline, deadline, today);
  }
  if (startDate === previousStartDate) return UNDONE;
  return describeMove('Start date changed', previousStartDate, startDate, today);
}

const describeWithdrawal = ({ item }) => ({
  label: 'Withdrawn',
  icon: 'remove',
  tone: 'neutral',
  detail: item.status === 'archived' ? 'No longer on offer' : 'Since restored',
});

const KINDS = {
  new_item: { describe: describeNewItem, onlyOnce: true },
  deadline_soon: { describe: describeReminder, onlyOnce: true },
  deadline_changed: { describe: describeChange },
  withdrawn: { describe: describeWithdrawal },
};

// A newer server can send a kind that this app has never heard of.
const UNKNOWN = { label: 'Update', icon: 'notice', tone: 'neutral' };

/** Gives `{ label, icon, tone, detail }`, and `detailIsMinor` if that may be cut short. */
export const describeNotice = (notice, today) =>
  KINDS[notice.kind]?.describe(notice, today) ?? UNKNOWN;

/** Whether later news can replace such a notice and make it unread again. */
export const isRenewable = (kind) => !KINDS[kind]?.onlyOnce;
