import { Fragment, useState } from 'react';
import { useIsEditor } from '../../state/account/profile';
import { requestSignIn, useMember } from '../../state/account/session';
import { StateMessage } from '../ui/feedback/StateMessage';
import { BackBar } from '../ui/layout/BackBar';
import { Screen } from '../ui/layout/Screen';
import { ScrollBody } from '../ui/layout/ScrollBody';

/**
 * Draws `children(editorId)` for an editor, and a locked screen for anyone else. The content
 * outlives its editor's session, so nothing typed is lost.
 */
export function EditorGate({ children }) {
  const member = useMember();
  const isEditor = useIsEditor();
  const [editorId, setEditorId] = useState(null);
  if (member && isEditor && editorId !== member.id) setEditorId(member.id);
  if (member && !isEditor && editorId && editorId !== member.id) setEditorId(null);

  if (editorId) return <Fragment key={editorId}>{children(editorId)}</Fragment>;
  return (
    <Screen>
      <BackBar title="Editor" />
      <ScrollBody>
        <StateMessage
          icon="closed"
          tone="neutral"
          title="For editors only"
          message="Writing opportunities needs an editor’s account."
          action={!member && { label: 'Sign in', onPress: () => requestSignIn() }}
        />
      </ScrollBody>
    </Screen>
  );
}
