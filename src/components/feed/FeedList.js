import { useCallback } from 'react';
import { RELATED } from '../../domain/feed/feedRows';
import { isNew } from '../../domain/feed/newItems';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useFeedCriteria } from '../../state/app/filters';
import { useLastVisit } from '../../state/feed/lastVisit';
import { useFeed } from '../../state/feed/useFeed';
import { AlertsSetupCard } from '../account/alerts/AlertsSetupCard';
import { ListView } from '../ui/layout/ListView';
import { CacheNote } from './CacheNote';
import { emptyFeed, isFiltered } from './emptyFeed';
import { FeedCard } from './FeedCard';
import { NoTitleMatch } from './NoTitleMatch';

export function FeedList() {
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
  const searched = search !== '';
  const cacheNote = feed.partial && <CacheNote searched={searched} />;

  return (
    <ListView
      list={feed}
      subject={[view, category, organizer, search].join()}
      columns={2}
      header={
        <>
          {view === 'closing' && !isFiltered(criteria) && <AlertsSetupCard />}
          {searched && cacheNote}
          {feed.loaded && feed.rows[0]?.heading === RELATED && <NoTitleMatch />}
        </>
      }
      footer={!searched && cacheNote}
      renderRow={renderRow}
      empty={emptyFeed(criteria)}
    />
  );
}
