import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../api/paged-query';
import { useCommonStrings } from '../i18n/common-strings';
import { Button } from './button';
import { Column } from './layout';
import { QueryPlaceholder, StaleDataBanner } from './query-view';
import { useRefreshControl } from './refresh-control';
import { SPACING } from './theme';

/** By default an item is reported only after 250 ms, so a fast scroll would report none. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactElement;
  header?: ReactNode;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const t = useCommonStrings();

  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label={t('loading')} style={styles.item} />;
  if (!query.isError || !query.hasNextPage) return null;

  const retryFetch = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return <Button variant="plain" label={t('retry')} onPress={() => void retryFetch()} />;
}

/** Returns a function that loads the next page as soon as no refetch is running. */
function useNextPageRequest(query: PagedQuery<{ id: string }>): () => void {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const [requestedAtItemCount, setRequestedAtItemCount] = useState<number>();
  const shouldFetch =
    requestedAtItemCount === data?.length && hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, fetchNextPage]);

  return () => setRequestedAtItemCount(data?.length);
}

/** A virtualized list with paging and pull to refresh, for a `Screen` with `scrollable={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  const requestNextPage = useNextPageRequest(query);

  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [first] }) => {
        if (first) query.setFirstVisibleIndex(first.index ?? 0);
      }}
      onEndReached={requestNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <Column gap="md">
          <StaleDataBanner query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  item: { paddingTop: SPACING.md },
});
