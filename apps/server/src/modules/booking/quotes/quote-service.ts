import type { OrderRequest, Quote, QuoteRequest } from '@coldchain/contract';
import {
  applyCoupon,
  computeCharges,
  computeFreightBasis,
  findSplitAdvice,
  resolveRoute,
  sumPriceLines,
  type Fen,
  type PlatformConfig,
  type Rates,
  type RouteDistance,
} from '@coldchain/domain';

import type { Context, ShipperContext } from '../../../platform/context';
import { getConfig } from '../config/platform-config';
import { listCoupons } from '../coupons/coupons';
import type { MapCaller } from '../places/map-budget';
import type { MapService } from '../places/map-service';
import { assertDeclaredValueAllowed } from './declared-value';
import { listQuotedDistances, quoteDistance } from './quoted-distances';
import { assertServiceLimits } from './validate-shipment';

/** An order's preview has no `expectedTotalFen` yet. */
export type QuotableOrder = Omit<OrderRequest, 'expectedTotalFen'> & { expectedTotalFen?: Fen };

export interface OrderQuote extends Pick<OrderRequest, 'pickup' | 'stops'> {
  quote: Quote;
  rates: Rates;
}

/** Both methods price before any coupon. */
export interface QuoteService {
  quoteShipment(caller: MapCaller, request: QuoteRequest): Promise<Quote>;
  /**
   * Uses the distance of a recent quote if that gives `request.expectedTotalFen`, and otherwise
   * measures the route. Also returns the rates, and the addresses with server-side coordinates.
   */
  quoteOrder(shipper: ShipperContext, request: QuotableOrder): Promise<OrderQuote>;
}

function toQuote(
  shipment: QuoteRequest,
  distance: RouteDistance,
  { rates }: PlatformConfig,
): Quote {
  const { distanceKm, durationSec, legDurationsSec, estimated } = distance;
  const priceable = { ...shipment, distanceKm };
  return {
    distanceKm,
    durationSec,
    legDurationsSec,
    distanceEstimated: estimated,
    ...computeFreightBasis(priceable, rates),
    priceLines: computeCharges(priceable, rates),
  };
}

async function findExpectedQuote(
  shipper: ShipperContext,
  quotes: Quote[],
  { couponId, expectedTotalFen }: QuotableOrder,
): Promise<Quote | undefined> {
  const coupons = couponId === null ? [] : await listCoupons(shipper);
  const coupon = coupons.find(({ id }) => id === couponId) ?? null;

  return quotes.find(
    ({ priceLines }) => sumPriceLines(applyCoupon(priceLines, coupon)) === expectedTotalFen,
  );
}

export function createQuoteService(context: Context, maps: MapService): QuoteService {
  async function resolveShipment<Request extends QuoteRequest>(
    caller: MapCaller,
    request: Request,
    config: PlatformConfig,
  ): Promise<Request> {
    await assertDeclaredValueAllowed(context, caller, request, config);
    const shipment = resolveRoute(request, config.markets);
    await assertServiceLimits(maps, caller, shipment, config);
    return shipment;
  }

  async function createQuote(
    caller: MapCaller,
    shipment: QuoteRequest,
    config: PlatformConfig,
  ): Promise<Quote> {
    return toQuote(shipment, await quoteDistance(context, maps, caller, shipment), config);
  }

  return {
    async quoteShipment(caller, request) {
      const config = await getConfig(context);
      const quote = await createQuote(
        caller,
        await resolveShipment(caller, request, config),
        config,
      );
      return { ...quote, splitAdvice: findSplitAdvice(config.rates.vehicles, request) };
    },

    async quoteOrder(shipper, request) {
      const caller: MapCaller = { kind: 'shipper', id: shipper.accountId };
      const config = await getConfig(context);
      const shipment = await resolveShipment(caller, request, config);

      const isPreview = request.expectedTotalFen === undefined;
      const distances = isPreview ? [] : await listQuotedDistances(context, shipment);
      const recentQuotes = distances.map((distance) => toQuote(shipment, distance, config));
      const quote =
        (await findExpectedQuote(shipper, recentQuotes, request)) ??
        (await createQuote(caller, shipment, config));
      return { quote, rates: config.rates, pickup: shipment.pickup, stops: shipment.stops };
    },
  };
}
