import { readFile } from 'node:fs/promises';
import { sql } from '../support/backend.js';

test('the privacy page names every table that points at a member', async () => {
  const page = await readFile('docs/privacy.md', 'utf8');
  const tables = await sql(
    `select relname as name from pg_constraint join pg_class on pg_class.oid = conrelid
     where confrelid in ('public.profiles'::regclass, 'auth.users'::regclass)
       and relnamespace in ('public'::regnamespace, 'private'::regnamespace)`,
  );
  expect(tables).toContainEqual({ name: 'reports' });
  expect(tables.filter(({ name }) => !page.includes(`\`${name}\``))).toEqual([]);
});
