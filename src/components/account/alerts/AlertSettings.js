import { AlarmService } from '../../../services/device/alerts/AlarmService';
import { changeProfile } from '../../../state/account/profile';
import { useBlocked, usePermission } from '../../../state/notices/alerts/permission';
import { allowAlerts, usePush } from '../../../state/notices/alerts/push';
import { SwitchRow } from '../../forms/SwitchRow';
import { RowGroup } from '../../ui/content/RowGroup';
import { KindsRow } from './KindsRow';
import { ReminderTimesRow } from './ReminderTimesRow';
import { TestAlertRow } from './TestAlertRow';

/** What really reaches this device while the app is closed. */
function useReach({ hasGateway, pushEnabled }) {
  const permission = usePermission();
  const blocked = useBlocked();
  const { token, runsInBackground } = usePush();
  if (!pushEnabled) return 'Off, so nothing rings';
  if (!AlarmService.canRing) return 'For the phone app';
  if (permission !== 'granted') return 'Not allowed on this phone';
  if (blocked.notices || !(hasGateway ? token : runsInBackground))
    return 'On this phone, news shows only in the app';
  return hasGateway
    ? 'Even while the app is closed'
    : 'News comes when the phone lets the app check';
}

function handlePushSwitch(pushEnabled) {
  changeProfile({ pushEnabled });
  if (pushEnabled) allowAlerts();
}

export function AlertSettings({ profile }) {
  return (
    <RowGroup title="Alerts">
      <SwitchRow
        icon="notice"
        title="Push alerts"
        detail={useReach(profile)}
        on={profile.pushEnabled}
        onChange={handlePushSwitch}
      />
      <KindsRow categories={profile.categories} />
      <SwitchRow
        icon="deadline"
        title="Deadline reminders"
        detail="Before a favorite closes"
        on={profile.deadlineReminders}
        onChange={(deadlineReminders) => changeProfile({ deadlineReminders })}
      />
      <ReminderTimesRow profile={profile} />
      <TestAlertRow />
    </RowGroup>
  );
}
