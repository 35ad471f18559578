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
  const format = (day) => formatDay(day) + (yearOf(from) === yearOf(to) ? '' : ` ${yearOf(day)}`);
  return `${name} moved from ${format(from)} to ${format(to)}`;
}

// A reminder names the day: "in 3 days" would be wrong in some time zones, or when read tomorrow.
const HEADLINES = {
  new_item: ({ category, count }) => (count > 1 ? `${count} new opportunities` : `New ${category}`),
  deadline_soon: ({ deadline }) => `Closes on ${formatDay(deadline)}`,
  deadline_changed: ({ deadline, previousDeadline, startDate, previousStartDate }) =>
    deadline || previousDeadline
      ? describeMove('Deadline', previousDeadline, deadline)
      : describeMove('Start date', previousStartDate, startDate),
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
