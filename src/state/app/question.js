import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

/**
 * Asks in a dialog. `choices` are `{ label, value, kind }`; gives the chosen value,
 * or undefined when the dialog is dismissed.
 */
export function ask({ title, message, choices, cancelLabel = 'Cancel' }) {
  useQuestion.getState().question?.answer();
  return new Promise((resolve) => {
    function answer(value) {
      useQuestion.setState({ question: null });
      resolve(value);
    }
    useQuestion.setState({ question: { title, message, choices, cancelLabel, answer } });
  });
}

export const confirm = ({ action, kind = 'danger', ...wording }) =>
  ask({ ...wording, choices: [{ label: action, value: true, kind }] });
