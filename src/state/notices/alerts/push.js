import { create } from 'zustand';
import { isPushReceipt } from '../../../domain/storage/storedShapes';
import { DeviceTokenService } from '../../../services/supabase/DeviceTokenService';
import { DiskService } from '../../../services/device/DiskService';
import { PushGateway } from '../../../services/device/alerts/PushGateway';
import { markRead, reloadNotices } from '../notices';
import { reload } from '../../app/queryClient';
import { currentMemberId } from '../../account/session';
import { showToast } from '../../app/toast';
import { oneAtATime } from '../../app/oneAtATime';

export const usePush = create(() => ({ permission: null, token: null, platform: null }));

const inOrder = oneAtATime();
// Registering once a run also restores a token that the server has dropped.
let registeredId = null;

/** Makes the server's record of this device match who is signed in on it. */
async function reconcileToken() {
  const memberId = currentMemberId();
  const { token, platform } = usePush.getState();
  let receipt = await DiskService.device.read('pushReceipt', isPushReceipt);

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

// A failure here is made good at the next start, foreground or reconnect.
const reconcile = () => inOrder(reconcileToken).catch(() => {});

export async function syncPush({ ask = false } = {}) {
  // First, since the system can take long over a token and a former member's must go now.
  reconcile();
  if (!currentMemberId()) return;
  usePush.setState(await PushGateway.register({ ask }).catch(() => ({})));
  await reconcile();
}

export function leavePush() {
  PushGateway.dismissAll().catch(() => {});
  reconcile();
}

export const openPushSettings = () =>
  PushGateway.openSettings().catch(() => showToast('Couldn’t open settings'));

/** Follows pushes and token changes. `openItem(id)` is called when a push is tapped. */
export function watchPush(openItem) {
  const stops = [
    PushGateway.onReceive(({ payload, tapped }) => {
      reloadNotices();
      if (payload.kind === 'new_item') reload('feed');
      if (!tapped || !payload.opportunityId) return;
      markRead(payload);
      openItem(payload.opportunityId);
    }),
    PushGateway.onTokenChange((token) => {
      // Before the first registration the event only echoes register().
      if (!usePush.getState().token) return;
      usePush.setState({ token });
      reconcile();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
