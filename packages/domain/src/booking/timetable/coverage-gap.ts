import type { PlatformConfig } from '../../config/platform-config';
import type { Lane } from './timetable';

export interface CoverageGap {
  reason: 'no_pickup' | 'no_delivery' | 'no_market' | 'single_market';
  cityCode: string;
}

/** Null if the line serves the lane. */
export function findCoverageGap(
  { serviceType, from, to }: Lane,
  { coverage, markets }: PlatformConfig,
): CoverageGap | null {
  if (serviceType === 'consolidated') {
    if (!coverage.pickupCities.includes(from)) return { reason: 'no_pickup', cityCode: from };
    return coverage.deliveryCities.includes(to) ? null : { reason: 'no_delivery', cityCode: to };
  }

  for (const cityCode of [from, to]) {
    const marketCount = markets.filter((market) => market.cityCode === cityCode).length;
    if (marketCount === 0) return { reason: 'no_market', cityCode };
    if (marketCount === 1 && from === to) return { reason: 'single_market', cityCode };
  }
  return null;
}
