import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppService } from '../services/device/AppService';
import { confirm } from '../state/app/question';
import { showToast } from '../state/app/toast';

const askToDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    action: 'Discard',
    cancelLabel: 'Keep editing',
  });

/**
 * Asks before a screen with unsaved changes is left. While it is `busy` with a call that cannot be
 * stopped, Discard is not offered and the screen stays. Gives `leave(go)`, which does not ask.
 */
export function useLeaveGuard(hasChanges, { busy = false, onDiscard } = {}) {
  const navigation = useNavigation();
  const finished = useRef(false);
  const guarded = hasChanges || busy;

  usePreventRemove(guarded, async ({ data }) => {
    if (finished.current) {
      navigation.dispatch(data.action);
    } else if (busy) {
      showToast('Waiting for the server’s answer…');
    } else if (await askToDiscard()) {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => (guarded ? AppService.askBeforeClosing() : undefined), [guarded]);

  return (go) => {
    finished.current = true;
    go();
  };
}
