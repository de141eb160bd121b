import { addMs, MAX_CLOCK_SKEW, type TimedPoint } from '@coldchain/domain';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy';

import { runInTransaction, type Context } from '../../../platform/context';
import { toRecordSet } from '../../../platform/database/rows';
import { lockVehicles, saveVacancies } from '../matching/vacancies';
import type { VehicleRow } from './tables';

export type ReportedLocation = TimedPoint & { vehicleId: string };

/** `locationSetAt` is by the server's clock, and `at` by the vehicle's. */
function isNewer({ at }: TimedPoint, { locationSetAt, locationReportedAt }: VehicleRow): boolean {
  return (
    (locationReportedAt === null || at > locationReportedAt) &&
    (locationSetAt === null || at > addMs(locationSetAt, -MAX_CLOCK_SKEW))
  );
}

/** Moves each vehicle to its reported location, unless a later one is known. */
export function recordReportedLocations(
  context: Context,
  locations: ReportedLocation[],
): Promise<void> {
  const locationsById = keyBy(locations, 'vehicleId');

  return runInTransaction(context, async (transaction) => {
    const vehicles = await lockVehicles(transaction, Object.keys(locationsById));
    const movedVehicles = vehicles.flatMap((vehicle) => {
      const location = locationsById[vehicle.id];
      if (!location || !isNewer(location, vehicle)) return [];

      return { ...vehicle, lat: location.lat, lng: location.lng, locationReportedAt: location.at };
    });

    await sql`
      update vehicles
      set (lat, lng, location_reported_at) = (moved.lat, moved.lng, moved.location_reported_at)
      from ${toRecordSet('vehicles', movedVehicles)} as moved
      where vehicles.id = moved.id
    `.execute(transaction.db);
    await saveVacancies(transaction, movedVehicles);
  });
}
