import gcoord from 'gcoord';

export interface Point {
  lat: number;
  lng: number;
}

/** Stored reports refer to a datum by its index. */
export const DATUMS = ['wgs84', 'gcj02', 'bd09'] as const;
export type Datum = (typeof DATUMS)[number];

export const EARTH_RADIUS_KM = 6371.0088;

const SYSTEMS = { wgs84: gcoord.WGS84, gcj02: gcoord.GCJ02 };

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** To about 10 cm. A conversion's further digits are noise, which would not compress. */
const roundDegrees = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

/** Every coordinate that the server compares or returns is BD-09, the datum of Baidu's maps. */
export function toBd09(point: Point, datum: Datum): Point {
  if (datum === 'bd09') return { lat: point.lat, lng: point.lng };

  const position: [number, number] = [point.lng, point.lat];
  const [lng, lat] = gcoord.transform(position, SYSTEMS[datum], gcoord.BD09);
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

/** Trackers report (0, 0) while they have no satellite fix. */
export function hasGpsFix({ lat, lng }: Point): boolean {
  return lat !== 0 || lng !== 0;
}

export function computeHaversineKm(from: Point, to: Point): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** How far the circle around `center` reaches in latitude and longitude, away from the poles. */
export function getDegreeSpans(
  center: Point,
  radiusKm: number,
): { latSpan: number; lngSpan: number } {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const lngAngle = Math.asin(Math.sin(angle) / Math.cos(toRadians(center.lat)));
  return { latSpan: toDegrees(angle), lngSpan: toDegrees(lngAngle) };
}
