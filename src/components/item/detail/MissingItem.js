import { useNavigation } from '@react-navigation/native';
import { BackBar } from '../../ui/layout/BackBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { Skeleton } from '../../ui/feedback/Skeleton';
import { LoadFailure, StateMessage } from '../../ui/feedback/StateMessage';

/** The page of an item that is gone, failed to load, or is still loading. */
export function MissingItem({ gone, error, onRetry }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <BackBar title="Opportunity" />
      <ScrollBody>
        {gone && (
          <StateMessage
            icon="hide"
            tone="neutral"
            title="This opportunity is no longer available"
            message="It was withdrawn, or the link is wrong."
            action={{
              label: 'See other opportunities',
              onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
            }}
          />
        )}
        {!gone &&
          (error ? <LoadFailure error={error} onRetry={onRetry} /> : <Skeleton cards={3} />)}
      </ScrollBody>
    </Screen>
  );
}
