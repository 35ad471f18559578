import { StyleSheet, View } from 'react-native';
import { AlertsSetupCard } from '../components/account/alerts/AlertsSetupCard';
import { FeedCard } from '../components/feed/FeedCard';
import { FeedHeader } from '../components/feed/FeedHeader';
import { Screen } from '../components/ui/layout/Screen';
import { Skeleton } from '../components/ui/feedback/Skeleton';
import { space } from '../config/theme';
import { selectFeed } from '../domain/feed/feed';
import { AppService } from '../services/device/AppService';
import { useFeedCache } from '../state/feed/feedCache';
import { useFeedCriteria } from '../state/app/filters';

const CARDS_ON_A_PHONE = 4;

/** The Feed's first screenful, which needs no navigator, list or network code. */
export function FirstFeedScreen({ onOpen }) {
  const items = selectFeed(useFeedCache().items, useFeedCriteria()).slice(0, CARDS_ON_A_PHONE);
  if (AppService.wasOpenedByLink()) return <Screen />;
  return (
    <Screen>
      <FeedHeader />
      <View style={styles.cards}>
        <AlertsSetupCard />
        {items.map((item) => (
          <FeedCard key={item.id} item={item} onOpen={onOpen} />
        ))}
        {items.length === 0 && <Skeleton />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: {
    flex: 1,
    gap: space.row,
    paddingHorizontal: space.gutter,
    paddingTop: 4,
    overflow: 'hidden',
  },
});
