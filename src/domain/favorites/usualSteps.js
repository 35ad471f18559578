import { APPLICATION_LIMITS } from './stages.js';

const USUAL_STEPS = {
  course: [
    'Check the prerequisites',
    'Check the cost and schedule',
    'Register',
    'Set aside study time',
  ],
  event: ['Register', 'Plan how to get there', 'Prepare your questions'],
  internship: [
    'Check that you are eligible',
    'Update your CV',
    'Write a cover letter',
    'Ask for a reference',
    'Send the application',
  ],
  grant: [
    'Check that you are eligible',
    'Write the proposal',
    'Draw up a budget',
    'Ask for a letter of support',
    'Send the application',
  ],
  olympiad: ['Read the rules', 'Talk to your teacher', 'Send the entry form', 'Solve past papers'],
  scholarship: [
    'Check that you are eligible',
    'Request your transcript',
    'Ask for recommendations',
    'Write the essay',
    'Send the application',
  ],
};

/** The usual steps that fit in the checklist. None once it has one, so what was pruned stays out. */
export function stepsToOffer(category, steps) {
  const usual = USUAL_STEPS[category];
  if (steps.some(({ text }) => usual.includes(text))) return [];
  return usual.slice(0, Math.max(0, APPLICATION_LIMITS.steps - steps.length));
}
