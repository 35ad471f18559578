import { AlarmService } from '../../../services/device/alerts/AlarmService';
import { showToast } from '../../app/toast';
import { pointToSettings, useBlocked } from './permission';
import { allowAlerts } from './push';

const MESSAGE = { title: 'Alerts work on this phone', body: 'A reminder looks like this.' };

export async function sendTestAlert() {
  if ((await allowAlerts()) !== 'granted' || useBlocked.getState().reminders)
    return pointToSettings('Not sent: system settings block it');
  await AlarmService.show(MESSAGE, 'reminders').then(
    () => showToast('Sent. If you see nothing, check Do Not Disturb.'),
    () => showToast('This phone couldn’t show the alert'),
  );
}
