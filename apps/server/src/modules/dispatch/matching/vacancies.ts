import {
  getClassLength,
  isAtOfferLimit,
  listShippersAtOfferLimit,
  listVacancies,
  type MatchOrder,
  type VehicleOffers,
} from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { IS_ASSIGNED } from '../../booking';
import { IS_UNMERGED, isCarrierInactive, type VehicleRow } from '../carriers/tables';
import { replaceRows } from './replace-rows';
import { IS_OPEN_OFFER, type VacancyRow } from './tables';

export interface VehicleState extends VehicleRow, VehicleOffers {
  activeOrders: (MatchOrder & { id: string })[];
}

/** A vehicle keeps room for a proposed weight, so that accepting it cannot overload the vehicle. */
const RESERVED_WEIGHT_KG = sql`greatest(weight_kg, (
  select (proposed -> 'weightKg')::float8 from order_changes
  where pending_change_kind = 'weight' and order_id = orders.id and state = 'proposed'
))`;

/** `IS_ASSIGNED` omits a cancelled order, whose assignment stays open until a job ends it. */
const ACTIVE_ORDERS = sql<VehicleState['activeOrders']>`to_json(array(
  select json_build_object(
    'serviceType', service_type, 'vehicleLengthM', vehicle_length_m, 'cityCodes', city_codes,
    'tempBand', temp_band, 'tempRange', temp_range,
    'weightKg', ${RESERVED_WEIGHT_KG}, 'volumeM3', orders.volume_m3,
    'windowStart', to_instant(window_start), 'windowEnd', to_instant(window_end),
    'pickup', pickup, 'stops', stops, 'durationSec', duration_sec, 'departure', departure,
    'id', orders.id, 'pickedUpAt', to_instant(picked_up_at),
    'departedAt', (
      select to_instant(occurred_at) from handling_events
      where order_id = orders.id and kind = 'departure'
    )
  )
  from assignments join orders on orders.id = assignments.order_id
  where assignments.vehicle_id = vehicles.id and ended_at is null and ${IS_ASSIGNED}
  order by orders.seq
))`.as('activeOrders');

const OFFER_ACCOUNT_IDS = sql<string[]>`array(
  select (select account_id from orders where orders.id = offers.order_id)
  from offers where offers.vehicle_id = vehicles.id and ${IS_OPEN_OFFER}
)`.as('offerAccountIds');

const IS_CARRIER_INACTIVE = isCarrierInactive('vehicles.carrierId').as('isCarrierInactive');

export function loadVehicles({ db }: Context, vehicleIds: string[]): Promise<VehicleState[]> {
  return db
    .selectFrom('vehicles')
    .selectAll()
    .select([ACTIVE_ORDERS, OFFER_ACCOUNT_IDS, IS_CARRIER_INACTIVE])
    .where(isAnyOf('id', vehicleIds))
    .execute();
}

/**
 * A vehicle's lock guards its load, its number of offers and its vacancies. To prevent deadlocks, a
 * transaction locks its order first, and then all its vehicles in one call.
 */
export async function lockVehicles(
  transaction: Context,
  vehicleIds: string[],
): Promise<VehicleState[]> {
  await transaction.db
    .selectFrom('vehicles')
    .select('id')
    .where(isAnyOf('id', vehicleIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  // Only a second statement sees the rows that committed while the first waited for a lock.
  return loadVehicles(transaction, vehicleIds);
}

export function toVacancyRows(vehicle: VehicleState): VacancyRow[] {
  if (vehicle.isCarrierInactive || isAtOfferLimit(vehicle)) return [];

  const excludedAccountIds = listShippersAtOfferLimit(vehicle);
  return listVacancies(vehicle).map((vacancy) => ({
    ...vacancy,
    vehicleId: vehicle.id,
    classLengthM: getClassLength(vehicle.lengthM),
    excludedAccountIds,
  }));
}

/** `vehicles` must be locked in `transaction`. Resolves with true if a vacancy is new or changed. */
export function saveVacancies(transaction: Context, vehicles: VehicleState[]): Promise<boolean> {
  const rows = vehicles.flatMap(toVacancyRows);
  return replaceRows(transaction, 'vacancies', isAnyOf('vehicleId', map(vehicles, 'id')), rows);
}

export async function updateVacancies(
  transaction: Context,
  vehicleIds: string[],
): Promise<boolean> {
  return saveVacancies(transaction, await lockVehicles(transaction, vehicleIds));
}

/** Locks all vehicles of the carrier, in the order of `lockVehicles`, but does not load them. */
export async function deleteCarrierVacancies({ db }: Context, carrierId: string): Promise<void> {
  const vehicleIds = db
    .selectFrom('vehicles')
    .select('id')
    .where('carrierId', '=', carrierId)
    .where(IS_UNMERGED);

  await vehicleIds.orderBy('id').forNoKeyUpdate().execute();
  await db.deleteFrom('vacancies').where('vehicleId', 'in', vehicleIds).execute();
}
