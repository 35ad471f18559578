import { useCallback, useMemo, useState } from 'react';
import { FavoriteRow } from '../components/favorites/FavoriteRow';
import { FavoritesSummary } from '../components/favorites/FavoritesSummary';
import { GuestInvite } from '../components/account/GuestInvite';
import { InfoRow } from '../components/ui/content/InfoRow';
import { ListView } from '../components/ui/layout/ListView';
import { RefreshButton } from '../components/ui/controls/RefreshButton';
import { Screen } from '../components/ui/layout/Screen';
import { ScreenTitle } from '../components/ui/layout/ScreenTitle';
import { useOnFocus } from '../hooks/useOnFocus';
import { syncFavorites } from '../state/favorites/favorites';
import { useMember } from '../state/account/session';
import { useFavoriteGroups } from '../state/favorites/useFavoriteGroups';

const INVITATION = {
  icon: 'heart',
  title: 'Keep what matters in one place',
  message: 'Favorites come with a free account.',
  benefits: [
    {
      icon: 'flag',
      tone: 'olympiad',
      title: 'Nearest deadline first',
      detail: 'See what closes this week',
    },
    {
      icon: 'cloud-offline',
      tone: 'course',
      title: 'No signal needed',
      detail: 'Read and save anywhere',
    },
    {
      icon: 'calendar',
      tone: 'internship',
      title: 'In your calendar',
      detail: 'Export every deadline at once',
    },
  ],
};

const rowType = (row) => (row.closedCount ? 'group' : 'item');

function FavoritesList({ onBrowse }) {
  const groups = useFavoriteGroups();
  const { open, closed, loaded, failed } = groups;
  const [showClosed, setShowClosed] = useState(false);

  const rows = useMemo(() => {
    if (closed.length === 0) return open;
    const group = { id: 'closed', closedCount: closed.length, expanded: showClosed };
    return [...open, group, ...(showClosed ? closed : [])];
  }, [open, closed, showClosed]);

  const renderRow = useCallback((row) => {
    if (rowType(row) === 'item') return <FavoriteRow item={row} />;
    return (
      <InfoRow
        icon="lock-closed"
        tone="neutral"
        title={`Closed (${row.closedCount})`}
        endIcon={row.expanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={row.expanded}
        onPress={() => setShowClosed(!row.expanded)}
      />
    );
  }, []);

  return (
    <ListView
      list={{ rows, loaded, failed, refresh: syncFavorites }}
      header={rows.length > 0 && <FavoritesSummary groups={groups} />}
      renderRow={renderRow}
      getRowType={rowType}
      empty={{
        icon: 'heart-outline',
        title: 'Tap the heart to save opportunities.',
        message: 'They wait here, sorted by deadline, even without a connection.',
        action: { label: 'Browse the feed', onPress: onBrowse },
      }}
    />
  );
}

export function FavoritesScreen({ navigation }) {
  const member = useMember();
  useOnFocus(syncFavorites);
  return (
    <Screen>
      <ScreenTitle title="Favorites" subtitle="Your shortlist and its deadlines">
        {member && <RefreshButton onRefresh={syncFavorites} />}
      </ScreenTitle>
      {member ? (
        <FavoritesList onBrowse={() => navigation.navigate('Feed')} />
      ) : (
        <GuestInvite {...INVITATION} />
      )}
    </Screen>
  );
}
