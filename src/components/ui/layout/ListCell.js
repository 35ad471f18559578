import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell, made safe for a list that shrinks. A layout is reported some time after it is
 * measured, and FlashList throws if the row that it names has gone by then. So a report goes to the
 * row that the cell holds now, or to none.
 */
export function ListCell({ onLayout, index, ...props }) {
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = null;
    };
  }, [onLayout]);
  return <View {...props} dataSet={{ row: index }} onLayout={(event) => report.current?.(event)} />;
}
