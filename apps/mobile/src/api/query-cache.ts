import { ApiError, hasErrorCode } from '@coldchain/contract';
import { DAY, SECOND } from '@coldchain/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { deviceStorage } from '../platform/storage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isTransient` keeps a query out of the stored cache. */
    queryMeta: { isTransient?: boolean };
  }
}

const CACHE_LIFETIME_MS = 21 * DAY;
const MAX_RETRIES = 1;

/** A query with this key is refetched whenever the order changes. */
export function getOrderKey(orderId: string, ...parts: unknown[]): QueryKey {
  return ['order', orderId, ...parts];
}

/** A query with this key is refetched whenever any of the shipper's orders changes. */
export function getOrdersKey(...parts: unknown[]): QueryKey {
  return ['orders', ...parts];
}

/** Cancels first, because invalidation alone keeps an initial fetch that started before the change. */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey = [],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRIES &&
          (!(error instanceof ApiError) || hasErrorCode(error, 'unavailable')),
      },
      // The default would queue a mutation while offline and send it later without the user.
      mutations: { networkMode: 'always' },
    },
  });
}

export const PERSIST_OPTIONS: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: deviceStorage,
    key: 'query-cache-v1',
    retry: removeOldestQuery,
  }),
  maxAge: CACHE_LIFETIME_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
  },
};
