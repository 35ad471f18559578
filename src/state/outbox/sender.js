import { sharingRuns } from '../../domain/oneAtATime.js';

const LARGEST_BATCH = 500;
const SMALLEST_RETRIED_BATCH = 4;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;

const toChange = ({ item, order, was, sent, ...change }) => change;

/** Sends the outbox in batches: store, send, store the result, and only then remove. */
export function createSender({ outbox, replica, server, followTabs, onRefused, onStall }) {
  let batchSize = LARGEST_BATCH;
  let retryMs = FIRST_RETRY_MS;
  let timer;

  async function finish(batch, refused) {
    const lost = refused.filter(({ index }) => outbox.isLatest(batch[index]));
    const describe = ({ index, reason }) => {
      const { kind, id, value, item = replica.row(id)?.item } = batch[index];
      return { kind, id, value, reason, title: item?.title };
    };
    if (lost.length > 0) await onRefused(lost.map(describe));
    await outbox.finish(
      batch,
      refused.map(({ index }) => batch[index]),
    );
  }

  async function sendBatch(batch) {
    const askedAt = replica.now();
    const reply = await server.send(batch.map(toChange), replica.version());
    // After a lost reply or another device's batch our version is old, and the batch goes again.
    if (!reply.applied) return replica.setVersion(reply.version);
    if (replica.isPast(reply, askedAt)) return;
    await replica.takeBatchReply(reply, batch);
    await finish(batch, reply.refused);
    batchSize = Math.min(batchSize * 2, LARGEST_BATCH);
  }

  function handleFailure(error, batch) {
    if (error.kind !== 'invalid') {
      // It may have been too large for a slow link.
      batchSize = Math.max(Math.ceil(batch.length / 4), SMALLEST_RETRIED_BATCH);
      throw error;
    }
    // The server could not even read the batch. Halving it finds the entry at fault.
    batchSize = Math.ceil(batch.length / 2);
    return batch.length === 1 && finish(batch, [{ index: 0, reason: 'invalid' }]);
  }

  async function drain() {
    // Without a connection nothing is marked, so taps can still cancel out.
    while (server.isReachable()) {
      const batch = outbox.takeBatch(batchSize);
      if (batch.length === 0) {
        batchSize = LARGEST_BATCH;
        return true;
      }
      await outbox.store();
      await sendBatch(batch).catch((error) => handleFailure(error, batch));
    }
    return false;
  }

  const run = sharingRuns(async () => {
    clearTimeout(timer);
    outbox.store(); // Whatever the disk failed to take gets another try, offline too.
    await followTabs();
    try {
      onStall(!(await drain()));
    } catch (error) {
      onStall(true);
      // Signing in and reconnecting both send by themselves.
      if (error.kind === 'expired' || !server.isReachable()) return;
      sendAfter(retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
  });

  function sendAfter(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(run, delayMs);
  }

  return {
    /** Never rejects. Only the sender's own retries back off: a tap or a reconnect starts over. */
    send(delayMs) {
      retryMs = FIRST_RETRY_MS;
      return delayMs ? sendAfter(delayMs) : run();
    },
    stop: () => clearTimeout(timer),
  };
}
