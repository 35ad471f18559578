import { useRef, useState } from 'react';
import { checkItemForm, toFormValues } from '../../domain/item/itemForm';
import { deleteItem, showItemChange } from './editor';
import { createItemSaver } from './itemSaver';
import { ask, confirm } from '../app/question';
import { resumingAfterSignIn } from '../account/session';
import { showToast } from '../app/toast';
import { useAction } from '../app/useAction';
import { useCheckedForm } from '../app/useCheckedForm';

const NO_DATES = { startDate: null, endDate: null, deadline: null };

const CLASHES = {
  conflict: {
    title: 'Another editor changed this item',
    message: 'Nothing was saved. Choose whose version to keep.',
    choices: [
      { label: 'Load their version', value: 'theirs', kind: 'tinted' },
      { label: 'Overwrite with mine', value: 'mine', kind: 'danger' },
    ],
  },
  gone: {
    title: 'Another editor deleted this item',
    message: 'Nothing was saved. You can keep your text as a new draft.',
    choices: [{ label: 'Save as a new draft', value: 'mine' }],
  },
};

/** The editor's form and what its buttons do. Each action calls its `onDone` if it succeeds. */
export function useItemForm(memberId, original) {
  const [saver] = useState(() => createItemSaver(memberId, original));
  const [copySaver] = useState(() => createItemSaver(memberId));
  const [status, setStatus] = useState(original?.status ?? 'draft');
  const [running, run] = useAction();
  const publishing = useRef(false);
  const form = useCheckedForm((typed) => checkItemForm(typed, { publishing: publishing.current }), {
    defaultValues: toFormValues(original),
  });
  const { isDirty } = form.formState;

  /** The saved item, or null when a clash with another editor leaves the form open. */
  async function save(target, content, moveTo) {
    const { outcome, item } = await resumingAfterSignIn(memberId, () =>
      target.save(content, moveTo),
    );
    if (outcome === 'saved') {
      showItemChange(item.id, item);
      return item;
    }
    const choice = await ask({ ...CLASHES[outcome], cancelLabel: 'Keep editing' });
    if (!choice) return null;
    target.overwrite(item);
    setStatus(item?.status ?? 'draft');
    if (choice === 'mine') return save(target, content, item ? moveTo : undefined);
    form.reset(toFormValues(item));
    return null;
  }

  function submit(name, needsPublishRules, act) {
    return run(() => {
      publishing.current = needsPublishRules;
      return form.handleSubmit(act)();
    }, name);
  }

  return {
    form,
    id: saver.id,
    status,
    running,
    isDirty,

    save({ label, moveTo, confirmation }, onDone) {
      // An untouched item moves as it is: one that an operator added may have no link.
      const needsPublishRules = status === 'draft' ? moveTo === 'published' : isDirty;
      return submit(label, needsPublishRules, async (content) => {
        if (!(await save(saver, content, moveTo))) return;
        showToast(confirmation);
        onDone();
      });
    },

    duplicate: (onDone) =>
      submit('duplicate', false, async (content) => {
        const copy = await save(copySaver, { ...content, ...NO_DATES });
        if (!copy) return;
        showToast('Copied as a draft. Set its new dates.');
        onDone(copy);
      }),

    async remove(onDone) {
      const confirmed = await confirm({
        title: 'Delete this opportunity?',
        message: 'It also leaves every member’s favorites and notifications. This can’t be undone.',
        action: 'Delete',
      });
      if (!confirmed) return;
      await run(async () => {
        await deleteItem(memberId, saver.id);
        showToast('Opportunity deleted');
        onDone();
      }, 'delete');
    },
  };
}
