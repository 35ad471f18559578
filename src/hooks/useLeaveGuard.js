import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppService } from '../services/device/AppService';
import { confirm } from '../state/app/question';

/** Asks before a screen with unsaved changes is left. Gives `leave(go)`, which does not ask. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      finished.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        action: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  useEffect(() => (hasChanges ? AppService.askBeforeClosing() : undefined), [hasChanges]);

  return (go) => {
    finished.current = true;
    go();
  };
}
