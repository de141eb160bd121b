import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../api/paged-query';
import { useCommonStrings } from '../i18n/common-strings';
import { Column } from './layout';
import { QueryPlaceholder, StaleDataBanner } from './query-view';
import { useRefreshControl } from './refresh-control';
import { SPACING } from './theme';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactElement;
  header?: ReactNode;
}

/** A virtualized list with paging and pull to refresh, for a `Screen` with `scrollable={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const t = useCommonStrings();
  const refreshControl = useRefreshControl(query.refetch);

  const loadNextPage = (): void => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <Column gap="md">
          <StaleDataBanner query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('loading')} style={styles.item} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  item: { paddingTop: SPACING.md },
});
