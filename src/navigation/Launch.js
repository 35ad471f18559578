import { startTransition, useEffect, useState } from 'react';
import { useAppFonts } from '../hooks/useAppFonts';
import { missingSettings } from '../config/settings';
import { FirstFeedScreen } from '../screens/FirstFeedScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { AppService } from '../services/device/AppService';
import { restoreDevice } from '../state/app/lifecycle';

// The splash stays until the fonts and the cached feed can be drawn.
AppService.holdSplash();

/** Starts in two steps: the top of the cached feed first, then the navigator takes its place. */
export function Launch() {
  const fontsReady = useAppFonts();
  const [restored, setRestored] = useState(false);
  const [{ RootNavigator, failure }, setRest] = useState({});
  const [tappedItemId, setTappedItemId] = useState(null);
  const ready = fontsReady && restored;

  useEffect(() => {
    restoreDevice().then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    AppService.hideSplash();
    import('./RootNavigator').then(
      (loaded) => startTransition(() => setRest(loaded)),
      (error) => setRest({ failure: error }),
    );
  }, [ready]);

  if (failure) throw failure;
  if (!ready) return null;
  if (missingSettings.length > 0) return <SetupScreen />;
  const firstFeed = <FirstFeedScreen onOpen={setTappedItemId} />;
  return RootNavigator ? (
    <RootNavigator fallback={firstFeed} itemToOpen={tappedItemId} />
  ) : (
    firstFeed
  );
}
