import type { AccountStanding } from '@coldchain/contract';
import type { PlatformConfig } from '@coldchain/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useConfig } from '../../api/config';
import { getResourceKey } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { useIsSignedIn } from '../../api/session';

export function useAccountStanding(): AccountStanding | undefined {
  const api = useApi();

  return useQuery({
    queryKey: getResourceKey('accountStanding'),
    queryFn: () => api.getAccountStanding(),
    enabled: useIsSignedIn(),
  }).data;
}

/** The config, with the signed-in account's own terms. */
export function useAccountConfig(): PlatformConfig {
  const config = useConfig();
  const accountTerms = useAccountStanding()?.terms ?? config.accountTerms;
  return useMemo(() => ({ ...config, accountTerms }), [config, accountTerms]);
}
