import { useState } from 'react';
import { deleteAccount } from '../../../state/account/account';
import { showToast } from '../../../state/app/toast';
import { useAction } from '../../../state/app/useAction';
import { Banner } from '../../ui/feedback/Banner';
import { Button } from '../../ui/controls/Button';
import { Dialog } from '../../ui/overlays/Dialog';
import { InputBox } from '../../forms/InputBox';
import { Text } from '../../ui/content/Text';

const PROMPT = 'Type DELETE to confirm';

export function DeleteAccountDialog({ onClose }) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);
  const [deleting, run] = useAction(setError);
  const word = typed.trim();
  const handleDelete = () =>
    run(() => deleteAccount().then(() => showToast('Your account was deleted')));

  return (
    <Dialog
      title="Delete your account?"
      message="Your profile, favorites, notes, notifications and settings are removed for good."
      onClose={deleting ? undefined : onClose}
    >
      <Text variant="detailStrong">{PROMPT}</Text>
      <InputBox
        aria-label={PROMPT}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {word !== 'DELETE' && word.toUpperCase() === 'DELETE' && (
        <Text role="alert" variant="detail" color="danger">
          Use capital letters
        </Text>
      )}
      {error && <Banner role="alert" tone="danger" message={error.message} />}
      <Button
        kind="danger"
        label="Delete account"
        disabled={word !== 'DELETE'}
        busy={deleting}
        onPress={handleDelete}
      />
    </Dialog>
  );
}
