import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { exportApp, settingsFor } from '../../scripts/lib/appBuild.js';

const BUILD_LIMIT_MS = 20 * 60_000;
// Under Jest, NODE_ENV is "test".
const withKey = (publishableKey) => ({
  ...settingsFor({ url: 'http://127.0.0.1', publishableKey }),
  NODE_ENV: 'production',
});

const SCREENS = readdirSync('src/screens', { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => `/src/screens/${file}`);

const sourcesOf = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources);

test.each(['ios', 'android', 'web'])(
  'the %s release builds, with every screen and nothing from dev/',
  async (platform) => {
    const folder = await exportApp(`release-${platform}`, {
      platforms: [platform],
      settings: withKey('public'),
      // Hermes has no compiler for Arm Linux.
      flags: ['--source-maps', '--no-bytecode'],
    });
    const own = sourcesOf(folder).filter((source) => !source.includes('node_modules'));
    expect(own).toEqual(expect.arrayContaining(SCREENS));
    expect(own.filter((source) => /^\/(dev|tests|scripts)\//.test(source))).toEqual([]);
  },
  BUILD_LIMIT_MS,
);

test('a secret key stops the build', () => {
  const { status, stderr } = spawnSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', '.cache/builds/refused'],
    {
      env: {
        ...process.env,
        ...withKey('sb_secret_abc'),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      encoding: 'utf8',
    },
  );
  expect(stderr).toContain('holds a secret key');
  expect(status).not.toBe(0);
});

test.each([
  [withKey('sb_secret_abc'), 'holds a secret key'],
  [withKey(' '), 'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY'],
  [{ ...withKey('public'), EXPO_PUBLIC_WEB_URL: 'example.org' }, 'starting with https://'],
  [{ ...withKey('public'), EXPO_PUBLIC_WEB_URL: 'https://example.org/app' }, 'root of a domain'],
])('build:web refuses the settings %j, and says why', (settings, words) => {
  const { status, stderr } = spawnSync(process.execPath, ['scripts/buildWeb.js'], {
    env: { ...process.env, ...settings },
    encoding: 'utf8',
  });
  expect(stderr).toContain(words);
  expect(status).toBe(1);
});
