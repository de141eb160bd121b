import { ApiError, type ChangeTerms, type NewAddress } from '@coldchain/contract';
import { getRegionNames, resolvePlace, type Route, type RouteDistance } from '@coldchain/domain';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { getConfig } from '../config/platform-config';
import type { OrderRow } from '../orders/tables';
import type { MapCaller } from '../places/map-budget';
import type { MapService } from '../places/map-service';
import { listQuotedDistances, quoteDistance } from '../quotes/quoted-distances';
import { assertEndIsServed } from '../quotes/validate-shipment';
import { selectReroutedDeparture } from '../timetable/select-departure';
import { getOrderAddress, haveSameCoordinates, replaceAddress } from './order-addresses';

/** Resolves with the terms that the new address alters. Calls the map, so no lock may be held. */
export type RoutePlanner = (
  order: OrderRow,
  newAddress: NewAddress,
) => Promise<Partial<ChangeTerms>>;

export function createRoutePlanner(serverContext: Context, maps: MapService): RoutePlanner {
  /** Prefers the latest quoted distance, so that a proposal has the price of its quote in any process. */
  async function getDistance(caller: MapCaller, route: Route): Promise<RouteDistance> {
    const [quotedDistance] = await listQuotedDistances(serverContext, route);
    return quotedDistance ?? quoteDistance(serverContext, maps, caller, route);
  }

  return async (order, { stopSeq, address: input }) => {
    const config = await getConfig(serverContext);
    const previousAddress = getOrderAddress(order, stopSeq);
    const address = { ...resolvePlace(input, config.markets), ...getRegionNames(input.cityCode) };
    const { pickup, stops, cityCodes } = replaceAddress(order, stopSeq, address);

    const isRouteUnchanged = haveSameCoordinates(order, { pickup, stops });
    if (isRouteUnchanged && address.text === previousAddress.text) {
      throw new ApiError('nothing_changed', 'address has the current text and coordinates');
    }

    const caller: MapCaller = { kind: 'shipper', id: order.accountId };
    const route = { serviceType: order.serviceType, pickup, stops: map(stops, 'address') };
    const end = stopSeq === null ? 'pickup' : 'dropoff';
    await assertEndIsServed(maps, caller, route, { end, place: address }, config);

    const departure = selectReroutedDeparture(config.timetable, order, cityCodes);
    const terms = departure ? { address, departure } : { address };
    if (isRouteUnchanged) return terms;

    const { estimated, ...distance } = await getDistance(caller, route);
    return { ...terms, ...distance, distanceEstimated: estimated };
  };
}
