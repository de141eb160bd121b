import { MINUTE } from '@coldchain/domain';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import noop from 'lodash/noop';
import { useEffect, useMemo } from 'react';

import { isLivePausedAtom, useHasNetwork } from '../api/connectivity';
import { addForegroundListener } from '../api/foreground';
import {
  getOrderKey,
  getOrdersKey,
  getResourceKey,
  ORDER_KEY_PREFIX,
  refreshQueries,
} from '../api/query-cache';
import { createRefreshQueue } from '../api/refresh-queue';
import { useServerCheck } from '../api/server-check';
import { syncServerTimeAtom } from '../api/server-clock';
import { useLiveEvents, useServices } from '../api/services';
import { isSessionExpiredAtom, tokenAtom } from '../api/session';
import { expireSessionAtom } from '../features/sign-in/session-expiry';

const POLL_INTERVAL_MS = MINUTE;

/** In the background, timers pause and the OS can drop the socket without a `close` event. */
function useReconnectOnForeground(): void {
  const { api, liveClient } = useServices();
  const queryClient = useQueryClient();
  const isPaused = useAtomValue(isLivePausedAtom);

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

/** Keeps the query cache current: through the socket, or by polling while the socket is down. */
export function useLiveUpdates(): void {
  const { liveClient } = useServices();
  const queryClient = useQueryClient();
  const token = useAtomValue(tokenAtom);
  const hasNetwork = useHasNetwork();
  const expireSession = useSetAtom(expireSessionAtom);
  const syncServerTime = useSetAtom(syncServerTimeAtom);
  const [isPaused, setIsPaused] = useAtom(isLivePausedAtom);
  const isSessionExpired = useAtomValue(isSessionExpiredAtom);
  const queueRefresh = useMemo(() => createRefreshQueue(queryClient), [queryClient]);
  useServerCheck();
  useReconnectOnForeground();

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

  // A reachable server rejects an expired token itself, and its clock is the reliable one.
  useEffect(() => {
    if (isSessionExpired && (isPaused || !hasNetwork)) expireSession();
  }, [isSessionExpired, isPaused, hasNetwork, expireSession]);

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
      case 'disconnected':
        return setIsPaused(true);
      case 'unauthorized':
        return expireSession();
    }
  });
}
