import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Runs an async task each time the screen comes into view. */
export function useOnFocus(task) {
  useFocusEffect(
    useCallback(() => {
      task();
    }, [task]),
  );
}
