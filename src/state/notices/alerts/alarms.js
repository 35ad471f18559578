// Brings the phone's alarms in line with the plan.
import { create } from 'zustand';
import { isAlarmRecord, momentOf, readClock, recordAlarms } from '../../../domain/alarms/clock';
import { MAX_ALARMS, planAlarms, wantsAlarms } from '../../../domain/alarms/plan';
import { describeAlarm } from '../../../domain/alarms/wording';
import { oneAtATime } from '../../../domain/oneAtATime';
import { AlarmService } from '../../../services/device/alerts/AlarmService';
import { PushGateway } from '../../../services/device/alerts/PushGateway';
import { DiskService } from '../../../services/device/DiskService';
import { readProfile } from '../../account/profile';
import { currentMemberId } from '../../account/session';
import { readFavoriteList } from '../../favorites/favorites';
import { refreshPermission, usePermission } from './permission';

/**
 * `clock` is the latest plan's. `fullAfter` is its last day, when the phone has room for no more.
 * `needsSync` means that the device lacks what a plan is made from.
 */
export const useAlarms = create(() => ({
  clock: null,
  fullAfter: null,
  needsSync: false,
  failed: false,
}));

const inOrder = oneAtATime();

const withMessage = (alarm) => ({ ...alarm, message: { kind: 'alarm', ...describeAlarm(alarm) } });

function planForMember(clock) {
  if (!currentMemberId()) return [];
  const permission = usePermission.getState();
  if (permission !== 'granted') return permission ? [] : null;
  const settings = readProfile();
  const { favorites, loaded } = readFavoriteList();
  // A list that gave way to a full disk must not take its alarms with it.
  if (!settings || (!loaded && wantsAlarms(settings))) return null;
  return planAlarms({ favorites, settings, clock });
}

/** A plan that cannot be made yet leaves the alarms as they are. */
async function follow(makePlan) {
  const record = await DiskService.device.read('alarms', isAlarmRecord);
  const clock = readClock(momentOf(new Date()), record, await AlarmService.pendingDays());
  const alarms = AlarmService.canRing && makePlan(clock);
  if (!alarms) return { clock, needsSync: true };

  await AlarmService.hold(alarms.map(withMessage));
  if (record || alarms.length > 0)
    await DiskService.device.cache({ alarms: recordAlarms(clock, alarms) });
  return { clock, needsSync: false, fullAfter: alarms[MAX_ALARMS - 1]?.day ?? null };
}

const report = (task) =>
  inOrder(task).then(
    (outcome) => useAlarms.setState({ ...outcome, failed: false }),
    () => useAlarms.setState({ clock: readClock(momentOf(new Date())), failed: true }),
  );

export async function syncAlarms() {
  if (currentMemberId() && !usePermission.getState()) await refreshPermission();
  await report(() => follow(planForMember));
}

/** For a screen that speaks of the next reminder, after the app has been open across an hour. */
export function syncAlarmsIfStale() {
  if (useAlarms.getState().clock?.hour !== new Date().getHours()) syncAlarms();
}

/** Takes away a former member's alarms, and whatever is on show. Needs no connection. */
const clearAlarms = () => report(() => follow(() => []).finally(() => PushGateway.dismissAll()));

/** An account's opener. Planning waits for `watchAlerts`, so that the start does not. */
export const openAlarms = async () => clearAlarms;
