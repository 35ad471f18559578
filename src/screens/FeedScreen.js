import { useCallback } from 'react';
import { AlertsSetupCard } from '../components/AlertsSetupCard';
import { FilterBar } from '../components/FilterBar';
import { HeartButton } from '../components/HeartButton';
import { ListView } from '../components/ListView';
import { OpportunityCard } from '../components/OpportunityCard';
import { RefreshButton } from '../components/RefreshButton';
import { Screen } from '../components/Screen';
import { ScreenTitle } from '../components/ScreenTitle';
import { useOpenItem } from '../components/useOpenItem';
import { categoryIcons } from '../config/theme';
import { CATEGORIES, CATEGORY_LABELS } from '../domain/categories';
import { useAlertsSetup } from '../state/alertsSetup';
import { useFeedFilters } from '../state/filters';
import { useFeed } from '../state/useFeed';

const CHIPS = [
  { value: null, label: 'All' },
  ...CATEGORIES.map((value) => ({
    value,
    label: CATEGORY_LABELS[value],
    icon: categoryIcons[value],
    tone: value,
  })),
];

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
  const offerAlerts = useAlertsSetup((state) => state.offered);
  const filtered = Boolean(feed.category || feed.search);

  const renderRow = useCallback(
    (item) => (
      <OpportunityCard
        item={item}
        onPress={() => openItem(item.id)}
        corner={<HeartButton item={item} />}
      />
    ),
    [openItem],
  );

  return (
    <Screen>
      <ScreenTitle title="Foothold" subtitle="Opportunities, nearest deadline first">
        <RefreshButton onRefresh={feed.refresh} />
      </ScreenTitle>
      <FilterBar filters={useFeedFilters} chips={CHIPS} />
      <ListView
        list={feed}
        subject={`${feed.category} ${feed.search}`}
        header={offerAlerts && !filtered && <AlertsSetupCard />}
        renderRow={renderRow}
        empty={filtered ? NO_MATCH : NO_ITEMS}
      />
    </Screen>
  );
}
