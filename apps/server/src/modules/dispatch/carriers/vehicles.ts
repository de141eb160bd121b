import {
  ApiError,
  type Page,
  type PageQuery,
  type Vehicle,
  type VehicleRequest,
} from '@coldchain/contract';
import {
  hasGpsFix,
  MAX_VEHICLES_PER_CARRIER,
  toBd09,
  type Instant,
  type Point,
} from '@coldchain/domain';
import { sql } from 'kysely';
import omit from 'lodash/omit';

import { runInTransaction, type CarrierContext, type Context } from '../../../platform/context';
import { fetchPage, mapPage } from '../../../platform/database/rows';
import { runInExclusiveTransaction } from '../../../platform/exclusive-transaction';
import { updateVacancies } from '../matching/vacancies';
import { getFleetLockName, IS_UNMERGED, type VehicleRow } from './tables';

type VehicleLocation = VehicleRequest['location'];
type PlateMatch = Pick<VehicleRow, 'id' | 'seq' | 'carrierId' | 'createdAt'> & { spelling: string };

const PLATE_KEY = sql<string>`to_plate_key(plate)`;

function toVehicle(row: VehicleRow): Vehicle {
  return omit(
    row,
    'seq',
    'carrierId',
    'mergedIntoId',
    'createdAt',
    'locationSetAt',
    'locationReportedAt',
  );
}

function toStoredLocation(
  { clock }: Context,
  location: VehicleLocation,
): Point & { locationSetAt: Instant } {
  if (!hasGpsFix(location)) throw new ApiError('invalid_request', 'location must not be (0, 0)');
  return { ...toBd09(location, location.datum), locationSetAt: clock.now() };
}

/** The vehicles that `spellings` name, each with its `spelling`. */
export async function findVehiclesByPlate(
  { db }: Context,
  spellings: string[],
): Promise<PlateMatch[]> {
  // With a join, the planner would compute the key of every vehicle's plate.
  const { rows } = await sql<PlateMatch>`
    select spelling, id, seq, carrier_id, created_at
    from unnest(${spellings}::text[]) as spelling
    cross join lateral (
      select * from vehicles where ${PLATE_KEY} = to_plate_key(spelling) and ${IS_UNMERGED} limit 1
    ) as vehicle
  `.execute(db);
  return rows;
}

async function assertBelowVehicleLimit({ db, carrierId }: CarrierContext): Promise<void> {
  const { vehicleCount } = await db
    .selectFrom('vehicles')
    .select((eb) => eb.fn.countAll<number>().as('vehicleCount'))
    .where('carrierId', '=', carrierId)
    .where(IS_UNMERGED)
    .executeTakeFirstOrThrow();
  if (vehicleCount < MAX_VEHICLES_PER_CARRIER) return;

  const message = `At most ${MAX_VEHICLES_PER_CARRIER} vehicles can be registered`;
  throw new ApiError('limit_reached', message);
}

export function registerVehicle(
  context: CarrierContext,
  { location, ...request }: VehicleRequest,
): Promise<Vehicle> {
  const { carrierId } = context;
  const fields = { ...request, ...toStoredLocation(context, location) };

  return runInExclusiveTransaction(context, getFleetLockName(carrierId), async (transaction) => {
    const [knownVehicle] = await findVehiclesByPlate(transaction, [request.plate]);
    if (!knownVehicle) await assertBelowVehicleLimit(transaction);

    const row = await transaction.db
      .insertInto('vehicles')
      .values({ ...fields, carrierId, createdAt: context.clock.now() })
      .onConflict((conflict) =>
        conflict
          .expression(PLATE_KEY)
          .where(IS_UNMERGED)
          .doUpdateSet(fields)
          .where('vehicles.carrierId', '=', carrierId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new ApiError('conflict', `Plate ${request.plate} is registered to another carrier`),
      );
    await updateVacancies(transaction, [row.id]);
    return toVehicle(row);
  });
}

export async function listVehicles(
  { db, carrierId }: CarrierContext,
  pageQuery: PageQuery,
): Promise<Page<Vehicle>> {
  const query = db
    .selectFrom('vehicles')
    .selectAll()
    .where('carrierId', '=', carrierId)
    .where(IS_UNMERGED);
  return mapPage(
    await fetchPage(query, { table: 'vehicles', direction: 'asc' }, pageQuery),
    toVehicle,
  );
}

/** The id of the carrier's vehicle that `vehicleId` was merged into, or else `vehicleId`. */
export async function getOwnVehicleId(
  { db, carrierId }: CarrierContext,
  vehicleId: string,
): Promise<string> {
  const resolvedId = db
    .selectFrom('vehicles')
    .select((eb) => eb.fn.coalesce('mergedIntoId', 'id').as('id'))
    .where('id', '=', vehicleId);
  const { id } = await db
    .selectFrom('vehicles')
    .select('id')
    .where('id', '=', resolvedId)
    .where('carrierId', '=', carrierId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Vehicle ${vehicleId} not found`));
  return id;
}

export function setVehicleAvailability(
  context: CarrierContext,
  vehicleId: string,
  { available, location }: { available: boolean; location?: VehicleLocation },
): Promise<Vehicle> {
  return runInTransaction(context, async (transaction) => {
    const id = await getOwnVehicleId(transaction, vehicleId);
    const row = await transaction.db
      .updateTable('vehicles')
      .set({ available, ...(location && toStoredLocation(context, location)) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await updateVacancies(transaction, [id]);
    return toVehicle(row);
  });
}

export async function moveVehicle(
  transaction: Context,
  vehicleId: string,
  { lat, lng }: Point,
): Promise<void> {
  const { db, clock } = transaction;
  await db
    .updateTable('vehicles')
    .set({ lat, lng, locationSetAt: clock.now() })
    .where('id', '=', vehicleId)
    .execute();
  await updateVacancies(transaction, [vehicleId]);
}
