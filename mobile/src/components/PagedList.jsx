import { memo, useId } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../theme/tokens';
import { hasData, NoData, RefreshFailure } from './QueryState';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';
import { Failure } from './Failure';

// The default, 21, keeps three times the rows to draw again whenever their data changes.
const SCREENS_DRAWN = 7;
const UNKNOWN_SIZE = -1;

// A FlatList draws every row again whenever it adds some, unless the row declines.
const Item = memo(function Item({ item, draw }) {
  return draw(item);
});

/** The virtualised list of a `usePagedRead`. `header` and `empty` are nodes. */
export function PagedList({ query, renderItem, header, empty, skeleton, ...props }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const loaded = hasData(query);
  const items = loaded ? query.data : [];
  const listId = useId();
  const rowId = (index) => `${listId}-${index}`;
  const size = query.hasNextPage ? UNKNOWN_SIZE : items.length;
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View role="listitem" id={rowId(index)} aria-posinset={index + 1} aria-setsize={size}>
          <Item item={item} draw={renderItem} />
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          {loaded && <RefreshFailure query={query} />}
          {/* The rows' parent also holds the filters, so the list claims its rows by id. */}
          {items.length > 0 && (
            <View
              role="list"
              aria-owns={items.map((_, index) => rowId(index)).join(' ')}
              style={styles.list}
            />
          )}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={loaded ? empty : <NoData query={query} skeleton={skeleton} />}
      ListFooterComponent={<NextPage query={query} />}
      windowSize={SCREENS_DRAWN}
      onEndReached={() => loadMore(query)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
      {...props}
    />
  );
}

export function loadMore(query) {
  if (query.hasNextPage && !query.isError) query.fetchNextPage({ cancelRefetch: false });
}

export function NextPage({ query }) {
  if (query.isFetchingNextPage) return <Skeleton heights={[sizes.skeleton]} />;
  if (!query.isFetchNextPageError) return null;
  return <Failure error={query.error} onRetry={query.fetchNextPage} />;
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: sizes.gutter, paddingTop: space.sm },
  header: { gap: space.lg },
  list: { position: 'absolute' },
});
