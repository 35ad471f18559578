import { AppState } from 'react-native';
import { localMidnight, localToday, shiftDay } from '../../domain/dates';
import { NetworkService } from '../../services/device/NetworkService';
import { onSessionRefused } from '../../services/supabase/connection/api';
import { restoreAccount, resumeAccount } from '../account/account';
import { noteRefusedSession } from '../account/session';
import { resumeSignIn } from '../account/signIn/unfinishedSignIn';
import { restoreFeedCache, storeFeedCacheNow } from '../feed/feedCache';
import { sendChanges } from '../outbox/accountData';
import { rereadDevice, watchConnection } from './device';
import { queryClient } from './queryClient';

let restoring;

/** Reads what the device holds, once a run. Neither the network nor auth is asked. */
export const restoreDevice = () =>
  (restoring ??= Promise.all([restoreFeedCache(), restoreAccount()]));

function catchUp() {
  queryClient.invalidateQueries();
  resumeAccount();
}

/** Keeps the app current across midnight, reconnects and returns from the background. */
export function watchDevice() {
  let midnightTimer;

  function followDate() {
    rereadDevice();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(followDate, localMidnight(shiftDay(localToday(), 1)) - Date.now());
  }

  function handleAppStateChange(state) {
    if (state === 'active') {
      followDate();
      NetworkService.recheck();
      catchUp();
    } else {
      storeFeedCacheNow();
      sendChanges(); // A note does not wait for a pause in the typing that timers may never see.
    }
  }

  onSessionRefused(noteRefusedSession);
  followDate();
  const stopWatching = watchConnection(catchUp);
  const appState = AppState.addEventListener('change', handleAppStateChange);
  resumeAccount();
  resumeSignIn();
  return () => {
    clearTimeout(midnightTimer);
    stopWatching();
    appState.remove();
  };
}
