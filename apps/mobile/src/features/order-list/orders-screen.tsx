import { MAX_ORDER_SEARCH_LENGTH } from '@coldchain/contract';
import {
  ATTENTION_FILTERS,
  ORDER_FILTERS,
  type AttentionFilter,
  type DateRange,
  type OrderFilter,
} from '@coldchain/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { hashKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { useIsSignedIn } from '../../api/session';
import type { TabParams } from '../../navigation/routes';
import { ChipGrid } from '../../ui/chip-grid';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SignInPrompt } from '../sign-in/require-sign-in';
import { AppliedFilter } from './applied-filter';
import { DateFilterButton, formatDateRange } from './date-filter';
import { OrderList } from './order-list';
import { useOrderListStrings } from './strings';

const SEARCH_DEBOUNCE_MS = 300;

/** Text pasted from a spreadsheet can contain tabs and line breaks, which the API rejects. */
function normalizeSearch(input: string): string | undefined {
  return input.replace(/\s+/g, ' ').trim() || undefined;
}

function SearchableOrders(): ReactNode {
  const t = useOrderListStrings();
  const [filter, setFilter] = useState<OrderFilter>('all');
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const [searchInput, setSearchInput] = useState('');
  const [search] = useDebounce(normalizeSearch(searchInput), SEARCH_DEBOUNCE_MS);
  const query = { filter, search, ...dateRange };

  function clearFilters(): void {
    setFilter('all');
    setDateRange(null);
    setSearchInput('');
  }

  const filters = (
    <>
      <SearchField
        label={t('search')}
        placeholder={t('searchHint')}
        maxLength={MAX_ORDER_SEARCH_LENGTH}
        value={searchInput}
        onChangeText={setSearchInput}
      />
      <ChipGrid
        label={t('filter')}
        options={ORDER_FILTERS.map((value) => ({ value, label: t(value) }))}
        value={filter}
        onChange={setFilter}
      />
      {dateRange && (
        <AppliedFilter
          label={t('pickupDates', { dates: formatDateRange(dateRange) })}
          onRemove={() => setDateRange(null)}
        />
      )}
    </>
  );

  return (
    <Screen
      isRoot
      scrollable={false}
      title={t('title')}
      headerAction={<DateFilterButton value={dateRange} onChange={setDateRange} />}
      subheader={filters}
    >
      <OrderList key={hashKey([query])} query={query} onShowAll={clearFilters} />
    </Screen>
  );
}

function AttentionOrders({
  filter,
  onShowAll,
}: {
  filter: AttentionFilter;
  onShowAll: () => void;
}): ReactNode {
  const t = useOrderListStrings();

  return (
    <Screen
      isRoot
      scrollable={false}
      title={t('title')}
      subheader={<AppliedFilter label={t(filter)} onRemove={onShowAll} />}
    >
      <OrderList key={filter} query={{ filter }} onShowAll={onShowAll} />
    </Screen>
  );
}

export function OrdersScreen({ navigation, route }: BottomTabScreenProps<TabParams>): ReactNode {
  const t = useOrderListStrings();
  const isSignedIn = useIsSignedIn();
  // The parameter can come from a URL, so it can have any value.
  const attentionFilter = ATTENTION_FILTERS.find((filter) => filter === route.params?.attention);
  const clearAttentionFilter = (): void => navigation.setParams({ attention: undefined });

  if (!isSignedIn) {
    return (
      <Screen isRoot title={t('title')}>
        <SignInPrompt />
      </Screen>
    );
  }
  if (!attentionFilter) return <SearchableOrders />;
  return <AttentionOrders filter={attentionFilter} onShowAll={clearAttentionFilter} />;
}
