import { existsSync } from 'node:fs';
import { recall, remember } from './instances/instanceMemory.js';
import { fingerprint, planInstance, writeWorkdir } from './instances/instanceWorkdir.js';
import { openCli, readNewestMail } from './instances/supabaseCli.js';
import { waitFor } from './waitFor.js';

const answers = (url, options) =>
  fetch(url, { ...options, signal: AbortSignal.timeout(30_000) }).then(
    (response) => response.ok,
    () => false,
  );

// The data API gets its first request alone: a new one can fail when several come at once.
const isServing = async ({ url, publishableKey: apikey }) =>
  (await answers(`${url}/auth/v1/settings`, { headers: { apikey } })) &&
  (await answers(`${url}/rest/v1/opportunities?select=id&limit=1`, { headers: { apikey } })) &&
  (await answers(`${url}/functions/v1/publish`, { method: 'OPTIONS' }));

/** The fingerprint of the last start; undefined when the database is new or not running. */
const builtFrom = (cli) =>
  cli
    .status()
    .then((status) => recall(status, 'fingerprint'))
    .catch(() => undefined);

async function rebuild(cli, plan, wanted, reset) {
  writeWorkdir(plan, cli.hostName);
  await cli.stop();
  // A new migration may fail only because an older one was edited, which the reset below mends.
  const [started] = await Promise.allSettled([cli.start()]);
  const applied = (await builtFrom(cli))?.migrations ?? [];
  const edited = applied.some((migration, index) => migration !== wanted.migrations[index]);
  if (edited) console.warn(`A migration changed, so the ${plan.name} database starts afresh.`);
  if (edited || reset) await cli.reset();
  else if (started.status === 'rejected') throw started.reason;

  const status = await cli.status();
  await remember(status, 'fingerprint', wanted);
  // The first start downloads the functions' packages.
  await waitFor('the local Supabase to answer', () => isServing(status), {
    timeoutMs: 180_000,
    everyMs: 250,
  });
}

/**
 * Starts 'demo', 'test', 'confirming' (e-mail confirmation on) or 'bench' with the current
 * migrations and functions. One that is running and current is left as it is; `reset` empties it.
 */
export async function startSupabase(name, { reset = false } = {}) {
  const plan = planInstance(name);
  const cli = await openCli(plan);
  const wanted = fingerprint(plan);
  const isCurrent =
    existsSync(plan.workdir) &&
    (await builtFrom(cli))?.everything === wanted.everything &&
    (await isServing(await cli.status()));
  if (reset || !isCurrent) await rebuild(cli, plan, wanted, reset);
  return { name, ...(await cli.status()), pushPort: plan.ports.push, pushHost: cli.listenOn };
}

/** Stops an instance and keeps its data. */
export async function stopSupabase(name) {
  const plan = planInstance(name);
  if (existsSync(plan.workdir)) await (await openCli(plan)).stop();
}

/** Waits for the newest code mailed to `address`. Pass an earlier code as `after` to skip it. */
export const readMailedCode = (instance, address, { after } = {}) =>
  waitFor(`a code mailed to ${address}`, async () => {
    const mail = await readNewestMail(instance, address.toLowerCase());
    const code = mail?.match(/(?<=\s)\d{6,10}(?=\s|$)/)?.[0];
    return code !== after && code;
  });
