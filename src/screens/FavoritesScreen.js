import { memo, useCallback, useMemo, useState } from 'react';
import { GuestInvite } from '../components/account/GuestInvite';
import { Agenda } from '../components/favorites/Agenda';
import { ExportDialog } from '../components/favorites/ExportDialog';
import { useSteadyFavorites } from '../components/favorites/useSteadyFavorites';
import { IconButton } from '../components/ui/controls/IconButton';
import { RefreshButton } from '../components/ui/controls/RefreshButton';
import { Screen } from '../components/ui/layout/Screen';
import { ScreenTitle } from '../components/ui/layout/ScreenTitle';
import { describeWeek } from '../domain/favorites/progress';
import { useOnFocus } from '../hooks/useOnFocus';
import { useMember } from '../state/account/session';
import { useToday } from '../state/app/device';
import { syncAccount } from '../state/outbox/accountData';

const INVITATION = {
  icon: 'favorite',
  title: 'Keep what matters in one place',
  message: 'Favorites come with a free account.',
  benefits: [
    {
      icon: 'deadline',
      tone: 'olympiad',
      title: 'Nearest deadline first',
      detail: 'See what closes this week',
    },
    {
      icon: 'checklist',
      tone: 'internship',
      title: 'From saved to answered',
      detail: 'A stage, a checklist and a note for each',
    },
    {
      icon: 'offline',
      tone: 'course',
      title: 'No signal needed',
      detail: 'Read, save and tick things off anywhere',
    },
  ],
};

const FavoritesPage = memo(function FavoritesPage({ list, holdStill, navigation }) {
  const { favorites, loaded } = list;
  const today = useToday();
  const [exporting, setExporting] = useState(false);
  const week = useMemo(() => describeWeek(favorites, today), [favorites, today]);
  const browse = useCallback(() => navigation.navigate('Feed'), [navigation]);
  // Part of a list would give a wrong count, or a short export.
  const isWhole = loaded && favorites.length > 0;

  return (
    <Screen wide>
      <ScreenTitle title="Favorites" subtitle={isWhole && week}>
        {isWhole && (
          <IconButton
            icon="export"
            color="secondary"
            label="Export"
            onPress={() => setExporting(true)}
          />
        )}
        <RefreshButton onRefresh={syncAccount} />
      </ScreenTitle>
      <Agenda {...list} holdStill={holdStill} onBrowse={browse} />
      {exporting && <ExportDialog favorites={favorites} onClose={() => setExporting(false)} />}
    </Screen>
  );
});

function MemberFavorites({ navigation }) {
  useOnFocus(syncAccount);
  return <FavoritesPage {...useSteadyFavorites()} navigation={navigation} />;
}

export function FavoritesScreen({ navigation }) {
  const member = useMember();
  // With the key, one member's search never shows to the next.
  if (member) return <MemberFavorites key={member.id} navigation={navigation} />;
  return (
    <Screen>
      <ScreenTitle title="Favorites" />
      <GuestInvite {...INVITATION} />
    </Screen>
  );
}
