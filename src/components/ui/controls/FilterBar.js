import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '../../../config/theme';
import { useWide } from '../../../hooks/useWide';
import { SearchField } from '../../forms/SearchField';
import { useScrolled } from '../layout/scrolledState';
import { useColors } from '../theming';
import { ChipRow } from './ChipRow';

function BoundSearch({ filters }) {
  const typed = useStore(filters, (state) => state.typed);
  return <SearchField value={typed} onChange={filters.getState().type} />;
}

/** Where the list goes under the bar. */
function Edge() {
  const { line } = useColors();
  return useScrolled() && <View style={[styles.edge, { backgroundColor: line }]} />;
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
      <Edge />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, paddingBottom: 2 },
  edge: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 1 },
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
