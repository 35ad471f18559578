// A throwaway PostgreSQL with the real pg_cron, and stand-ins for pg_net and Vault. As on a hosted
// project, the migrations and the jobs run as a `postgres` that is no superuser.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runSql } from '../../../scripts/lib/database.js';

// Where Debian's postgresql-15 and postgresql-15-cron install.
const [PROGRAMS, SHARED] = ['/usr/lib/postgresql/15', '/usr/share/postgresql/15'];
const HERE = 'tests/backend/operator';
// PostgreSQL refuses to run as root.
const USER = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : {};

export const hasPgCron = fs.existsSync(`${SHARED}/extension/pg_cron.control`);

// A server looks for extensions beside its own program, so a copy can be given one more.
function copyServer(root) {
  fs.cpSync(`${PROGRAMS}/bin`, `${root}${PROGRAMS}/bin`, { recursive: true });
  fs.symlinkSync(`${PROGRAMS}/lib`, `${root}${PROGRAMS}/lib`);
  fs.cpSync(SHARED, root + SHARED, { recursive: true });
  fs.cpSync(`${HERE}/pgNetStandIn.sql`, `${root}${SHARED}/extension/pg_net--1.sql`);
  fs.writeFileSync(`${root}${SHARED}/extension/pg_net.control`, "default_version = '1'");
}

/** Gives a server that is not running yet. It listens only on a socket in its own folder. */
export function createCronDatabase() {
  const root = fs.mkdtempSync(path.join(tmpdir(), 'foothold-cron-'));
  if (USER.uid) fs.chownSync(root, USER.uid, USER.gid);
  copyServer(root);

  const run = (program, ...args) =>
    execFileSync(`${root}${PROGRAMS}/bin/${program}`, ['-D', 'data', ...args], {
      ...USER,
      cwd: root,
      env: {},
    });
  const as = (role) => ({
    dbUrl: `postgresql://${role}@${encodeURIComponent(root)}:5432/postgres`,
  });
  const runFile = (role, file) => runSql(as(role), fs.readFileSync(file, 'utf8'));

  run('initdb', '--username=supabase_admin', '--auth=trust', '--encoding=UTF8', '--no-sync');
  fs.appendFileSync(
    `${root}/data/postgresql.conf`,
    `listen_addresses = ''
     unix_socket_directories = '${root}'
     fsync = off
     shared_preload_libraries = 'pg_cron'
     cron.host = '${root}'`,
  );

  return {
    sql: (text) => runSql(as('postgres'), text),
    async start() {
      run('pg_ctl', '--log=log', 'start');
      await runFile('supabase_admin', `${HERE}/hostedStandIns.sql`);
      for (const file of fs.readdirSync('supabase/migrations')) {
        await runFile('postgres', `supabase/migrations/${file}`);
      }
    },
    restart: () => run('pg_ctl', '--log=log', 'restart'),
    remove() {
      run('pg_ctl', 'stop');
      fs.rmSync(root, { recursive: true });
    },
  };
}
