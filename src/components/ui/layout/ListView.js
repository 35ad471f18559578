import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useOnline } from '../../../state/app/device';
import { useAction } from '../../../state/app/useAction';
import { Banner } from '../feedback/Banner';
import { Skeleton } from '../feedback/Skeleton';
import { LoadFailure, StateMessage } from '../feedback/StateMessage';

// Otherwise a new first item is put above the viewport.
const SHOW_NEW_FIRST_ITEM = { disabled: true };
const AT_ONCE = { minimumViewTime: 0 };
const keyOf = (row) => row.id;

function RetryRow({ title, onRetry }) {
  return (
    <View style={styles.row}>
      <Banner icon="alert-circle" title={title} action={{ label: 'Retry', onPress: onRetry }} />
    </View>
  );
}

/**
 * A tab's list in each of its states. `list` has usePagedQuery's shape, `empty` holds a
 * StateMessage's props, and a new `subject` (a chip, a search) goes back to the top.
 */
export function ListView({ list, renderRow, getRowType, header, empty, subject }) {
  const { rows, loaded, failed, loadingMore, moreFailed, noteLastSeen } = list;
  const online = useOnline();
  const [refreshing, run] = useAction();
  const scroller = useRef(null);
  useScrollToTop(scroller);

  // A clean-up, so that it runs when the subject changes and not at the first draw.
  useEffect(() => {
    const view = scroller;
    return () => view.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  const renderItem = useCallback(
    ({ item }) => <View style={styles.row}>{renderRow(item)}</View>,
    [renderRow],
  );
  const handleViewableChange = useCallback(
    ({ viewableItems }) => viewableItems.length && noteLastSeen(viewableItems.at(-1).index),
    [noteLastSeen],
  );

  function renderEmpty() {
    if (failed && (online || !loaded)) return <LoadFailure onRetry={list.refresh} />;
    return loaded ? <StateMessage {...empty} /> : <Skeleton />;
  }

  return (
    <FlashList
      ref={scroller}
      data={rows}
      keyExtractor={keyOf}
      getItemType={getRowType}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {failed && online && rows.length > 0 && (
            <RetryRow title="Couldn’t refresh" onRetry={list.refresh} />
          )}
          {header}
        </>
      }
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={
        <>
          {loadingMore && <Skeleton cards={1} />}
          {moreFailed && <RetryRow title="Couldn’t load more" onRetry={list.loadMore} />}
        </>
      }
      refreshing={refreshing}
      onRefresh={() => run(list.refresh)}
      viewabilityConfig={AT_ONCE}
      onViewableItemsChanged={noteLastSeen && handleViewableChange}
      maintainVisibleContentPosition={SHOW_NEW_FIRST_ITEM}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: 4, paddingBottom: space.row },
  row: { paddingBottom: space.row },
});
