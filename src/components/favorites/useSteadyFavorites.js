import { useCallback, useEffect, useRef, useState } from 'react';
import { afterPaint } from '../../hooks/useAfterPaint';
import { useCovered } from '../../hooks/useCovered';
import { onFavoritesChange, readFavoriteList } from '../../state/favorites/favorites';

const DOUBLE_TAP_MS = 500;

/**
 * The list as the agenda draws it: one paint behind, so that no tap waits for thousands to be
 * sorted, and at rest under another screen. After `holdStill()` no row moves until a double tap
 * would be over.
 */
export function useSteadyFavorites() {
  const covered = useCovered();
  const [wasCovered, setWasCovered] = useState(covered);
  const [list, setList] = useState(readFavoriteList);
  const isHeld = useRef(false);

  // In an effect, this would show the old list for a frame.
  if (covered !== wasCovered) {
    setWasCovered(covered);
    if (!covered) setList(readFavoriteList());
  }

  useEffect(() => {
    if (covered) return undefined;
    function show() {
      isHeld.current = false;
      setList(readFavoriteList());
    }
    let cancel = afterPaint(show);
    const stop = onFavoritesChange(() => {
      cancel();
      cancel = afterPaint(show, isHeld.current ? DOUBLE_TAP_MS : 0);
    });
    return () => {
      stop();
      cancel();
    };
  }, [covered]);

  const holdStill = useCallback(() => {
    isHeld.current = true;
  }, []);

  return { list, holdStill };
}
