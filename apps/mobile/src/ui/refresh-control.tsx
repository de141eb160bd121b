import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '../api/connectivity';

/** Shows the spinner only for a refresh that the user pulled, not for background refetches. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  // Offline, a refetch is paused and does not settle until the network returns.
  if (isRefreshing && !isOnline) setIsRefreshing(false);
  if (!onRefresh) return undefined;

  const startRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return <RefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />;
}
