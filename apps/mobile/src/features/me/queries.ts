import type { AlertSettings, User } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'jotai';

import { useApi } from '../../api/services';
import { userIdAtom } from '../../api/session';

interface AccountResources {
  profile: User;
  alertSettings: AlertSettings;
}

export const ACCOUNT_KEY = ['account'];

export function useProfile(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({ queryKey: [...ACCOUNT_KEY, 'profile'], queryFn: () => api.getProfile() });
}

export function useAlertSettings(): UseQueryResult<AlertSettings> {
  const api = useApi();
  return useQuery({
    queryKey: [...ACCOUNT_KEY, 'alertSettings'],
    queryFn: () => api.getAlertSettings(),
  });
}

/** A mutation whose reply is the changed `resource`. Requests for one resource run in order. */
export function useAccountMutation<Resource extends keyof AccountResources, Input = void>(
  resource: Resource,
  sendRequest: (input: Input) => Promise<AccountResources[Resource]>,
): UseMutationResult<AccountResources[Resource], Error, Input> {
  const queryClient = useQueryClient();
  const store = useStore();
  const queryKey = [...ACCOUNT_KEY, resource];

  return useMutation({
    scope: { id: resource },
    mutationFn: sendRequest,
    onMutate: () => store.get(userIdAtom),
    async onSuccess(reply, _input, requestUserId) {
      // A reply that arrives after sign-out must not put the account's data back in the cache.
      if (requestUserId !== store.get(userIdAtom)) return;

      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, reply);
    },
  });
}
