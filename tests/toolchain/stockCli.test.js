// Users run the stock Supabase CLI. Its help and its config check need no Docker and no network.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  INSTANCE_NAMES,
  planInstance,
  writeWorkdir,
} from '../../scripts/lib/instances/instanceWorkdir.js';
import { CLI_VERSION, COMMANDS } from '../../scripts/lib/instances/supabaseCli.js';

const INSTALL_LIMIT_MS = 5 * 60_000;
// Outside node_modules, where it would hide the CLI that the user has on PATH.
const scratch = mkdtempSync(path.join(tmpdir(), 'foothold-cli-'));

beforeAll(() => {
  execFileSync('npm', ['install', '--prefix', scratch, '--no-audit', `supabase@${CLI_VERSION}`]);
}, INSTALL_LIMIT_MS);

afterAll(() => rmSync(scratch, { recursive: true }));

const stockCli = (...args) =>
  spawnSync(path.join(scratch, 'node_modules/.bin/supabase'), args, {
    env: { ...process.env, DO_NOT_TRACK: '1', SUPABASE_NO_UPDATE_NOTIFIER: '1' },
    encoding: 'utf8',
  }).stdout;

const validate = (workdir) =>
  JSON.parse(stockCli('config', 'validate', '--workdir', workdir, '--output-format', 'json'));

const CLEAN = { valid: true, errors: [], warnings: [] };

test('it accepts the project’s config, with no warning', () => {
  expect(validate('.')).toMatchObject(CLEAN);
});

test.each(INSTANCE_NAMES)('it accepts the %s instance’s config, with no warning', (name) => {
  const workdir = path.join(scratch, name);
  writeWorkdir({ ...planInstance(name), workdir }, 'host.docker.internal');
  expect(validate(workdir)).toMatchObject(CLEAN);
});

/** Checks that the command and its flags exist, and gives its help. */
function expectKnown(command) {
  const [name] = command.match(/^[a-z]+( [a-z]+(?= |$))?/);
  const help = stockCli(...name.split(' '), '--help', '--output-format', 'text');
  expect(help).toContain(`supabase ${name} [flags]`);
  for (const flag of command.match(/(?<= )--?[a-z-]+/g) ?? []) {
    expect(help).toMatch(new RegExp(`^ +(--[a-z-]+, )?${flag}[ ,[]`, 'm'));
  }
  return help;
}

test.each(Object.values(COMMANDS))('the tooling’s "supabase %s" exists and is local', (command) => {
  expect(expectKnown(`${command} --workdir`)).toMatch(/TARGET\s+Local/);
});

const filesIn = (folder) => readdirSync(folder).map((name) => path.join(folder, name));

const advised = [
  'README.md',
  'CHANGELOG.md',
  ...filesIn('docs'),
  ...filesIn('scripts/projectCheck'),
]
  .filter((file) => /\.(md|js)$/.test(file))
  .flatMap(
    (file) => readFileSync(file, 'utf8').match(/(?<=(^ *|`)supabase )[a-z][^`\\\n#]*/gm) ?? [],
  );

test.each([...new Set(advised)])('the advice "supabase %s" exists and is not local', (command) => {
  const isLocalByDefault = /TARGET\s+Local/.test(expectKnown(command));
  expect(command.includes('--remote')).toBe(isLocalByDefault);
});

test('the docs state the version', () => {
  for (const file of ['README.md', 'docs/going-live.md']) {
    expect(readFileSync(file, 'utf8')).toContain(CLI_VERSION);
  }
});
