import { SECOND } from '@coldchain/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { atom, useAtomValue } from 'jotai';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { addForegroundListener } from './foreground';

const OFFLINE_POLL_INTERVAL_MS = 3 * SECOND;

/** True from when the socket drops until it has reconnected. */
export const isLivePausedAtom = atom(false);

/** `suspect` lasts from a failed request until `useServerCheck` has its result. */
export const serverStateAtom = atom<'unknown' | 'reachable' | 'suspect' | 'unreachable'>('unknown');

const isServerUnreachableAtom = atom((get) => get(serverStateAtom) === 'unreachable');

/**
 * Android reports no network to an app whose traffic it blocks in the background, and expo-network
 * does not listen for the end of that block. So the state is also polled while it is offline.
 */
function watchNetworkState(setOnline: (isOnline: boolean) => void): () => void {
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState({ isConnected }: NetworkState): void {
    clearTimeout(pollTimer);
    if (isConnected === false) pollTimer = setTimeout(pollState, OFFLINE_POLL_INTERVAL_MS);
    setOnline(isConnected !== false);
  }

  function readState(): void {
    // If the state is unreadable, requests find out whether there is a network.
    getNetworkStateAsync().then(updateState, () => setOnline(true));
  }

  function pollState(): void {
    if (!onlineManager.isOnline()) readState();
  }

  const subscription = addNetworkStateListener(updateState);
  const removeForegroundListener = addForegroundListener(readState);
  readState();

  return () => {
    clearTimeout(pollTimer);
    subscription.remove();
    removeForegroundListener();
  };
}

/** Tells TanStack Query when the device goes online and when the app comes to the foreground. */
export function watchConnectivity(): void {
  onlineManager.setEventListener(watchNetworkState);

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
