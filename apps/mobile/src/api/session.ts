import type { Instant } from '@coldchain/domain';
import { atom, useAtomValue } from 'jotai';

import { secureStorage } from '../platform/storage';
import { createStoredAtom } from '../platform/stored-atom';
import { serverTimeAtom } from './server-clock';

interface StoredSession {
  token: string;
  userId: string;
  /** Her own account at sign-in. The first release stored none, and it had the id `userId`. */
  accountId?: string;
  expiresAt: Instant;
}

export const sessionAtom = createStoredAtom<StoredSession | null>(
  secureStorage,
  'session-v1',
  null,
);

export const userIdAtom = atom((get) => get(sessionAtom)?.userId);
export const defaultAccountIdAtom = atom((get) => get(sessionAtom)?.accountId ?? get(userIdAtom));
export const tokenAtom = atom((get) => get(sessionAtom)?.token);

export const isSessionExpiredAtom = atom((get) => {
  const session = get(sessionAtom);
  return session !== null && session.expiresAt <= get(serverTimeAtom);
});

export function useIsSignedIn(): boolean {
  return useAtomValue(userIdAtom) !== undefined;
}
