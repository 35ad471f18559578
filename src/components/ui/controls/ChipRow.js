import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { size, space } from '../../../config/theme';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { themedStyles } from '../theming';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { selectedState } from './Touchable';

const Choice = memo(function Choice({ value, selected, onChange, ...chip }) {
  return (
    <Chip
      {...chip}
      {...selectedState(selected)}
      selected={selected}
      onPress={() => onChange(value)}
    />
  );
});

/** A row that scrolls sideways, with an arrow at its edge while more lies beyond it. */
function SidewaysRow({ chosen, chosenRef, children }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const animated = !useReducedMotion();
  const scroller = useRef(null);
  const row = useRef(null);
  const [overflows, setOverflows] = useState(true);
  const [atEnd, setAtEnd] = useState(false);

  useEffect(() => {
    chosenRef.current?.measureLayout(row.current, (x, y, chipWidth) =>
      scroller.current?.scrollTo({ x: Math.max(0, x - (width - chipWidth) / 2), animated }),
    );
  }, [chosen, chosenRef, width, animated]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize } }) {
    setAtEnd(contentOffset.x + width >= contentSize.width - space.gutter);
  }

  return (
    <View>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={(rowWidth) => setOverflows(rowWidth - space.gutter > width)}
      >
        <View ref={row} collapsable={false} style={styles.row}>
          {children}
        </View>
      </ScrollView>
      {overflows && !atEnd && (
        <IconButton
          icon="onward"
          iconSize={18}
          color="secondary"
          label="More filters"
          onPress={() => scroller.current.scrollToEnd({ animated })}
          style={styles.more}
        />
      )}
    </View>
  );
}

/** One choice among `chips`: `{ value, ...Chip's props }`. */
export function ChipRow({ chips, value, onChange }) {
  const styles = useStyles();
  const chosenRef = useRef(null);
  // A mouse cannot swipe the row, so wide screens show every chip.
  const hasRoom = useWindowDimensions().width >= size.column;
  const choices = chips.map((chip) => (
    <Choice
      key={chip.label}
      {...chip}
      ref={chip.value === value ? chosenRef : undefined}
      selected={chip.value === value}
      onChange={onChange}
    />
  ));
  return hasRoom ? (
    <View style={[styles.row, styles.wrapped]}>{choices}</View>
  ) : (
    <SidewaysRow chosen={value} chosenRef={chosenRef}>
      {choices}
    </SidewaysRow>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', columnGap: 8, paddingHorizontal: space.gutter },
  wrapped: { flexWrap: 'wrap' },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderRadius: 0,
    backgroundColor: colors.page,
    boxShadow: `-10px 0 8px -2px ${colors.page}`,
  },
}));
