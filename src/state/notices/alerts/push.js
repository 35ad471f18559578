// The two ways in which news reaches a closed app: this device's push token, and the background task.
import { create } from 'zustand';
import { oneAtATime } from '../../../domain/oneAtATime';
import { isText, orNull, shaped } from '../../../domain/shapes';
import { BackgroundService } from '../../../services/device/alerts/BackgroundService';
import { PushGateway } from '../../../services/device/alerts/PushGateway';
import { DiskService } from '../../../services/device/DiskService';
import { DeviceTokenService } from '../../../services/supabase/DeviceTokenService';
import { currentMemberId } from '../../account/session';
import { refreshPermission } from './permission';

export const usePush = create(() => ({ token: null, platform: null, runsInBackground: false }));

const inOrder = oneAtATime();
// A failure here is made good at the next start, foreground, reconnect or background run.
const attempt = (task) => inOrder(task).catch(() => {});

// Registering once a run also restores a token that the server has dropped.
let registeredId;
let unregistering;

const readReceipt = () =>
  DiskService.device.read('pushReceipt', shaped({ id: orNull(isText), token: isText }));
const keepReceipt = (pushReceipt) => DiskService.device.write({ pushReceipt });

function giveUpToken() {
  const outcome = PushGateway.unregister();
  unregistering = outcome.catch(() => {});
  return outcome;
}

async function matchServer() {
  const memberId = currentMemberId();
  const { token, platform } = usePush.getState();
  let receipt = await readReceipt();

  if (receipt && (receipt.memberId !== memberId || (token && receipt.token !== token))) {
    if (receipt.id) await DeviceTokenService.release(receipt);
    // Again, since Android could not if the sign-out was offline.
    if (!currentMemberId()) await giveUpToken();
    await keepReceipt(undefined);
    receipt = undefined;
  }
  if (memberId && token && (!receipt || receipt.id !== registeredId)) {
    // Without an id at first, so that a lost reply cannot hide the token from a sign-out.
    if (!receipt) await keepReceipt({ id: null, token, memberId });
    registeredId = await DeviceTokenService.register(memberId, { token, platform });
    await keepReceipt({ id: registeredId, token, memberId });
  }
}

// After sign-out, the task stays only until it has released the token.
async function matchBackgroundTask() {
  const wanted = Boolean(currentMemberId() ?? (await readReceipt()));
  usePush.setState({ runsInBackground: await BackgroundService.setWanted(wanted) });
}

/** Makes the server's record of this device, and the background task, match who is signed in. */
export function reconcileDevice() {
  attempt(matchServer);
  return attempt(matchBackgroundTask);
}

export async function syncPush() {
  // First, since the system can take long over a token and a former member's must go now.
  reconcileDevice();
  if (!currentMemberId() || (await refreshPermission()) !== 'granted') return;
  await unregistering;
  if (!currentMemberId()) return;
  const { token, platform } = await PushGateway.register({ ask: false }).catch(() => ({}));
  if (token) usePush.setState({ token, platform });
  await attempt(matchServer);
}

/** Puts the system's question, if it still can, and gives the permission. */
export async function allowAlerts() {
  const permission = await refreshPermission({ ask: true });
  syncPush();
  return permission;
}

export function replaceToken(token) {
  // Before the first registration the event only echoes register().
  if (!usePush.getState().token) return;
  usePush.setState({ token });
  attempt(matchServer);
}

export function leavePush() {
  usePush.setState({ token: null });
  giveUpToken();
  reconcileDevice();
}
