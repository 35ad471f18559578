// The signed-in member's data, connected to this device's disk, server and screens.
import { create } from 'zustand';
import { DiskService } from '../../services/device/DiskService';
import { callAsMember } from '../../services/supabase/connection/api';
import { createAccountDataService } from '../../services/supabase/AccountDataService';
import { useDevice } from '../app/device';
import { announceItems, onItemChanges } from '../app/itemChanges';
import { whenQueriesRest } from '../app/queryClient';
import { hideToast, showToast } from '../app/toast';
import { openAccountData } from '../sync/openAccountData';
import { afterUndo } from './afterUndo';
import { keepRefusals } from './refusals';

/** Changes with `data`. `favoritesVersion` counts the changes that a list of favorites shows. */
export const useAccountData = create(() => ({ data: null, favoritesVersion: 0 }));

export const currentData = () => useAccountData.getState().data;

const announce = ({ ofFavorites, ...rest }) =>
  useAccountData.setState(({ favoritesVersion }) => ({
    ...rest,
    favoritesVersion: favoritesVersion + Number(ofFavorites),
  }));

async function reportDiskFailure() {
  await afterUndo();
  showToast('Storage is full. Keep Foothold open until your changes are sent.');
}

export async function openMemberData(memberId) {
  const data = await openAccountData({
    folder: DiskService.account(memberId),
    today: () => useDevice.getState().today,
    server: {
      ...createAccountDataService(memberId, (...call) => callAsMember(...call)),
      isReachable: () => useDevice.getState().online,
      whenIdle: () => whenQueriesRest(),
    },
    listeners: {
      onChange: announce,
      onDiskFailure: reportDiskFailure,
      onItemsEdited: (items) => announceItems(items.map((item) => ({ id: item.id, item }))),
      onRefused: (refusals) => keepRefusals(memberId, refusals),
    },
  });
  const stopListening = onItemChanges(data.takeItems);
  announce({ data, ofFavorites: true });
  return () => {
    stopListening();
    announce({ data: null, ofFavorites: true });
    return data.close();
  };
}

/** Records one change, of a kind in changeKinds.js. */
export const submit = (change, options) => currentData()?.submit(change, options);

export const waitingReads = () => currentData()?.waitingReads() ?? [];

/** Resolves once what waits has been tried. */
export const sendChanges = async () => currentData()?.send();

/** The same, for a caller that will not wait for a request that hangs. */
export const sendChangesWithin = (limitMs) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, limitMs);
    sendChanges().then(() => resolve(clearTimeout(timer)));
  });

/** Sends what waits and fetches what changed. Gives whether the server answered; never rejects. */
export async function syncAccount() {
  const data = currentData();
  if (!data) return false;
  const [answered] = await Promise.all([data.refresh(), data.send(), data.readNotes()]);
  data.fetchTexts();
  return answered;
}

/** For a sign-out or a tab that closes: what waited for its Undo to pass can go. */
export function endUndo() {
  hideToast();
  currentData()?.endHolds();
}

const LEAVING_LIMIT_MS = 2000;

/** Gives what waits a last chance, and then the number of changes that are still unsent. */
export async function sendBeforeLeaving() {
  const data = currentData();
  if (!data?.unsent()) return 0;
  endUndo();
  await sendChangesWithin(LEAVING_LIMIT_MS);
  return data.unsent();
}

/** The number of changes that could not be sent. One that is merely on its way does not count. */
export function useStalledCount() {
  const online = useDevice((state) => state.online);
  return useAccountData(({ data }) =>
    data && (data.status.stalled || !online) ? data.unsent() : 0,
  );
}
