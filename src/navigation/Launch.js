import { useEffect, useState } from 'react';
import { missingSettings } from '../config/settings';
import { useAppFonts } from '../hooks/useAppFonts';
import { SetupScreen } from '../screens/SetupScreen';
import { AppService } from '../services/device/AppService';
import { restoreDevice } from '../state/app/lifecycle';
import { RootNavigator } from './RootNavigator';

// The splash stays until the cached feed can be drawn.
AppService.holdSplash();

/** Reads what the device holds, then draws the app. It asks neither the network nor auth. */
export function Launch() {
  const fontsReady = useAppFonts();
  const [restored, setRestored] = useState(false);
  const ready = fontsReady && restored;

  useEffect(() => {
    restoreDevice().then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (ready) AppService.hideSplash();
  }, [ready]);

  if (!ready) return null;
  return missingSettings.length > 0 ? <SetupScreen /> : <RootNavigator />;
}
