import { runSql } from '../scripts/lib/database.js';
import { recall, remember } from '../scripts/lib/instances/instanceMemory.js';
import { storeItems } from '../scripts/lib/storeItems.js';
import { daysBetween } from '../src/domain/dates.js';

const MOVE_DATES = `
  update opportunities
  set start_date = starts_on + days, end_date = end_date + days, deadline = deadline + days
  from jsonb_to_recordset($1) as move (id uuid, days integer)
  where opportunities.id = move.id and days <> 0`;

const anchorDay = (item) => item.deadline ?? item.startDate ?? item.endDate;

/**
 * Stores the items that were never loaded before, and resolves how many. The others only have their
 * dates moved along with the source's, so what was edited or deleted in the app stays that way.
 */
export async function loadItems(instance, items) {
  const loaded = (await recall(instance, 'loaded-items')) ?? {};
  const fresh = items.filter(({ id }) => !(id in loaded));
  const moves = items
    .filter((item) => loaded[item.id] && anchorDay(item))
    .map((item) => ({ id: item.id, days: daysBetween(loaded[item.id], anchorDay(item)) }));

  await storeItems(instance, fresh);
  await runSql(instance, MOVE_DATES, [JSON.stringify(moves)]);
  for (const item of items) loaded[item.id] = anchorDay(item);
  await remember(instance, 'loaded-items', loaded);
  return fresh.length;
}
