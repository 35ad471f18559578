// Each local instance runs from its own copy of supabase/, with its own project id and ports.
import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parse, stringify } from 'smol-toml';

export const INSTANCE_NAMES = ['demo', 'test', 'confirming', 'bench'];
const COPIED = ['migrations', 'functions', 'templates'];
// Below the range that systems hand out to outgoing connections.
const FIRST_PORT = 24320;
const NO_LIMIT = 100_000;

export const LOCAL_PUSH_SECRET = 'local-push-gateway';

export function planInstance(name) {
  if (!INSTANCE_NAMES.includes(name))
    throw new Error(`Unknown instance "${name}". Use ${INSTANCE_NAMES.join(', ')}.`);
  const offset = Number(process.env.FOOTHOLD_PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > 8000) {
    throw new Error('FOOTHOLD_PORT_OFFSET must be a whole number from 0 to 8000.');
  }
  const api = FIRST_PORT + offset + INSTANCE_NAMES.indexOf(name) * 10;
  const projectId = `foothold-${name}-${api}`;
  return {
    name,
    projectId,
    workdir: path.resolve('.cache', 'instances', projectId),
    ports: { api, db: api + 3, shadow: api + 4, mail: api + 5, inspector: api + 6, push: api + 7 },
  };
}

function instanceConfig({ name, projectId, ports }) {
  const config = parse(readFileSync('supabase/config.toml', 'utf8'));
  return {
    ...config,
    project_id: projectId,
    api: { ...config.api, port: ports.api },
    db: { ...config.db, port: ports.db, shadow_port: ports.shadow },
    local_smtp: { enabled: true, port: ports.mail },
    studio: { enabled: false },
    // Under the other policy a worker ends with its reply, and background delivery with it.
    edge_runtime: { enabled: true, policy: 'per_worker', inspector_port: ports.inspector },
    auth: {
      ...config.auth,
      email: { ...config.auth.email, enable_confirmations: name === 'confirming' },
      rate_limit: {
        email_sent: NO_LIMIT,
        sign_in_sign_ups: NO_LIMIT,
        token_refresh: NO_LIMIT,
        token_verifications: NO_LIMIT,
      },
    },
  };
}

export function writeWorkdir(plan, hostName) {
  const target = (...parts) => path.join(plan.workdir, 'supabase', ...parts);
  for (const folder of COPIED) {
    rmSync(target(folder), { recursive: true, force: true });
    cpSync(path.join('supabase', folder), target(folder), { recursive: true });
  }
  writeFileSync(target('config.toml'), stringify(instanceConfig(plan)));
  writeFileSync(
    target('functions', '.env'),
    `PUSH_GATEWAY_URL=http://${hostName}:${plan.ports.push}\nPUSH_GATEWAY_SECRET=${LOCAL_PUSH_SECRET}\n`,
  );
}

const hash = (text) => createHash('sha256').update(text).digest('hex');

const hashFiles = (folder) =>
  readdirSync(path.join('supabase', folder), { recursive: true })
    .map((file) => path.join('supabase', folder, file))
    .filter((file) => statSync(file).isFile())
    .sort()
    .map((file) => hash(file + readFileSync(file, 'utf8')));

/** What an instance would be built from now: one hash of everything, and one a migration. */
export const fingerprint = (plan) => ({
  everything: hash(JSON.stringify([plan, instanceConfig(plan), COPIED.map(hashFiles)])),
  migrations: hashFiles('migrations'),
});
