import { useEffect } from 'react';
import { FeedFilters } from '../components/feed/FeedFilters';
import { FeedList } from '../components/feed/FeedList';
import { RefreshButton } from '../components/ui/controls/RefreshButton';
import { Screen } from '../components/ui/layout/Screen';
import { ScreenTitle } from '../components/ui/layout/ScreenTitle';
import { afterPaint } from '../hooks/useAfterPaint';
import { openFeed } from '../state/feed/feedCache';
import { refreshFeed } from '../state/feed/useFeed';

// Each part follows its own state, so a tap or a page redraws only what it changes.
export function FeedScreen() {
  useEffect(() => afterPaint(openFeed), []);
  return (
    <Screen wide>
      <ScreenTitle title="Foothold">
        <RefreshButton onRefresh={refreshFeed} />
      </ScreenTitle>
      <FeedFilters />
      <FeedList />
    </Screen>
  );
}
