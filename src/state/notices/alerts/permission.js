import { create } from 'zustand';
import { oneAtATime } from '../../../domain/oneAtATime';
import { AlarmService } from '../../../services/device/alerts/AlarmService';
import { PushGateway } from '../../../services/device/alerts/PushGateway';
import { showToast } from '../../app/toast';

/** 'granted', 'denied', 'undetermined' or 'unavailable'; null until the system has said. */
export const usePermission = create(() => null);

/** Android's settings can also switch off one kind of alert. */
export const useBlocked = create(() => ({ notices: false, reminders: false }));

const inOrder = oneAtATime();

/** Reads the system's permission again, and gives it. Prompts only if `ask`. */
export const refreshPermission = ({ ask = false } = {}) =>
  inOrder(async () => {
    const permission = await PushGateway.readPermission({ ask }).catch(usePermission.getState);
    useBlocked.setState(await AlarmService.readBlocked().catch(useBlocked.getState));
    usePermission.setState(permission);
    return permission;
  });

export const openSystemSettings = () =>
  PushGateway.openSettings().catch(() => showToast('Couldn’t open settings'));

export const pointToSettings = (message) =>
  showToast(message, { label: 'Settings', onPress: openSystemSettings });
