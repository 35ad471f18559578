import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { ListView } from '../../ui/layout/ListView';
import { SelectAll } from './SelectAll';
import { TableHead, TableRow } from './TableRow';

/** The editor's list at a desk. */
export function ItemTable({ memberId, list, notes, empty, onOpen }) {
  const { search, label } = list.criteria;
  const reportsByItem = list.counts?.reportsByItem;
  const lastId = list.rows.at(-1)?.id;

  const renderRow = useCallback(
    (item) => (
      <TableRow
        item={item}
        search={search}
        reports={reportsByItem?.[item.id]}
        isLast={item.id === lastId}
        onPress={() => onOpen(item.id)}
      />
    ),
    [search, reportsByItem, lastId, onOpen],
  );

  const head = lastId && (
    <TableHead>
      <SelectAll hideLabel memberId={memberId} list={list} />
    </TableHead>
  );

  return (
    <>
      <View style={styles.notes}>{notes}</View>
      <View {...(lastId && { role: 'table', 'aria-label': label })} style={styles.table}>
        <ListView
          list={list}
          subject={list.subject}
          header={head}
          renderRow={renderRow}
          empty={empty}
          gap={0}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: space.gutter },
  table: { flex: 1 },
});
