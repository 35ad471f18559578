import { setTimeout as sleep } from 'node:timers/promises';
import pMap from 'npm:p-map@7.0.3';
import { rpc } from './project.js';
import { send } from './pushGateway.js';
import { pushPayload } from './pushPayload.js';

// A hosted function gets 2 s of CPU, and this many sends stay well short of it.
const PUSHES_PER_TURN = 1000;
const CLAIM_SIZE = 200;
const CONCURRENT_SENDS = 20;
const POLL_MS = 200;

/** Sends the pushes that are due, starting none after `stopAt`. Resolves whether some may be left. */
export async function sendPushes(stopAt) {
  const finished = [];
  let claimed = 0;
  let settled = 0;
  let more = true;

  async function settleFinished() {
    const results = finished.splice(0);
    if (results.length > 0) await settle(results);
    settled += results.length;
  }

  // A stream, not batches: a send that hangs takes up one place, and the rest flow past it.
  async function* duePushes() {
    while (claimed < PUSHES_PER_TURN && Date.now() < stopAt) {
      await settleFinished();
      const batch = await rpc('claim_pushes', { p_limit: CLAIM_SIZE });
      claimed += batch.pushes.length;
      more = batch.more || settled < claimed;
      if (!more) return;
      yield* batch.pushes;
      if (!batch.more) await sleep(POLL_MS);
    }
  }

  async function sendOne(push) {
    const result = Date.now() < stopAt ? await attempt(push) : { outcome: 'untried' };
    finished.push({ id: push.id, ...result });
  }

  await pMap(duePushes(), sendOne, { concurrency: CONCURRENT_SENDS }).finally(settleFinished);
  return { more };
}

const attempt = (push) =>
  send(push.token, pushPayload(push)).then(
    (outcome) => ({ outcome }),
    (error) => ({ outcome: 'failed', reason: error.message }),
  );

async function settle(results) {
  const having = (...outcomes) => results.filter(({ outcome }) => outcomes.includes(outcome));
  const idsOf = (...outcomes) => having(...outcomes).map(({ id }) => id);
  await rpc('settle_pushes', {
    p_done: idsOf('sent', 'refused'),
    p_gone: idsOf('gone'),
    p_failed: idsOf('failed'),
    p_untried: idsOf('untried'),
  });

  const [failed, refused] = [having('failed'), having('refused')];
  if (failed.length > 0) console.warn(`Pushes to retry: ${failed.length}. ${failed[0].reason}`);
  if (refused.length > 0) console.warn(`Pushes dropped after a 400: ${refused.length}.`);
}
