/** What each service charges and when it arrives, before any address is known. */
import type { TempBand } from '../../common/bands';
import type { Fen } from '../../common/money';
import type { Instant, TimeRange } from '../../common/time';
import type { PlatformConfig } from '../../config/platform-config';
import { forecastArrivals } from '../orders/arrival-forecast';
import { SERVICE_TYPES, suggestEarliestWindow, type ServiceType } from '../orders/shipment';
import { findShortestBookableLength, type VehicleLengthM } from '../orders/vehicle-classes';
import {
  estimateStraightLineLeg,
  sumLegs,
  toBillableLeg,
  type RouteDistance,
} from '../places/distance';
import { getCenterPlace } from '../places/place';
import { findCoverageGap, type CoverageGap } from '../timetable/coverage-gap';
import { listBookableDepartures, type Departure } from '../timetable/departures';
import { getLane, type Lane } from '../timetable/timetable';
import { computeFreightBasis, computeFreightFen } from './quote';

export type CityPair = Pick<Lane, 'from' | 'to'>;

interface QuickPriceRequest extends CityPair {
  tempBand: TempBand;
  weightKg: number;
  distance: Pick<RouteDistance, 'distanceKm' | 'durationSec'>;
}

export interface QuickPrice extends ReturnType<typeof computeFreightBasis> {
  serviceType: ServiceType;
  freightFen: Fen;
  vehicleLengthM: VehicleLengthM | null;
  /** A line's next departure. */
  departure: Departure | null;
  /** A dedicated vehicle's counts from the earliest pickup. */
  arrival: TimeRange | undefined;
}

export interface UnavailableService {
  serviceType: ServiceType;
  reason: CoverageGap['reason'] | 'no_departure';
  /** The city that `reason` applies to. */
  cityCode: string;
}

/** From the straight line between the cities' centers. Within one city, it is the minimum of a leg. */
export function estimateCityDistance({ from, to }: CityPair): RouteDistance {
  const ends = [getCenterPlace(from), getCenterPlace(to)] as const;
  return sumLegs([toBillableLeg(estimateStraightLineLeg(...ends), ...ends)]);
}

function priceService(
  serviceType: ServiceType,
  { from, to, tempBand, weightKg, distance }: QuickPriceRequest,
  config: PlatformConfig,
  now: Instant,
): QuickPrice | UnavailableService {
  const lane = getLane(serviceType, [from, to]);
  const coverageGap = lane && findCoverageGap(lane, config);
  if (coverageGap) return { serviceType, ...coverageGap };

  const departure = lane && listBookableDepartures(config, lane, now)[0];
  if (departure === undefined) return { serviceType, reason: 'no_departure', cityCode: from };

  const { rates } = config;
  const load = { tempBand, weightKg, volumeM3: 0 };
  const vehicleLengthM = lane ? null : findShortestBookableLength(rates.vehicles, load);
  const shipment = {
    ...load,
    serviceType,
    vehicleLengthM,
    distanceKm: distance.distanceKm,
    declaredValueFen: null,
    receiptReturn: false,
    warehouseDelivery: null,
  };
  const [arrival] = forecastArrivals({
    ...suggestEarliestWindow(now),
    legDurationsSec: [distance.durationSec],
    departure,
  });

  return {
    serviceType,
    freightFen: computeFreightFen(shipment, rates),
    ...computeFreightBasis(shipment, rates),
    vehicleLengthM,
    departure,
    arrival,
  };
}

/** In the order of `SERVICE_TYPES`. The volume is taken to be too small to affect any price. */
export function listQuickPrices(
  request: QuickPriceRequest,
  config: PlatformConfig,
  now: Instant,
): (QuickPrice | UnavailableService)[] {
  return SERVICE_TYPES.map((serviceType) => priceService(serviceType, request, config, now));
}
