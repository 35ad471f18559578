import { ErrorBoundary } from '../components/ui/feedback/ErrorBoundary';
import { ErrorScreen } from '../screens/ErrorScreen';
import { HiddenWhenCovered } from './HiddenWhenCovered';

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
