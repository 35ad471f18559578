import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves the first truthy value that `check` gives. */
export async function waitFor(what, check, { timeoutMs = 20_000, everyMs = 50 } = {}) {
  const giveUpAt = Date.now() + timeoutMs;
  while (Date.now() < giveUpAt) {
    const value = await check();
    if (value) return value;
    await sleep(everyMs);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}
