import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { size, space } from '../../../config/theme';
import { Chip } from './Chip';
import { SearchField } from '../../forms/SearchField';

/** A search field over a row of chips (`{ value, ...Chip's props }`), bound to a filters store. */
export function FilterBar({ filters, chips }) {
  const { typed, type, chip, choose } = useStore(filters);
  // A mouse cannot swipe the row, so wide screens show every chip.
  const isWide = useWindowDimensions().width >= size.column;
  const row = chips.map(({ value, ...props }) => (
    <Chip key={props.label} {...props} selected={value === chip} onPress={() => choose(value)} />
  ));
  return (
    <View style={styles.bar}>
      <SearchField value={typed} onChange={type} />
      {isWide ? (
        <View style={[styles.chips, styles.wrapped]}>{row}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {row}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingBottom: 4 },
  chips: { columnGap: 8, paddingHorizontal: space.gutter },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
