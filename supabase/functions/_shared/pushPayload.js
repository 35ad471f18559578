const dayFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

// A reminder names the day: "in 3 days" would be wrong in some time zones, or when read tomorrow.
const HEADLINES = {
  new_item: ({ category }) => `New ${category}`,
  deadline_soon: ({ deadline }) => `Closes on ${dayFormat.format(new Date(deadline))}`,
};

export const pushPayload = (push) => ({
  title: HEADLINES[push.kind](push),
  body: push.title,
  opportunityId: push.opportunityId,
  kind: push.kind,
});
