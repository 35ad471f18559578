import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui/content/Badge';
import { Banner } from '../../components/ui/feedback/Banner';
import { Button } from '../../components/ui/controls/Button';
import { FilterBar } from '../../components/ui/controls/FilterBar';
import { ListView } from '../../components/ui/layout/ListView';
import { OpportunityCard } from '../../components/item/OpportunityCard';
import { RefreshButton } from '../../components/ui/controls/RefreshButton';
import { Screen } from '../../components/ui/layout/Screen';
import { ScreenTitle } from '../../components/ui/layout/ScreenTitle';
import { space } from '../../config/theme';
import { needsArchiving } from '../../domain/item/deadlines';
import { plural } from '../../domain/text';
import { useToday } from '../../state/app/device';
import { archiveFinished, useEditorList } from '../../state/editor/editor';
import { useEditorFilters } from '../../state/app/filters';
import { confirm } from '../../state/app/question';
import { useMember } from '../../state/account/session';
import { showToast } from '../../state/app/toast';
import { useAction } from '../../state/app/useAction';

const STATUS_LABELS = { draft: 'Drafts', published: 'Published', archived: 'Archived' };

const EMPTY = {
  draft: {
    icon: 'create-outline',
    title: 'No drafts',
    message: 'Tap New to start an opportunity.',
  },
  published: {
    icon: 'megaphone-outline',
    title: 'Nothing is published',
    message: 'Publish a draft to put it in the feed.',
  },
  archived: {
    icon: 'archive-outline',
    title: 'The archive is empty',
    message: 'Items taken out of the feed wait here.',
  },
};

const NO_MATCH = {
  icon: 'search',
  title: 'Nothing matches',
  message: 'Try a shorter word or another status.',
  action: { label: 'Show all', onPress: () => useEditorFilters.getState().type('') },
};

function FinishedBanner({ count, memberId }) {
  const [archiving, run] = useAction();

  async function handleArchive() {
    const confirmed = await confirm({
      title: `Archive ${plural(count, 'item')}?`,
      message: 'Members who saved them keep them in Favorites. You can restore each one.',
      action: 'Archive',
      kind: 'solid',
    });
    if (!confirmed) return;
    await run(() => archiveFinished(memberId).then(() => showToast('Moved to the archive')));
  }

  return (
    <View style={styles.banner}>
      <Banner
        icon="hourglass"
        title={`${plural(count, 'item is', 'items are')} over`}
        action={{ label: archiving ? 'Archiving…' : 'Archive all', onPress: handleArchive }}
      />
    </View>
  );
}

export function EditorListScreen({ navigation }) {
  const memberId = useMember()?.id;
  const list = useEditorList(memberId);
  const { status, search, counts } = list;
  const today = useToday();
  const chips = Object.entries(STATUS_LABELS).map(([value, label]) => ({
    value,
    label,
    count: counts?.[value],
  }));

  const renderRow = useCallback(
    (item) => (
      <OpportunityCard
        item={item}
        badge={
          needsArchiving(item, today) && (
            <Badge tone="warning" icon="hourglass" label="To archive" />
          )
        }
        onPress={() => navigation.navigate('EditorForm', { id: item.id })}
      />
    ),
    [navigation, today],
  );

  return (
    <Screen>
      <ScreenTitle title="Editor" subtitle="Write and publish">
        <RefreshButton onRefresh={list.refresh} />
        <Button
          small
          icon="add"
          label="New"
          onPress={() => navigation.navigate('EditorForm', { id: 'new' })}
        />
      </ScreenTitle>
      <FilterBar filters={useEditorFilters} chips={chips} />
      <ListView
        list={list}
        subject={`${status} ${search}`}
        header={
          status === 'published' &&
          !search &&
          counts?.over > 0 && <FinishedBanner count={counts.over} memberId={memberId} />
        }
        renderRow={renderRow}
        empty={search ? NO_MATCH : EMPTY[status]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: space.row } });
