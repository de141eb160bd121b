import { MINUTE } from '@coldchain/domain';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import noop from 'lodash/noop';
import { useEffect, useMemo, useState } from 'react';

import { isLivePausedAtom, useHasNetwork } from '../api/connectivity';
import { addForegroundListener } from '../api/foreground';
import {
  getOrderKey,
  getOrdersKey,
  getResourceKey,
  ORDER_KEY_PREFIX,
  refreshQueries,
  USER_ACCOUNTS_KEY,
} from '../api/query-cache';
import { createRefreshQueue } from '../api/refresh-queue';
import { useServerCheck } from '../api/server-check';
import { syncServerTimeAtom } from '../api/server-clock';
import { useLiveEvents, useServices } from '../api/services';
import { isSessionExpiredAtom, tokenAtom } from '../api/session';
import { expireSessionAtom } from '../features/sign-in/session-expiry';

const POLL_INTERVAL_MS = MINUTE;

/** In the background, timers pause and the OS can drop the socket without a `close` event. */
function useReconnectOnForeground(isPaused: boolean): void {
  const { api, liveClient } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      addForegroundListener(() => {
        // A response overrides a stale offline state. `useServerCheck` reports an outage.
        api.getConfig().then(() => onlineManager.setOnline(true), noop);
        // The `ready` event of the new socket refetches every query.
        liveClient.reconnectSocket();
        if (isPaused) void refreshQueries(queryClient);
      }),
    [api, liveClient, queryClient, isPaused],
  );
}

/** Keeps one account's cache current: through its socket, or by polling while that is down. */
export function useAccountSocket(): { isPaused: boolean } {
  const { liveClient } = useServices();
  const queryClient = useQueryClient();
  const token = useAtomValue(tokenAtom);
  const hasNetwork = useHasNetwork();
  const expireSession = useSetAtom(expireSessionAtom);
  const syncServerTime = useSetAtom(syncServerTimeAtom);
  const [isPaused, setIsPaused] = useState(false);
  const queueRefresh = useMemo(() => createRefreshQueue(queryClient), [queryClient]);
  useReconnectOnForeground(isPaused);

  useEffect(() => {
    if (hasNetwork) liveClient.setToken(token);
    return () => {
      liveClient.setToken(undefined);
      setIsPaused(false);
    };
  }, [liveClient, token, hasNetwork, setIsPaused]);

  useEffect(() => {
    if (!isPaused) return;
    const timer = setInterval(() => void refreshQueries(queryClient), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPaused, queryClient]);

  useLiveEvents((event) => {
    switch (event.type) {
      case 'ready':
        setIsPaused(false);
        syncServerTime(event.now);
        return void refreshQueries(queryClient);
      case 'clock':
        return syncServerTime(event.now);
      case 'order':
        queueRefresh(getOrderKey(event.orderId));
        return queueRefresh(getOrdersKey());
      case 'invoice':
        // The event does not list the invoice's orders.
        return queueRefresh(ORDER_KEY_PREFIX);
      case 'change':
        return queueRefresh(getResourceKey(event.resource));
      case 'membership_changed':
        return queueRefresh(USER_ACCOUNTS_KEY);
      case 'disconnected':
        return setIsPaused(true);
      case 'unauthorized':
        return expireSession();
    }
  });
  return { isPaused };
}

/** For the account on screen, whose socket also decides what the app says about the connection. */
export function useLiveUpdates(): void {
  const { isPaused } = useAccountSocket();
  const hasNetwork = useHasNetwork();
  const isSessionExpired = useAtomValue(isSessionExpiredAtom);
  const expireSession = useSetAtom(expireSessionAtom);
  const setIsLivePaused = useSetAtom(isLivePausedAtom);
  useServerCheck();

  useEffect(() => setIsLivePaused(isPaused), [isPaused, setIsLivePaused]);

  // A reachable server rejects an expired token itself, and its clock is the reliable one.
  useEffect(() => {
    if (isSessionExpired && (isPaused || !hasNetwork)) expireSession();
  }, [isSessionExpired, isPaused, hasNetwork, expireSession]);
}
