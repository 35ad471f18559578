import { hasApplied, stageLabel } from '../../../domain/favorites/stages';
import { showToast } from '../../app/toast';
import { setStage } from '../../favorites/applications';
import { readFavorite } from '../../favorites/favorites';
import { queryClient } from '../../app/queryClient';
import { feedKey } from '../../feed/feedCache';
import { syncAccount } from '../../outbox/accountData';
import { reloadNotices } from '../noticeCache';
import { markPushRead } from '../readMarks';
import { syncAlarms } from './alarms';

function markApplied(id) {
  const favorite = readFavorite(id);
  // The alarm may have been on show for days.
  if (!favorite || hasApplied(favorite.stage)) return;
  setStage(id, 'applied');
  showToast(`Marked as ${stageLabel('applied', favorite.item.category)}`, {
    label: 'Undo',
    onPress: () => setStage(id, favorite.stage),
  });
}

function handleAlarm({ payload: { opportunityId }, tapped, button }, { openItem, openTab }) {
  if (button) markApplied(opportunityId);
  syncAlarms();
  if (!tapped) return;
  if (opportunityId) openItem(opportunityId);
  else openTab('Favorites');
}

function handleNotice({ payload, tapped }, { openItem, openTab }) {
  // FCM sends the count as text.
  const merged = Number(payload.count) > 1;
  reloadNotices();
  queryClient.invalidateQueries({ queryKey: feedKey() });
  // A moved or withdrawn favorite moves its alarms.
  syncAccount();
  if (!tapped) return;
  if (merged) openTab('Notifications');
  else if (payload.opportunityId) {
    markPushRead(payload);
    openItem(payload.opportunityId);
  }
}

/** Acts on a push or a local notification that has arrived, or was tapped. */
export function handleAlert(alert, navigate) {
  if (alert.payload.kind === 'alarm') handleAlarm(alert, navigate);
  else if (alert.payload.kind) handleNotice(alert, navigate);
}
