// The list recycles its rows, so the document's order is not the order on screen.
const CONTROLS = '[role=checkbox], [role=button]';
const ARROW_STEPS = { ArrowUp: -1, ArrowDown: 1 };

const topOf = (control) => (control.closest('[role=row]') ?? control).getBoundingClientRect().top;

function neighbour(controls, current, step) {
  const onScreen = [...controls].sort((a, b) => topOf(a) - topOf(b));
  return onScreen[onScreen.indexOf(current) + step];
}

function focusRow(control, event) {
  event.preventDefault();
  control.focus({ preventScroll: true });
  (control.closest('[role=row]') ?? control).scrollIntoView({ block: 'nearest' });
}

function handleKeyDown(event) {
  const { key, shiftKey, target, currentTarget } = event;
  const controls = [...currentTarget.querySelectorAll(CONTROLS)];
  if (!controls.includes(target)) return;

  if (key in ARROW_STEPS) {
    const column = controls.filter(({ role }) => role === target.role);
    focusRow(neighbour(column, target, ARROW_STEPS[key]) ?? target, event);
  } else if (key === 'Tab') {
    const next = neighbour(controls, target, shiftKey ? -1 : 1);
    if (next) focusRow(next, event);
    // The browser then goes on from the table's edge.
    else controls.at(shiftKey ? 0 : -1).focus({ preventScroll: true });
  }
}

/** Props for a table in which Tab follows the rows, and the arrows go up and down a column. */
export const tableKeys = { onKeyDownCapture: handleKeyDown };
