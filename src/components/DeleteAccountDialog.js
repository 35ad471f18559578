import { useState } from 'react';
import { deleteAccount } from '../state/account';
import { useSession } from '../state/session';
import { showToast } from '../state/toast';
import { useAction } from '../state/useAction';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { InputBox } from './InputBox';
import { Text } from './Text';

const PROMPT = 'Type DELETE to confirm';

export function DeleteAccountDialog({ onClose }) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);
  const [deleting, run] = useAction(setError);
  // A dialog would cover Sign in, which opens if the session turns out to be over.
  const signingIn = useSession((state) => state.prompt !== null);
  if (signingIn) return null;

  const word = typed.trim();
  const handleDelete = () =>
    run(() => deleteAccount().then(() => showToast('Your account was deleted')));

  return (
    <Dialog
      title="Delete your account?"
      message="Your profile, favorites, notifications and settings are removed for good."
      onClose={onClose}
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
      {error && <Banner role="alert" tone="danger" icon="alert-circle" message={error.message} />}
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
