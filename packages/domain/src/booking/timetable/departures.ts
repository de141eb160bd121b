import max from 'lodash/max';

import {
  addMs,
  DAY,
  formatChinaDate,
  HOUR,
  MINUTE,
  parseChinaDate,
  SECOND,
  type Instant,
} from '../../common/time';
import type { PlatformConfig } from '../../config/platform-config';
import type { PickupWindow } from '../orders/shipment';
import { findCoverageGap } from './coverage-gap';
import { getLaneSchedule, type Lane, type Timetable } from './timetable';

const SEARCH_HORIZON_DAYS = 90;
const MAX_LISTED_DEPARTURES = 14;
/** The time before a cut-off that the shortest pickup window needs. */
const MIN_PICKUP_NOTICE = 30 * MINUTE;

export interface Departure {
  /** The latest end of a pickup window. */
  cutoffAt: Instant;
  departsAt: Instant;
  arrivesAt: Instant;
}

export interface PickupPlan extends PickupWindow {
  /** Only a line has one. */
  departure?: Departure | null;
}

const getIsoWeekday = (date: string): number => new Date(date).getUTCDay() || 7;

function isClosed({ closedDates }: Timetable, instant: Instant): boolean {
  const date = formatChinaDate(instant);
  return closedDates.some(({ fromDate, toDate }) => fromDate <= date && date <= toDate);
}

/** The departures of 90 days whose cut-off is at or after `earliestCutoffAt`. Ignores the coverage. */
export function listScheduledDepartures(
  timetable: Timetable,
  lane: Lane,
  earliestCutoffAt: Instant,
  maxCount = Infinity,
): Departure[] {
  const { weekdays, cutoffTime, departureTime, transitHours } = getLaneSchedule(timetable, lane);
  const cutoffOffset = cutoffTime > departureTime ? -DAY : 0;
  const departures: Departure[] = [];

  for (let day = 0; day < SEARCH_HORIZON_DAYS && departures.length < maxCount; day += 1) {
    const date = formatChinaDate(addMs(earliestCutoffAt, day * DAY));
    if (!weekdays.includes(getIsoWeekday(date))) continue;

    const cutoffAt = addMs(parseChinaDate(`${date}T${cutoffTime}Z`), cutoffOffset);
    const departsAt = parseChinaDate(`${date}T${departureTime}Z`);
    const isOpen = !isClosed(timetable, cutoffAt) && !isClosed(timetable, departsAt);
    if (isOpen && cutoffAt >= earliestCutoffAt) {
      departures.push({ cutoffAt, departsAt, arrivesAt: addMs(departsAt, transitHours * HOUR) });
    }
  }
  return departures;
}

/** The first departure that `window` fits, by ending at or before its cut-off. */
export function findFirstDeparture(
  timetable: Timetable,
  lane: Lane,
  window: PickupWindow,
): Departure | undefined {
  return listScheduledDepartures(timetable, lane, window.windowEnd, 1)[0];
}

/** Adds the departure to the window of a line. Undefined if `lane` has none. */
export function planPickup(
  timetable: Timetable,
  lane: Lane | null,
  window: PickupWindow,
): PickupPlan | undefined {
  if (!lane) return window;

  const departure = findFirstDeparture(timetable, lane, window);
  return departure && { ...window, departure };
}

/** A line's vehicle neither leaves nor arrives before the times of its `departure`. */
export function computeArrivalTime(
  readyAt: Instant,
  travelSec: number,
  departure?: Departure | null,
): Instant {
  const drivenAt = addMs(max([readyAt, departure?.departsAt]) ?? readyAt, travelSec * SECOND);
  return max([drivenAt, departure?.arrivesAt]) ?? drivenAt;
}

/** For goods on board whose destination changes to that of `lane`. They arrive no earlier. */
export function extendDeparture(timetable: Timetable, lane: Lane, departure: Departure): Departure {
  const arrivesAt = addMs(
    departure.departsAt,
    getLaneSchedule(timetable, lane).transitHours * HOUR,
  );
  return arrivesAt > departure.arrivesAt ? { ...departure, arrivesAt } : departure;
}

/** The next departures whose cut-off is not before `now`. Empty if the line does not serve `lane`. */
export function listDepartures(config: PlatformConfig, lane: Lane, now: Instant): Departure[] {
  if (findCoverageGap(lane, config)) return [];
  return listScheduledDepartures(config.timetable, lane, now, MAX_LISTED_DEPARTURES);
}

export function getEarliestBookableCutoff(now: Instant): Instant {
  return addMs(now, MIN_PICKUP_NOTICE);
}

/** The departures that screens offer: those whose cut-off leaves time for a pickup. */
export function listBookableDepartures(
  config: PlatformConfig,
  lane: Lane,
  now: Instant,
): Departure[] {
  return listDepartures(config, lane, getEarliestBookableCutoff(now));
}
