import { createContext, use } from 'react';

export const Covered = createContext(false);

/** Whether another screen, or another tab, is in front of this one. */
export const useCovered = () => use(Covered);
