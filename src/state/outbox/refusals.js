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
const unseen = new Map();

const updateUnseen = (memberId, update) =>
  inOrder(async () => {
    const disk = DiskService.account(memberId);
    const before = unseen.get(memberId) ?? (await disk.read('refusals', isRefusalList)) ?? [];
    const after = update(before);
    unseen.set(memberId, after);
    if (after !== before) await disk.cache({ refusals: after.length > 0 ? after : undefined });
    return after;
  });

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
    await updateUnseen(memberId, (list) => list.slice(refusals.length));
  }
});

export async function keepRefusals(memberId, refusals) {
  await updateUnseen(memberId, (list) => [...list, ...refusals]);
  showRefusals();
}
