import {
  approximateTravelTimes,
  assessArrival,
  getAssumedLocation,
  hasTripEnded,
  type ArrivalAssessment,
  type AssumedLocation,
  type Instant,
} from '@coldchain/domain';
import isEqual from 'lodash/isEqual';

import type { Context } from '../../../platform/context';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { getOrderRow, lockOrder, updateOrder, type OrderRow } from '../../booking';
import { publishCarrierEvents } from '../../dispatch';
import { sendMessage } from '../../notifications';
import { findLatestPosition } from '../telemetry/conditions';
import type { TravelTimeSource } from './travel-times';

interface LocatedOrder {
  order: OrderRow;
  location: AssumedLocation;
}

async function locateOrder(transaction: Context, orderId: string): Promise<LocatedOrder> {
  const order = await getOrderRow(transaction, orderId);
  const position = await findLatestPosition(transaction, order);
  return { order, location: getAssumedLocation(order, position) };
}

/** Null if `order` has no latest arrival left to meet. Calls the map only to confirm a new risk. */
async function assessOrder(
  measureTravelTimes: TravelTimeSource,
  { order, location }: LocatedOrder,
  now: Instant,
): Promise<ArrivalAssessment | null> {
  const { latestArrivalAt, status, stops } = order;
  if (!latestArrivalAt || hasTripEnded(status) || stops.at(-1)?.arrivedAt) return null;

  const trip = { ...order, latestArrivalAt };
  const approximation = assessArrival(trip, location, approximateTravelTimes(order, location), now);
  if (approximation.risk === null || approximation.risk === order.arrivalRisk) return approximation;

  return assessArrival(trip, location, await measureTravelTimes(order, location), now);
}

/** Resolves with false, and saves nothing, if `order` has changed since it was read. */
async function saveArrivalRisk(
  transaction: Context,
  order: OrderRow,
  assessment: ArrivalAssessment | null,
): Promise<boolean> {
  if (!isEqual(await lockOrder(transaction, order.id), order)) return false;

  if (!assessment?.risk || order.arrivalWarnedAt) {
    await updateOrder(transaction, order, { arrivalRisk: assessment?.risk ?? null });
    return true;
  }

  const { risk, latestArrivalAt, estimatedAt } = assessment;
  const details = { arrival: { risk, latestArrivalAt, estimatedAt } };
  const arrivalWarnedAt = transaction.clock.now();
  await updateOrder(transaction, order, { arrivalRisk: risk, arrivalWarnedAt });
  await publishCarrierEvents(transaction, [
    { type: 'arrival_at_risk', orderId: order.id, details },
  ]);
  await sendMessage(transaction, order, 'arrival_at_risk', details);
  return true;
}

/** Job handler: keeps the order's `arrivalRisk` current, and warns of the first one. */
export async function checkArrival(
  { clock, runTransaction }: LeasedJobContext,
  measureTravelTimes: TravelTimeSource,
  orderId: string,
): Promise<Instant | null> {
  const locatedOrder = await runTransaction((transaction) => locateOrder(transaction, orderId));
  const { order } = locatedOrder;
  const assessment = await assessOrder(measureTravelTimes, locatedOrder, clock.now());
  const { risk = null, nextCheckAt = null } = assessment ?? {};
  if (risk === order.arrivalRisk) return nextCheckAt;

  const isSaved = await runTransaction((transaction) =>
    saveArrivalRisk(transaction, order, assessment),
  );
  return isSaved ? nextCheckAt : clock.now();
}
