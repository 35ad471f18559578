import { useState } from 'react';
import { BackBar } from '../../components/ui/layout/BackBar';
import { ItemForm } from '../../components/editor/form/ItemForm';
import { MissingItem } from '../../components/item/detail/MissingItem';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { StateMessage } from '../../components/ui/feedback/StateMessage';
import { useItemToEdit } from '../../state/editor/editor';
import { useIsEditor } from '../../state/account/profile';
import { requestSignIn, useMember } from '../../state/account/session';

function LoadedForm({ memberId, id }) {
  const { data: item, isError, isFetching, refetch } = useItemToEdit(memberId, id);
  if (id && !item)
    return (
      <MissingItem gone={item === null} failed={isError && !isFetching} onRetry={() => refetch()} />
    );
  return (
    <Screen>
      <ItemForm memberId={memberId} original={item} />
    </Screen>
  );
}

export function EditorFormScreen({ route }) {
  const { id } = route.params;
  const member = useMember();
  const isEditor = useIsEditor();
  // The form outlives its editor's session, so nothing typed is lost. It is shut to anyone else.
  const [editorId, setEditorId] = useState(null);
  if (isEditor && editorId !== member.id) setEditorId(member.id);

  if (editorId && (!member || member.id === editorId)) {
    return <LoadedForm key={editorId} memberId={editorId} id={id === 'new' ? undefined : id} />;
  }
  return (
    <Screen>
      <BackBar title="Editor" />
      <ScrollBody>
        <StateMessage
          icon="lock-closed-outline"
          tone="neutral"
          title="For editors only"
          message="Writing opportunities needs an editor’s account."
          action={!member && { label: 'Sign in', onPress: () => requestSignIn() }}
        />
      </ScrollBody>
    </Screen>
  );
}
