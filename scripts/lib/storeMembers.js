import { runSql } from './database.js';

const INSERT_USERS = `
  insert into auth.users (id, email)
  select id, id || '@example.org'
  from (select gen_random_uuid() as id from generate_series(1, $1)) fresh
  returning id`;

const INSERT_DEVICES = `
  insert into device_tokens (user_id, token, platform)
  select id, id::text, 'android' from unnest($1::uuid[]) id`;

/** Adds members who never sign in, each with one device, far faster than sign-up can. */
export async function storeMembers(instance, count) {
  const ids = (await runSql(instance, INSERT_USERS, [count])).map(({ id }) => id);
  await runSql(instance, INSERT_DEVICES, [ids]);
  return ids;
}
