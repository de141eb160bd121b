import find from 'lodash/find';
import maxBy from 'lodash/maxBy';

import type { DateRange } from '../orders/date-ranges';
import type { ServiceType } from '../orders/shipment';
import { getCity, isCityCode } from '../places/cities';
import { estimateStraightLineLeg } from '../places/distance';

export const LINE_SERVICE_TYPES = ['consolidated', 'market'] as const;
type LineServiceType = (typeof LINE_SERVICE_TYPES)[number];

/** One direction of a line. `from` and `to` are city codes. */
export interface Lane {
  serviceType: LineServiceType;
  from: string;
  to: string;
}

/** Times are `HH:mm` in China. */
interface LaneSchedule {
  /** The days of departure, from 1 for Monday to 7 for Sunday. */
  weekdays: number[];
  /** If it is later than `departureTime`, it is on the day before. */
  cutoffTime: string;
  departureTime: string;
  /** From the departure to the arrival. */
  transitHours: number;
}

/** Applies from `minKm` up to that of the next tier. */
type DistanceTier = LaneSchedule & { minKm: number };

export interface Timetable extends Record<LineServiceType, DistanceTier[]> {
  /** Each overrides the given fields of its distance tier. */
  lanes: (Lane & Partial<LaneSchedule>)[];
  /** No cut-off and no departure falls on these dates. */
  closedDates: DateRange[];
}

/** `cityCodes` has the pickup's city, then each stop's. A dedicated vehicle has no lane. */
export function getLane(serviceType: ServiceType, cityCodes: readonly string[]): Lane | null {
  const lineType = LINE_SERVICE_TYPES.find((type) => type === serviceType);
  const [from = '', to = ''] = cityCodes;
  return lineType && isCityCode(from) && isCityCode(to)
    ? { serviceType: lineType, from, to }
    : null;
}

/** The distance is between the cities' centers, so that all orders of a lane have one schedule. */
export function getLaneSchedule(
  timetable: Timetable,
  { serviceType, from, to }: Lane,
): LaneSchedule {
  const { distanceKm } = estimateStraightLineLeg(getCity(from).center, getCity(to).center);
  const reachedTiers = timetable[serviceType].filter(({ minKm }) => minKm <= distanceKm);
  const tier = maxBy(reachedTiers, 'minKm');
  if (!tier) throw new Error(`timetable.${serviceType} has no tier for ${distanceKm} km`);

  return { ...tier, ...find(timetable.lanes, { serviceType, from, to }) };
}
