import { MAX_CLOCK_SKEW, toInstant, type Point } from '@coldchain/domain';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy';

import { runInTransaction, type Context } from '../../../platform/context';
import { toRecordSet } from '../../../platform/database/rows';
import { lockVehicles, saveVacancies } from '../matching/vacancies';
import type { VehicleRow } from './tables';

export interface ReportedLocation extends Point {
  vehicleId: string;
  timeMs: number;
}

/** `locationSetAt` is by the server's clock, and `timeMs` by the vehicle's. */
function isNewer(
  { timeMs }: ReportedLocation,
  { locationSetAt, locationReportedAt }: VehicleRow,
): boolean {
  return (
    (locationReportedAt === null || timeMs > Date.parse(locationReportedAt)) &&
    (locationSetAt === null || timeMs > Date.parse(locationSetAt) - MAX_CLOCK_SKEW)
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

      const { lat, lng, timeMs } = location;
      return { ...vehicle, lat, lng, locationReportedAt: toInstant(timeMs) };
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
