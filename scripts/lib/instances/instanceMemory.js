// What the tooling has done to an instance is kept in its database, which can outlive a checkout.
import { runSql } from '../database.js';

const CREATE_TABLE = `
  create schema if not exists tooling;
  create table if not exists tooling.memory (key text primary key, value jsonb not null)`;

export async function recall(instance, key) {
  await runSql(instance, CREATE_TABLE);
  const rows = await runSql(instance, 'select value from tooling.memory where key = $1', [key]);
  return rows[0]?.value;
}

export async function remember(instance, key, value) {
  await runSql(instance, CREATE_TABLE);
  await runSql(
    instance,
    'insert into tooling.memory values ($1, $2) on conflict (key) do update set value = $2',
    [key, JSON.stringify(value)],
  );
}
