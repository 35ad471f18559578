/** In the order an application moves through them. */
export const STAGES = ['saved', 'applying', 'applied', 'accepted', 'declined'];

/** Characters in a note, steps in a checklist, characters in a step. Postgres holds the same. */
export const APPLICATION_LIMITS = { note: 2000, steps: 20, step: 100 };

const LABELS = {
  saved: 'Saved',
  applying: 'Applying',
  applied: 'Applied',
  accepted: 'Accepted',
  declined: 'Not this time',
};
const REGISTRATION_LABELS = { ...LABELS, applying: 'Registering', applied: 'Registered' };

/** One registers for a course or an event, and applies for the rest. */
export const takesRegistration = (category) => category === 'course' || category === 'event';

export const stageLabel = (stage, category) =>
  (takesRegistration(category) ? REGISTRATION_LABELS : LABELS)[stage];

export const applicationTitle = (category) =>
  takesRegistration(category) ? 'My plan' : 'My application';

/** From Applied on, the deadline no longer matters. */
export const hasApplied = (stage) => STAGES.indexOf(stage) >= STAGES.indexOf('applied');

export const isToDo = (stage) => STAGES.includes(stage) && !hasApplied(stage);
