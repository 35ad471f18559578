import {
  openSystemSettings,
  useBlocked,
  usePermission,
} from '../../../state/notices/alerts/permission';
import { allowAlerts } from '../../../state/notices/alerts/push';
import { Banner } from '../../ui/feedback/Banner';

/** Says when the system stands between the member and the alerts that they chose. */
export function PermissionBanner({ profile }) {
  const permission = usePermission();
  const blocked = useBlocked();
  const pushIsOff = permission === 'denied' || blocked.notices;
  if (pushIsOff || (blocked.reminders && profile?.deadlineReminders)) {
    return (
      <Banner
        icon="alertsOff"
        title={
          pushIsOff ? 'Push is off in system settings' : 'Reminders are off in system settings'
        }
        message="Notices still arrive in the app."
        action={{ label: 'Open settings', onPress: openSystemSettings }}
      />
    );
  }
  if (permission !== 'undetermined' || !profile?.pushEnabled) return null;
  return (
    <Banner
      tone="accent"
      icon="notice"
      title="This device isn’t getting alerts yet"
      message="It needs your permission first."
      action={{ label: 'Allow alerts', onPress: allowAlerts }}
    />
  );
}
