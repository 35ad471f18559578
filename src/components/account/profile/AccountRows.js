import { useState } from 'react';
import { plural } from '../../../domain/text';
import { signOut } from '../../../state/account/account';
import { confirm } from '../../../state/app/question';
import { useAction } from '../../../state/app/useAction';
import { sendBeforeLeaving, useStalledCount } from '../../../state/outbox/accountData';
import { InfoRow } from '../../ui/content/InfoRow';
import { RowGroup } from '../../ui/content/RowGroup';
import { Spinner } from '../../ui/feedback/Spinner';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { PrivacyRow } from './PrivacyRow';

async function signOutKnowingly() {
  const unsent = await sendBeforeLeaving();
  const confirmed =
    unsent === 0 ||
    (await confirm({
      title: `Sign out with ${plural(unsent, 'change')} waiting?`,
      message:
        'What hasn’t reached your account stays on this device, and is sent when you sign in here again.',
      action: 'Sign out anyway',
      kind: 'solid',
    }));
  if (confirmed) await signOut();
}

export function AccountRows() {
  const [deleting, setDeleting] = useState(false);
  const [leaving, run] = useAction();
  const unsent = useStalledCount();
  const waiting = unsent > 0 ? `${plural(unsent, 'change')} not sent yet` : undefined;
  return (
    <>
      <RowGroup title="Account">
        <PrivacyRow />
        <InfoRow
          icon="signOut"
          tone="neutral"
          title="Sign out"
          label="Sign out"
          detail={waiting}
          accessibilityHint={waiting}
          aria-busy={leaving}
          onPress={() => run(signOutKnowingly)}
        >
          {leaving && <Spinner aria-hidden />}
        </InfoRow>
        <InfoRow
          icon="delete"
          tone="danger"
          title="Delete account"
          label="Delete account"
          onPress={() => setDeleting(true)}
        />
      </RowGroup>
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </>
  );
}
