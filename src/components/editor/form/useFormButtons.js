import { useNavigation } from '@react-navigation/native';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';

/** The props of each of the form's buttons, by name, and where each leads. Takes useItemForm's result. */
export function useFormButtons(routeId, { actions, hasChanges, running, run, forget }) {
  const navigation = useNavigation();
  const leave = useLeaveGuard(hasChanges, { busy: Boolean(running), onDiscard: forget });
  const goToList = () => navigation.popTo('Tabs', { screen: 'Editor' });
  const openForm = (id) => navigation.replace('EditorForm', { id });

  function button(label, act, goOn = goToList) {
    async function actAndLeave() {
      const result = await act();
      if (!result) return;
      await forget();
      leave(() => goOn(result));
    }
    const busy = running === label;
    return {
      label,
      busy,
      disabled: Boolean(running) && !busy,
      onPress: () => run(actAndLeave, label),
    };
  }

  const publish = () => actions.save('published');
  return {
    saveDraft: button('Save draft', () => actions.save()),
    saveChanges: button('Save changes', () => actions.save()),
    publish: button('Publish', publish),
    publishAndAdd: button('Publish and add another', publish, () => openForm('new')),
    archive: button('Archive', () => actions.save('archived')),
    restore: button('Restore', publish),
    duplicate: button('Duplicate as draft', actions.duplicate, (copy) => openForm(copy.id)),
    remove: button('Delete', actions.remove),
    revert: { label: 'Revert', onPress: () => openForm(routeId) },
  };
}
