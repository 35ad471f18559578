import { formatCount, plural } from '../text.js';

const GROUPS = {
  All: () => true,
  Ready: (row) => row.isReady,
  'To check': (row) => row.action === 'add' && !row.isReady,
  Changed: (row) => row.action === 'update',
  'Already here': (row) => row.action === 'same',
  'Left out': (row) => row.action === 'skip',
};

/** The planned rows under each of the preview's filters that has any: `{ label, rows }`. */
export const groupRows = (rows) =>
  Object.entries(GROUPS)
    .map(([label, belongs]) => ({ label, rows: rows.filter(belongs) }))
    .filter((group) => group.rows.length > 0);

/** A tick is for one action, so that a row ticked as new never becomes a ticked update. */
export const tickKey = ({ action, number }) => `${action} ${number}`;

/** New rows start ticked, and updates do not. */
export const isTicked = (row, ticks) => ticks[tickKey(row)] ?? row.action === 'add';

/** The main button's words for these rows. */
export function describeImport(rows) {
  const updates = rows.filter(({ action }) => action === 'update').length;
  const drafts = `Import ${plural(rows.length - updates, 'draft')}`;
  if (updates === 0) return drafts;
  return updates === rows.length
    ? `Update ${plural(updates, 'item')}`
    : `${drafts}, update ${formatCount(updates)}`;
}
