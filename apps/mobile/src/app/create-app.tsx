import { QueryClientProvider } from '@tanstack/react-query';
import { createStore, Provider as StoreProvider } from 'jotai';
import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createAppClient } from '../api/app-client';
import { serverStateAtom, watchConnectivity } from '../api/connectivity';
import { LiveClient } from '../api/live-client';
import { createQueryClient } from '../api/query-cache';
import { persistQueryCache } from '../api/query-persistence';
import { syncServerTimeAtom } from '../api/server-clock';
import { ServicesContext } from '../api/services';
import { tokenAtom } from '../api/session';
import { MapViewContext, type MapViewProps } from '../features/map/map-view';
import { expireSessionAtom } from '../features/sign-in/session-expiry';
import { resolveApiUrl } from '../platform/api-url';
import { GestureRoot } from '../ui/gestures/gesture-layer';
import { AppRoot } from './app-root';
import { clearDeviceOnSignOut, restoreDraftOnSignIn } from './clear-device';
import { AppBoundary } from './error-boundaries';

interface AppDependencies {
  apiUrl: string | undefined;
  /** Without one, addresses are shown as text. */
  MapView: ComponentType<MapViewProps> | null;
}

export function createApp(dependencies: AppDependencies): ComponentType {
  const store = createStore();
  const queryClient = createQueryClient();
  const apiUrl = resolveApiUrl(dependencies.apiUrl);

  const api = createAppClient({
    baseUrl: apiUrl,
    getToken: () => store.get(tokenAtom),
    onServerTime(serverTime) {
      store.set(syncServerTimeAtom, serverTime);
      store.set(serverStateAtom, 'reachable');
    },
    onUnauthorized(rejectedToken) {
      if (rejectedToken === store.get(tokenAtom)) store.set(expireSessionAtom);
    },
  });
  const services = { apiUrl, api, liveClient: new LiveClient(apiUrl) };

  watchConnectivity();
  persistQueryCache(queryClient, store);
  clearDeviceOnSignOut(store, queryClient);
  restoreDraftOnSignIn(store);

  return function App() {
    return (
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <ServicesContext value={services}>
            <MapViewContext value={dependencies}>
              <GestureRoot>
                <SafeAreaProvider>
                  <AppBoundary>
                    <AppRoot />
                  </AppBoundary>
                </SafeAreaProvider>
              </GestureRoot>
            </MapViewContext>
          </ServicesContext>
        </QueryClientProvider>
      </StoreProvider>
    );
  };
}
