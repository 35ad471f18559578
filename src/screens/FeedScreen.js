import { useCallback } from 'react';
import { AlertsSetupCard } from '../components/account/alerts/AlertsSetupCard';
import { FeedCard } from '../components/feed/FeedCard';
import { FeedHeader } from '../components/feed/FeedHeader';
import { ListView } from '../components/ui/layout/ListView';
import { RefreshButton } from '../components/ui/controls/RefreshButton';
import { Screen } from '../components/ui/layout/Screen';
import { useOpenItem } from '../hooks/useOpenItem';
import { useFeedFilters } from '../state/app/filters';
import { useFeed } from '../state/feed/useFeed';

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
