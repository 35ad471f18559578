import { StyleSheet, View } from 'react-native';
import { AlertsSetupCard } from '../components/AlertsSetupCard';
import { FeedCard } from '../components/FeedCard';
import { FeedHeader } from '../components/FeedHeader';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { space } from '../config/theme';
import { selectFeed } from '../domain/feed';
import { AppService } from '../services/AppService';
import { useFeedCache } from '../state/feedCache';
import { useFeedCriteria } from '../state/filters';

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
