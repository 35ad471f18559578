import { useEffect } from 'react';
import { create } from 'zustand';
import { Skeleton } from '../components/ui/feedback/Skeleton';
import { LoadFailure } from '../components/ui/feedback/StateMessage';
import { Screen } from '../components/ui/layout/Screen';
import { ScrollBody } from '../components/ui/layout/ScrollBody';
import { useOnline } from '../state/app/device';

const useLater = create(() => ({ screens: null, failed: false }));

export const loadLaterScreens = () =>
  import('./laterScreens').then(
    (screens) => useLater.setState({ screens }),
    () => useLater.setState({ failed: true }),
  );

function NotLoadedYet() {
  const failed = useLater((state) => state.failed);
  const online = useOnline();
  useEffect(() => {
    loadLaterScreens();
  }, [online]);
  return (
    <Screen>
      <ScrollBody>{failed ? <LoadFailure onRetry={loadLaterScreens} /> : <Skeleton />}</ScrollBody>
    </Screen>
  );
}

/** Stands for the screen of that name in laterScreens.js, whose code runs when it is first opened. */
export const later = (name) =>
  function LaterScreen(props) {
    const Loaded = useLater((state) => state.screens?.[name]);
    return Loaded ? <Loaded {...props} /> : <NotLoadedYet />;
  };
