import { tripFields, type Page, type Trip, type TripQuery } from '@coldchain/contract';
import { computeOfferedFen } from '@coldchain/domain';
import { sql } from 'kysely';

import type { CarrierContext } from '../../../platform/context';
import { fetchPage, mapPage, pickFields } from '../../../platform/database/rows';
import {
  createOrderNotFoundError,
  getOrderRow,
  IS_ASSIGNED,
  IS_MAILING_DUE,
  lockOrder,
  toPaperReceipt,
  type OrderRow,
} from '../../booking';

/** Literal values let the planner use the partial index. */
const IS_FINISHED = sql<boolean>`orders.status in ('unloaded', 'settled', 'cancelled')`;

const PREDICATES_BY_STATE = {
  active: IS_ASSIGNED,
  finished: IS_FINISHED,
  unmailed: IS_MAILING_DUE,
};

export function toTrip(order: OrderRow): Trip {
  return pickFields(
    {
      ...order,
      offeredFen: computeOfferedFen(order.priceLines),
      paperReceipt: toPaperReceipt(order),
    },
    tripFields,
  );
}

/** Another carrier's order is indistinguishable from one that does not exist. */
export function assertCarrierOwnsOrder({ carrierId }: CarrierContext, order: OrderRow): void {
  if (order.carrierId !== carrierId) throw createOrderNotFoundError(order.id);
}

export async function lockCarrierOrder(
  transaction: CarrierContext,
  orderId: string,
): Promise<OrderRow> {
  const order = await lockOrder(transaction, orderId);
  assertCarrierOwnsOrder(transaction, order);
  return order;
}

export async function getTrip(context: CarrierContext, orderId: string): Promise<Trip> {
  const order = await getOrderRow(context, orderId);
  assertCarrierOwnsOrder(context, order);
  return toTrip(order);
}

export async function listTrips(
  { db, carrierId }: CarrierContext,
  { state = 'active', ...pageQuery }: TripQuery,
): Promise<Page<Trip>> {
  const query = db
    .selectFrom('orders')
    .selectAll()
    .where('carrierId', '=', carrierId)
    .where(PREDICATES_BY_STATE[state]);
  const direction = state === 'finished' ? 'desc' : 'asc';
  return mapPage(await fetchPage(query, { table: 'orders', direction }, pageQuery), toTrip);
}
