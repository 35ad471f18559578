import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { Screen } from '../components/Screen';
import { useColors } from '../components/theming';
import { useAppFonts } from '../components/useAppFonts';
import { missingSettings } from '../config/settings';
import { AppService } from '../services/AppService';
import { restoreDevice, watchDevice } from '../state/lifecycle';
import { watchPush } from '../state/push';
import { useSession } from '../state/session';
import { later } from './later';
import { linking } from './linking';
import { StackNavigator } from './StackNavigator';

// The splash stays until the fonts and the cached feed can be drawn.
AppService.holdSplash();

const SetupScreen = later('SetupScreen');
const QuestionHost = later('QuestionHost', null);
const ToastHost = later('ToastHost', null);

const documentTitle = {
  formatter: (options, route) => `${options?.title ?? route?.name} · Foothold`,
};

function useNavigationTheme() {
  const { dark, accent, page, card, text, line, dangerSolid } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: accent,
        background: page,
        card,
        text,
        border: line,
        notification: dangerSolid,
      },
    }),
    [dark, accent, page, card, text, line, dangerSolid],
  );
}

/** What happens around the screens: device events, pushes, Sign in, toasts and questions. */
function Surroundings({ navigation }) {
  const prompt = useSession((state) => state.prompt);
  useEffect(() => watchDevice(), []);
  useEffect(() => watchPush((id) => navigation.navigate('Detail', { id })), [navigation]);
  useEffect(() => {
    if (prompt) navigation.navigate('SignIn');
  }, [navigation, prompt]);
  return (
    <>
      <ToastHost />
      <QuestionHost />
    </>
  );
}

export function RootNavigator() {
  const navigation = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const fontsReady = useAppFonts();
  const [restored, setRestored] = useState(false);
  const [navigable, setNavigable] = useState(false);
  const ready = fontsReady && restored;

  useEffect(() => {
    restoreDevice().then(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (ready) AppService.hideSplash();
  }, [ready]);

  if (!ready) return null;
  if (missingSettings.length > 0) return <SetupScreen />;
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      fallback={<Screen />}
      onReady={() => setNavigable(true)}
    >
      <StackNavigator />
      {navigable && <Surroundings navigation={navigation} />}
    </NavigationContainer>
  );
}
