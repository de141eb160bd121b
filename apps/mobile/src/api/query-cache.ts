import { ApiError, hasErrorCode, type LiveResource } from '@coldchain/contract';
import { DAY, MINUTE, SECOND } from '@coldchain/domain';
import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { deleteStoredImages } from '../platform/image-store';
import { deviceStorage } from '../platform/storage';
import { DEFAULT_NAMESPACE, getStorageKey } from './account-storage';
import { mayHaveSucceeded } from './outcome';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query out of the stored cache. */
      isTransient?: boolean;
      /** Gives the query priority when the stored cache is full. */
      isPinned?: boolean;
      /** The socket updates the query often, so its changes are stored with a longer delay. */
      isStreamed?: boolean;
    };
  }
}

export const STORED_CACHE_KEY = 'query-cache-v1';

const CACHE_LIFETIME_MS = 21 * DAY;
const MAX_RETRIES = 1;

/** For a query that is keyed by user input, such as a search. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: MINUTE, meta: { isTransient: true } };

/** The prefix of every key that `getOrderKey` returns. */
export const ORDER_KEY_PREFIX = ['order'];

/** A query with this key is refetched whenever the order changes. */
export function getOrderKey(orderId: string, ...parts: unknown[]): QueryKey {
  return [...ORDER_KEY_PREFIX, orderId, ...parts];
}

/** Whether `queryKey` is that of an order itself, and not of one of its parts. */
export function isOrderKey(queryKey: QueryKey): boolean {
  return queryKey[0] === 'order' && queryKey.length === 2;
}

/** A query with this key is refetched whenever any of the shipper's orders changes. */
export function getOrdersKey(...parts: unknown[]): QueryKey {
  return ['orders', ...parts];
}

/** A query with this key is refetched on each `change` event for `resource`. */
export function getResourceKey(resource: LiveResource, ...parts: unknown[]): QueryKey {
  return [resource, ...parts];
}

export const USER_ACCOUNTS_KEY = getResourceKey('userAccounts');

/** Cancels first, because invalidation alone keeps an initial fetch that started before the change. */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey = [],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/**
 * Refetches the active queries and clears the inactive ones. Orders other than `orderId` stay
 * cached, for use offline.
 */
export async function replaceCachedData(queryClient: QueryClient, orderId?: string): Promise<void> {
  await queryClient.resetQueries({
    type: 'inactive',
    predicate: ({ queryKey: [scope, id] }) => scope !== 'order' || id === orderId,
  });
  await refreshQueries(queryClient);
}

export function createQueryClient(): QueryClient {
  /** The socket reports a removal or a new role too, but it can be down. */
  function checkMembership(error: Error): void {
    if (!hasErrorCode(error, 'not_a_member', 'forbidden')) return;
    void queryClient.invalidateQueries({ queryKey: USER_ACCOUNTS_KEY }, { cancelRefetch: false });
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: checkMembership }),
    mutationCache: new MutationCache({
      onError(error) {
        checkMembership(error);
        // The server's data may differ from what the screen shows.
        if (mayHaveSucceeded(error) || hasErrorCode(error, 'conflict', 'not_found')) {
          void refreshQueries(queryClient);
        }
      },
    }),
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
  return queryClient;
}

export function deleteStoredCache(namespace = DEFAULT_NAMESPACE): void {
  deviceStorage.removeItem(getStorageKey(namespace, STORED_CACHE_KEY));
  deleteStoredImages(namespace);
}
