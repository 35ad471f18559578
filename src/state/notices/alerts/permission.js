import { create } from 'zustand';
import { oneAtATime } from '../../../domain/oneAtATime';
import { PushGateway } from '../../../services/device/alerts/PushGateway';
import { showToast } from '../../app/toast';

/** 'granted', 'denied', 'undetermined' or 'unavailable'; null until the system has said. */
export const usePermission = create(() => null);

const inOrder = oneAtATime();

/** Reads the system's permission again, and gives it. Prompts only if `ask`. */
export const refreshPermission = ({ ask = false } = {}) =>
  inOrder(async () => {
    const permission = await PushGateway.readPermission({ ask }).catch(usePermission.getState);
    usePermission.setState(permission);
    return permission;
  });

export const openSystemSettings = () =>
  PushGateway.openSettings().catch(() => showToast('Couldn’t open settings'));
