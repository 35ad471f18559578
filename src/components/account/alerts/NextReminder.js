import { useEffect } from 'react';
import { findNextReminder } from '../../../domain/alarms/nextReminder';
import { AlarmService } from '../../../services/device/alerts/AlarmService';
import { useMemberProfile } from '../../../state/account/profile';
import { syncAlarmsIfStale, useAlarms } from '../../../state/notices/alerts/alarms';
import { IconTile } from '../../ui/content/IconTile';
import { Fill, Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';
import { Banner } from '../../ui/feedback/Banner';
import { useAlarmObstacle } from './useAlarmObstacle';

function describe(next, obstacle, fullAfter) {
  if (next.reason) return { title: 'No reminder', detail: next.reason };
  if (!AlarmService.canRing) {
    return {
      title: 'No alarm in a browser',
      detail: `Add it to your calendar, or the phone app can remind you ${next.when}.`,
    };
  }
  if (obstacle) return { title: 'No reminder', detail: obstacle.reason, remedy: obstacle.remedy };
  if (fullAfter && next.day > fullAfter) {
    return {
      title: 'Reminder not set yet',
      detail: `It is due ${next.when}, and is set once nearer ones have made room.`,
    };
  }
  return { title: `Reminder ${next.when}`, detail: next.lead, isSet: true };
}

function Reminder({ favorite, profile }) {
  const { clock, fullAfter } = useAlarms();
  const obstacle = useAlarmObstacle(profile);
  const next = findNextReminder(favorite, profile, clock);
  const { title, detail, remedy, isSet } = describe(next, obstacle, fullAfter);
  if (remedy)
    return (
      <Banner icon="alertsOff" title={title} message={detail} action={remedy} tone="neutral" />
    );
  return (
    <Row>
      <IconTile icon={isSet ? 'reminder' : 'alertsOff'} tone={isSet ? 'accent' : 'neutral'} />
      <Fill>
        <Text variant="detailStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Fill>
    </Row>
  );
}

/** When a saved item next rings on this phone, or why it will not. */
export function NextReminder({ item, stage }) {
  const profile = useMemberProfile();
  const planned = useAlarms((state) => state.clock !== null);
  useEffect(() => {
    syncAlarmsIfStale();
  }, []);
  return profile && planned ? <Reminder favorite={{ item, stage }} profile={profile} /> : null;
}
