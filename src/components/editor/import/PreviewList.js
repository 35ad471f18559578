import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { groupRows, isTicked } from '../../../domain/sheets/preview';
import { plural } from '../../../domain/text';
import { Checkbox } from '../../forms/Checkbox';
import { ItemDetails } from '../../item/detail/ItemDetails';
import { ChipRow } from '../../ui/controls/ChipRow';
import { ListView } from '../../ui/layout/ListView';
import { Dialog } from '../../ui/overlays/Dialog';
import { PlannedRow, RowRemarks, toListRow } from './PlannedRow';

function AllUpdates({ rows, ticks, onTick }) {
  const count = rows.filter((row) => isTicked(row, ticks)).length;
  const telling = rows.filter(({ told }) => told > 0).length;
  return (
    <Checkbox
      label={`Update all ${plural(rows.length, 'changed item')}`}
      detail={
        telling > 0
          ? `Members will be told of a new date for ${plural(telling, 'saved item')}`
          : 'Nobody will be told'
      }
      checked={count === rows.length || (count > 0 && 'mixed')}
      onChange={(checked) => onTick(rows, checked)}
      style={styles.allUpdates}
    />
  );
}

/** Every row as it will be, under filters by what becomes of it. */
export function PreviewList({ rows, ticks, onTick, header }) {
  const [filter, setFilter] = useState(null);
  const [opened, setOpened] = useState(null);
  const groups = useMemo(() => groupRows(rows), [rows]);
  const shown = groups.find(({ label }) => label === filter) ?? groups[0];
  const list = useMemo(() => ({ loaded: true, rows: shown.rows.map(toListRow) }), [shown]);
  const updates = shown.rows.filter(({ action }) => action === 'update');

  const renderRow = useCallback(
    ({ row }) => (
      <PlannedRow row={row} ticked={isTicked(row, ticks)} onTick={onTick} onOpen={setOpened} />
    ),
    [ticks, onTick],
  );

  return (
    <>
      <ListView
        list={list}
        renderRow={renderRow}
        getRowType={({ row }) => row.action}
        header={
          <View style={styles.header}>
            {header}
            <View style={styles.filters}>
              <ChipRow
                chips={groups.map(({ label, rows: own }) => ({
                  value: label,
                  label,
                  count: own.length,
                }))}
                value={shown.label}
                onChange={setFilter}
              />
            </View>
            {updates.length > 1 && <AllUpdates rows={updates} ticks={ticks} onTick={onTick} />}
          </View>
        }
      />
      {opened && (
        <Dialog title="As it will be" cancelLabel="Close" onClose={() => setOpened(null)}>
          <RowRemarks whole row={opened} />
          <ItemDetails item={opened.item ?? opened.uncategorized} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingBottom: 8 },
  filters: { marginHorizontal: -space.gutter },
  allUpdates: { paddingHorizontal: 4 },
});
