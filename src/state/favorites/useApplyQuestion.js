import { useState } from 'react';
import { isToDo } from '../../domain/favorites/stages';
import { isText, listOf } from '../../domain/shapes';
import { DiskService } from '../../services/device/DiskService';
import { currentMemberId } from '../account/session';
import { openLink } from '../app/sharing';
import { setStage } from './applications';
import { readFavorite } from './favorites';

/** Gives true only the first time for each favorite. */
async function takeTurnToAsk(id) {
  const disk = DiskService.accountCache(currentMemberId());
  const asked = (await disk.read('askedIfApplied', listOf(isText))) ?? [];
  if (asked.includes(id)) return false;
  disk.cache({ askedIfApplied: [...asked.filter((other) => readFavorite(other)), id] });
  return true;
}

/** "Did you apply?", which waits for a member who left by one of a saved item's links. */
export function useApplyQuestion(id) {
  const [asking, setAsking] = useState(false);

  async function followLink(url) {
    const opened = await openLink(url);
    if (opened && isToDo(readFavorite(id)?.stage) && (await takeTurnToAsk(id))) setAsking(true);
  }

  function answer(applied) {
    setAsking(false);
    if (applied) setStage(id, 'applied');
  }

  return { asking, followLink, answer };
}
