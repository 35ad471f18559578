import { useCallback } from 'react';
import { AlertsSetupCard } from '../components/AlertsSetupCard';
import { FeedCard } from '../components/FeedCard';
import { FeedHeader } from '../components/FeedHeader';
import { ListView } from '../components/ListView';
import { RefreshButton } from '../components/RefreshButton';
import { Screen } from '../components/Screen';
import { useOpenItem } from '../components/useOpenItem';
import { useFeedFilters } from '../state/filters';
import { useFeed } from '../state/useFeed';

const NO_ITEMS = {
  icon: 'telescope-outline',
  title: 'No opportunities yet',
  message: 'Courses, grants and more appear here as soon as editors publish them.',
};

const NO_MATCH = {
  icon: 'search',
  title: 'Nothing matches',
  message: 'Try a shorter word or another category.',
  action: { label: 'Clear filters', onPress: () => useFeedFilters.getState().clear() },
};

export function FeedScreen() {
  const feed = useFeed();
  const openItem = useOpenItem();
  const filtered = Boolean(feed.category || feed.search);

  const renderRow = useCallback((item) => <FeedCard item={item} onOpen={openItem} />, [openItem]);

  return (
    <Screen>
      <FeedHeader>
        <RefreshButton onRefresh={feed.refresh} />
      </FeedHeader>
      <ListView
        list={feed}
        subject={`${feed.category} ${feed.search}`}
        header={!filtered && <AlertsSetupCard />}
        renderRow={renderRow}
        empty={filtered ? NO_MATCH : NO_ITEMS}
      />
    </Screen>
  );
}
