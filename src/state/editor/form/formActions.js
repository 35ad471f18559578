import { contentKey, overError, toFormValues } from '../../../domain/item/itemForm';
import { isUndated } from '../../../domain/item/itemRules';
import { DeliveryService } from '../../../services/supabase/DeliveryService';
import { resumingAfterSignIn } from '../../account/session';
import { showError, showToast } from '../../app/toast';
import { createItemSaver } from './itemSaver';
import { askAboutClash, askCopyDates, askToDelete, askWhichKeepsEdits } from './questions';

// By the status before and after, so that a toast says what happened, whichever button was pressed.
const RESULTS = {
  draft: { draft: 'Draft saved', published: 'Published. Members are being notified.' },
  published: { published: 'Changes saved', archived: 'Moved to the archive' },
  archived: { archived: 'Changes saved', published: 'Restored. It isn’t announced again.' },
};
const ALREADY_THERE = {
  published: 'It was already live. Your changes are saved.',
  archived: 'It was already archived. Your changes are saved.',
};

/**
 * What the form's buttons do. Each gives a true value when the form has nothing left to hold.
 * `validate({ moveTo, asDraft })` gives the form's content, or shows its errors.
 */
export function createFormActions({ memberId, form, saver, validate }) {
  const typedContent = () => contentKey(form.getValues());
  const hasChanges = () => saver.isUnsaved(form.getValues());
  let copySaver = null;

  /** Gives 'saved', 'remade' for a deleted item kept as a draft, or nothing if the form stays. */
  async function store(moveTo) {
    const content = await validate({ moveTo });
    if (!content) return undefined;
    const reply = await saver.store(content, moveTo);
    if (reply.outcome === 'saved') return 'saved';

    const choice = await askAboutClash(reply);
    if (!choice) return undefined;
    saver.accept(reply.item);
    if (choice === 'theirs') return form.reset(toFormValues(reply.item));
    return reply.item ? store(moveTo) : (await store()) && 'remade';
  }

  async function move(to, { justStored }) {
    const refusal = await saver.move(to).catch((error) => error);
    if (refusal?.reason === 'over') {
      const [field, message] = overError(saver.state.getState().stored);
      form.setError(field, { message }, { shouldFocus: true });
    }
    const saved = justStored && refusal?.reason !== 'gone' ? 'Your text is saved. ' : '';
    if (refusal) showError({ kind: refusal.kind, message: saved + refusal.message });
    return !refusal;
  }

  /** What was typed during a slow call keeps the form open. */
  function finish(result, typedMeanwhile) {
    const warning = `${result.replace(/\.$/, '')}. What you typed since isn’t saved yet.`;
    showToast(typedMeanwhile ? warning : result);
    return !typedMeanwhile;
  }

  async function save(moveTo) {
    // An untouched item moves as it is, even one that was stored under looser rules.
    const onlyMoves = moveTo && saver.status() !== 'draft' && !hasChanges();
    const stored = !onlyMoves && (await store(moveTo));
    if (!onlyMoves && !stored) return false;

    const from = saver.status();
    const to = stored === 'remade' ? from : (moveTo ?? from);
    if (to !== from && !(await move(to, { justStored: stored }))) return false;
    return finish(from === moveTo ? ALREADY_THERE[to] : RESULTS[from][to], hasChanges());
  }

  /** Gives the copy. */
  async function duplicate() {
    const asked = typedContent();
    const { stored } = saver.state.getState();
    const edits = hasChanges() ? await askWhichKeepsEdits() : {};
    if (!edits) return false;
    const source = edits.copy ? await validate({ asDraft: !edits.original }) : stored;
    const dates = source && (await askCopyDates(source));
    if (!dates || (edits.original && !(await store()))) return false;

    copySaver ??= createItemSaver(memberId);
    const { item: copy } = await copySaver.store({ ...source, ...dates });
    copySaver = null;
    const result = `Copied as a draft. ${isUndated(copy) ? 'Set its new' : 'Check its'} dates.`;
    return finish(result, typedContent() !== asked) && copy;
  }

  async function remove() {
    const { savers } = await resumingAfterSignIn(memberId, () =>
      DeliveryService.countAudience(memberId, { ids: [saver.id] }),
    );
    const choice = await askToDelete({ savers, status: saver.status() });
    if (choice === 'archive') return save('archived');
    if (!choice) return false;
    await saver.remove();
    return finish('Opportunity deleted');
  }

  return { save, duplicate, remove };
}
