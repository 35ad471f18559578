// A refusal can come while the app is closed, so it stays on the disk until the member has seen it.
import { AppState } from 'react-native';
import { describeRefusals, refusedText } from '../../domain/favorites/refusals';
import { oneAtATime, sharingRuns } from '../../domain/oneAtATime';
import { isText, listOf, shaped } from '../../domain/shapes';
import { copyText } from '../../services/device/copyText';
import { DiskService } from '../../services/device/DiskService';
import { currentMemberId } from '../account/session';
import { ask } from '../app/question';
import { showToast } from '../app/toast';
import { afterUndo } from './afterUndo';

const READING_MS = 8000;

const isRefusalList = listOf(shaped({ reason: isText }));
const inOrder = oneAtATime();
// By member, while the disk refuses them. Otherwise the disk decides, as other tabs write to it too.
const unstored = new Map();

const updateUnseen = (memberId, update) =>
  inOrder(async () => {
    const disk = DiskService.account(memberId);
    const before = unstored.get(memberId) ?? (await disk.read('refusals', isRefusalList)) ?? [];
    const after = update(before);
    if (after === before) return after;
    const isStored = await disk.cache({ refusals: after.length > 0 ? after : undefined });
    unstored.set(memberId, isStored ? undefined : after);
    return after;
  });

function without(list, refusals) {
  const texts = new Set(refusals.map((refusal) => JSON.stringify(refusal)));
  return list.filter((refusal) => !texts.has(JSON.stringify(refusal)));
}

/** Gives whether the member is done with them. Typed text goes only once copied or discarded. */
async function show(refusals) {
  const text = refusedText(refusals);
  if (!text) {
    showToast(describeRefusals(refusals), undefined, { durationMs: READING_MS });
    return true;
  }
  const choice = await ask({
    title: 'Keep what you wrote?',
    message: `${describeRefusals(refusals)}. You wrote:\n\n${text}`,
    choices: [
      { label: 'Copy the text', value: 'copy', kind: 'solid' },
      { label: 'Discard it', value: 'discard', kind: 'plainDanger' },
    ],
    cancelLabel: 'Later',
  });
  if (choice !== 'copy') return choice === 'discard';
  const isCopied = await copyText(text);
  showToast(isCopied ? 'Copied' : 'Couldn’t copy it. You’ll be asked again.');
  return isCopied;
}

export const showRefusals = sharingRuns(async () => {
  const memberId = currentMemberId();
  if (!memberId || AppState.currentState === 'background') return;
  const refusals = await updateUnseen(memberId, (list) => list);
  if (refusals.length === 0) return;
  await afterUndo();
  if (memberId === currentMemberId() && (await show(refusals))) {
    await updateUnseen(memberId, (list) => without(list, refusals));
  }
});

/** A batch that is sent again after a kill is refused again. */
export async function keepRefusals(memberId, refusals) {
  await updateUnseen(memberId, (list) => [...without(list, refusals), ...refusals]);
  showRefusals();
}
