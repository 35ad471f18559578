import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/ui/feedback/ErrorBoundary';
import { Covered } from '../hooks/useCovered';
import { ErrorScreen } from '../screens/ErrorScreen';

function HiddenWhenCovered({ children }) {
  const covered = !useIsFocused();
  return (
    <Covered value={covered}>
      <View style={[styles.screen, covered && styles.covered]}>{children}</View>
    </Covered>
  );
}

/** Around every screen: one that throws takes down only itself. */
export function screenLayout({ navigation, children }) {
  const renderFailure = (failure) => (
    <ErrorScreen
      {...failure}
      pushed={navigation.getState().type === 'stack' && navigation.canGoBack()}
    />
  );
  return (
    <HiddenWhenCovered>
      <ErrorBoundary renderFailure={renderFailure}>{children}</ErrorBoundary>
    </HiddenWhenCovered>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // It leaves the tab order, and keeps its layout for a quick return. On phones the navigators see to that.
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
