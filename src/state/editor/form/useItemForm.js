import { useState } from 'react';
import { useStore } from 'zustand';
import { checkItemForm, toFormValues } from '../../../domain/item/itemForm';
import { useDevice } from '../../app/device';
import { useAction } from '../../app/useAction';
import { useCheckedForm } from '../../app/useCheckedForm';
import { createFormActions } from './formActions';
import { createItemSaver } from './itemSaver';
import { useUnsavedChanges } from './useUnsavedChanges';

/** The rules of the button that was pressed last go on applying while the editor types. */
function createRules(saver) {
  let pressed = {};
  return {
    check(typed) {
      const { stored } = saver.state.getState();
      return checkItemForm(typed, {
        publishing: pressed.moveTo === 'published' && saver.status() === 'draft',
        stored: pressed.asDraft ? { ...stored, status: 'draft' } : stored,
        today: useDevice.getState().today,
      });
    },

    async validate(form, button) {
      pressed = button;
      let content;
      await form.handleSubmit((valid) => {
        content = valid;
      })();
      return content;
    },
  };
}

/** The editor's form, opened on what useFormStart gave. */
export function useItemForm(memberId, routeId, start) {
  const [saver] = useState(() => createItemSaver(memberId, start));
  const [rules] = useState(() => createRules(saver));
  const form = useCheckedForm(rules.check, {
    defaultValues: toFormValues(start.unsaved?.values ?? start.stored),
  });
  const [actions] = useState(() =>
    createFormActions({
      memberId,
      form,
      saver,
      validate: (button) => rules.validate(form, button),
    }),
  );
  const stored = useStore(saver.state, (state) => state.stored);
  const changes = useUnsavedChanges(memberId, routeId, form, saver);
  const [running, run] = useAction();
  return { ...changes, form, id: saver.id, stored, actions, running, run };
}
