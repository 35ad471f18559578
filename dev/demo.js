import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { typedPath } from '../scripts/lib/import/sheetFile.js';
import { startSupabase, stopSupabase } from '../scripts/lib/localSupabase.js';
import { runScript } from '../scripts/lib/runScript.js';
import { daysBetween, isDay, localToday } from '../src/domain/dates.js';
import { startFakePushGateway } from './fakePushGateway.js';
import { describeListings, readListings } from './listingsFile.js';
import { loadItems } from './loadItems.js';
import { loadLogins } from './loadLogins.js';
import { EDITOR, MEMBER } from './logins.js';
import { sampleItems } from './sampleItems.js';

const USAGE = `npm run demo -- [options]

  --data FILE          also load a CSV, TSV, xlsx or JSON file (see dev/README.md)
  --as-of YYYY-MM-DD   move the file's dates so that this day becomes today
  --reset              empty the demo's database first
  --port N, --localhost, --offline, --clear   as for \`expo start\``;

const text = { type: 'string' };
const flag = { type: 'boolean' };
const OWN_OPTIONS = { data: text, 'as-of': text, reset: flag, help: flag };
const EXPO_OPTIONS = { port: text, localhost: flag, offline: flag, clear: flag };

function readDataOption(file, asOf, today) {
  if (asOf && !(file && isDay(asOf))) {
    throw new Error('--as-of takes a day such as 2026-01-07, and goes with --data.');
  }
  if (!file) return null;
  return readListings(typedPath(file), daysBetween(asOf ?? today, today));
}

const printPush = ({ token, payload }) =>
  console.log(`Push to ${token}: ${payload.title}: ${payload.body}`);

async function runExpo(instance, gateway, options) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const args = Object.entries(options).flatMap(([name, value]) =>
    value === true ? [`--${name}`] : [`--${name}`, value],
  );
  const expo = spawn(process.execPath, [cli, 'start', '--go', '--web', ...args], {
    stdio: 'inherit',
    env: {
      ...process.env,
      // Expo would take the functions' index.ts files for a TypeScript app, and write a tsconfig.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_SUPABASE_URL: instance.url,
      EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: instance.publishableKey,
      EXPO_PUBLIC_FAKE_PUSH_URL: gateway.url,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
  const [code] = await once(expo, 'exit');
  return code ?? 0;
}

runScript(async () => {
  const { values } = parseArgs({ options: { ...OWN_OPTIONS, ...EXPO_OPTIONS } });
  const { data, 'as-of': asOf, reset, help, ...expoOptions } = values;
  if (help) return console.log(USAGE);
  const today = localToday();
  const listings = await readDataOption(data, asOf, today);

  console.log('Starting the local Supabase. The first time can take some minutes…');
  const instance = await startSupabase('demo', { reset });
  await loadItems(instance, sampleItems(today));
  await loadLogins(instance, today);
  if (listings) {
    const added = await loadItems(instance, listings.items);
    console.log(`\n${data}: ${describeListings(listings)}\nNew to this database: ${added}`);
  }
  console.log(`
Supabase  ${instance.url}
Mail      ${instance.mailbox}
Member    ${MEMBER.email}  ${MEMBER.password}
Editor    ${EDITOR.email}  ${EDITOR.password}
`);

  const gateway = await startFakePushGateway({
    port: instance.pushPort,
    host: instance.pushHost,
    onSend: printPush,
  }).catch((cause) => {
    throw new Error('The demo seems to be running already', { cause });
  });
  process.exitCode = await runExpo(instance, gateway, expoOptions);
  await gateway.close();
  await stopSupabase('demo');
});
