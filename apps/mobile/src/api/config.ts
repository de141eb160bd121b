import { DEFAULT_CONFIG, type PlatformConfig } from '@coldchain/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './services';

export const CONFIG_KEY = ['config'];

/** A config that an earlier release cached lacks the sections added since. */
function addMissingSections(config: Partial<PlatformConfig>): PlatformConfig {
  return { ...DEFAULT_CONFIG, ...config };
}

export function useConfigQuery(): UseQueryResult<PlatformConfig> {
  const api = useApi();
  return useQuery({
    queryKey: CONFIG_KEY,
    queryFn: () => api.getConfig(),
    select: addMissingSections,
    meta: { isPinned: true },
  });
}

/** The server's config, else the last cached one, else the bundled default. */
export function useConfig(): PlatformConfig {
  return useConfigQuery().data ?? DEFAULT_CONFIG;
}
