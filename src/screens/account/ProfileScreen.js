import { AboutCard } from '../../components/account/profile/AboutCard';
import { AccountActions } from '../../components/account/profile/AccountActions';
import { AlertSettings } from '../../components/account/alerts/AlertSettings';
import { GuestInvite } from '../../components/account/GuestInvite';
import { ProfileDetails } from '../../components/account/profile/ProfileDetails';
import { Screen } from '../../components/ui/layout/Screen';
import { ScreenTitle } from '../../components/ui/layout/ScreenTitle';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { Skeleton } from '../../components/ui/feedback/Skeleton';
import { LoadFailure } from '../../components/ui/feedback/StateMessage';
import { useProfile } from '../../state/account/profile';
import { useMember } from '../../state/account/session';

const INVITATION = {
  icon: 'person',
  title: 'Make Foothold yours',
  message: 'All it takes is an email address.',
  benefits: [
    {
      icon: 'options',
      tone: 'internship',
      title: 'Your own alerts',
      detail: 'Choose the kinds you hear about',
    },
    { icon: 'sync', tone: 'course', title: 'On every device', detail: 'Your favorites follow you' },
  ],
};

function MemberSettings({ email }) {
  const { data: profile, isError, isFetching, refetch } = useProfile();
  if (!profile)
    return isError && !isFetching ? (
      <LoadFailure onRetry={() => refetch()} />
    ) : (
      <Skeleton cards={2} />
    );
  return (
    <>
      <ProfileDetails profile={profile} email={email} />
      <AlertSettings />
    </>
  );
}

export function ProfileScreen() {
  const member = useMember();
  return (
    <Screen>
      <ScreenTitle title="Profile" subtitle="Your account and alerts" />
      {member ? (
        <ScrollBody>
          <MemberSettings email={member.email} />
          <AboutCard />
          <AccountActions />
        </ScrollBody>
      ) : (
        <GuestInvite {...INVITATION}>
          <AboutCard />
        </GuestInvite>
      )}
    </Screen>
  );
}
