import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '../../../config/theme';
import { useWide } from '../../../hooks/useWide';
import { SearchField } from '../../forms/SearchField';
import { ChipRow } from './ChipRow';

function BoundSearch({ filters }) {
  const typed = useStore(filters, (state) => state.typed);
  return <SearchField value={typed} onChange={filters.getState().type} />;
}

/** A search field and a row of chips, bound to a filters store. Children go between the two. */
export function FilterBar({ filters, chips, children }) {
  const chip = useStore(filters, (state) => state.chip);
  const wide = useWide();
  return (
    <View style={styles.bar}>
      <View style={wide ? styles.sideBySide : styles.stacked}>
        <View style={wide && styles.half}>
          <BoundSearch filters={filters} />
        </View>
        {children && <View style={wide ? styles.secondHalf : styles.inset}>{children}</View>}
      </View>
      <ChipRow chips={chips} value={chip} onChange={filters.getState().choose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, paddingBottom: 2 },
  stacked: { gap: 8 },
  inset: { marginHorizontal: space.gutter },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  // The search field brings its own gutters; this lines both halves up with two columns of cards.
  half: { width: '50%', marginRight: -space.gutter + space.row, flexGrow: 1 },
  secondHalf: {
    width: '50%',
    marginRight: -space.row / 2,
    paddingRight: space.gutter + space.row / 2,
  },
});
