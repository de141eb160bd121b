import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';

/** The vehicles that have had `order`, which is never offered to them again. */
export async function listFormerVehicleIds({ db }: Context, order: OrderRow): Promise<string[]> {
  if (order.matchRound === 1) return [];

  const assignments = await db
    .selectFrom('assignments')
    .select('vehicleId')
    .where('orderId', '=', order.id)
    .execute();
  return map(assignments, 'vehicleId');
}
