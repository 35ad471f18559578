import { insertItems, operator, sql } from './backend.js';
import { addNotices, rowsOf } from './records.js';

/** Makes the notices that changes to items have queued. */
export const makeQueuedNotices = () =>
  operator.rpc('create_notices', { p_has_gateway: true }).throwOnError();

export async function moveDeadline(item, day) {
  await sql('update opportunities set deadline = $2 where id = $1', [item.id, day]);
  await makeQueuedNotices();
}

/** New items that reach the member together. Gives them in the order of their fold. */
export async function addBurst(member, length) {
  const items = await insertItems(Array.from({ length }, () => ({})));
  await addNotices(member, items);
  const notices = (await rowsOf('notices', member)).sort((a, b) => (a.id < b.id ? 1 : -1));
  return notices.flatMap((notice) => items.filter(({ id }) => id === notice.opportunity_id));
}

export const unreadOnServer = async (member) =>
  (await rowsOf('notices', member)).filter((row) => !row.read_at).length;
