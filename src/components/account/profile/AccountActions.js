import { useState } from 'react';
import { plural } from '../../../domain/text';
import { signOut } from '../../../state/account/account';
import { countWaiting } from '../../../state/favorites/favorites';
import { confirm } from '../../../state/app/question';
import { Button } from '../../ui/controls/Button';
import { DeleteAccountDialog } from './DeleteAccountDialog';

async function handleSignOut() {
  const waiting = countWaiting();
  const confirmed =
    waiting === 0 ||
    (await confirm({
      title: `Sign out with ${plural(waiting, 'change')} waiting?`,
      message:
        'Your latest favorites haven’t reached your account. They stay on this device, and are sent when you sign in here again.',
      action: 'Sign out anyway',
      kind: 'solid',
    }));
  if (confirmed) await signOut();
}

export function AccountActions() {
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <Button kind="tinted" icon="log-out-outline" label="Sign out" onPress={handleSignOut} />
      <Button kind="plainDanger" label="Delete account" onPress={() => setDeleting(true)} />
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </>
  );
}
