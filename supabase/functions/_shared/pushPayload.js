const dayFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

const formatDay = (day) => dayFormat.format(new Date(day));
const yearOf = (day) => day.slice(0, 4);

function describeMove(name, from, to) {
  if (!to) return `${name} removed`;
  if (!from) return `${name} set for ${formatDay(to)}`;
  if (from === to) return `${name} moved back to ${formatDay(to)}`;
  const format = (day) => formatDay(day) + (yearOf(from) === yearOf(to) ? '' : ` ${yearOf(day)}`);
  return `${name} moved from ${format(from)} to ${format(to)}`;
}

function describeChange({ deadline, previousDeadline, startDate, previousStartDate }) {
  if (deadline || previousDeadline) return describeMove('Deadline', previousDeadline, deadline);
  // Either the start moved and came back, or a deadline was set and removed.
  if (startDate === previousStartDate) return 'Dates are back as they were';
  return describeMove('Start date', previousStartDate, startDate);
}

// A reminder names the day: "in 3 days" would be wrong in some time zones, or when read tomorrow.
const HEADLINES = {
  new_item: ({ category, count }) => (count > 1 ? `${count} new opportunities` : `New ${category}`),
  deadline_soon: ({ deadline }) => `Closes on ${formatDay(deadline)}`,
  deadline_changed: describeChange,
  withdrawn: () => 'Withdrawn',
};

/** A push stands for `count` notices, and names the most pressing. New items are the least so. */
export function pushPayload(push) {
  const { title, opportunityId, kind, count } = push;
  const payload = { title: HEADLINES[kind](push), body: title, opportunityId, kind };
  if (count === 1) return payload;
  const others = kind === 'new_item' ? 'more' : `other ${count > 2 ? 'updates' : 'update'}`;
  return { ...payload, body: `${title}, and ${count - 1} ${others}`, count };
}
