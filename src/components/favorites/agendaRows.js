export const CLOSED_ROW = 'closed';

// The list draws a row again unless it is the same object.
const rows = new WeakMap();

function toRow(favorite) {
  if (!rows.has(favorite)) rows.set(favorite, { id: favorite.item.id, favorite });
  return rows.get(favorite);
}

const sectionRows = ({ heading, favorites }) => [{ id: heading, heading }, ...favorites.map(toRow)];

/** The list's rows. Closed ones are folded away, but what a search finds is never hidden. */
export function agendaRows({ sections, closed }, { showsClosed, search }) {
  const open = sections.flatMap(sectionRows);
  if (closed.length === 0) return open;
  if (search) return [...open, ...sectionRows({ heading: 'Closed', favorites: closed })];
  const group = { id: CLOSED_ROW, count: closed.length, expanded: showsClosed, fullWidth: true };
  return [...open, group, ...(showsClosed ? closed.map(toRow) : [])];
}
