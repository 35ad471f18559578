import { useCallback, useMemo, useState } from 'react';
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

function MemberFavorites({ navigation }) {
  const list = useSteadyFavorites();
  const { favorites, loaded } = list;
  const today = useToday();
  const [exporting, setExporting] = useState(false);
  const week = useMemo(() => describeWeek(favorites, today), [favorites, today]);
  const browse = useCallback(() => navigation.navigate('Feed'), [navigation]);
  useOnFocus(syncAccount);

  return (
    <Screen wide>
      <ScreenTitle title="Favorites" subtitle={favorites.length > 0 && week}>
        {loaded && favorites.length > 0 && (
          <IconButton
            icon="export"
            color="secondary"
            label="Export"
            onPress={() => setExporting(true)}
          />
        )}
        <RefreshButton onRefresh={syncAccount} />
      </ScreenTitle>
      <Agenda {...list} onBrowse={browse} />
      {exporting && <ExportDialog favorites={favorites} onClose={() => setExporting(false)} />}
    </Screen>
  );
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
