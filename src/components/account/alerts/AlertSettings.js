import { categoryIcons } from '../../../config/theme';
import { CATEGORIES, CATEGORY_LABELS } from '../../../domain/categories';
import { flipSwitch, useSwitches } from '../../../state/account/alertSwitches';
import { openPushSettings, syncPush, usePush } from '../../../state/notices/alerts/push';
import { Banner } from '../../ui/feedback/Banner';
import { Card } from '../../ui/content/Card';
import { SwitchRow } from '../../forms/SwitchRow';

export function AlertSettings() {
  const isOn = useSwitches();
  const permission = usePush((state) => state.permission);
  const bind = (name) => ({ on: isOn(name), onChange: (on) => flipSwitch(name, on) });
  return (
    <>
      <Card title="Alerts">
        {permission === 'denied' && (
          <Banner
            icon="notifications-off"
            title="Push is off in system settings"
            message="Notices still arrive in the Notifications tab."
            action={{ label: 'Open settings', onPress: openPushSettings }}
          />
        )}
        {permission === 'undetermined' && isOn('pushEnabled') && (
          <Banner
            tone="accent"
            icon="notifications"
            title="This device isn’t getting pushes yet"
            message="It needs your permission first."
            action={{ label: 'Allow alerts', onPress: () => syncPush({ ask: true }) }}
          />
        )}
        <SwitchRow
          title="Push alerts"
          detail={
            permission === 'unavailable'
              ? 'Sent to the installed phone app'
              : 'Even while the app is closed'
          }
          {...bind('pushEnabled')}
        />
        <SwitchRow
          title="Deadline reminders"
          detail="3 days before a favorite closes"
          {...bind('deadlineReminders')}
        />
      </Card>
      <Card title="Kinds to hear about">
        {CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            icon={categoryIcons[category]}
            tone={category}
            title={CATEGORY_LABELS[category]}
            {...bind(category)}
          />
        ))}
      </Card>
    </>
  );
}
