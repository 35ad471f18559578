import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Ionicons };

/** Whether text can be drawn. A browser redraws text when its font arrives; a phone does not. */
export function useAppFonts() {
  const [loaded, error] = useFonts(FONTS);
  return Platform.OS === 'web' || loaded || Boolean(error);
}
