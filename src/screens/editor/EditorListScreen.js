import { useCallback } from 'react';
import { emptyState } from '../../components/editor/list/emptyStates';
import { ExportButton } from '../../components/editor/list/ExportButton';
import { ItemCards } from '../../components/editor/list/ItemCards';
import { ItemTable } from '../../components/editor/list/ItemTable';
import { ListNotes } from '../../components/editor/list/ListNotes';
import { ReviewDialog } from '../../components/editor/list/ReviewDialog';
import { SelectionBar } from '../../components/editor/list/SelectionBar';
import { Row } from '../../components/ui/content/Row';
import { Button } from '../../components/ui/controls/Button';
import { FilterBar } from '../../components/ui/controls/FilterBar';
import { RefreshButton } from '../../components/ui/controls/RefreshButton';
import { Screen } from '../../components/ui/layout/Screen';
import { ScreenTitle } from '../../components/ui/layout/ScreenTitle';
import { LIST_VIEWS } from '../../domain/editor/listViews';
import { useWide } from '../../hooks/useWide';
import { useMember } from '../../state/account/session';
import { useEditorFilters } from '../../state/app/filters';
import { useEditorList } from '../../state/editor/editorList';
import { useSelection } from '../../state/editor/selection';
import { useBulkReview } from '../../state/editor/useBulkReview';

export function EditorListScreen({ navigation }) {
  const memberId = useMember()?.id;
  const wide = useWide();
  const list = useEditorList(memberId);
  const bulk = useBulkReview(memberId, list.criteria.status);
  const selecting = useSelection((state) => state.ids.size > 0);

  const handleOpen = useCallback((id) => navigation.navigate('EditorForm', { id }), [navigation]);
  const handleImport = () => navigation.navigate('Import');
  const chips = Object.entries(LIST_VIEWS).map(([value, { label }]) => ({
    value,
    label,
    count: list.counts?.[value],
    ...(value === 'reported' && list.counts?.reported > 0 && { icon: 'report', tone: 'warning' }),
  }));
  const Items = wide ? ItemTable : ItemCards;
  const selectionBar = <SelectionBar status={list.criteria.status} bulk={bulk} />;

  return (
    <Screen wide>
      <ScreenTitle title="Editor">
        <Row gap={wide ? 8 : 4}>
          <RefreshButton onRefresh={list.refresh} />
          {wide && <ExportButton kind="outline" memberId={memberId} list={list} />}
          <Button
            small
            kind="outline"
            icon={wide && 'import'}
            label="Import"
            onPress={handleImport}
          />
          <Button
            small
            kind={selecting ? 'tinted' : 'solid'}
            icon={wide && 'add'}
            label="New"
            onPress={() => handleOpen('new')}
          />
        </Row>
      </ScreenTitle>
      <FilterBar filters={useEditorFilters} chips={chips}>
        {wide && selectionBar}
      </FilterBar>
      <Items
        memberId={memberId}
        list={list}
        notes={<ListNotes memberId={memberId} list={list} bulk={bulk} onOpen={handleOpen} />}
        empty={emptyState(list, handleImport)}
        onOpen={handleOpen}
      />
      {!wide && selectionBar}
      {bulk.review && (
        <ReviewDialog review={bulk.review} onConfirm={bulk.confirm} onClose={bulk.close} />
      )}
    </Screen>
  );
}
