/** Each function here that takes an `order` needs it locked in `transaction`. */
import {
  addMs,
  canReceiveOffer,
  computeHaversineKm,
  OFFER_TIMEOUT,
  projectVehicleLocation,
  rankVehicles,
} from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';
import map from 'lodash/map';
import partition from 'lodash/partition';

import type { Context } from '../../../platform/context';
import {
  MATCH_ORDER_JOB,
  scheduleOrderJobs,
  scheduleVacancyJobs,
  type OrderRow,
} from '../../booking';
import { publishCarrierEvents } from '../carrier-events/publish-carrier-events';
import { IS_OPEN_OFFER, type OfferRow } from './tables';
import { lockVehicles, saveVacancies, type VehicleState } from './vacancies';

function publishOfferEvents(
  transaction: Context,
  type: 'offer_created' | 'offer_closed',
  offers: OfferRow[],
): Promise<void> {
  return publishCarrierEvents(
    transaction,
    offers.map(({ id: offerId, orderId, carrierId, vehicleId }) => ({
      type,
      orderId,
      carrierId,
      details: { offerId, vehicleId },
    })),
  );
}

async function insertOffers(
  transaction: Context,
  order: OrderRow,
  vehicles: VehicleState[],
): Promise<OfferRow[]> {
  if (vehicles.length === 0) return [];

  const now = transaction.clock.now();
  const projectedVehicles = vehicles.map((vehicle) => projectVehicleLocation(vehicle, order, now));
  const expiresAt = addMs(now, OFFER_TIMEOUT);
  await scheduleOrderJobs(transaction, MATCH_ORDER_JOB, [order], expiresAt);

  return transaction.db
    .insertInto('offers')
    .values(
      rankVehicles(projectedVehicles, order.pickup).map((vehicle) => ({
        orderId: order.id,
        matchRound: order.matchRound,
        carrierId: vehicle.carrierId,
        vehicleId: vehicle.id,
        pickupDistanceKm: computeHaversineKm(vehicle, order.pickup),
        state: 'open',
        expiresAt,
      })),
    )
    .returningAll()
    .execute();
}

/** Skips a vehicle that a concurrent change made ineligible, and then schedules another search. */
export async function createOffers(
  transaction: Context,
  order: OrderRow,
  vehicleIds: string[],
): Promise<OfferRow[]> {
  if (vehicleIds.length === 0) return [];

  const vehicles = await lockVehicles(transaction, vehicleIds);
  const [eligible, skipped] = partition(vehicles, (vehicle) =>
    canReceiveOffer(vehicle, order, transaction.clock.now()),
  );
  if (skipped.length > 0) await scheduleOrderJobs(transaction, MATCH_ORDER_JOB, [order]);

  for (const { offerAccountIds } of eligible) offerAccountIds.push(order.accountId);
  await saveVacancies(transaction, vehicles);

  const offers = await insertOffers(transaction, order, eligible);
  await publishOfferEvents(transaction, 'offer_created', offers);
  return offers;
}

/** Closes those open offers of `order` that match `predicate`. */
export async function closeOffers(
  transaction: Context,
  order: OrderRow,
  state: Exclude<OfferRow['state'], 'open'>,
  predicate: RawBuilder<boolean> = sql`true`,
): Promise<void> {
  const offers = await transaction.db
    .updateTable('offers')
    .set({ state })
    .where('orderId', '=', order.id)
    .where(IS_OPEN_OFFER)
    .where(predicate)
    .returningAll()
    .execute();
  // A carrier knows its own answers.
  if (state === 'expired' || state === 'withdrawn') {
    await publishOfferEvents(transaction, 'offer_closed', offers);
  }
  await scheduleVacancyJobs(transaction, order, map(offers, 'vehicleId'));
}

/** Lets the orders that were offered to a vehicle or a carrier move on before the offers time out. */
export async function rematchOrdersOfferedTo(
  transaction: Context,
  recipientColumn: 'vehicleId' | 'carrierId',
  recipientId: string,
): Promise<void> {
  const orders = await transaction.db
    .selectFrom('offers')
    .innerJoin('orders', 'orders.id', 'offers.orderId')
    .select(['orders.id', 'orders.accountId'])
    .distinct()
    .where(`offers.${recipientColumn}`, '=', recipientId)
    .where(IS_OPEN_OFFER)
    .execute();
  await scheduleOrderJobs(transaction, MATCH_ORDER_JOB, orders);
}
