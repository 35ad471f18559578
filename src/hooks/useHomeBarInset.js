import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from './useKeyboardShown';

/** The room to leave for the home bar, which an open keyboard covers. */
export function useHomeBarInset() {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardShown() ? 0 : bottom;
}
