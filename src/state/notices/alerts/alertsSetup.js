import { create } from 'zustand';
import { DiskService } from '../../../services/device/DiskService';
import { currentMemberId } from '../../account/session';

// Remembered per device, because each device must allow alerts for itself.
export const useAlertsSetup = create(() => ({ offered: false }));

export async function openAlertsSetup(memberId) {
  const done = await DiskService.account(memberId).read('alertsSetupDone', Boolean);
  useAlertsSetup.setState({ offered: !done });
  return () => useAlertsSetup.setState({ offered: false });
}

export function dismissAlertsSetup() {
  useAlertsSetup.setState({ offered: false });
  DiskService.account(currentMemberId()).cache({ alertsSetupDone: true });
}
