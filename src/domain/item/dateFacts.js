import { formatFullDay } from '../dates.js';

/** An item's dates as `{ label, text }`, in the order that matters to an applicant. */
export function listDates({ rolling, deadline, startDate, endDate }, today) {
  const fact = (day, ahead, passed) =>
    day && { label: day < today ? passed : ahead, text: formatFullDay(day) };
  const span =
    startDate && startDate === endDate
      ? [fact(startDate, 'Takes place', 'Took place')]
      : [fact(startDate, 'Starts', 'Started'), fact(endDate, 'Ends', 'Ended')];
  return [
    rolling && { label: 'Application deadline', text: 'Rolling, no fixed date' },
    fact(deadline, 'Application deadline', 'Applications closed'),
    ...span,
  ].filter(Boolean);
}
