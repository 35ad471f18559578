// A favorite's stage, note and checklist. Each change shows at once and waits in the outbox.
import { storableText } from '../../domain/favorites/favorites';
import { submit } from '../outbox/accountData';
import { readFavorite } from './favorites';

const TYPING_PAUSE_MS = 800;

// It only has to differ from the others of one favorite.
const newId = () => Math.random().toString(36).slice(2);

// The item goes along, so that the change still shows if the favorite is removed elsewhere.
function edit(id, change, options) {
  const favorite = readFavorite(id);
  if (favorite) submit({ ...change, id, item: favorite.item }, options);
}

export const setStage = (id, stage) => edit(id, { kind: 'stage', value: stage });

/** For every keystroke. A note over the limit stays on the device until it fits. */
export const setNote = (id, text) =>
  edit(
    id,
    { kind: 'note', value: storableText(text), edit: newId() },
    { typingMs: TYPING_PAUSE_MS },
  );

export const dismissOtherNote = (id) =>
  edit(id, { kind: 'otherNote', value: '', base: readFavorite(id)?.otherNote });

export function changeStep(id, step, { text, done }) {
  if (text !== undefined) edit(id, { kind: 'step', step, value: storableText(text) });
  if (done !== undefined) edit(id, { kind: 'stepDone', step, value: done });
}

export const addSteps = (id, texts) => texts.forEach((text) => changeStep(id, newId(), { text }));

export const removeStep = (id, step) => edit(id, { kind: 'step', step, value: null });
