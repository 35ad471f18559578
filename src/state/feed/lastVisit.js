// A visit begins when the app starts, or returns after a while in the background.
// Times are the server's, like the items' own, so a wrong clock on the device does no harm.
import { AppState } from 'react-native';
import { create } from 'zustand';
import { isInstant } from '../../domain/dates';
import { DiskService } from '../../services/device/DiskService';

const BETWEEN_VISITS_MS = 30 * 60 * 1000;

const useVisits = create(() => ({ last: null, current: null }));

export const useLastVisit = () => useVisits((visits) => visits.last);

export async function restoreLastVisit() {
  const last = (await DiskService.device.read('lastVisit', isInstant)) ?? null;
  useVisits.setState({ last, current: last });
}

/** Takes the time from a reply, so that a visit spent offline leaves the unseen items new. */
export function noteVisit(serverTime) {
  if (AppState.currentState === 'background') return;
  useVisits.setState({ current: serverTime });
  DiskService.device.cache({ lastVisit: serverTime });
}

/** Gives the function that stops watching. */
export function watchVisits() {
  let leftAt = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      leftAt ??= Date.now();
      return;
    }
    if (leftAt !== null && Date.now() - leftAt >= BETWEEN_VISITS_MS)
      useVisits.setState(({ current }) => ({ last: current }));
    leftAt = null;
  });
  return () => subscription.remove();
}
