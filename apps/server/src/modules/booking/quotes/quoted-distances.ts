/** The distances that quotes have stated for a route, which every process honors at booking. */
import { createHash } from 'node:crypto';

import { addMs, DAY, type Route, type RouteDistance } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { MapCaller } from '../places/map-budget';
import type { MapService } from '../places/map-service';
import { measureRoute } from './measure-route';

const QUOTE_LIFETIME = DAY;

function hashRoute({ pickup, stops }: Route): string {
  const points = [pickup, ...stops].map(({ lat, lng, approximate }) => [lat, lng, approximate]);
  return createHash('sha256').update(JSON.stringify(points)).digest('base64url');
}

async function saveQuotedDistance(
  { db, clock }: Context,
  route: Route,
  distance: RouteDistance,
): Promise<void> {
  const row = { ...distance, expiresAt: addMs(clock.now(), QUOTE_LIFETIME) };

  await db
    .insertInto('quotedDistances')
    .values({ ...row, routeHash: hashRoute(route) })
    .onConflict((conflict) => conflict.columns(['routeHash', 'distanceKm']).doUpdateSet(row))
    .execute();
}

/** Measures `route`, and stores the distance if it is binding. */
export async function quoteDistance(
  context: Context,
  maps: MapService,
  caller: MapCaller,
  route: Route,
): Promise<RouteDistance> {
  const { distance, isBinding } = await measureRoute(maps, caller, route);
  if (isBinding) await saveQuotedDistance(context, route, distance);
  return distance;
}

/** The most recently quoted comes first. */
export function listQuotedDistances(
  { db, clock }: Context,
  route: Route,
): Promise<RouteDistance[]> {
  return db
    .selectFrom('quotedDistances')
    .select(['distanceKm', 'durationSec', 'legDurationsSec', 'estimated'])
    .where('routeHash', '=', hashRoute(route))
    .where('expiresAt', '>', clock.now())
    .orderBy('expiresAt', 'desc')
    .execute();
}
