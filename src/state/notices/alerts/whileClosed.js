import { isQuietHour } from '../../../domain/alarms/clock';
import { localToday } from '../../../domain/dates';
import { noticeAlert } from '../../../domain/notices/noticeAlert';
import { oneAtATime } from '../../../domain/oneAtATime';
import { isText } from '../../../domain/shapes';
import { AlarmService } from '../../../services/device/alerts/AlarmService';
import { DiskService } from '../../../services/device/DiskService';
import { NetworkService } from '../../../services/device/NetworkService';
import { NoticeService } from '../../../services/supabase/NoticeService';
import { readProfile } from '../../account/profile';
import { currentMemberId } from '../../account/session';
import { restoreDevice } from '../../app/lifecycle';
import { syncAccount } from '../../outbox/accountData';
import { syncAlarms } from './alarms';
import { refreshPermission } from './permission';
import { reconcileDevice } from './push';

const inOrder = oneAtATime();

/**
 * Stands in for a push, with one notification for all that is unread and not yet announced. One time
 * marks the place, because the server commits notices in the order of their times.
 */
async function announceUnread(memberId) {
  const disk = DiskService.account(memberId);
  const announced = await disk.read('announced', isText);
  const news = await NoticeService.loadUnannounced(memberId, announced ?? null);
  if (!news || memberId !== currentMemberId()) return;

  const { hasGateway } = readProfile();
  if (!hasGateway && isQuietHour(new Date().getHours())) return;
  // Stored first, and for what a gateway pushed too, so that nothing is ever announced twice.
  await disk.write({ announced: news.newestAt });
  if (hasGateway) return;
  try {
    await AlarmService.show(noticeAlert(news, localToday()), 'notices');
  } catch (error) {
    await disk.write({ announced });
    throw error;
  }
}

/** The background task's work. The system may have started the app for this alone. */
export const catchUpWhileClosed = () =>
  inOrder(async () => {
    // A sleeping app hears nothing of the network, and may still believe that it is offline.
    await Promise.all([restoreDevice(), NetworkService.recheck()]);
    const memberId = currentMemberId();
    const permission = await refreshPermission();
    // Before the network too: a new time zone needs no server, and the system may cut us short.
    await syncAlarms();
    await reconcileDevice();
    if (!memberId || !(await syncAccount())) return;
    await syncAlarms();
    if (permission === 'granted' && readProfile()?.pushEnabled) await announceUnread(memberId);
  });
