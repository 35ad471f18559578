import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { checkItemForm, toFormValues } from '../../../domain/item/itemForm';
import { useDevice } from '../../app/device';
import { useAction } from '../../app/useAction';
import { useCheckedForm } from '../../app/useCheckedForm';
import { createFormActions } from './formActions';
import { createItemSaver } from './itemSaver';
import { forgetUnsavedForm, keepUnsavedForm } from './unsavedForms';

/** Follows the form, and keeps it on the device for as long as it has unsaved changes. */
function useUnsavedChanges(memberId, routeId, { form, saver, actions }) {
  const [hasChanges, setHasChanges] = useState(actions.hasChanges);
  const [isKept, setIsKept] = useState(true);
  const { subscribe, getValues } = form;

  useEffect(() => {
    function follow() {
      const changed = actions.hasChanges();
      const { version, ownContent } = saver.state.getState();
      setHasChanges(changed);
      const written = changed
        ? keepUnsavedForm(memberId, routeId, {
            id: saver.id,
            version,
            ownContent,
            values: getValues(),
          })
        : forgetUnsavedForm(memberId, routeId);
      written.then(
        () => setIsKept(true),
        () => setIsKept(!changed),
      );
    }
    follow();
    const stops = [
      subscribe({ formState: { values: true }, callback: follow }),
      saver.state.subscribe(follow),
    ];
    return () => stops.forEach((stop) => stop());
  }, [memberId, routeId, subscribe, getValues, saver, actions]);

  return { hasChanges, isKept };
}

/** The editor's form, opened on what useFormStart gave. */
export function useItemForm(memberId, routeId, start) {
  const [saver] = useState(() => createItemSaver(memberId, start));
  const stored = useStore(saver.state, (state) => state.stored);
  const [running, run] = useAction();
  // The rules of the button that was pressed last go on applying while the editor types.
  const rules = useRef({});

  function check(typed) {
    const { publishing, asDraft } = rules.current;
    const item = saver.state.getState().stored;
    const { today } = useDevice.getState();
    return checkItemForm(typed, {
      publishing,
      today,
      stored: asDraft ? { ...item, status: 'draft' } : item,
    });
  }
  const form = useCheckedForm(check, {
    defaultValues: toFormValues(start.unsaved?.values ?? start.stored),
  });

  async function validate(pressed) {
    rules.current = pressed;
    let content;
    await form.handleSubmit((valid) => {
      content = valid;
    })();
    return content;
  }
  const [actions] = useState(() => createFormActions({ memberId, form, saver, validate }));

  return {
    ...useUnsavedChanges(memberId, routeId, { form, saver, actions }),
    form,
    id: saver.id,
    stored,
    actions,
    running,
    run,
    forget: () => forgetUnsavedForm(memberId, routeId),
  };
}
