import { StyleSheet, View } from 'react-native';
import { Chip } from '../ui/controls/Chip';
import { checkable } from '../ui/controls/Touchable';

/** One choice among a few `options`: `{ value, ...Chip's props }`, in even `columns` if given. */
export function RadioGroup({ label, options, value, onChange, columns }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, columns && styles.grid]}>
      {options.map(({ value: own, ...chip }) => (
        <Chip
          key={String(own)}
          {...chip}
          columns={columns}
          selected={own === value}
          {...checkable('radio', own === value, () => onChange(own))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  grid: { columnGap: 0, marginHorizontal: -3 },
});
