import { createStore, Provider as StoreProvider } from 'jotai';
import memoize from 'lodash/memoize';
import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DEFAULT_NAMESPACE } from '../api/account-storage';
import { watchConnectivity } from '../api/connectivity';
import { MapViewContext, type MapViewProps } from '../features/map/map-view';
import { incomingFileAtom } from '../features/order-import/incoming-file';
import { resolveApiUrl } from '../platform/api-url';
import { watchIncomingFiles } from '../platform/open-file';
import { GestureRoot } from '../ui/gestures/gesture-layer';
import { AccountRoots } from './account-roots';
import { createAccountScope } from './account-scope';
import { openHomeOnAccountSwitch } from './account-switch';
import { clearDeviceOnSignOut, eraseEndedAccounts, restoreInputOnSignIn } from './clear-device';

interface AppDependencies {
  apiUrl: string | undefined;
  /** Without one, addresses are shown as text. */
  MapView: ComponentType<MapViewProps> | null;
}

export function createApp(dependencies: AppDependencies): ComponentType {
  const store = createStore();
  const apiUrl = resolveApiUrl(dependencies.apiUrl);
  const getScope = memoize((namespace: string) => createAccountScope(store, apiUrl, namespace));

  watchConnectivity();
  watchIncomingFiles((file) => store.set(incomingFileAtom, file));
  // Restores the stored clock offset before the first render.
  getScope(DEFAULT_NAMESPACE);
  clearDeviceOnSignOut(store, getScope);
  eraseEndedAccounts(store, getScope);
  restoreInputOnSignIn(store);
  openHomeOnAccountSwitch(store);

  return function App() {
    return (
      <StoreProvider store={store}>
        <MapViewContext value={dependencies}>
          <GestureRoot>
            <SafeAreaProvider>
              <AccountRoots getScope={getScope} />
            </SafeAreaProvider>
          </GestureRoot>
        </MapViewContext>
      </StoreProvider>
    );
  };
}
