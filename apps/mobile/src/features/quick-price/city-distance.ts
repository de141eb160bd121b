import type { CityDistance } from '@coldchain/contract';
import { DAY, estimateCityDistance, type CityPair } from '@coldchain/domain';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../../api/connectivity';
import { useApi } from '../../api/services';

export interface SourcedDistance extends CityDistance {
  source: 'road' | 'straightLine' | 'sameCity';
}

/** Undefined while it loads. Without an answer from the server, it is estimated on the device. */
export function useCityDistance(cities: CityPair | undefined): SourcedDistance | undefined {
  const api = useApi();
  const isOnline = useIsOnline();
  const isSameCity = cities?.from === cities?.to;
  const { data, isError } = useQuery({
    queryKey: ['city-distance', cities],
    queryFn: cities && !isSameCity ? () => api.getCityDistance({ query: cities }) : skipToken,
    staleTime: DAY,
    retry: false,
  });

  if (!cities) return undefined;
  if (isSameCity) return { ...estimateCityDistance(cities), source: 'sameCity' };
  if (data) return { ...data, source: 'road' };
  if (isError || !isOnline) return { ...estimateCityDistance(cities), source: 'straightLine' };
  return undefined;
}
