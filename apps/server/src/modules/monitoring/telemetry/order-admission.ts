/** The rules for the rows that name an order. */
import { idField, type RejectionCode } from '@coldchain/contract';
import { HOUR } from '@coldchain/domain';
import type { ValidateFunction } from 'ajv/dist/2020';

import type { AdmissionRules, AdmittedRow } from './admit-rows';
import type { CachedOrder, OrderLookup } from './order-cache';
import { isOutsideVehiclePeriods } from './vehicle-periods';

/** A logger keeps running for a while after unloading. Later rows are not about this shipment. */
const MAX_AGE_AFTER_TRIP = 6 * HOUR;

interface OrderInput {
  orderId: string;
  vehicleId?: string;
}

function findOrderProblem(row: AdmittedRow<CachedOrder, OrderInput>): RejectionCode | undefined {
  const { target: order, timeMs } = row;
  const { vehicleId } = row.input;
  if (timeMs > order.endedAtMs + MAX_AGE_AFTER_TRIP) return 'trip_ended';

  const isOtherVehicle =
    vehicleId && isOutsideVehiclePeriods(order.vehiclePeriods ?? [], vehicleId, timeMs);
  return isOtherVehicle ? 'other_vehicle' : undefined;
}

export function defineOrderAdmission<Input extends OrderInput>(
  findOrders: OrderLookup,
  isWellFormed: ValidateFunction<Input>,
): AdmissionRules<CachedOrder, Input> {
  return {
    isWellFormed,
    targetField: { name: 'orderId', schema: idField },
    findTargets: findOrders,
    unknownTargetCode: 'unknown_order',
    findProblem: findOrderProblem,
  };
}
