import { cleanLine, lengthError, onlyErrors } from '../text.js';

export const REPORT_REASONS = {
  dead_link: { label: 'Dead link', icon: 'link' },
  wrong_date: { label: 'Wrong date', icon: 'date' },
  already_closed: { label: 'Already closed', icon: 'closed' },
  other: { label: 'Other', icon: 'message' },
};

export const REPORT_DETAILS_LIMIT = { max: 300 };

/** A report's cleaned `values`, and its `errors` by field. */
export function checkReport({ reason, details }) {
  const values = { reason, details: cleanLine(details) };
  const errors = onlyErrors({
    reason: !reason && 'Choose what is wrong',
    details: lengthError(values.details, REPORT_DETAILS_LIMIT),
  });
  return { values, errors };
}
