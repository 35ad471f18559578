import { useCallback } from 'react';
import { AlertsSetupCard } from '../components/account/alerts/AlertsSetupCard';
import { CacheNote } from '../components/feed/CacheNote';
import { emptyFeed, isFiltered } from '../components/feed/emptyFeed';
import { FeedCard } from '../components/feed/FeedCard';
import { FeedFilters } from '../components/feed/FeedFilters';
import { NoTitleMatch } from '../components/feed/NoTitleMatch';
import { RefreshButton } from '../components/ui/controls/RefreshButton';
import { ListView } from '../components/ui/layout/ListView';
import { Screen } from '../components/ui/layout/Screen';
import { ScreenTitle } from '../components/ui/layout/ScreenTitle';
import { RELATED } from '../domain/feed/feedRows';
import { isNew } from '../domain/feed/newItems';
import { useOpenItem } from '../hooks/useOpenItem';
import { useFeedCriteria } from '../state/app/filters';
import { useLastVisit } from '../state/feed/lastVisit';
import { useFeed } from '../state/feed/useFeed';

export function FeedScreen() {
  const criteria = useFeedCriteria();
  const feed = useFeed(criteria);
  const lastVisit = useLastVisit();
  const openItem = useOpenItem();
  const { today, view, search, category, organizer } = criteria;

  const renderRow = useCallback(
    (item) => (
      <FeedCard
        item={item}
        onOpen={openItem}
        day={view === 'starting' ? item.startDate : undefined}
        search={search}
        isNew={isNew(item, lastVisit, today)}
      />
    ),
    [openItem, view, search, lastVisit, today],
  );

  // Search results are read from the top; any other list seems complete only at its end.
  const cacheNote = feed.partial && (feed.loaded || feed.rows.length > 0) && (
    <CacheNote searched={search !== ''} />
  );
  const onlyRelated = feed.loaded && feed.rows[0]?.heading === RELATED;

  return (
    <Screen wide>
      <ScreenTitle title="Foothold">
        <RefreshButton onRefresh={feed.refresh} />
      </ScreenTitle>
      <FeedFilters />
      <ListView
        list={feed}
        subject={[view, category, organizer, search].join()}
        columns={2}
        header={
          <>
            {view === 'closing' && !isFiltered(criteria) && <AlertsSetupCard />}
            {search !== '' && cacheNote}
            {onlyRelated && <NoTitleMatch />}
          </>
        }
        footer={search === '' && cacheNote}
        renderRow={renderRow}
        empty={emptyFeed(criteria)}
      />
    </Screen>
  );
}
