import { ApiError } from '@coldchain/contract';
import {
  extendDeparture,
  findFirstDeparture,
  getLane,
  listScheduledDepartures,
  type Departure,
  type Lane,
  type PickupPlan,
  type Timetable,
} from '@coldchain/domain';
import isEqual from 'lodash/isEqual';

import type { Context } from '../../../platform/context';
import { getConfig } from '../config/platform-config';
import type { OrderRow } from '../orders/tables';

function createNoDepartureError({ serviceType, from, to }: Lane): ApiError {
  const message = `The ${serviceType} line has no departure from ${from} to ${to} within 90 days of windowEnd`;
  return new ApiError('no_departure', message);
}

/** `plan.departure`, or else the first that fits the window. Null for a dedicated vehicle. */
export async function selectDeparture(
  context: Context,
  { serviceType, cityCodes }: Pick<OrderRow, 'serviceType' | 'cityCodes'>,
  { windowEnd, departure }: PickupPlan,
): Promise<Departure | null> {
  const lane = getLane(serviceType, cityCodes);
  if (!lane) return null;

  const { timetable } = await getConfig(context);
  const now = context.clock.now();
  const departures = listScheduledDepartures(timetable, lane, windowEnd > now ? windowEnd : now);
  const [nextDeparture] = departures;
  if (!nextDeparture) throw createNoDepartureError(lane);
  if (!departure) return nextDeparture;
  if (departures.some((scheduled) => isEqual(scheduled, departure))) return departure;

  const message = `departure must be in the timetable, and its cutoffAt (${departure.cutoffAt}) must be neither past nor before windowEnd (${windowEnd})`;
  throw new ApiError('departure_unavailable', message, { nextDeparture });
}

/** The departure of `order` if its cities become `cityCodes`. Undefined if it keeps its own. */
export function selectReroutedDeparture(
  timetable: Timetable,
  order: OrderRow,
  cityCodes: string[],
): Departure | undefined {
  const lane = getLane(order.serviceType, cityCodes);
  if (!lane || !order.departure || isEqual(cityCodes, order.cityCodes)) return undefined;
  if (order.pickedUpAt) return extendDeparture(timetable, lane, order.departure);

  const departure = findFirstDeparture(timetable, lane, order);
  if (!departure) throw createNoDepartureError(lane);
  return departure;
}
