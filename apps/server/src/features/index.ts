import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { abandonedJobsFeature } from './abandoned-jobs/feature';
import { createAccountDeletionFeature } from './account-deletion/feature';
import { createAccountsFeature } from './accounts/feature';
import { addressesFeature } from './addresses/feature';
import { createAlertDeliveryFeature } from './alert-delivery/feature';
import { alertsFeature } from './alerts/feature';
import { createArrivalEstimator } from './arrivals/arrival-estimator';
import { createArrivalsFeature } from './arrivals/feature';
import { createCarriersFeature } from './carriers/feature';
import { configFeature } from './config/feature';
import { couponsFeature } from './coupons/feature';
import { detectionFeature } from './detection/feature';
import { frequentRoutesFeature } from './frequent-routes/feature';
import { invoicesFeature } from './invoices/feature';
import { matchingFeature } from './matching/feature';
import { messagesFeature } from './messages/feature';
import { orderListFeature } from './order-list/feature';
import { createOrdersFeature } from './orders/feature';
import { paymentsFeature } from './payments/feature';
import { createPlacesFeature } from './places/feature';
import { createMapService } from './places/map-service';
import { createQuotesFeature } from './quotes/feature';
import { createQuoteService } from './quotes/quote-service';
import { receiptsFeature } from './receipts/feature';
import { reportsFeature } from './reports/feature';
import { statementsFeature } from './statements/feature';
import { createTelemetryFeature } from './telemetry/feature';
import { temperatureFeature } from './temperature/feature';
import { createTrackingFeature } from './tracking/feature';
import { tripsFeature } from './trips/feature';

/** Features that keep per-process state, such as a cache, are created from `context`. */
export function createFeatures(context: Context): Feature[] {
  const maps = createMapService(context);
  const quotes = createQuoteService(context, maps);
  // A cache of its own, because legs from moving vehicles would evict those of quotes.
  const estimateOrderArrivals = createArrivalEstimator(createMapService(context));

  return [
    createAccountDeletionFeature(context),
    createAccountsFeature(context),
    createAlertDeliveryFeature(context),
    createArrivalsFeature(estimateOrderArrivals),
    createCarriersFeature(context),
    createOrdersFeature(quotes),
    createPlacesFeature(maps),
    createQuotesFeature(quotes),
    createTelemetryFeature(context),
    createTrackingFeature(context, estimateOrderArrivals),
    abandonedJobsFeature,
    addressesFeature,
    alertsFeature,
    configFeature,
    couponsFeature,
    detectionFeature,
    frequentRoutesFeature,
    invoicesFeature,
    matchingFeature,
    messagesFeature,
    orderListFeature,
    paymentsFeature,
    receiptsFeature,
    reportsFeature,
    statementsFeature,
    temperatureFeature,
    tripsFeature,
  ];
}
