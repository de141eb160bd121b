import type { ShipperContext } from '../../../platform/context';
import type { OrderQuote, QuotableOrder, QuoteService } from '../quotes/quote-service';
import { selectDeparture } from '../timetable/select-departure';
import { assertValidDriverDetails } from './driver-details';
import { assertLatestArrivalFeasible } from './latest-arrival';
import { assertValidWindow } from './pickup-window';
import type { OrderRow } from './tables';

/** Validates and prices `request`, and books nothing. */
export async function planOrder(
  context: ShipperContext,
  quotes: QuoteService,
  request: QuotableOrder,
): Promise<OrderQuote & Pick<OrderRow, 'cityCodes' | 'departure'>> {
  const cityCodes = [request.pickup, ...request.stops].map(({ cityCode }) => cityCode);
  // This comes first, so that a missed cut-off is answered with the next departure.
  const departure = await selectDeparture(context, { ...request, cityCodes }, request);
  assertValidWindow(context, request);
  assertValidDriverDetails(request);
  const orderQuote = await quotes.quoteOrder(context, request);
  assertLatestArrivalFeasible(
    { ...request, ...orderQuote.quote, departure },
    request.latestArrivalAt,
  );
  return { ...orderQuote, cityCodes, departure };
}
