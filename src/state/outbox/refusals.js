// A refusal can come while the app is closed, so it stays on the disk until the member has seen it.
import { AppState } from 'react-native';
import { describeRefusals, refusedText } from '../../domain/favorites/refusals';
import { oneAtATime, sharingRuns } from '../../domain/oneAtATime';
import { isText, listOf, shaped } from '../../domain/shapes';
import { DiskService } from '../../services/device/DiskService';
import { ShareService } from '../../services/device/ShareService';
import { currentMemberId } from '../account/session';
import { confirm } from '../app/question';
import { showToast } from '../app/toast';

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

async function show(refusals) {
  const text = refusedText(refusals);
  if (!text) return showToast(describeRefusals(refusals), undefined, { durationMs: READING_MS });
  const { label, confirmation } = ShareService.textAction;
  const wantsText = await confirm({
    title: 'What you wrote wasn’t saved',
    message: `${describeRefusals(refusals)}. You wrote:\n\n${text}`,
    action: label,
    kind: 'solid',
    cancelLabel: 'Discard',
  });
  if (!wantsText) return;
  await ShareService.shareText(text);
  if (confirmation) showToast(confirmation);
}

export const showRefusals = sharingRuns(async () => {
  const memberId = currentMemberId();
  if (!memberId || AppState.currentState === 'background') return;
  const refusals = await updateUnseen(memberId, (list) => list);
  if (refusals.length === 0 || memberId !== currentMemberId()) return;
  await show(refusals).then(
    () => updateUnseen(memberId, (list) => list.slice(refusals.length)),
    () => showToast('Couldn’t share the text. It will be offered again.'),
  );
});

export async function keepRefusals(memberId, refusals) {
  await updateUnseen(memberId, (list) => [...list, ...refusals]);
  showRefusals();
}
