import { useEffect } from 'react';
import { create } from 'zustand';
import { size } from '../../../config/theme';
import { useCovered } from '../../../hooks/useCovered';

/** The height of what a toast must not cover: the tab bar, or the bar of the screen in front. */
export const useToastFloor = create(() => size.tabBar);

export function useKeepToastsAbove(height) {
  const covered = useCovered();
  useEffect(() => {
    if (covered) return undefined;
    useToastFloor.setState(height);
    return () => useToastFloor.setState(size.tabBar);
  }, [covered, height]);
}
