import pMap from 'npm:p-map@7.0.3';
import { callFunction, rpc } from './project.js';
import { send } from './pushGateway.js';
import { pushPayload } from './pushPayload.js';

// A hosted function gets 150 s in all and 2 s of CPU. A turn stops well short of both.
const STAGE_MS = 30_000;
const PUSH_BATCHES_PER_TURN = 5;
const PUSH_BATCH_SIZE = 200;
const CONCURRENT_SENDS = 20;

/** Makes batches of notices until none is left or the time is up. */
export async function createNotices({ created = 0, more = true } = {}) {
  const stopAt = Date.now() + STAGE_MS;
  while (more && Date.now() < stopAt) {
    const batch = await rpc('create_notices');
    created += batch.created;
    more = batch.more;
  }
  return { created, more };
}

/** Resolves whether another batch should follow. */
async function sendPushBatch() {
  const { pushes, more } = await rpc('claim_pushes', { p_limit: PUSH_BATCH_SIZE });
  if (pushes.length === 0) return more;

  const ids = { sent: [], gone: [] };
  const failures = [];
  const sendOne = (push) =>
    send(push.token, pushPayload(push)).then(
      (outcome) => ids[outcome].push(push.id),
      (error) => failures.push(error.message),
    );
  await pMap(pushes, sendOne, { concurrency: CONCURRENT_SENDS });
  await rpc('settle_pushes', { p_sent: ids.sent, p_gone: ids.gone });

  if (failures.length > 0) {
    console.warn(`${failures.length} of ${pushes.length} pushes will be retried: ${failures[0]}`);
  }
  // A gateway that took nothing is left alone until the schedule calls again.
  return more && failures.length < pushes.length;
}

async function sendPushes() {
  const stopAt = Date.now() + STAGE_MS;
  let more = true;
  for (let batch = 0; more && batch < PUSH_BATCHES_PER_TURN && Date.now() < stopAt; batch += 1) {
    more = await sendPushBatch();
  }
  return { more };
}

async function takeTurn() {
  // Every notice comes before any push, so the gateway can never hold one up.
  const unfinished = (await createNotices()).more || (await sendPushes()).more;
  if (unfinished) await callFunction('continue-delivery');
}

/** Works on whatever delivery the database holds, after the reply has gone. */
export function deliverInBackground() {
  const turn = takeTurn().catch((error) => console.error('Delivery paused:', error));
  globalThis.EdgeRuntime?.waitUntil(turn);
}
