// One idea of "online": the device has a network, and the server answers over it.
import { NetworkService } from '../../device/NetworkService';
import { WrongKeyError } from './errors';
import { probe } from './probe';
import { withTimeLimit } from './timeLimit';

const PROBE_LIMIT_MS = 6000;
const PAUSE_WHILE_DOWN_MS = 4000;
// Before a call that failed on a server that answers is repeated. Even for a lost call, which first
// waits out its time limit, that is under 20 s in all.
const PAUSE_WHILE_UP_MS = 9000;

const ANSWERING = { answers: true, keyProblem: null };

let server = ANSWERING;
let answerCount = 0;
let watcher = null;
// The first screen's call can fail before the app starts to watch.
let earlyFailure = null;
let isProbing = false;
let timer = null;

export const readConnection = () => ({
  online: NetworkService.isConnected() && server.answers,
  keyProblem: server.keyProblem,
});

function stopTimer() {
  clearTimeout(timer);
  timer = null;
}

function announceReturn() {
  stopTimer();
  watcher?.onReturn();
}

function setServer(next) {
  stopTimer();
  server = next;
  watcher?.onChange();
}

export function noteAnswer() {
  answerCount += 1;
  if (server === ANSWERING) return;
  setServer(ANSWERING);
  announceReturn();
}

export function noteFailure(error) {
  if (!['offline', 'server'].includes(error.kind)) return;
  if (!watcher) {
    earlyFailure = error;
  } else if (error instanceof WrongKeyError) {
    setServer({ answers: true, keyProblem: error.message });
  } else if (readConnection().online) {
    timer ??= setTimeout(announceReturn, PAUSE_WHILE_UP_MS);
    checkServer();
  }
}

function noteSilence() {
  if (!watcher) return;
  setServer({ answers: false, keyProblem: null });
  timer = setTimeout(checkServer, PAUSE_WHILE_DOWN_MS);
}

/** One call can fail or be slow for its own reasons, so the smallest possible one decides. */
export async function checkServer() {
  if (isProbing || !watcher || !NetworkService.isConnected()) return;
  isProbing = true;
  const countBefore = answerCount;
  const error = await withTimeLimit(probe, PROBE_LIMIT_MS).catch((failure) => failure);
  isProbing = false;
  if (!error) noteAnswer();
  else if (error instanceof WrongKeyError) noteFailure(error);
  else if (answerCount === countBefore) noteSilence();
}

/**
 * Calls `onChange` when `readConnection()` may have changed, and `onReturn` when what failed is worth
 * trying again. The server is probed only while somebody watches. Gives the function that stops it.
 */
export function watchReachability({ onChange, onReturn }) {
  watcher = { onChange, onReturn };
  if (earlyFailure) noteFailure(earlyFailure);
  earlyFailure = null;

  let wasConnected = NetworkService.isConnected();
  const stopNetwork = NetworkService.onChange(() => {
    const isConnected = NetworkService.isConnected();
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    // A new network is trusted until a call over it fails.
    answerCount += 1;
    setServer(ANSWERING);
    if (isConnected) announceReturn();
  });

  return () => {
    stopNetwork();
    watcher = null;
    setServer(ANSWERING);
  };
}
