import { randomUUID } from 'node:crypto';
import { withConnection } from '../../scripts/lib/database.js';
import { storeMembers } from '../../scripts/lib/storeMembers.js';
import { waitFor } from '../../scripts/lib/waitFor.js';
import { localToday, shiftDay } from '../../src/domain/dates.js';
import { callFunction, clearItems, instance, sql } from '../support/backend.js';

export const REFUSED = '42501';
export const BROKEN_RULE = '23514';
export const DUPLICATE = '23505';

export const today = localToday();
export const inDays = (days) => shiftDay(today, days);
export const inUtcDays = (days) => shiftDay(new Date().toISOString().slice(0, 10), days);

export const titlesOf = (items) => items.map(({ title }) => title);
export const idsOf = (items) => items.map(({ id }) => id);
export const times = (length, make) => Array.from({ length }, (_, index) => make(index));

export const dataOf = async (request) => (await request.throwOnError()).data;
export const errorCodeOf = async (request) => (await request).error?.code;

export async function clearEverything() {
  await clearItems();
  await sql('delete from auth.users');
}

export async function readAllPages(loadPageAfter) {
  const pages = [await loadPageAfter(undefined)];
  while (pages.at(-1).length === 20) pages.push(await loadPageAfter(pages.at(-1).at(-1)));
  return pages;
}

export const changeFavorites = (member, changes, version = 0) =>
  member.client.rpc('apply_favorite_changes', {
    p_member: member.id,
    p_changes: changes,
    p_version: version,
  });

export async function favorite(member, ...items) {
  const saves = items.map(({ id }) => ({ id, saved: true }));
  const reply = await dataOf(changeFavorites(member, saves));
  return reply.applied ? reply : dataOf(changeFavorites(member, saves, reply.version));
}

export const updateItem = (client, { id }, changes) =>
  client.from('opportunities').update(changes).eq('id', id);

export const readItem = (client, { id }) => dataOf(client.rpc('get_opportunity', { p_id: id }));

export const setPrefs = (member, changes) =>
  dataOf(member.client.from('notification_prefs').update(changes).eq('user_id', member.id));

export const noticesOf = (member) => dataOf(member.client.rpc('notices_page'));

export async function registerDevice(member, token = randomUUID()) {
  const id = await dataOf(
    member.client.rpc('register_device', { p_token: token, p_platform: 'ios' }),
  );
  return { id, token };
}

export const publish = ({ jwt }, { id }) =>
  callFunction('publish', { jwt, body: { opportunityId: id } });

export const callAsOperator = (name) => callFunction(name, { apikey: instance.secretKey });

export const addCrowd = (size) => storeMembers(instance, size);

export const countRows = async (from) =>
  (await sql(`select count(*)::integer from ${from}`))[0].count;

export const deliveryFinished = () =>
  waitFor(
    'delivery to finish',
    async () =>
      (await countRows('private.notice_jobs')) + (await countRows('private.push_outbox')) === 0,
    { timeoutMs: 50_000 },
  );

/** Starts `act` while `statement` is uncommitted, and commits once `act` is waiting on its locks. */
export const raceWith = (statement, values, act) =>
  withConnection(instance, async (connection) => {
    await connection.query('begin');
    await connection.query(statement, values);
    const result = Promise.resolve(act());
    const blocked = 'select from pg_locks where pg_backend_pid() = any (pg_blocking_pids(pid))';
    await waitFor(
      'the call to meet the lock',
      async () => (await connection.query(blocked)).rowCount,
    );
    await connection.query('commit');
    return result;
  });
