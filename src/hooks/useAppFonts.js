import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { FontDisplay, loadAsync, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fontNames } from '../config/theme';

const FONTS = {
  [fontNames.regular]: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  [fontNames.semibold]: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  [fontNames.bold]: { uri: Inter_700Bold, display: FontDisplay.SWAP },
  Ionicons,
};

/** A failure shows in useAppFonts. */
export const fetchFonts = () => loadAsync(FONTS).catch(() => {});

/**
 * Whether text can be drawn. A phone build has the fonts built in, and a browser redraws text when
 * they arrive, so only Expo Go waits for them.
 */
export function useAppFonts() {
  const [loaded, error] = useFonts(FONTS);
  return Platform.OS === 'web' || loaded || Boolean(error);
}
