import { AppState } from 'react-native';
import { localMidnight, localToday, shiftDay } from '../../domain/dates';
import { BrowserTabs } from '../../services/device/disk/BrowserTabs';
import { NetworkService } from '../../services/device/NetworkService';
import { onSessionRefused } from '../../services/supabase/connection/api';
import { followTabs, restoreAccount, resumeAccount } from '../account/account';
import { noteRefusedSession } from '../account/session';
import { resumeSignIn } from '../account/signIn/unfinishedSignIn';
import { restoreFeedCache, storeFeedCacheNow } from '../feed/feedCache';
import { endUndo, sendChanges, sendChangesWithin } from '../outbox/accountData';
import { rereadDevice, watchConnection } from './device';
import { queryClient } from './queryClient';

// A sync parses every favorite, where the first screen needs only those of its own cards.
const FIRST_SYNC_DELAY_MS = 250;
// The member's changes get a returning connection first, since it may not last.
const HEAD_START_MS = 1000;

let restoring;

/** Reads what the device holds, once a run. Neither the network nor auth is asked. */
export const restoreDevice = () =>
  (restoring ??= Promise.all([restoreFeedCache(), restoreAccount()]));

async function catchUp() {
  await sendChangesWithin(HEAD_START_MS);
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
  const stopFollowing = BrowserTabs.watch({ onNews: followTabs, onLeave: endUndo });
  const appState = AppState.addEventListener('change', handleAppStateChange);
  const firstSyncTimer = setTimeout(resumeAccount, FIRST_SYNC_DELAY_MS);
  resumeSignIn();
  return () => {
    clearTimeout(firstSyncTimer);
    clearTimeout(midnightTimer);
    stopWatching();
    stopFollowing();
    appState.remove();
  };
}
