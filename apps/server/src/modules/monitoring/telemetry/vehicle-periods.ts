/** A row that names its vehicle belongs to an order only while that vehicle has the order. */
import { UNASSIGNMENT_REASONS } from '@coldchain/domain';
import groupBy from 'lodash/groupBy';
import includes from 'lodash/includes';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';

export interface VehiclePeriod {
  vehicleId: string;
  fromMs: number;
  toMs: number;
}

/**
 * The periods by order id. One ends when its transfer was reported, not when it is said to have
 * occurred, so that backdating a transfer excludes no reading. That of a removed vehicle is empty.
 */
export async function loadVehiclePeriods(
  { db }: Context,
  orderIds: string[],
): Promise<Record<string, VehiclePeriod[]>> {
  if (orderIds.length === 0) return {};

  const assignments = await db
    .selectFrom('assignments')
    .select(['orderId', 'vehicleId', 'startedAt', 'endReason', 'transferReportedAt'])
    .where(isAnyOf('orderId', orderIds))
    .execute();
  const periods = assignments.map(
    ({ orderId, vehicleId, startedAt, endReason, transferReportedAt }) => ({
      orderId,
      vehicleId,
      fromMs: includes(UNASSIGNMENT_REASONS, endReason) ? Infinity : Date.parse(startedAt),
      toMs: transferReportedAt ? Date.parse(transferReportedAt) : Infinity,
    }),
  );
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
