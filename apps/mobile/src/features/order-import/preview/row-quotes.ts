import { MAX_ORDERS_PER_REQUEST, type BatchQuoteResult } from '@coldchain/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import map from 'lodash/map';
import zipObject from 'lodash/zipObject';
import { useState } from 'react';

import { TRANSIENT_QUERY_OPTIONS } from '../../../api/query-cache';
import { useApi } from '../../../api/services';
import type { QuotableItem } from './parsed-rows';

export interface RowQuotes {
  /** By `itemKey`. */
  results: Record<string, BatchQuoteResult>;
  error: Error | null;
  retryQuotes: () => void;
  /** Has every item priced and checked again. */
  resetQuotes: () => void;
}

/** Prices the `items` that have no result yet, one request after another. */
export function useRowQuotes(batchId: string, items: QuotableItem[]): RowQuotes {
  const api = useApi();
  const isFocused = useIsFocused();
  const [results, setResults] = useState<RowQuotes['results']>({});
  const nextItems = items
    .filter(({ itemKey }) => !results[itemKey])
    .slice(0, MAX_ORDERS_PER_REQUEST);
  const itemKeys = map(nextItems, 'itemKey');

  const { error, refetch } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    staleTime: 0,
    enabled: isFocused && nextItems.length > 0,
    queryKey: ['batchQuote', itemKeys],
    async queryFn() {
      const reply = await api.quoteOrderBatch({
        body: { batchId, orders: map(nextItems, 'item') },
      });
      setResults((current) => ({ ...current, ...zipObject(itemKeys, reply.results) }));
      return null;
    },
  });

  return { results, error, retryQuotes: () => void refetch(), resetQuotes: () => setResults({}) };
}
