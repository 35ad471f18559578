import { AboutCard } from '../components/AboutCard';
import { AccountActions } from '../components/AccountActions';
import { AlertSettings } from '../components/AlertSettings';
import { GuestInvite } from '../components/GuestInvite';
import { ProfileDetails } from '../components/ProfileDetails';
import { Screen } from '../components/Screen';
import { ScreenTitle } from '../components/ScreenTitle';
import { ScrollBody } from '../components/ScrollBody';
import { Skeleton } from '../components/Skeleton';
import { LoadFailure } from '../components/StateMessage';
import { useProfile } from '../state/profile';
import { useMember } from '../state/session';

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
