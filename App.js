import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ui/feedback/ErrorBoundary';
import { ThemeProvider } from './src/components/ui/theming';
import { Launch } from './src/navigation/Launch';
import { ErrorScreen } from './src/screens/ErrorScreen';

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <StatusBar style="auto" />
        <ErrorBoundary fallback={ErrorScreen}>
          <Launch />
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
