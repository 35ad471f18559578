import { useEffect } from 'react';
import { create } from 'zustand';
import { missingSettings } from '../config/settings';
import { fetchFonts, useAppFonts } from '../hooks/useAppFonts';
import { SetupScreen } from '../screens/SetupScreen';
import { AppService } from '../services/device/AppService';
import { restoreDevice } from '../state/app/lifecycle';
import { RootNavigator } from './RootNavigator';

// The splash stays until the cached feed can be drawn.
AppService.holdSplash();

// The fonts and the device are read while React starts.
fetchFonts();
const useRestored = create((set) => {
  restoreDevice().then(() => set(true, true));
  return false;
});

/** Reads what the device holds, then draws the app. It asks neither the network nor auth. */
export function Launch() {
  const fontsReady = useAppFonts();
  const restored = useRestored();
  const ready = fontsReady && restored;

  useEffect(() => {
    if (ready) AppService.hideSplash();
  }, [ready]);

  if (!ready) return null;
  return missingSettings.length > 0 ? <SetupScreen /> : <RootNavigator />;
}
