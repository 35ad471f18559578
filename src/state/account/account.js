// Who the device belongs to, and what is opened or wiped when that changes.
import { oneAtATime } from '../../domain/oneAtATime';
import { isMember } from '../../domain/storage/storedShapes';
import { DiskService } from '../../services/device/DiskService';
import { ShareService } from '../../services/device/ShareService';
import { AuthService } from '../../services/supabase/AuthService';
import { ServiceError } from '../../services/supabase/connection/errors';
import { ProfileService } from '../../services/supabase/ProfileService';
import { useFeedFilters } from '../app/filters';
import { queryClient } from '../app/queryClient';
import { hideToast, showError } from '../app/toast';
import { openAlarms } from '../notices/alerts/alarms';
import { openAlertsSetup } from '../notices/alerts/alertsSetup';
import { leavePush, syncPush } from '../notices/alerts/push';
import { openNotices, restoreNoticeLists } from '../notices/storedNotices';
import { currentData, openMemberData, syncAccount } from '../outbox/accountData';
import { showRefusals } from '../outbox/refusals';
import { currentMemberId, resumingAfterSignIn, useSession } from './session';

const NOT_SIGNED_OUT =
  'Couldn’t sign out, because this device’s storage failed. Free some space and try again.';
const NOT_WIPED =
  'You’re signed out, but storage failed and some of your data is still on this device.';

// A sign-out that is still tidying up must not wipe what the next sign-in stores.
const inOrder = oneAtATime();
let closers = [];

/** An opener takes the member's id, and gives the function that closes what it opened. */
async function switchTo(member) {
  if (member?.id !== currentMemberId()) {
    if (currentMemberId()) {
      // An Undo on screen, and a search, belong to the member who is leaving.
      hideToast();
      useFeedFilters.getState().clear();
    }
    useSession.setState({ member: null });
    await Promise.all(closers.splice(0).map((close) => close()));
    const openers = member ? [openMemberData, openNotices, openAlertsSetup, openAlarms] : [];
    closers = await Promise.all(openers.map((open) => open(member.id)));
  }
  useSession.setState({ member, refused: false });
}

export async function restoreAccount() {
  await switchTo((await DiskService.device.read('member', isMember)) ?? null);
}

/** Brings the account up to date: at the start, a sign-in, a reconnect or a return to the app. */
export function resumeAccount() {
  restoreNoticeLists();
  syncAccount();
  syncPush();
  showRefusals();
}

async function handOverTo(member) {
  const previousId = currentMemberId();
  await switchTo(member);
  if (previousId === member?.id) queryClient.invalidateQueries();
  resumeAccount();
  if (previousId && previousId !== member?.id) {
    // Only that member could be shown what is left, so a failure stops nothing.
    await Promise.allSettled([
      DiskService.accountCache(previousId).clear(),
      ShareService.forgetFiles(),
    ]);
  }
}

export const enterAccount = (member) =>
  inOrder(async () => {
    await DiskService.device.cache({ member });
    await handOverTo(member);
  });

/** Takes what another browser tab has done: a sign-in, a sign-out or a change. */
export const followTabs = () =>
  inOrder(async () => {
    const changed = await DiskService.device.readChanges((name) => name === 'member');
    if (changed.names.length > 0) await handOverTo(changed.get('member', isMember) ?? null);
    else await currentData()?.followTabs();
  });

async function leaveAccount(folderToWipe) {
  await switchTo(null);
  leavePush();
  const outcomes = await Promise.allSettled([
    DiskService.device.write({ member: undefined }),
    folderToWipe.clear(),
    ShareService.forgetFiles(),
    AuthService.signOut(),
  ]);
  if (outcomes.some(({ status }) => status === 'rejected'))
    throw new ServiceError('storage', NOT_WIPED);
}

/** Waiting changes stay on the device, and go out at this member's next sign-in. */
export const signOut = () =>
  inOrder(async () => {
    const memberId = currentMemberId();
    if (!memberId) return;
    // First, because a member whom the disk still names is back after a restart.
    await DiskService.device.write({ member: undefined }).catch(() => {
      throw new ServiceError('storage', NOT_SIGNED_OUT);
    });
    await leaveAccount(DiskService.accountCache(memberId));
  });

export async function deleteAccount() {
  const memberId = currentMemberId();
  await resumingAfterSignIn(memberId, () => ProfileService.deleteAccount(memberId));
  await inOrder(() => leaveAccount(DiskService.account(memberId)));
}

/** Called when Sign in closes, however it does. Closing it on a refused session signs out. */
export function settleSignIn() {
  const { member, refused, prompt } = useSession.getState();
  useSession.setState({ prompt: null });
  if (refused) inOrder(() => leaveAccount(DiskService.accountCache(member.id))).catch(showError);
  prompt?.settle(refused ? null : member);
}
