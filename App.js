import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ui/feedback/ErrorBoundary';
import { ToastHost } from './src/components/ui/overlays/ToastHost';
import { ThemeProvider } from './src/components/ui/theming';
import { Launch } from './src/navigation/Launch';
import { ErrorScreen } from './src/screens/ErrorScreen';

// The navigator has fallen, and its toasts with it.
const renderFailure = (failure) => (
  <>
    <ErrorScreen {...failure} />
    <ToastHost />
  </>
);

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <StatusBar style="auto" />
        <ErrorBoundary renderFailure={renderFailure}>
          <Launch />
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
