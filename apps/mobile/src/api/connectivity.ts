import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { atom } from 'jotai';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** True from when the socket drops until it has reconnected. */
export const isLivePausedAtom = atom(false);

/** Tells TanStack Query when the device goes online and when the app comes to the foreground. */
export function watchConnectivity(): void {
  onlineManager.setEventListener((setOnline) => {
    const updateState = ({ isConnected }: NetworkState): void => setOnline(isConnected !== false);
    const subscription = addNetworkStateListener(updateState);
    void getNetworkStateAsync().then(updateState);
    return () => subscription.remove();
  });

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

const subscribeToOnlineState = (onChange: () => void): (() => void) =>
  onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
