import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { isToDo } from '../../domain/favorites/stages';
import { shaped } from '../../domain/shapes';
import { DiskService } from '../../services/device/DiskService';
import { currentMemberId } from '../account/session';
import { openLink } from '../app/sharing';
import { setStage } from './applications';
import { readFavorite } from './favorites';

/** A favorite's question goes from nothing to 'due' to 'seen'. Gives whether it took this step. */
async function advance(id, from, to) {
  const disk = DiskService.accountCache(currentMemberId());
  const questions = (await disk.read('askedIfApplied', shaped({}))) ?? {};
  if (questions[id] !== from || !readFavorite(id)) return false;
  const ofFavorites = Object.entries(questions).filter(([other]) => readFavorite(other));
  disk.cache({ askedIfApplied: { ...Object.fromEntries(ofFavorites), [id]: to } });
  return true;
}

const hasYetToApply = (id) => isToDo(readFavorite(id)?.stage);

/** "Did you apply?", which waits for a member who left by one of a saved item's links. */
export function useApplyQuestion(id) {
  const [asking, setAsking] = useState(false);

  // A phone may close the app while a long form is filled in.
  useEffect(() => {
    if (hasYetToApply(id)) advance(id, 'due', 'seen').then((wasDue) => wasDue && setAsking(true));
  }, [id]);

  useEffect(() => {
    if (!asking) return undefined;
    const markSeen = () => advance(id, 'due', 'seen');
    const comingBack = AppState.addEventListener('change', (now) => now === 'active' && markSeen());
    return () => {
      comingBack.remove();
      markSeen();
    };
  }, [id, asking]);

  async function followLink(url) {
    // The question's bar hides while the keyboard is up.
    Keyboard.dismiss();
    const opened = await openLink(url);
    if (opened && hasYetToApply(id) && (await advance(id, undefined, 'due'))) setAsking(true);
  }

  function answer(applied) {
    setAsking(false);
    if (applied) setStage(id, 'applied');
  }

  return { asking, followLink, answer };
}
