/** A row that names its vehicle belongs to an order only while that vehicle has the order. */
import groupBy from 'lodash/groupBy';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';

export interface VehiclePeriod {
  vehicleId: string;
  fromMs: number;
  toMs: number;
}

/**
 * The periods by order id. One ends when its transfer was reported, not when it is said to have
 * occurred, so that backdating a transfer excludes no reading.
 */
export async function loadVehiclePeriods(
  { db }: Context,
  orderIds: string[],
): Promise<Record<string, VehiclePeriod[]>> {
  if (orderIds.length === 0) return {};

  const assignments = await db
    .selectFrom('assignments')
    .select(['orderId', 'vehicleId', 'startedAt', 'transferReportedAt'])
    .where(isAnyOf('orderId', orderIds))
    .execute();
  const periods = assignments.map(({ orderId, vehicleId, startedAt, transferReportedAt }) => ({
    orderId,
    vehicleId,
    fromMs: Date.parse(startedAt),
    toMs: transferReportedAt ? Date.parse(transferReportedAt) : Infinity,
  }));
  return groupBy(periods, 'orderId');
}

/** False for a vehicle with no period, because the transfer to it may be reported later. */
export function isOutsideVehiclePeriods(
  periods: VehiclePeriod[],
  vehicleId: string,
  timeMs: number,
): boolean {
  const ownPeriods = periods.filter((period) => period.vehicleId === vehicleId);
  return (
    ownPeriods.length > 0 &&
    ownPeriods.every(({ fromMs, toMs }) => timeMs < fromMs || toMs < timeMs)
  );
}
