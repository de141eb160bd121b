import { sql } from 'kysely';
import map from 'lodash/map';
import round from 'lodash/round';

import type { Context } from '../../platform/context';
import { moveVehicle } from './carriers/vehicles';
import { lockVehicles } from './matching/vacancies';

/** About 2 km. */
const ADDRESS_RADIUS_DEGREES = 0.02;

/** Unloading moves a vehicle to the stop. One decimal, about 10 km, still serves matching. */
async function roundVehicleLocations(transaction: Context, accountId: string): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select distinct vehicles.id
    from vehicles, orders, jsonb_to_recordset(pickup || jsonb_path_query_array(stops, '$[*].address'))
      as address (lat float8, lng float8)
    where orders.account_id = ${accountId} and vehicles.id = orders.vehicle_id
      and abs(vehicles.lat - address.lat) < ${ADDRESS_RADIUS_DEGREES}
      and abs(vehicles.lng - address.lng) < ${ADDRESS_RADIUS_DEGREES}
  `.execute(transaction.db);

  for (const { id, lat, lng } of await lockVehicles(transaction, map(rows, 'id'))) {
    await moveVehicle(transaction, id, { lat: round(lat, 1), lng: round(lng, 1) });
  }
}

/** Reads the orders' addresses, so it must run before they are erased. */
export async function eraseDispatchData(transaction: Context, accountId: string): Promise<void> {
  const { db } = transaction;
  await roundVehicleLocations(transaction, accountId);

  // The pickup distances of three offers determine the pickup. Matching has yet to withdraw the open
  // offers of an order that was just cancelled, so those are left to the repeated erasure.
  await db
    .deleteFrom('offers')
    .where('orderId', 'in', db.selectFrom('orders').select('id').where('accountId', '=', accountId))
    .where('state', '!=', 'open')
    .execute();
}
