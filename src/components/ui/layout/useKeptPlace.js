import { useLayoutEffect, useRef } from 'react';

/**
 * Keeps the reader on the same rows when others come or go above them. At the top of the list, and
 * when the `subject` changes, the top is shown. Gives the function to call after each scroll.
 */
export function useKeptPlace(scroller, rows, subject) {
  const inSight = useRef([]);
  const shownSubject = useRef(subject);

  useLayoutEffect(() => {
    const list = scroller.current;
    if (shownSubject.current !== subject) {
      shownSubject.current = subject;
      inSight.current = [];
      if (list.getAbsoluteLastScrollOffset() > 0)
        list.scrollToOffset({ offset: 0, animated: false });
    }
    const [first] = inSight.current;
    if (!first || rows[first.index]?.id === first.id) return;

    const survivors = inSight.current
      .map((row) => ({ ...row, from: row.index, index: rows.findIndex(({ id }) => id === row.id) }))
      .filter(({ index }) => index >= 0);
    inSight.current = survivors;
    // The middle shift, so that one row which moved far away is not followed.
    const byShift = [...survivors].sort((a, b) => a.index - a.from - (b.index - b.from));
    const anchor = byShift[Math.floor(byShift.length / 2)];
    if (anchor)
      list.scrollToIndex({ index: anchor.index, viewOffset: -anchor.top, animated: false });
  }, [scroller, rows, subject]);

  return function notePlace() {
    const list = scroller.current;
    const offset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const visible = offset > 0 ? rows.slice(Math.max(0, startIndex), endIndex + 1) : [];
    inSight.current = visible.map(({ id }, place) => {
      const index = startIndex + place;
      return { id, index, top: (list.getLayout(index)?.y ?? 0) - offset };
    });
  };
}
