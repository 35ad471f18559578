// Who the device belongs to, and what is opened or wiped when that changes.
import { isMember } from '../../domain/storage/storedShapes';
import { AuthService } from '../../services/supabase/AuthService';
import { DiskService } from '../../services/device/DiskService';
import { ProfileService } from '../../services/supabase/ProfileService';
import { openAccountQueries } from './accountQueries';
import { openAlertsSetup } from '../notices/alerts/alertsSetup';
import { openFavorites, syncFavorites } from '../favorites/favorites';
import { leavePush, syncPush } from '../notices/alerts/push';
import { queryClient } from '../app/queryClient';
import { currentMemberId, resumingAfterSignIn, useSession } from './session';

let closers = [];

async function switchTo(member) {
  if (member?.id !== currentMemberId()) {
    useSession.setState({ member: null });
    await Promise.all(closers.splice(0).map((close) => close()));
    const openers = member ? [openFavorites, openAccountQueries, openAlertsSetup] : [];
    closers = await Promise.all(openers.map((open) => open(member.id)));
  }
  useSession.setState({ member, refused: false });
}

export async function restoreAccount() {
  await switchTo((await DiskService.device.read('member', isMember)) ?? null);
}

export async function enterAccount(member) {
  const previousId = currentMemberId();
  await DiskService.device.cache({ member });
  await switchTo(member);
  if (previousId === member.id) queryClient.invalidateQueries();
  else if (previousId) await DiskService.accountCache(previousId).clear();
  syncFavorites();
  syncPush();
}

async function leaveAccount(folderToWipe) {
  await switchTo(null);
  await DiskService.device.write({ member: undefined });
  leavePush();
  await Promise.all([folderToWipe.clear(), AuthService.signOut()]);
}

/** Waiting hearts stay on the device, and go out at this member's next sign-in. */
export const signOut = () => leaveAccount(DiskService.accountCache(currentMemberId()));

export async function deleteAccount() {
  const memberId = currentMemberId();
  await resumingAfterSignIn(memberId, () => ProfileService.deleteAccount(memberId));
  await leaveAccount(DiskService.account(memberId));
}

/** Called when Sign in closes, however it does. Closing it on a refused session signs out. */
export function settleSignIn() {
  const { member, refused, prompt } = useSession.getState();
  useSession.setState({ prompt: null });
  if (refused) signOut();
  prompt?.settle(refused ? null : member);
}
