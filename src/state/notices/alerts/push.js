// The two ways in which news reaches a closed app: this device's push token, and the background task.
import { create } from 'zustand';
import { oneAtATime } from '../../../domain/oneAtATime';
import { isText, shaped } from '../../../domain/shapes';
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
let registeredId = null;
let unregistering;

const readReceipt = () =>
  DiskService.device.read('pushReceipt', shaped({ id: isText, token: isText }));

async function matchServer() {
  const memberId = currentMemberId();
  const { token, platform } = usePush.getState();
  let receipt = await readReceipt();

  if (receipt && (receipt.memberId !== memberId || (token && receipt.token !== token))) {
    await DeviceTokenService.release(receipt);
    await DiskService.device.write({ pushReceipt: undefined });
    receipt = undefined;
  }
  if (memberId && token && receipt?.id !== registeredId) {
    registeredId = await DeviceTokenService.register(memberId, { token, platform });
    await DiskService.device.write({ pushReceipt: { id: registeredId, token, memberId } });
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

export async function syncPush({ ask = false } = {}) {
  // First, since the system can take long over a token and a former member's must go now.
  reconcileDevice();
  if (!currentMemberId() || (await refreshPermission({ ask })) !== 'granted') return;
  await unregistering;
  const { token, platform } = await PushGateway.register({ ask: false }).catch(() => ({}));
  if (token) usePush.setState({ token, platform });
  await attempt(matchServer);
}

export const allowAlerts = () => syncPush({ ask: true });

export function replaceToken(token) {
  // Before the first registration the event only echoes register().
  if (!usePush.getState().token) return;
  usePush.setState({ token });
  attempt(matchServer);
}

export function leavePush() {
  usePush.setState({ token: null });
  unregistering = PushGateway.unregister().catch(() => {});
  reconcileDevice();
}
