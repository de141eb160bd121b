import { MINUTE } from '@coldchain/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useMemo } from 'react';

import { isLivePausedAtom, useHasNetwork } from '../api/connectivity';
import { getOrderKey, getOrdersKey, refreshQueries } from '../api/query-cache';
import { createRefreshQueue } from '../api/refresh-queue';
import { useServerCheck } from '../api/server-check';
import { syncServerTimeAtom } from '../api/server-clock';
import { useLiveEvents, useServices } from '../api/services';
import { isSessionExpiredAtom, tokenAtom } from '../api/session';
import { expireSessionAtom } from '../features/sign-in/session-expiry';

const POLL_INTERVAL_MS = MINUTE;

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
        return queueRefresh([]);
      case 'disconnected':
        return setIsPaused(true);
      case 'unauthorized':
        return expireSession();
    }
  });
}
