import { randomUUID } from 'node:crypto';
import { startFakePushGateway } from '../../dev/fakePushGateway.js';
import { runSql } from '../../scripts/lib/database.js';
import { storeItems } from '../../scripts/lib/storeItems.js';
import {
  connectAsGuest,
  connectAsOperator,
  postToFunction,
  signUpMember,
} from '../../scripts/lib/supabaseClients.js';
import { localToday, shiftDay } from '../../src/domain/dates.js';

if (!process.env.FOOTHOLD_TEST_SUPABASE) {
  throw new Error('These tests need the local Supabase. Run them with `npm test`.');
}

export const instance = JSON.parse(process.env.FOOTHOLD_TEST_SUPABASE);
export const operator = connectAsOperator(instance);
export const guestClient = () => connectAsGuest(instance);

/** Resolves the rows. */
export const sql = (text, values) => runSql(instance, text, values);

/** Takes `{ jwt, apikey, body }` and resolves `{ status, body }`. */
export const callFunction = (name, request) => postToFunction(instance, name, request);

/** Resolves `{ id, email, password, client, jwt }`. */
export const createMember = (options) =>
  signUpMember(instance, {
    email: `m-${randomUUID().slice(0, 13)}@example.org`,
    password: randomUUID(),
    ...options,
  });

/** The fake gateway, where this instance's functions send. */
export const startPushGateway = (options) =>
  startFakePushGateway({ port: instance.pushPort, host: instance.pushHost, ...options });

/** A valid Item that is not stored yet. */
export function buildItem(overrides) {
  const id = randomUUID();
  return {
    id,
    title: `Opportunity ${id.slice(0, 8)}`,
    category: 'course',
    description: 'Twelve evening sessions with a mentor and a final project.',
    organizer: null,
    startDate: null,
    endDate: null,
    deadline: overrides?.rolling ? null : shiftDay(localToday(), 10),
    rolling: false,
    status: 'published',
    links: [{ label: 'Apply', url: `https://example.org/${id}` }],
    ...overrides,
  };
}

export async function insertItems(list) {
  const items = list.map((overrides) => buildItem(overrides));
  await storeItems(instance, items);
  const ids = items.map(({ id }) => id);
  const [{ stored }] = await sql('select private.items_json($1) as stored', [ids]);
  return stored;
}

export const insertItem = async (overrides) => (await insertItems([overrides]))[0];

/** Removes every item, with its favorites, notices and waiting deliveries. */
export async function clearItems() {
  await sql('delete from opportunities');
  await sql('delete from private.notice_jobs; delete from private.push_outbox');
}
