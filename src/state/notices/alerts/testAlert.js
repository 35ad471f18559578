import { AlarmService } from '../../../services/device/alerts/AlarmService';
import { showToast } from '../../app/toast';
import { openSystemSettings, refreshPermission } from './permission';
import { syncPush } from './push';

const MESSAGE = { title: 'Alerts work on this phone', body: 'A reminder looks like this.' };
const TO_SETTINGS = { label: 'Open settings', onPress: openSystemSettings };

export async function sendTestAlert() {
  const permission = await refreshPermission({ ask: true });
  syncPush();
  try {
    if (permission !== 'granted' || (await AlarmService.areRemindersBlocked()))
      return showToast('Not sent: system settings block it', TO_SETTINGS);
    await AlarmService.show(MESSAGE, 'reminders');
    showToast('Sent. If you see nothing, check Do Not Disturb.');
  } catch {
    showToast('This phone couldn’t show the alert');
  }
}
