import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { createStore } from 'jotai';
import type { ReactNode } from 'react';

import { getNamespaceAccountId } from '../api/account-storage';
import { createAppClient } from '../api/app-client';
import { serverStateAtom } from '../api/connectivity';
import { LiveClient } from '../api/live-client';
import { createQueryClient } from '../api/query-cache';
import { persistQueryCache } from '../api/query-persistence';
import { syncServerTimeAtom } from '../api/server-clock';
import { ServicesContext, type Services } from '../api/services';
import { defaultAccountIdAtom, tokenAtom } from '../api/session';
import { expireSessionAtom } from '../features/sign-in/session-expiry';

/** The clients and the cache of one account. A request that outlives a switch stays in its scope. */
export interface AccountScope {
  queryClient: QueryClient;
  services: Services;
}

export type GetAccountScope = (namespace: string) => AccountScope;

export function createAccountScope(
  store: ReturnType<typeof createStore>,
  apiUrl: string,
  namespace: string,
): AccountScope {
  const getAccountId = (): string | undefined =>
    getNamespaceAccountId(namespace, store.get(defaultAccountIdAtom));

  const api = createAppClient({
    baseUrl: apiUrl,
    getToken: () => store.get(tokenAtom),
    getAccountId,
    onServerTime(serverTime) {
      store.set(syncServerTimeAtom, serverTime);
      store.set(serverStateAtom, 'reachable');
    },
    onUnauthorized(rejectedToken) {
      if (rejectedToken === store.get(tokenAtom)) store.set(expireSessionAtom);
    },
  });
  const liveClient = new LiveClient(apiUrl, getAccountId);
  const queryClient = createQueryClient();
  persistQueryCache(queryClient, store, namespace);

  return { queryClient, services: { apiUrl, api, liveClient, namespace } };
}

export function AccountScopeProvider({
  scope,
  children,
}: {
  scope: AccountScope;
  children: ReactNode;
}): ReactNode {
  return (
    <QueryClientProvider client={scope.queryClient}>
      <ServicesContext value={scope.services}>{children}</ServicesContext>
    </QueryClientProvider>
  );
}
