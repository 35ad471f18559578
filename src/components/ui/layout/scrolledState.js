import { createContext, use, useState } from 'react';
import { createStore, useStore } from 'zustand';

// Apart, so that the room which a shrunken title gives back cannot make it grow again.
const SHRINK_FROM = 48;
const GROW_UNTIL = 4;

const createScrolled = () => createStore(() => false);
const Scrolled = createContext(createScrolled());

/** Lets a screen's title know whether its content has been scrolled. */
export function ScrolledProvider({ children }) {
  const [store] = useState(createScrolled);
  return <Scrolled value={store}>{children}</Scrolled>;
}

export const useScrolled = () => useStore(use(Scrolled));

/** Gives the function that a scrolling view calls with its offset. */
export function useReportScroll() {
  const store = use(Scrolled);
  return (offset) => store.setState((was) => offset > (was ? GROW_UNTIL : SHRINK_FROM));
}
