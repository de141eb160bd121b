import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../api/connectivity';
import type { PagedQuery } from '../api/paged-query';
import { useCommonStrings } from '../i18n/common-strings';
import { Button } from './button';
import { Column } from './layout';
import { useListPosition } from './list-position';
import { QueryPlaceholder, StaleDataBanner } from './query-view';
import { useRefreshControl } from './refresh-control';
import { SPACING } from './theme';
import { VirtualList } from './virtual-list';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactElement;
  header?: ReactNode;
  /** The space between items. */
  gap?: keyof typeof SPACING;
  /** Says what is missing from the list while offline. */
  offlineNote?: string;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const t = useCommonStrings();

  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label={t('loading')} style={styles.spinner} />;
  if (!query.isError || !query.hasNextPage) return null;

  const retryFetch = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return <Button variant="plain" label={t('retry')} onPress={() => void retryFetch()} />;
}

/** Returns a function that loads the next page as soon as no refetch is running. */
function useNextPageRequest(query: PagedQuery<{ id: string }>): () => void {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const [requestedAtItemCount, setRequestedAtItemCount] = useState<number>();
  if (data && requestedAtItemCount !== undefined && data.length > requestedAtItemCount) {
    setRequestedAtItemCount(undefined);
  }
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
  gap = 'md',
  offlineNote,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  const requestNextPage = useNextPageRequest(query);
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<Item>>(null);
  const recordPosition = useListPosition(listRef, query.data, (itemId) => {
    if (isOnline && !query.isError) query.dropPagesBelow(itemId);
  });
  const hasFetchTime = query.fetchedAt !== undefined || query.dataUpdatedAt > 0;
  const isKnownEmpty = query.data !== undefined && !(isOnline && query.isError);

  return (
    <VirtualList
      ref={listRef}
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ paddingTop: SPACING[gap] }}>{renderItem(item)}</View>
      )}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onScroll={recordPosition}
      onEndReached={requestNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <Column gap="md">
          {hasFetchTime && <StaleDataBanner query={query} offlineNote={offlineNote} />}
          {header}
        </Column>
      }
      ListEmptyComponent={isKnownEmpty ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  spinner: { paddingTop: SPACING.md },
});
