import {
  ApiError,
  type Page,
  type PageQuery,
  type Vehicle,
  type VehicleRequest,
} from '@coldchain/contract';
import { hasGpsFix, toBd09, type Point } from '@coldchain/domain';
import omit from 'lodash/omit';

import type { CarrierContext, Context } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/rows';
import type { VehicleRow } from './tables';

type VehicleLocation = VehicleRequest['location'];

function toVehicle(row: VehicleRow): Vehicle {
  return omit(row, 'seq', 'carrierId');
}

function toStoredPoint(location: VehicleLocation): Point {
  if (!hasGpsFix(location)) throw new ApiError('invalid_request', 'location must not be (0, 0)');
  return toBd09(location, location.datum);
}

export async function registerVehicle(
  { db, carrierId }: CarrierContext,
  { location, ...request }: VehicleRequest,
): Promise<Vehicle> {
  const fields = { ...request, ...toStoredPoint(location) };
  const row = await db
    .insertInto('vehicles')
    .values({ ...fields, carrierId })
    .onConflict((conflict) =>
      conflict.column('plate').doUpdateSet(fields).where('vehicles.carrierId', '=', carrierId),
    )
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ApiError('conflict', `Plate ${request.plate} is registered to another carrier`),
    );
  return toVehicle(row);
}

export async function listVehicles(
  { db, carrierId }: CarrierContext,
  pageQuery: PageQuery,
): Promise<Page<Vehicle>> {
  const query = db.selectFrom('vehicles').selectAll().where('carrierId', '=', carrierId);
  return mapPage(
    await fetchPage(query, { table: 'vehicles', direction: 'asc' }, pageQuery),
    toVehicle,
  );
}

export async function setVehicleAvailability(
  { db, carrierId }: CarrierContext,
  vehicleId: string,
  { available, location }: { available: boolean; location?: VehicleLocation },
): Promise<Vehicle> {
  const row = await db
    .updateTable('vehicles')
    .set({ available, ...(location && toStoredPoint(location)) })
    .where((eb) => eb.and({ id: vehicleId, carrierId }))
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Vehicle ${vehicleId} not found`));
  return toVehicle(row);
}

export async function moveVehicle(
  { db }: Context,
  vehicleId: string,
  { lat, lng }: Point,
): Promise<void> {
  await db.updateTable('vehicles').set({ lat, lng }).where('id', '=', vehicleId).execute();
}
