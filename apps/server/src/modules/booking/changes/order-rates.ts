import type { Rates } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../orders/tables';

export async function saveOrderRates(
  { db }: Context,
  { id: orderId, accountId }: OrderRow,
  rates: Rates,
): Promise<void> {
  await db.insertInto('orderRates').values({ orderId, accountId, rates }).execute();
}

/** The rates that were in force when `order` was booked. */
export async function getOrderRates({ db }: Context, order: OrderRow): Promise<Rates> {
  const { rates } = await db
    .selectFrom('orderRates')
    .select('rates')
    .where('orderId', '=', order.id)
    .executeTakeFirstOrThrow();
  return rates;
}
