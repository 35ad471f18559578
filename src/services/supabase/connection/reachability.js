// One idea of "online": the device has a network, and the server answers over it.
import { NetworkService } from '../../device/NetworkService';
import { WrongKeyError } from './errors';
import { dataApiError } from './failedReplies';
import { sessionlessClient } from './supabaseClient';
import { withTimeLimit } from './timeLimit';

const PROBE_LIMIT_MS = 6000;
const PAUSE_WHILE_DOWN_MS = 4000;
// A call that keeps failing on a server that answers is not repeated any faster than this.
const PAUSE_WHILE_UP_MS = 12_000;

const probeClient = sessionlessClient((url, init) => fetch(url, init));

let server = { answers: true, keyProblem: null };
let watcher = null;
let probing = null;
let returnTimer = null;

export const readConnection = () => ({
  online: NetworkService.isOnline() && server.answers,
  keyProblem: server.keyProblem,
});

function setServer(answers, keyProblem = null) {
  if (answers === server.answers && keyProblem === server.keyProblem) return;
  const isBack = answers && !keyProblem;
  server = { answers, keyProblem };
  watcher?.onChange();
  if (isBack) announceReturn();
}

function announceReturn() {
  stopWaiting();
  watcher?.onReturn();
}

function stopWaiting() {
  clearTimeout(returnTimer);
  returnTimer = null;
}

async function askForNothing(signal) {
  const query = (await probeClient()).from('opportunities').select('id').limit(0);
  const { data, error, status } = await query.retry(false).abortSignal(signal);
  if (!Array.isArray(data) || data.length > 0) throw dataApiError(status, error);
}

function handleFailedProbe(error) {
  if (error instanceof WrongKeyError) return noteFailure(error);
  if (!NetworkService.isOnline()) return;
  setServer(false);
  stopWaiting();
  if (watcher) returnTimer = setTimeout(probeServer, PAUSE_WHILE_DOWN_MS);
}

/** One call can fail or be slow for its own reasons. The smallest possible one decides. */
export function probeServer() {
  if (!watcher || !NetworkService.isOnline()) return;
  probing ??= withTimeLimit(askForNothing, PROBE_LIMIT_MS)
    .then(noteAnswer, handleFailedProbe)
    .finally(() => {
      probing = null;
    });
}

export const noteAnswer = () => setServer(true);

export function noteFailure(error) {
  if (error instanceof WrongKeyError) {
    stopWaiting();
    return setServer(true, error.message);
  }
  if (!watcher || !['offline', 'server'].includes(error.kind) || !readConnection().online) return;
  returnTimer ??= setTimeout(announceReturn, PAUSE_WHILE_UP_MS);
  probeServer();
}

/**
 * Calls `onChange` when `readConnection()` changes, and `onReturn` when what failed is worth trying
 * again. The server is probed only while somebody watches. Gives the function that stops it.
 */
export function watchReachability({ onChange, onReturn }) {
  watcher = { onChange, onReturn };
  let wasConnected = NetworkService.isOnline();

  const stopNetwork = NetworkService.onChange(() => {
    const isConnected = NetworkService.isOnline();
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    // A new network is trusted until a call over it fails.
    server = { ...server, answers: true };
    stopWaiting();
    onChange();
    if (isConnected) onReturn();
  });

  return () => {
    stopNetwork();
    stopWaiting();
    watcher = null;
    server = { answers: true, keyProblem: null };
  };
}
