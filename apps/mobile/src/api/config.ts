import { DEFAULT_CONFIG, type PlatformConfig } from '@coldchain/domain';
import { useQuery } from '@tanstack/react-query';

import { useApi } from './services';

/** The server's config, else the last cached one, else the bundled default. */
export function useConfig(): PlatformConfig {
  const api = useApi();
  const { data = DEFAULT_CONFIG } = useQuery({
    queryKey: ['config'],
    queryFn: () => api.getConfig(),
    meta: { isPinned: true },
  });
  return data;
}
