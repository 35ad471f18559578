import { cleanItem } from '../item/itemRules.js';
import { inBatches } from './batches.js';
import { skipped } from './plan.js';
import { changesBetween } from './updates.js';

/**
 * The storing of planned rows through `server`. `run(onProgress)` goes on from where it last failed,
 * and fills `outcome`: the rows `added` with their ids, the items `updated`, and the rows `refused`.
 */
export function createStoring(rows, server, newId) {
  const outcome = { added: [], updated: [], refused: [] };
  const refuse = (row, reason) => outcome.refused.push(skipped(row, reason));

  async function add(batch) {
    const sent = batch.map(({ id, item, firstLinks }) => ({ ...item, id, firstLinks }));
    const added = new Set(await server.addDrafts(sent));
    for (const row of batch) {
      if (added.has(row.id)) outcome.added.push(row);
      else refuse(row, 'Is already in Foothold');
    }
  }

  async function update(batch) {
    const sent = batch.map(({ item, stored: { id, updatedAt } }) => ({ ...item, id, updatedAt }));
    const items = new Map((await server.updateItems(sent)).map((item) => [item.id, item]));
    for (const row of batch) {
      const item = items.get(row.stored.id);
      if (!item) refuse(row, 'Its item was deleted in the meantime');
      else if (changesBetween(cleanItem(item), row.item).length === 0) outcome.updated.push(item);
      else refuse(row, 'Its item was changed in the meantime. Import the file again to compare');
    }
  }

  const drafts = rows
    .filter(({ action }) => action === 'add')
    .map((row) => ({ ...row, id: row.id ?? newId() }));
  const updates = rows.filter(({ action }) => action === 'update');
  const waiting = [
    ...inBatches(drafts).map((batch) => () => add(batch)),
    ...inBatches(updates).map((batch) => () => update(batch)),
  ];

  return {
    outcome,
    total: drafts.length + updates.length,
    async run(onProgress) {
      while (waiting.length > 0) {
        await waiting[0]();
        waiting.shift();
        onProgress?.(Object.values(outcome).flat().length);
      }
    },
  };
}
