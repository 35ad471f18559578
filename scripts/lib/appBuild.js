import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { runTool } from './runTool.js';

/** The app's settings for a local Supabase instance. */
export const settingsFor = ({ url, publishableKey }) => ({
  EXPO_PUBLIC_SUPABASE_URL: url,
  EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: publishableKey,
});

/** Makes a release build with these settings only, never the developer's own. Gives its folder. */
export async function exportApp(
  name,
  { platforms = ['web'], settings, flags = [], cwd = '.' } = {},
) {
  const folder = path.resolve(cwd, '.cache/builds', name);
  const own = Object.keys(process.env).filter((key) => key.startsWith('EXPO_PUBLIC_'));
  const env = {
    ...Object.fromEntries(own.map((key) => [key, undefined])),
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    ...settings,
  };
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  console.log(`Building ${name} for ${platforms.join(' and ')}`);
  await runTool(['expo', 'export', '--output-dir', folder, ...platformFlags, ...flags], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return folder;
}

/** Serves a web build on a free loopback port. */
export async function serveBuild(folder) {
  const server = createServer(sirv(folder, { single: true, maxAge: 3600 }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
