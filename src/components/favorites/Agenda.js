import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { buildAgenda, SEGMENTS } from '../../domain/favorites/agenda';
import { searchTerm } from '../../domain/feed/feed';
import { useToday } from '../../state/app/device';
import { syncAccount } from '../../state/outbox/accountData';
import { SearchField } from '../forms/SearchField';
import { NotOnDevice } from '../item/detail/NotOnDevice';
import { InfoRow } from '../ui/content/InfoRow';
import { Segments } from '../ui/controls/Segments';
import { ListView } from '../ui/layout/ListView';
import { agendaRows, CLOSED_ROW } from './agendaRows';
import { emptyAgenda } from './emptyAgenda';
import { FavoriteRow } from './FavoriteRow';

// A shorter list fits on about one screen.
const SEARCHABLE_FROM = 8;
const OPTIONS = Object.entries(SEGMENTS).map(([value, { label }]) => ({ value, label }));

const rowType = (row) => (row.favorite ? 'favorite' : CLOSED_ROW);

export const Agenda = memo(function Agenda({ favorites, loaded, failed, holdStill, onBrowse }) {
  const today = useToday();
  const list = useRef(null);
  const [segment, setSegment] = useState('all');
  const [typed, setTyped] = useState('');
  const [showsClosed, setShowsClosed] = useState(false);
  const search = searchTerm(typed);

  const agenda = useMemo(
    () => buildAgenda(favorites, { segment, search, today }),
    [favorites, segment, search, today],
  );
  const rows = useMemo(
    () => agendaRows(agenda, { showsClosed, search }),
    [agenda, showsClosed, search],
  );

  useEffect(() => {
    if (showsClosed) list.current.scrollToRow(CLOSED_ROW);
  }, [showsClosed]);

  const renderRow = useCallback(
    ({ favorite, count, expanded }) =>
      favorite ? (
        <FavoriteRow
          favorite={favorite}
          day={SEGMENTS[segment].dayOf(favorite.item, today)}
          search={search}
          onHeart={holdStill}
        />
      ) : (
        <InfoRow
          icon="closed"
          tone="neutral"
          title={`Closed (${count})`}
          endIcon={expanded ? 'collapse' : 'expand'}
          aria-expanded={expanded}
          onPress={() => setShowsClosed(!expanded)}
          style={styles.closed}
        />
      ),
    [segment, today, search, holdStill],
  );

  function showAll() {
    setSegment('all');
    setTyped('');
  }

  const searchField = (favorites.length >= SEARCHABLE_FROM || typed !== '') && (
    <View style={styles.search}>
      <SearchField
        value={typed}
        onChange={setTyped}
        placeholder={`Search ${favorites.length} favorites`}
      />
    </View>
  );

  return (
    <>
      {favorites.length > 0 && (
        <Segments
          label="Stage"
          options={OPTIONS}
          value={segment}
          onChange={setSegment}
          style={styles.segments}
        />
      )}
      <ListView
        ref={list}
        // A list that a filter has emptied says so, whatever became of the last sync.
        list={{
          rows,
          loaded,
          failed: failed && (rows.length > 0 || favorites.length === 0),
          refresh: syncAccount,
        }}
        subject={`${segment} ${search}`}
        header={searchField}
        footer={!loaded && rows.length > 0 && <NotOnDevice what="The rest of the list" />}
        renderRow={renderRow}
        getRowType={rowType}
        columns={2}
        gap={8}
        empty={emptyAgenda({
          hasFavorites: favorites.length > 0,
          segment,
          search,
          onBrowse,
          showAll,
        })}
      />
    </>
  );
});

const styles = StyleSheet.create({
  segments: { marginHorizontal: space.gutter, marginVertical: 4 },
  search: { marginHorizontal: -space.gutter, paddingBottom: 8 },
  closed: { paddingHorizontal: space.card, paddingVertical: 6 },
});
