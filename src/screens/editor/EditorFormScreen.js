import { EditorGate } from '../../components/editor/EditorGate';
import { ItemForm } from '../../components/editor/form/ItemForm';
import { MissingItem } from '../../components/item/detail/MissingItem';
import { Screen } from '../../components/ui/layout/Screen';
import { useFormStart } from '../../state/editor/form/useFormStart';

function LoadedForm({ memberId, routeId }) {
  const { start, failed, retry } = useFormStart(memberId, routeId);
  const gone = Boolean(start) && routeId !== 'new' && !start.stored && !start.unsaved;
  if (!start || gone) return <MissingItem gone={gone} failed={failed} onRetry={retry} />;
  return (
    <Screen wide>
      <ItemForm memberId={memberId} routeId={routeId} start={start} />
    </Screen>
  );
}

export function EditorFormScreen({ route }) {
  const { id } = route.params;
  return (
    <EditorGate>
      {(editorId) => <LoadedForm key={id} memberId={editorId} routeId={id} />}
    </EditorGate>
  );
}
