/** Erases whatever locates a shipper's addresses more precisely than their district. */
import { sql, type RawBuilder } from 'kysely';
import map from 'lodash/map';
import round from 'lodash/round';

import { lockVehicles, moveVehicle } from '../../modules/dispatch';
import type { Context } from '../../platform/context';

/** Keeps one statement far below the statement timeout. */
export const POSITION_BATCH_SIZE = 20_000;
/** About 2 km. */
const ADDRESS_RADIUS_DEGREES = 0.02;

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

/** Unloading moves a vehicle to the stop. One decimal, about 10 km, still serves matching. */
async function roundVehicleLocations(transaction: Context, userId: string): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select distinct vehicles.id
    from vehicles, orders, jsonb_to_recordset(pickup || jsonb_path_query_array(stops, '$[*].address'))
      as address (lat float8, lng float8)
    where orders.user_id = ${userId} and vehicles.id = orders.vehicle_id
      and abs(vehicles.lat - address.lat) < ${ADDRESS_RADIUS_DEGREES}
      and abs(vehicles.lng - address.lng) < ${ADDRESS_RADIUS_DEGREES}
  `.execute(transaction.db);

  for (const { id, lat, lng } of await lockVehicles(transaction, map(rows, 'id'))) {
    await moveVehicle(transaction, id, { lat: round(lat, 1), lng: round(lng, 1) });
  }
}

/** The orders of `userId` must be locked in `transaction`. */
export async function eraseOrderLocations(transaction: Context, userId: string): Promise<void> {
  const { db } = transaction;
  await roundVehicleLocations(transaction, userId);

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
    where user_id = ${userId}
  `.execute(db);

  // The pickup distances of three offers determine the pickup. Matching has yet to withdraw the open
  // offers of an order that was just cancelled, so those are left to the repeated erasure.
  await db
    .deleteFrom('offers')
    .where('orderId', 'in', db.selectFrom('orders').select('id').where('userId', '=', userId))
    .where('state', '!=', 'open')
    .execute();
}

/** Resolves with whether positions may remain. */
export async function erasePositionBatch({ db }: Context, userId: string): Promise<boolean> {
  const { numAffectedRows } = await sql`
    delete from positions where (order_seq, at) in (
      select order_seq, at from positions
      where order_seq = any(array(select seq from orders where user_id = ${userId}))
      limit ${sql.lit(POSITION_BATCH_SIZE)}
    )
  `.execute(db);
  return Number(numAffectedRows) === POSITION_BATCH_SIZE;
}
