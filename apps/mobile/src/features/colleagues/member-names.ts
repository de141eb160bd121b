import { findMemberName, type MemberName } from '@coldchain/contract';
import { useQuery } from '@tanstack/react-query';

import { getResourceKey } from '../../api/query-cache';
import { useApi } from '../../api/services';

/** Includes former members. Empty for someone who has always shipped alone. */
export function useMemberNames(): MemberName[] {
  const api = useApi();
  const { data = [] } = useQuery({
    queryKey: getResourceKey('members', 'names'),
    queryFn: () => api.listMemberNames(),
  });
  return data;
}

export function useMemberName(userId: string | null | undefined): string | undefined {
  return findMemberName(useMemberNames(), userId);
}
