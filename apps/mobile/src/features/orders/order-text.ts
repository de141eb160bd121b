import type { Order } from '@coldchain/contract';
import {
  DAY,
  getElapsedMs,
  getLane,
  type Lane,
  type PickupWindow,
  type TempBand,
  type TempTarget,
} from '@coldchain/domain';
import { formatNumber, formatTempTarget } from '@coldchain/presentation';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { useOrderStrings } from './strings';
import { formatWindowEnd } from './window-text';

interface OrderText {
  /** For a choice of bands. An order can have its own range, so it takes `formatTarget`. */
  formatBand: (band: TempBand) => string;
  formatTarget: (target: TempTarget) => string;
  formatDistance: (route: Pick<Order, 'distanceKm' | 'distanceEstimated'>) => string;
  formatLoad: (load: Pick<Order, 'weightKg' | 'volumeM3' | 'pieces'>) => string;
  formatService: (order: Pick<Order, 'serviceType' | 'vehicleLengthM'>) => string;
  formatWindow: (window: PickupWindow) => string;
}

/** The pickup's city, then each stop's. */
export function listCityCodes({ pickup, stops }: Pick<Order, 'pickup' | 'stops'>): string[] {
  return [pickup.cityCode, ...stops.map(({ address }) => address.cityCode)];
}

export function getOrderLane(order: Order): Lane | null {
  return getLane(order.serviceType, listCityCodes(order));
}

export function useOrderText(): OrderText {
  const t = useOrderStrings();
  const terms = useTerms();
  const { formatDateTime, formatWeight, language } = useFormat();

  return {
    formatBand: (tempBand) => formatTempTarget({ tempBand, tempRange: null }, language),
    formatTarget: (target) => formatTempTarget(target, language),
    formatDistance: ({ distanceKm, distanceEstimated }) =>
      t(distanceEstimated ? 'estimatedDistance' : 'distance', { km: formatNumber(distanceKm) }),
    formatLoad: ({ weightKg, volumeM3, pieces }) =>
      t('load', { weight: formatWeight(weightKg), volume: formatNumber(volumeM3), count: pieces }),
    formatService: ({ serviceType, vehicleLengthM: lengthM }) =>
      lengthM ? `${terms(serviceType)} · ${t('vehicleLength', { lengthM })}` : terms(serviceType),
    formatWindow({ windowStart, windowEnd }) {
      const isWithinDay = getElapsedMs(windowStart, windowEnd) < DAY;
      const end = isWithinDay
        ? formatWindowEnd({ windowStart, windowEnd })
        : formatDateTime(windowEnd);
      return `${formatDateTime(windowStart)}–${end}`;
    },
  };
}
