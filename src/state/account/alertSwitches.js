// A switch is named 'pushEnabled', 'deadlineReminders' or by its category.
import { create } from 'zustand';
import { CATEGORIES } from '../../domain/categories';
import { ProfileService } from '../../services/supabase/ProfileService';
import { patchProfile, useProfile } from './profile';
import { syncPush } from '../notices/alerts/push';
import { currentMemberId, resumingAfterSignIn, useMember } from './session';
import { showToast } from '../app/toast';
import { oneAtATime } from '../app/oneAtATime';

// Flips on their way to the server lie over the profile, so a failed one flips back by leaving.
const useFlips = create(() => ({ flips: [] }));
const inOrder = oneAtATime();

/** Gives `isOn(name)`. Until the profile has loaded, each switch has its default: on. */
export function useSwitches() {
  const memberId = useMember()?.id;
  const profile = useProfile().data;
  const { flips } = useFlips();
  return (name) =>
    flips.findLast((flip) => flip.name === name && flip.memberId === memberId)?.on ??
    profile?.[name] ??
    profile?.categories.includes(name) ??
    true;
}

function withFlip({ categories }, { name, on }) {
  if (!CATEGORIES.includes(name)) return { [name]: on };
  return { categories: CATEGORIES.filter((id) => (id === name ? on : categories.includes(id))) };
}

export async function flipSwitch(name, on) {
  const memberId = currentMemberId();
  const flip = { memberId, name, on };
  useFlips.setState(({ flips }) => ({ flips: [...flips, flip] }));
  if (name === 'pushEnabled' && on) syncPush({ ask: true });
  try {
    await inOrder(async () => {
      if (memberId !== currentMemberId()) return;
      await resumingAfterSignIn(memberId, () => ProfileService.saveSwitch(memberId, name, on));
      await patchProfile(memberId, (profile) => withFlip(profile, flip));
    });
  } catch (error) {
    showToast(`Setting not saved. ${error.message}`);
  }
  useFlips.setState(({ flips }) => ({ flips: flips.filter((other) => other !== flip) }));
}
