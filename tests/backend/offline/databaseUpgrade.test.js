// Builds a database of release 1.0.0 beside the test instance's own, fills it, and migrates it.
import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { runSql } from '../../../scripts/lib/database.js';
import { instance, sql } from '../../support/backend.js';

const NAME = 'foothold_upgrade';
const [READER, COLLECTOR] = ['a1', 'a2'].map((end) => `00000000-0000-0000-0000-0000000000${end}`);
const TABLES = 'profiles opportunities links favorites notices notification_prefs device_tokens';
const AUTH = `
  create schema extensions;
  create schema auth;
  create table auth.users (id uuid primary key, email text, raw_user_meta_data jsonb);
  create function auth.uid() returns uuid language sql stable
  return current_setting('test.member', true)::uuid`;

const old = { dbUrl: Object.assign(new URL(instance.dbUrl), { pathname: NAME }).href };
const runFile = (file) => runSql(old, readFileSync(file, 'utf8'));

const isReleased = (file) => file.startsWith('20270107');
// pg_cron can be installed only in a server's main database.
const migrations = readdirSync('supabase/migrations').filter(
  (file) => !file.endsWith('_schedule.sql'),
);

async function migrate(files) {
  for (const file of files) await runFile(`supabase/migrations/${file}`);
}

let connection, readOldColumns, before;

async function callAs(member, call, values) {
  await connection.query(`set test.member = '${member}'`);
  return (await connection.query(`select ${call} as reply`, values)).rows[0].reply;
}

beforeAll(async () => {
  await sql(`drop database if exists ${NAME}`);
  await sql(`create database ${NAME} template template0`);
  await runSql(old, AUTH);
  await migrate(migrations.filter(isReleased));
  await runFile('tests/backend/offline/release100.sql');

  const queries = await runSql(
    old,
    `select format('select row(%s)::text from %I order by 1',
       string_agg(quote_ident(column_name), ', '), table_name) as text
     from information_schema.columns where table_schema = 'public' and table_name = any ($1)
     group by table_name`,
    [TABLES.split(' ')],
  );
  readOldColumns = () => Promise.all(queries.map(({ text }) => runSql(old, text)));
  before = await readOldColumns();
  await migrate(migrations.filter((file) => !isReleased(file)));
});

afterAll(() => sql(`drop database ${NAME}`));

// No test commits, so each finds the database as the migrations left it.
beforeEach(async () => {
  connection = new pg.Client({ connectionString: old.dbUrl, ssl: false });
  await connection.connect();
  await connection.query('begin');
});
afterEach(() => connection.end());

test('every row is as it was', async () => {
  expect(before.filter((rows) => rows.length > 0)).toHaveLength(TABLES.split(' ').length);
  expect(await readOldColumns()).toEqual(before);
});

test('a member’s profile and favorites sync whole', async () => {
  const { version, profile, stamps } = await callAs(READER, "compare_account('{}')");
  expect(version).toBe(7);
  expect(profile).toMatchObject({
    place: 'Алматы',
    categories: ['grant'],
    pushEnabled: false,
    alarmDays: [7, 1, 0],
  });
  const { favorites } = await callAs(READER, 'get_favorites($1, true)', [stamps.map(([id]) => id)]);
  expect(favorites).toMatchObject(Array(4).fill({ stage: 'saved', steps: [], notes: null }));
  const links = favorites.flatMap(({ text }) => text.links);
  expect(links.map(({ url }) => url.length)).toEqual([3220, 3220]);
});

test('what waited on a phone is taken, from the old app and from the new', async () => {
  const [first, second] = await callAs(READER, 'list_favorites()');
  const send = (name, changes, version) =>
    callAs(READER, `${name}($1, $2, $3)`, [READER, JSON.stringify(changes), version]);

  const removal = { id: first.id, saved: false };
  expect(await send('apply_favorite_changes', [removal], 7)).toEqual({
    applied: true,
    version: 8,
    dropped: [],
  });
  const unread = await callAs(READER, 'unread_notice_count()');
  const mark = { kind: 'read', id: 'mark', value: { opportunityId: second.id, kind: 'new_item' } };
  expect(await send('apply_changes', [mark], 8)).toMatchObject({ applied: true, refused: [] });
  expect(await callAs(READER, 'unread_notice_count()')).toBe(unread - 1);
  await send('apply_favorite_changes', [{ ...removal, saved: true }], 9);
});

test('a member past the limit keeps every favorite, and can work on them', async () => {
  const items = await callAs(COLLECTOR, 'list_favorites()');
  expect(items).toHaveLength(5001);
  const changes = JSON.stringify([{ kind: 'stage', id: items[0].id, value: 'applied' }]);
  const reply = await callAs(COLLECTOR, 'apply_changes($1, $2, 0)', [COLLECTOR, changes]);
  expect(reply).toMatchObject({ refused: [], favorites: [{ stage: 'applied' }] });
});

test('a delivery that was under way is finished', async () => {
  expect(await runSql(old, 'select from private.push_outbox')).toHaveLength(1);
  await connection.query('select create_notices(true)');
  const told = await connection.query('select from notices where user_id = $1', [COLLECTOR]);
  expect(told.rowCount).toBe(1);
});
