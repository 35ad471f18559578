// One member's favorites and waiting changes. Its promises are listed in docs/offline.md.
import { applyChanges } from '../../domain/favorites/favorites';
import { oneAtATime } from '../app/oneAtATime';

const BATCH_SIZE = 500;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;

export const NO_FAVORITES = {
  /** Items by id, as the server last had them. */
  confirmed: {},
  /** The last tap on each item that the server has not taken yet: `{ item, saved }` by id. */
  waiting: {},
  /** The last try at sending failed. */
  stalled: false,
  loaded: false,
  failed: false,
};

/** Fills `store` from `disk`, and keeps both in step with `server` until it is closed. */
export async function openFavoriteQueue({ store, disk, server, onDropped, onDiskFailure }) {
  const { version: storedVersion, ...stored } = await disk.read();
  store.setState({ ...NO_FAVORITES, ...stored });

  const onDisk = oneAtATime();
  const held = new Set();
  let version = storedVersion;
  let closed = false;
  let sending = false;
  let sendAgain = false;
  let retryTimer;
  let latestRefresh = null;

  const isLatest = (change) => store.getState().waiting[change.item.id] === change;
  const nextBatch = () =>
    Object.values(store.getState().waiting)
      .filter((change) => !held.has(change))
      .slice(0, BATCH_SIZE);

  function settle(batch, droppedIds) {
    const isDropped = ({ item }) => droppedIds.includes(item.id);
    const taken = batch.map((change) => (isDropped(change) ? { ...change, saved: false } : change));
    latestRefresh?.takenMeanwhile.push(...taken);

    // A tap made while the request was out stays in the queue.
    const finished = batch.filter(isLatest);
    const finishedIds = finished.map(({ item }) => item.id);
    const confirmed = applyChanges(store.getState().confirmed, taken);
    const waiting = { ...store.getState().waiting };
    finishedIds.forEach((id) => delete waiting[id]);
    store.setState({ confirmed, waiting, stalled: false });

    onDisk(() => disk.storeConfirmed(confirmed));
    onDisk(() => disk.removeChanges(finishedIds));
    const lost = finished.filter(isDropped);
    if (lost.length) onDropped(lost.map(({ item }) => item));
  }

  async function drain() {
    for (let batch = nextBatch(); batch.length && !closed; batch = nextBatch()) {
      await onDisk(() => {}); // Every change in the batch is stored by now.
      if (closed) return;
      const changes = batch.map(({ item, saved }) => ({ id: item.id, saved }));
      const reply = await server.send(changes, version);
      if (closed) return;
      // After a lost reply or another device's batch our version is old, and the loop sends again.
      if (reply.applied) settle(batch, reply.dropped);
      version = reply.version;
      onDisk(() => disk.storeVersion(version));
    }
  }

  function retryLater(error, delay) {
    store.setState({ stalled: true });
    // Signing in and reconnecting both call send() themselves.
    if (error.kind === 'expired' || !server.isReachable()) return;
    retryTimer = setTimeout(() => send(Math.min(delay * 2, LONGEST_RETRY_MS)), delay);
  }

  /** Only the queue's own retries back off: a tap or a reconnect starts over. */
  async function send(retryDelay = FIRST_RETRY_MS) {
    sendAgain = sending;
    if (sending || closed) return;
    sending = true;
    clearTimeout(retryTimer);
    await drain().catch((error) => closed || retryLater(error, retryDelay));
    sending = false;
    if (sendAgain) await send();
  }

  /** Records a tap. `holdMs` keeps it from the server for that long, so that it can be undone. */
  function set(item, saved, { holdMs } = {}) {
    const change = { item, saved };
    store.setState(({ waiting }) => ({ waiting: { ...waiting, [item.id]: change } }));
    onDisk(() => disk.storeChange(change)).catch(onDiskFailure);
    if (holdMs) {
      held.add(change);
      setTimeout(() => held.delete(change) && send(), holdMs);
    }
    send();
  }

  async function refresh() {
    const attempt = { takenMeanwhile: [] };
    const patient = store.getState().failed;
    latestRefresh = attempt;
    store.setState({ failed: false });
    const items = await server.loadAll({ patient }).catch(() => null);
    if (closed || latestRefresh !== attempt) return;
    latestRefresh = null;
    if (!items) return store.setState({ failed: true });
    // The reply may have been read before those changes arrived.
    const fetched = Object.fromEntries(items.map((item) => [item.id, item]));
    const confirmed = applyChanges(fetched, attempt.takenMeanwhile);
    store.setState({ confirmed, loaded: true });
    await onDisk(() => disk.storeConfirmed(confirmed));
  }

  function close() {
    closed = true;
    clearTimeout(retryTimer);
    store.setState(NO_FAVORITES);
    return onDisk(() => {});
  }

  return { set, send, refresh, close };
}
