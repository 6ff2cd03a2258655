import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../styles/tokens';
import { toast } from '../../utils/toast';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListCell } from './ListCell';
import { NotLoaded } from './NotLoaded';

const NONE = [];
// New rows arrive at the top, where they should be seen, not held out of view.
const FOLLOW_TOP = { disabled: true };

const DRAWN_AHEAD = 250;
// Each batch of the first rows costs a layout, and a screen holds about this many.
const FIRST_ROWS = { initialDrawBatchSize: 4 };

const keyOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;

function MorePages({ failed, loading, onLoad }) {
  if (failed) return <Button kind="plain" title="Load more" onPress={onLoad} />;
  if (!loading) return null;
  return <ActivityIndicator aria-label="Loading more" color={colors.brand} style={styles.more} />;
}

/**
 * The list of a `useList` query, with its loading, empty, error, offline and paging states.
 * `header` shows in all of them. `empty` is the props of an EmptyState. `items` replaces the query's.
 */
export function QueryList({ query, items, renderItem, header, empty, roomBelow = 0, ...props }) {
  const [pulling, setPulling] = useState(false);
  const paddingBottom = space.lg + roomBelow + useSafeAreaInsets().bottom;
  // The query is a new object at each render, while its parts let the list stand still.
  const {
    isPaused,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = query;
  // Offline, the last search's rows would pass for the answer to this one.
  const data = query.isPlaceholderData && isPaused ? undefined : query.data;

  const rows = items ?? data?.items ?? NONE;
  const nothing = data ? empty && <EmptyState {...empty} /> : <NotLoaded query={query} />;

  async function pull() {
    setPulling(true);
    const { error } = await refetch();
    setPulling(false);
    if (error) toast.failure(error);
  }

  function loadMore() {
    if (hasNextPage && !isFetchingNextPage) fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={keyOf}
      // With no row to focus, a keyboard could not scroll it.
      tabIndex={rows.length > 0 ? undefined : 0}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={rows.length > 0 ? null : nothing}
      ListFooterComponent={
        <MorePages failed={isFetchNextPageError} loading={isFetchingNextPage} onLoad={loadMore} />
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
      maintainVisibleContentPosition={FOLLOW_TOP}
      drawDistance={DRAWN_AHEAD}
      overrideProps={FIRST_ROWS}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={pulling && !isPaused}
      onRefresh={pull}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.sm },
  header: { gap: space.md, paddingBottom: space.md },
  gap: { height: space.md },
  more: { padding: space.lg },
});
