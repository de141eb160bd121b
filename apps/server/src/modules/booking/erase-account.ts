import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../platform/context';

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

/** Keeps only the district of each order's addresses. The orders must be locked in `transaction`. */
export async function eraseBookingData({ db }: Context, accountId: string): Promise<void> {
  await db.deleteFrom('addresses').where('accountId', '=', accountId).execute();
  await sql`
    update orders set
      warehouse_delivery = null,
      pickup = ${buildErasedAddress(sql`pickup`)},
      stops = (
        select jsonb_agg(
          jsonb_set(stop, '{address}', ${buildErasedAddress(sql`stop -> 'address'`)})
          order by stop -> 'seq'
        )
        from jsonb_array_elements(stops) as stop
      )
    where account_id = ${accountId}
  `.execute(db);
}
