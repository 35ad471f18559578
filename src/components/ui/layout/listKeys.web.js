// A list recycles its cells, so the document's order is not the order on screen.
const CONTROLS = '[tabindex="0"], input, textarea';
const ARROW_STEPS = { ArrowUp: -1, ArrowDown: 1 };

const cellOf = (control) => control.closest('[data-row]');
const placeInCell = (control) =>
  [...(cellOf(control)?.querySelectorAll(CONTROLS) ?? [])].indexOf(control);

/** The header's and footer's controls keep their places, and the rows' are sorted between them. */
function inScreenOrder(controls) {
  const inRows = controls
    .filter(cellOf)
    .sort((a, b) => cellOf(a).dataset.row - cellOf(b).dataset.row);
  return controls.map((control) => (cellOf(control) ? inRows.shift() : control));
}

const neighbour = (controls, current, step) => controls[controls.indexOf(current) + step];

function moveFocus(control, event) {
  event.preventDefault();
  control.focus({ preventScroll: true });
  (cellOf(control) ?? control).scrollIntoView({ block: 'nearest' });
}

function handleKeyDown(event) {
  const { key, shiftKey, target, currentTarget } = event;
  const inDocument = [...currentTarget.querySelectorAll(CONTROLS)];
  const controls = inScreenOrder(inDocument);
  if (!controls.includes(target)) return;

  if (key in ARROW_STEPS && cellOf(target)) {
    const column = controls.filter((control) => placeInCell(control) === placeInCell(target));
    moveFocus(neighbour(column, target, ARROW_STEPS[key]) ?? target, event);
  } else if (key === 'Tab') {
    const next = neighbour(controls, target, shiftKey ? -1 : 1);
    if (next) moveFocus(next, event);
    // The browser then goes on from the list's edge.
    else inDocument.at(shiftKey ? 0 : -1).focus({ preventScroll: true });
  }
}

/** Props for a list in which Tab follows the rows, and the arrows go from row to row. */
export const listKeys = { onKeyDownCapture: handleKeyDown };
