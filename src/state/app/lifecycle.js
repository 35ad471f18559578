import { AppState } from 'react-native';
import { localMidnight, localToday, shiftDay } from '../../domain/dates';
import { onSessionRefused } from '../../services/supabase/connection/api';
import { NetworkService } from '../../services/device/NetworkService';
import { restoreAccount } from '../account/account';
import { rereadDevice, useDevice } from './device';
import { syncFavorites } from '../favorites/favorites';
import { restoreFeedCache, storeFeedCacheNow } from '../feed/feedCache';
import { syncPush } from '../notices/alerts/push';
import { queryClient } from './queryClient';
import { noteRefusedSession } from '../account/session';

/** Reads what the device holds. Neither the network nor auth is asked. */
export const restoreDevice = () => Promise.all([restoreFeedCache(), restoreAccount()]);

function syncAccount() {
  syncFavorites();
  syncPush();
}

function catchUp() {
  syncAccount();
  queryClient.invalidateQueries();
}

/** Keeps the app current across midnight, reconnects and returns from the background. */
export function watchDevice() {
  let midnightTimer;

  function followDate() {
    rereadDevice();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(followDate, localMidnight(shiftDay(localToday(), 1)) - Date.now());
  }

  function handleNetworkChange() {
    const wasOnline = useDevice.getState().online;
    rereadDevice();
    if (!wasOnline && useDevice.getState().online) catchUp();
  }

  function handleAppStateChange(state) {
    storeFeedCacheNow();
    if (state !== 'active') return;
    followDate();
    NetworkService.recheck();
    catchUp();
  }

  onSessionRefused(noteRefusedSession);
  followDate();
  syncAccount();
  const stopNetwork = NetworkService.onChange(handleNetworkChange);
  const appState = AppState.addEventListener('change', handleAppStateChange);
  return () => {
    clearTimeout(midnightTimer);
    stopNetwork();
    appState.remove();
  };
}
