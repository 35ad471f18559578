import { momentOf, readClock } from '../../../domain/alarms/clock';
import { planAlarms } from '../../../domain/alarms/plan';
import { AlarmService } from '../../../services/device/alerts/AlarmService';
import { DiskService } from '../../../services/device/DiskService';
import { readProfile } from '../../account/profile';
import { confirm, useQuestion } from '../../app/question';
import { readFavorites } from '../../favorites/favorites';
import { usePermission } from './permission';
import { allowAlerts } from './push';

function wouldRing() {
  const settings = readProfile();
  const clock = readClock(momentOf(new Date()));
  return settings && planAlarms({ favorites: readFavorites(), settings, clock }).length > 0;
}

/**
 * Asks once on this device, when a favorite first has something to ring for. Our own question
 * comes first, because the system's can be put only once.
 */
export async function offerAlarms() {
  if (!AlarmService.canRing || usePermission.getState() !== 'undetermined') return;
  const offered = await DiskService.device.read('alarmsOffered', Boolean);
  if (offered || useQuestion.getState().question || !wouldRing()) return;

  DiskService.device.cache({ alarmsOffered: true });
  const wanted = await confirm({
    title: 'Want a reminder in time?',
    message:
      'This phone can remind you before a favorite closes or starts, even with no connection.',
    action: 'Allow reminders',
    kind: 'solid',
    cancelLabel: 'Not now',
  });
  if (wanted) await allowAlerts();
}
