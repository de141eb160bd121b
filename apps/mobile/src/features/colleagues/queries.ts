import type { Invitation, Member } from '@coldchain/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useHasPermission } from '../../api/memberships';
import { getResourceKey } from '../../api/query-cache';
import { useApi } from '../../api/services';

export const MEMBERS_KEY = getResourceKey('members', 'list');
export const INVITATIONS_KEY = getResourceKey('members', 'invitations');

export function useMembers(): UseQueryResult<Member[]> {
  const api = useApi();
  return useQuery({ queryKey: MEMBERS_KEY, queryFn: () => api.listMembers() });
}

/** Disabled unless she is an owner. */
export function useInvitations(): UseQueryResult<Invitation[]> {
  const api = useApi();
  return useQuery({
    queryKey: INVITATIONS_KEY,
    queryFn: () => api.listInvitations(),
    enabled: useHasPermission('manage'),
  });
}
