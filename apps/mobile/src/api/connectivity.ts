import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { atom, useAtomValue } from 'jotai';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** True from when the socket drops until it has reconnected. */
export const isLivePausedAtom = atom(false);

/** `suspect` lasts from a failed request until `useServerCheck` has its result. */
export const serverStateAtom = atom<'unknown' | 'reachable' | 'suspect' | 'unreachable'>('unknown');

const isServerUnreachableAtom = atom((get) => get(serverStateAtom) === 'unreachable');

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

export function useHasNetwork(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** False without a network, and also on one that does not reach the server. */
export function useIsOnline(): boolean {
  const isServerUnreachable = useAtomValue(isServerUnreachableAtom);
  return useHasNetwork() && !isServerUnreachable;
}
