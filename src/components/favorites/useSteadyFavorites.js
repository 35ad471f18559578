import { useCallback, useEffect, useRef, useState } from 'react';
import { afterPaint } from '../../hooks/useAfterPaint';
import { useFavoriteList } from '../../state/favorites/favorites';

const DOUBLE_TAP_MS = 500;

/**
 * The favorites as the agenda draws them: one paint behind, so that no tap waits for thousands to
 * be sorted. After `holdStill()` no row moves until a double tap would be over.
 */
export function useSteadyFavorites() {
  const list = useFavoriteList();
  const [shown, setShown] = useState(list);
  const isHeld = useRef(false);

  useEffect(() => {
    function show() {
      isHeld.current = false;
      setShown(list);
    }
    return afterPaint(show, isHeld.current ? DOUBLE_TAP_MS : 0);
  }, [list]);

  const holdStill = useCallback(() => {
    isHeld.current = true;
  }, []);

  return { ...shown, holdStill };
}
