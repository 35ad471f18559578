// A list recycles its cells, so the document's order is not the order on screen.
const CONTROLS = '[data-row] [tabindex="0"]';
const ARROW_STEPS = { ArrowUp: -1, ArrowDown: 1 };

const cellOf = (control) => control.closest('[data-row]');

function neighbour(controls, current, step) {
  const onScreen = [...controls].sort((a, b) => cellOf(a).dataset.row - cellOf(b).dataset.row);
  return onScreen[onScreen.indexOf(current) + step];
}

function moveFocus(control, event) {
  event.preventDefault();
  control.focus({ preventScroll: true });
  cellOf(control).scrollIntoView({ block: 'nearest' });
}

function handleKeyDown(event) {
  const { key, shiftKey, target, currentTarget } = event;
  const controls = [...currentTarget.querySelectorAll(CONTROLS)];
  if (!controls.includes(target)) return;

  if (key in ARROW_STEPS) {
    const placeInRow = (control) =>
      [...cellOf(control).querySelectorAll(CONTROLS)].indexOf(control);
    const column = controls.filter((control) => placeInRow(control) === placeInRow(target));
    moveFocus(neighbour(column, target, ARROW_STEPS[key]) ?? target, event);
  } else if (key === 'Tab') {
    const next = neighbour(controls, target, shiftKey ? -1 : 1);
    if (next) moveFocus(next, event);
    // The browser then goes on from the list's edge.
    else controls.at(shiftKey ? 0 : -1).focus({ preventScroll: true });
  }
}

/** Props for a list in which Tab follows the rows, and the arrows go from row to row. */
export const listKeys = { onKeyDownCapture: handleKeyDown };
