import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { currentMemberId, requestSignIn, useMember } from '../../../state/account/session';
import { Button } from '../../ui/controls/Button';
import { ReportDialog } from './ReportDialog';

/** Lets a member tell the editors that a published item is wrong. */
export function ReportProblem({ item }) {
  const memberId = useMember()?.id;
  // The dialog stays mounted once opened, so that closing it loses nothing typed.
  const [dialog, setDialog] = useState(null);
  if (item.status !== 'published') return null;

  async function handleOpen() {
    const senderId = currentMemberId() ?? (await requestSignIn('Sign in to report a problem.'))?.id;
    if (senderId) setDialog({ senderId, open: true });
  }

  return (
    <>
      <Button
        small
        kind="plain"
        icon="report"
        label="Report a problem"
        onPress={handleOpen}
        style={styles.button}
      />
      {dialog && dialog.senderId === memberId && (
        <ReportDialog
          itemId={item.id}
          open={dialog.open}
          onClose={() => setDialog({ ...dialog, open: false })}
          onSent={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
