import { ApiError } from '@coldchain/contract';
import { canServeBothOrders, sumSharedWeightKg, type MatchOrder } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import type { VehicleRow } from '../carriers/tables';
import { lockVehicles } from '../matching/vacancies';
import { getOpenAssignment } from './assignments';

/**
 * Returns the vehicle of `order`, which must be locked in `transaction`. Throws if `changes` would
 * overload or double-book it.
 */
export async function lockVehicleForChange(
  transaction: Context,
  order: OrderRow,
  changes: Partial<MatchOrder>,
): Promise<VehicleRow> {
  const { vehicleId } = await getOpenAssignment(transaction, order);
  const [vehicle] = await lockVehicles(transaction, [vehicleId]);
  const currentOrder = vehicle?.activeOrders.find(({ id }) => id === order.id);
  if (!vehicle || !currentOrder) throw new Error(`Vehicle ${vehicleId} lacks order ${order.id}`);

  const changedOrder = { ...currentOrder, ...changes };
  const otherOrders = vehicle.activeOrders.filter(({ id }) => id !== order.id);

  const loadKg = sumSharedWeightKg(changedOrder, otherOrders);
  if (changedOrder.weightKg > currentOrder.weightKg && loadKg > vehicle.payloadKg) {
    throw new ApiError(
      'vehicle_too_small',
      `Vehicle ${vehicleId} would carry ${loadKg} kg, but its payloadKg is ${vehicle.payloadKg}; transfer or release the order`,
    );
  }

  const displacedOrder = otherOrders.find(
    (other) => canServeBothOrders(currentOrder, other) && !canServeBothOrders(changedOrder, other),
  );
  if (displacedOrder) {
    throw new ApiError(
      'conflict',
      `Vehicle ${vehicleId} could no longer serve order ${displacedOrder.id}; transfer one of the orders first, or decline`,
    );
  }
  return vehicle;
}
