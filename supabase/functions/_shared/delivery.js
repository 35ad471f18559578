import { callFunction, rpc } from './project.js';
import { hasGateway } from './pushGateway.js';
import { sendPushes } from './sendPushes.js';

// A hosted function gets 150 s in all. Its stages and one last slow send stay short of that.
const STAGE_MS = 25_000;

/** Runs a database batch until it has no more to do or the time is up. */
async function runBatches(name, parameters) {
  const stopAt = Date.now() + STAGE_MS;
  const batches = [];
  do batches.push(await rpc(name, parameters));
  while (batches.at(-1).more && Date.now() < stopAt);
  return { batches, more: batches.at(-1).more };
}

export const createNotices = () => runBatches('create_notices', { p_has_gateway: hasGateway });

async function takeTurn() {
  // Every notice comes before any push, so the gateway can never hold one up.
  const unfinished =
    (await createNotices()).more ||
    (await sendPushes(Date.now() + STAGE_MS)).more ||
    (await runBatches('prune_notices')).more;
  if (unfinished) await callFunction('continue-delivery');
}

/** Works on whatever delivery the database holds, after the reply has gone. */
export function deliverInBackground() {
  const turn = takeTurn().catch((error) => console.error('Delivery paused:', error));
  globalThis.EdgeRuntime?.waitUntil(turn);
}
