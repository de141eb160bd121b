import { sql, type RawBuilder } from 'kysely';
import chunk from 'lodash/chunk';
import map from 'lodash/map';

import type { Context } from '../../platform/context';

/** Keeps each statement far below the statement timeout. */
const ORDERS_PER_STATEMENT = 1000;

/** A field that is in neither of these two lists is removed. */
const KEPT_ADDRESS_FIELDS = ['province', 'city', 'cityCode', 'districtCode', 'approximate'];
const BLANK_ADDRESS_FIELDS = {
  text: '',
  contactName: '',
  contactPhone: '',
  marketId: null,
  lat: 0,
  lng: 0,
};

function buildErasedAddress(address: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    select jsonb_object_agg(key, value) || ${BLANK_ADDRESS_FIELDS}::jsonb
    from jsonb_each(${address}) where key = any(${KEPT_ADDRESS_FIELDS})
  )`;
}

async function eraseOrderAddresses({ db }: Context, orderIds: string[]): Promise<void> {
  await sql`
    update orders set
      warehouse_delivery = null,
      driver_note = null,
      mailing_address = null,
      is_mailing_tracked = false,
      paper_tracking_number = null,
      pickup = ${buildErasedAddress(sql`pickup`)},
      stops = (
        select jsonb_agg(
          jsonb_set(stop, '{address}', ${buildErasedAddress(sql`stop -> 'address'`)})
          order by stop -> 'seq'
        )
        from jsonb_array_elements(stops) as stop
      )
    where id = any(${orderIds})
  `.execute(db);
}

/** Keeps only the district of each order's addresses. The orders must be locked in `transaction`. */
export async function eraseBookingData(transaction: Context, accountId: string): Promise<void> {
  const { db } = transaction;
  await db.deleteFrom('addresses').where('accountId', '=', accountId).execute();
  await db.deleteFrom('importSettings').where('accountId', '=', accountId).execute();
  await db.deleteFrom('orderChanges').where('accountId', '=', accountId).execute();

  const orders = await db
    .selectFrom('orders')
    .select('id')
    .where('accountId', '=', accountId)
    .execute();
  for (const orderIds of chunk(map(orders, 'id'), ORDERS_PER_STATEMENT)) {
    await eraseOrderAddresses(transaction, orderIds);
  }
}
