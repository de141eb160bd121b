import {
  hashKey,
  partialMatchKey,
  type DehydratedState,
  type QueryKey,
} from '@tanstack/react-query';

import { getResourceKey } from './query-cache';

/** The key prefixes that the first release stored. No query may use a `from` prefix again. */
const RENAMED_PREFIXES: { from: QueryKey; to: QueryKey }[] = [
  { from: ['account', 'alertSettings'], to: getResourceKey('alertSettings') },
  { from: ['account', 'profile'], to: getResourceKey('profile') },
  { from: ['gift'], to: getResourceKey('coupons', 'gift') },
  { from: ['invoice-titles'], to: getResourceKey('invoiceTitles') },
  { from: ['orders', 'coupons'], to: getResourceKey('coupons', 'list') },
  { from: ['orders', 'frequent-routes'], to: getResourceKey('frequentRoutes') },
  { from: ['orders', 'inbox'], to: getResourceKey('inbox') },
  { from: ['orders', 'invoice'], to: getResourceKey('invoices', 'detail') },
  { from: ['orders', 'invoiceable-months'], to: getResourceKey('invoiceableOrders', 'months') },
  { from: ['orders', 'invoices'], to: getResourceKey('invoices', 'list') },
  { from: ['orders', 'payments'], to: getResourceKey('payments') },
  { from: ['orders', 'statement'], to: getResourceKey('statements') },
];

function migrateQueryKey(queryKey: QueryKey): QueryKey {
  const rename = RENAMED_PREFIXES.find(({ from }) => partialMatchKey(queryKey, from));
  return rename ? [...rename.to, ...queryKey.slice(rename.from.length)] : queryKey;
}

/** Moves each stored query to its current key. Idempotent. */
export function migrateStoredCache({ queries, mutations }: DehydratedState): DehydratedState {
  return {
    mutations,
    queries: queries.map((query) => {
      const queryKey = migrateQueryKey(query.queryKey);
      return { ...query, queryKey, queryHash: hashKey(queryKey) };
    }),
  };
}
