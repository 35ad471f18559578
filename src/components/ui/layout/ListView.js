import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useAfterPaint } from '../../../hooks/useAfterPaint';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useWide } from '../../../hooks/useWide';
import { useKeyProblem, useOnline } from '../../../state/app/device';
import { useAction } from '../../../state/app/useAction';
import { SectionHeading } from '../content/SectionHeading';
import { Banner } from '../feedback/Banner';
import { Skeleton } from '../feedback/Skeleton';
import { LoadFailure, StateMessage } from '../feedback/StateMessage';
import { ListCell } from './ListCell';
import { listKeys } from './listKeys';
import { useReportScroll } from './scrolledState';
import { useKeptPlace } from './useKeptPlace';

// FlashList's own keeping of the place puts a new first item above the viewport.
const OWN_PLACE_KEEPING = { disabled: true };
const AT_ONCE = { minimumViewTime: 0 };
const OVERDRAW = 200;
const keyOf = (row) => row.id;

function spanColumns(layout, row, index, columns) {
  if (row?.heading || row?.fullWidth) layout.span = columns;
}

function RetryRow({ title, message, onRetry }) {
  return (
    <View style={styles.retry}>
      <Banner
        title={title}
        message={message}
        action={{ label: 'Retry', onPress: () => onRetry() }}
      />
    </View>
  );
}

function NoRows({ list: { loaded, failed, error, refresh }, empty, online }) {
  if (failed && (online || !loaded)) return <LoadFailure error={error} onRetry={refresh} />;
  return loaded ? <StateMessage {...empty} /> : <Skeleton />;
}

/**
 * A list in each of its states. `list` has usePagedQuery's shape, `empty` holds a StateMessage's
 * props, and a new `subject` (a chip, a search) goes back to the top. A row with a `heading` is
 * drawn as one. On a wide screen there are `columns`, which headings and `fullWidth` rows span.
 */
export function ListView({
  ref,
  list,
  renderRow,
  getRowType,
  header,
  footer,
  empty,
  subject,
  columns = 1,
  gap = space.row,
}) {
  const { rows, failed, loadingMore, moreFailed, noteLastSeen } = list;
  const online = useOnline();
  const keyProblem = useKeyProblem();
  const columnCount = useWide() ? columns : 1;
  const animated = !useReducedMotion();
  const [refreshing, run] = useAction();
  const scroller = useRef(null);
  const notePlace = useKeptPlace(scroller, rows, subject);
  // The rows beyond the screen wait until those on it are painted.
  const overdraw = useAfterPaint(OVERDRAW, 0);
  const reportScroll = useReportScroll();
  useScrollToTop(scroller);

  useImperativeHandle(ref, () => ({
    scrollToRow(id) {
      scroller.current.scrollToIndex({ index: rows.findIndex((row) => row.id === id), animated });
    },
  }));

  const renderItem = useCallback(
    ({ item }) =>
      item.heading ? (
        <SectionHeading style={styles.heading}>{item.heading}</SectionHeading>
      ) : (
        <View style={[styles.row, { paddingBottom: gap }]}>{renderRow(item)}</View>
      ),
    [renderRow, gap],
  );

  function handleScroll({ nativeEvent }) {
    // A browser reports the end of a scroll even after the list has gone.
    if (!scroller.current) return;
    reportScroll(nativeEvent.contentOffset.y);
    notePlace();
  }

  return (
    <FlashList
      {...listKeys}
      ref={scroller}
      data={rows}
      keyExtractor={keyOf}
      getItemType={(row) => (row?.heading ? 'heading' : row && getRowType?.(row))}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      drawDistance={overdraw}
      numColumns={columnCount}
      overrideItemLayout={columnCount > 1 ? spanColumns : undefined}
      ListHeaderComponent={
        <>
          {failed && online && rows.length > 0 && (
            <RetryRow title="Couldn’t refresh" message={keyProblem} onRetry={list.refresh} />
          )}
          {header}
          {rows.length === 0 && <NoRows list={list} empty={empty} online={online} />}
        </>
      }
      ListHeaderComponentStyle={styles.inset}
      ListFooterComponent={
        <>
          {loadingMore && <Skeleton cards={1} />}
          {moreFailed && <RetryRow title="Couldn’t load more" onRetry={list.loadMore} />}
          {footer}
        </>
      }
      ListFooterComponentStyle={styles.inset}
      refreshing={refreshing}
      onRefresh={list.refresh && (() => run(list.refresh))}
      viewabilityConfig={AT_ONCE}
      onViewableItemsChanged={({ viewableItems }) =>
        viewableItems.length && noteLastSeen?.(viewableItems.at(-1).index)
      }
      maintainVisibleContentPosition={OWN_PLACE_KEEPING}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

// Each cell brings half of the gap between two columns.
const HALF_GAP = space.row / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter - HALF_GAP, paddingTop: 8, paddingBottom: space.row },
  inset: { paddingHorizontal: HALF_GAP },
  row: { flexGrow: 1, paddingHorizontal: HALF_GAP },
  heading: { marginHorizontal: HALF_GAP, paddingTop: 2, paddingBottom: 10 },
  retry: { paddingBottom: space.row },
});
