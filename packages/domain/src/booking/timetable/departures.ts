import times from 'lodash/times';

import {
  addMs,
  DAY,
  formatChinaDate,
  HOUR,
  MINUTE,
  parseChinaDate,
  type Instant,
} from '../../common/time';
import type { PlatformConfig } from '../../config/platform-config';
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
): Departure[] {
  const { weekdays, cutoffTime, departureTime, transitHours } = getLaneSchedule(timetable, lane);
  const cutoffOffset = cutoffTime > departureTime ? -DAY : 0;

  function toDeparture(date: string): Departure {
    const cutoffAt = addMs(parseChinaDate(`${date}T${cutoffTime}Z`), cutoffOffset);
    const departsAt = parseChinaDate(`${date}T${departureTime}Z`);
    return { cutoffAt, departsAt, arrivesAt: addMs(departsAt, transitHours * HOUR) };
  }

  return times(SEARCH_HORIZON_DAYS, (day) => formatChinaDate(addMs(earliestCutoffAt, day * DAY)))
    .filter((date) => weekdays.includes(getIsoWeekday(date)))
    .map(toDeparture)
    .filter(
      ({ cutoffAt, departsAt }) =>
        cutoffAt >= earliestCutoffAt &&
        !isClosed(timetable, cutoffAt) &&
        !isClosed(timetable, departsAt),
    );
}

function isLaneServed(
  { coverage, markets }: PlatformConfig,
  { serviceType, from, to }: Lane,
): boolean {
  return serviceType === 'consolidated'
    ? coverage.pickupCities.includes(from) && coverage.deliveryCities.includes(to)
    : [from, to].every((cityCode) => markets.some((market) => market.cityCode === cityCode));
}

/** The next departures whose cut-off is after `now`. Empty if the line does not serve `lane`. */
export function listDepartures(config: PlatformConfig, lane: Lane, now: Instant): Departure[] {
  if (!isLaneServed(config, lane)) return [];

  const departures = listScheduledDepartures(config.timetable, lane, addMs(now, 1));
  return departures.slice(0, MAX_LISTED_DEPARTURES);
}

/** The departures that screens offer: those whose cut-off leaves time for a pickup. */
export function listBookableDepartures(
  config: PlatformConfig,
  lane: Lane,
  now: Instant,
): Departure[] {
  return listDepartures(config, lane, addMs(now, MIN_PICKUP_NOTICE));
}
