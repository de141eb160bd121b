import type { AlertSettings, ApiClient, ProfileChanges, User } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'jotai';
import isMatch from 'lodash/isMatch';

import { resolveOutcome } from '../../api/outcome';
import { getResourceKey } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { useIsSignedIn, userIdAtom } from '../../api/session';

interface AccountResources {
  profile: User;
  alertSettings: AlertSettings;
}

export function useProfile(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({
    queryKey: getResourceKey('profile'),
    queryFn: () => api.getProfile(),
    enabled: useIsSignedIn(),
  });
}

export function useAlertSettings(): UseQueryResult<AlertSettings> {
  const api = useApi();
  return useQuery({
    queryKey: getResourceKey('alertSettings'),
    queryFn: () => api.getAlertSettings(),
  });
}

function fetchResource<Resource extends keyof AccountResources>(
  api: ApiClient,
  resource: Resource,
): Promise<AccountResources[Resource]> {
  const fetchers: { [Name in keyof AccountResources]: () => Promise<AccountResources[Name]> } = {
    profile: api.getProfile,
    alertSettings: api.getAlertSettings,
  };
  return fetchers[resource]();
}

/**
 * A mutation whose input is the fields that `sendRequest` changes in `resource`. After a lost reply,
 * it succeeds if the server holds those values. Requests for one resource run in order.
 */
export function useAccountMutation<
  Resource extends keyof AccountResources,
  Changes extends Partial<AccountResources[Resource]>,
>(
  resource: Resource,
  sendRequest: (changes: Changes) => Promise<AccountResources[Resource]>,
): UseMutationResult<AccountResources[Resource], Error, Changes> {
  const api = useApi();
  const queryClient = useQueryClient();
  const store = useStore();
  const queryKey = getResourceKey(resource);

  return useMutation({
    scope: { id: resource },
    mutationFn: (changes: Changes) =>
      resolveOutcome(sendRequest(changes), async () => {
        const current = await fetchResource(api, resource);
        return isMatch(current, changes) ? current : undefined;
      }),
    onMutate: () => store.get(userIdAtom),
    async onSuccess(reply, _changes, requestUserId) {
      // A reply that arrives after sign-out must not put the account's data back in the cache.
      if (requestUserId !== store.get(userIdAtom)) return;

      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, reply);
    },
  });
}

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileChanges> {
  const api = useApi();
  return useAccountMutation('profile', (body: ProfileChanges) => api.updateProfile({ body }));
}
