import { NetworkError } from '@coldchain/contract';
import { SECOND } from '@coldchain/domain';
import {
  useQueryClient,
  type MutationCacheNotifyEvent,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import { useAtom } from 'jotai';
import { useCallback, useEffect } from 'react';

import { serverStateAtom, useHasNetwork } from './connectivity';
import { mayHaveSucceeded } from './outcome';
import { useApi, useLiveEvents } from './services';

const CHECK_INTERVAL_MS = 3 * SECOND;
/** Shorter than a request's timeout, because a network that drops packets reports no error. */
const RESPONSE_TIMEOUT_MS = 6 * SECOND;

/**
 * One lost reply does not make the server unreachable, so a failure starts a check. The check repeats
 * until any response sets `serverStateAtom` to `reachable`, and the failed queries then run again.
 */
export function useServerCheck(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const [serverState, setServerState] = useAtom(serverStateAtom);
  const isUnreachable = serverState === 'unreachable';
  const shouldCheck = useHasNetwork() && (isUnreachable || serverState === 'suspect');

  const startCheck = useCallback(
    () => setServerState((state) => (state === 'unreachable' ? state : 'suspect')),
    [setServerState],
  );

  useLiveEvents(({ type }) => {
    if (type === 'disconnected') startCheck();
  });

  useEffect(() => {
    function handleCacheEvent(event: QueryCacheNotifyEvent | MutationCacheNotifyEvent): void {
      if (event.type !== 'updated' || !('error' in event.action)) return;
      if (mayHaveSucceeded(event.action.error)) startCheck();
    }
    const unsubscribeFromQueries = queryClient.getQueryCache().subscribe(handleCacheEvent);
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe(handleCacheEvent);

    return () => {
      unsubscribeFromQueries();
      unsubscribeFromMutations();
    };
  }, [queryClient, startCheck]);

  useEffect(() => {
    if (serverState !== 'unknown' && serverState !== 'suspect') return;

    const nextState = serverState === 'unknown' ? 'suspect' : 'unreachable';
    const timer = setTimeout(() => setServerState(nextState), RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [serverState, setServerState]);

  useEffect(() => {
    if (!shouldCheck) return;

    let isCurrent = true;
    const checkServer = (): void =>
      void api.getConfig().catch((error: unknown) => {
        if (isCurrent && error instanceof NetworkError) setServerState('unreachable');
      });
    const timer = setInterval(checkServer, CHECK_INTERVAL_MS);
    checkServer();

    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [shouldCheck, api, setServerState]);

  useEffect(() => {
    if (isUnreachable) return;
    void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
  }, [isUnreachable, queryClient]);
}
