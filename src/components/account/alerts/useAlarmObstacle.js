import { changeProfile } from '../../../state/account/profile';
import { syncAlarms, useAlarms } from '../../../state/notices/alerts/alarms';
import {
  openSystemSettings,
  useBlocked,
  usePermission,
} from '../../../state/notices/alerts/permission';
import { allowAlerts } from '../../../state/notices/alerts/push';
import { syncAccount } from '../../../state/outbox/accountData';

const obstacle = (reason, label, onPress) => ({ reason, remedy: { label, onPress } });

/** What keeps this phone from ringing, as `{ reason, remedy }`, or null. */
export function useAlarmObstacle({ pushEnabled, deadlineReminders }) {
  const permission = usePermission();
  const blocked = useBlocked();
  const { failed, needsSync } = useAlarms();
  if (!pushEnabled)
    return obstacle('Push alerts are off.', 'Turn on', () => changeProfile({ pushEnabled: true }));
  if (!deadlineReminders)
    return obstacle('Deadline reminders are off.', 'Turn on', () =>
      changeProfile({ deadlineReminders: true }),
    );
  if (permission === 'denied' || blocked.reminders)
    return obstacle('System settings block it.', 'Open settings', openSystemSettings);
  if (permission !== 'granted')
    return obstacle('It needs your permission.', 'Allow reminders', allowAlerts);
  if (needsSync) return obstacle('Your favorites have to sync first.', 'Sync', syncAccount);
  return failed ? obstacle('This phone couldn’t set it.', 'Try again', syncAlarms) : null;
}
