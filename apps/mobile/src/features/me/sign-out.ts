import { removeSignature } from '@coldchain/contract';
import { SECOND } from '@coldchain/domain';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { RESET } from 'jotai/utils';
import { useEffect } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useApi } from '../../api/services';
import { sessionAtom, userIdAtom } from '../../api/session';
import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';

const RETRY_INTERVAL_MS = 15 * SECOND;

/** Tokens without their signature, which can revoke a session but not use it. */
const pendingRevocationsAtom = createStoredAtom<string[]>(
  deviceStorage,
  'pending-revocations-v1',
  [],
);

/** Sends each pending revocation until the server has confirmed it. Call it once, at the app's root. */
export function usePendingRevocations(): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const userId = useAtomValue(userIdAtom);
  const [unsignedTokens, setUnsignedTokens] = useAtom(pendingRevocationsAtom);

  // A change of `isOnline` or `userId` suggests that the server is reachable, so it sends at once.
  useEffect(() => {
    if (unsignedTokens.length === 0) return;

    async function sendRevocation(unsignedToken: string): Promise<void> {
      await api.revokeSession({ body: { unsignedToken } });
      setUnsignedTokens((tokens) => tokens.filter((token) => token !== unsignedToken));
    }
    const sendRevocations = (): void => void Promise.allSettled(unsignedTokens.map(sendRevocation));

    sendRevocations();
    const timer = setInterval(sendRevocations, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, unsignedTokens, setUnsignedTokens, isOnline, userId]);
}

/** Returns a function that ends the session on the device at once, without waiting for the server. */
export function useSignOut(): () => void {
  const [session, setSession] = useAtom(sessionAtom);
  const setUnsignedTokens = useSetAtom(pendingRevocationsAtom);

  return () => {
    if (session) setUnsignedTokens((tokens) => [...tokens, removeSignature(session.token)]);
    setSession(RESET);
  };
}
