import { createApiClient, hasErrorCode, type ApiClient } from '@coldchain/contract';
import { SECOND } from '@coldchain/domain';
import { useAtom } from 'jotai';
import { RESET } from 'jotai/utils';

import { useServices } from '../../api/services';
import { sessionAtom } from '../../api/session';

const RETRY_DELAY_MS = 15 * SECOND;

/** Retries for as long as the app runs. `unauthorized` means that the token is already invalid. */
function revokeSession(client: ApiClient): void {
  client.signOut().catch((error: unknown) => {
    if (!hasErrorCode(error, 'unauthorized'))
      setTimeout(() => revokeSession(client), RETRY_DELAY_MS);
  });
}

/** Returns a function that ends the session on the device at once, without waiting for the server. */
export function useSignOut(): () => void {
  const { apiUrl } = useServices();
  const [session, setSession] = useAtom(sessionAtom);

  return () => {
    // A separate client keeps the token in memory after it is removed from storage.
    revokeSession(createApiClient({ baseUrl: apiUrl, getToken: () => session?.token }));
    setSession(RESET);
  };
}
