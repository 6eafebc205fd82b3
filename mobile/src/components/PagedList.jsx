import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../theme/tokens';
import { hasData, NoData, RefreshFailure } from './QueryState';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';
import { Failure } from './Failure';

// The default, 21, keeps three times the rows to draw again whenever the list comes to the front.
const SCREENS_DRAWN = 7;

/** The virtualised list of a `usePagedRead`. `header` and `empty` are nodes. */
export function PagedList({ query, renderItem, header, empty, skeleton, ...props }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const loaded = hasData(query);
  return (
    <FlatList
      data={loaded ? query.data : []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <>
          {header}
          {loaded && <RefreshFailure query={query} />}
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
  if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
}

export function NextPage({ query }) {
  if (query.isFetchingNextPage) return <Skeleton heights={[sizes.skeleton]} />;
  if (!query.isFetchNextPageError) return null;
  return <Failure error={query.error} onRetry={query.fetchNextPage} />;
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: sizes.gutter, paddingTop: space.sm },
  header: { gap: space.lg },
});
