import { useQuery } from '@tanstack/react-query';
import { ProfileService } from '../../services/supabase/ProfileService';
import { queryClient } from '../app/queryClient';
import { currentMemberId, resumingAfterSignIn, useMember } from './session';

/** The member's details and notification preferences. */
export function useProfile(select) {
  const memberId = useMember()?.id;
  // The client is named because the first screen is drawn above its provider.
  return useQuery(
    {
      queryKey: ['profile', memberId],
      queryFn: () => ProfileService.load(memberId),
      enabled: Boolean(memberId),
      select,
    },
    queryClient,
  );
}

export const useIsEditor = () => useProfile((profile) => profile.isEditor).data ?? false;

/** Shows a change that the server has taken. */
export async function patchProfile(memberId, makePatch) {
  const queryKey = ['profile', memberId];
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (profile) => profile && { ...profile, ...makePatch(profile) });
}

export async function saveDetails(details) {
  const memberId = currentMemberId();
  const saved = await resumingAfterSignIn(memberId, () =>
    ProfileService.saveDetails(memberId, details),
  );
  await patchProfile(memberId, () => saved);
}
