import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { QuestionHost } from '../components/ui/overlays/QuestionHost';
import { useColors } from '../components/ui/theming';
import { ToastHost } from '../components/ui/overlays/ToastHost';
import { afterPaint } from '../hooks/useAfterPaint';
import { useOpenItem } from '../hooks/useOpenItem';
import { watchDevice } from '../state/app/lifecycle';
import { watchAlerts } from '../state/notices/alerts/watchAlerts';
import { queryClient } from '../state/app/queryClient';
import { useSession } from '../state/account/session';
import { loadLaterScreens } from './later';
import { linking } from './linking';
import { StackNavigator } from './StackNavigator';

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

function EventsAndOverlays() {
  const navigation = useNavigation();
  const openItem = useOpenItem();
  const prompt = useSession((state) => state.prompt);
  useEffect(() => watchDevice(), []);
  useEffect(() => {
    const openTab = (screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }));
    return watchAlerts({ openItem, openTab });
  }, [navigation, openItem]);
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
  const theme = useNavigationTheme();
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    loadLaterScreens();
  }, []);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        documentTitle={documentTitle}
        onReady={() => afterPaint(() => setPainted(true))}
      >
        <StackNavigator />
        {painted && <EventsAndOverlays />}
      </NavigationContainer>
    </QueryClientProvider>
  );
}
