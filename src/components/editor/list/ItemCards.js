import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { OpportunityCard } from '../../item/OpportunityCard';
import { Row } from '../../ui/content/Row';
import { ListView } from '../../ui/layout/ListView';
import { ExportButton } from './ExportButton';
import { ItemStanding } from './ItemStanding';
import { SelectAll } from './SelectAll';
import { SelectBox } from './SelectBox';

/** The editor's list on a phone. */
export function ItemCards({ memberId, list, notes, empty, onOpen }) {
  const { search } = list.criteria;
  const reportsByItem = list.counts?.reportsByItem;

  const renderRow = useCallback(
    (item) => (
      <OpportunityCard
        item={item}
        search={search}
        badge={<ItemStanding item={item} reports={reportsByItem?.[item.id]} />}
        corner={<SelectBox item={item} />}
        onPress={() => onOpen(item.id)}
      />
    ),
    [search, reportsByItem, onOpen],
  );

  const header = (
    <>
      {notes}
      {list.rows.length > 0 && (
        <Row style={styles.tools}>
          <SelectAll memberId={memberId} list={list} style={styles.selectAll} />
          <ExportButton kind="plain" memberId={memberId} list={list} />
        </Row>
      )}
    </>
  );

  return (
    <ListView
      list={list}
      subject={list.subject}
      header={header}
      renderRow={renderRow}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  tools: { marginTop: -4, marginBottom: 2, marginLeft: 4, marginRight: -8 },
  selectAll: { flex: 1 },
});
