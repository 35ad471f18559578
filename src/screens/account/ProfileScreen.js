import { AlertSettings } from '../../components/account/alerts/AlertSettings';
import { PermissionBanner } from '../../components/account/alerts/PermissionBanner';
import { GuestInvite } from '../../components/account/GuestInvite';
import { AccountRows } from '../../components/account/profile/AccountRows';
import { PrivacyRow } from '../../components/account/profile/PrivacyRow';
import { ProfileSummary } from '../../components/account/profile/ProfileSummary';
import { VersionLine } from '../../components/account/profile/VersionLine';
import { RowGroup } from '../../components/ui/content/RowGroup';
import { Skeleton } from '../../components/ui/feedback/Skeleton';
import { LoadFailure } from '../../components/ui/feedback/StateMessage';
import { Screen } from '../../components/ui/layout/Screen';
import { ScreenTitle } from '../../components/ui/layout/ScreenTitle';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { useOnFocus } from '../../hooks/useOnFocus';
import { useMemberProfile, useProfileFailed } from '../../state/account/profile';
import { useMember } from '../../state/account/session';
import { syncAccount } from '../../state/outbox/accountData';

const INVITATION = {
  icon: 'profile',
  title: 'Make Foothold yours',
  message: 'All it takes is an email address.',
  benefits: [
    {
      icon: 'options',
      tone: 'internship',
      title: 'Your own notifications',
      detail: 'Choose the kinds you hear about',
    },
    {
      icon: 'syncing',
      tone: 'course',
      title: 'On every device',
      detail: 'Your favorites and notes follow you',
    },
  ],
};

function MemberProfile({ email }) {
  const profile = useMemberProfile();
  const failed = useProfileFailed();
  useOnFocus(syncAccount);
  const placeholder = failed ? <LoadFailure onRetry={syncAccount} /> : <Skeleton cards={2} />;
  return (
    <ScrollBody>
      {profile ? <ProfileSummary profile={profile} email={email} /> : placeholder}
      <PermissionBanner profile={profile} />
      {profile && <AlertSettings profile={profile} />}
      <AccountRows />
      <VersionLine />
    </ScrollBody>
  );
}

export function ProfileScreen() {
  const member = useMember();
  return (
    <Screen>
      <ScreenTitle title="Profile" />
      {member ? (
        <MemberProfile key={member.id} email={member.email} />
      ) : (
        <GuestInvite {...INVITATION}>
          <RowGroup>
            <PrivacyRow />
          </RowGroup>
          <VersionLine />
        </GuestInvite>
      )}
    </Screen>
  );
}
