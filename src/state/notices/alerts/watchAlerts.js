import debounce from 'lodash.debounce';
import { AppState } from 'react-native';
import { PushGateway } from '../../../services/device/alerts/PushGateway';
import { onProfileChange } from '../../account/profile';
import { useSession } from '../../account/session';
import { useDevice } from '../../app/device';
import { onFavoritesChange } from '../../favorites/favorites';
import { syncAlarms } from './alarms';
import { handleAlert } from './handleAlert';
import { offerAlarms } from './offerAlarms';
import { usePermission } from './permission';
import { replaceToken } from './push';

// Lets a tap paint first, and makes one plan of a burst of changes.
const SETTLE_MS = 300;

/** Keeps the alarms current while the app is open, and follows what arrives or is tapped. */
export function watchAlerts({ openItem, openTab }) {
  const replan = debounce(syncAlarms, SETTLE_MS);
  const offer = debounce(offerAlarms, SETTLE_MS);
  replan();

  // At once: timers stop when the app leaves, and it may come back in another time zone.
  const appState = AppState.addEventListener('change', syncAlarms);
  const stops = [
    ...[onFavoritesChange, onProfileChange].flatMap((on) => [on(replan), on(offer)]),
    usePermission.subscribe(replan),
    useDevice.subscribe(replan),
    useSession.subscribe(replan),
    PushGateway.onReceive((alert) => handleAlert(alert, { openItem, openTab })),
    PushGateway.onTokenChange(replaceToken),
    () => appState.remove(),
    replan.cancel,
    offer.cancel,
  ];
  return () => stops.forEach((stop) => stop());
}
