import { invoicesFeature, paymentsFeature, statementsFeature } from './modules/billing';
import {
  addressesFeature,
  configFeature,
  couponsFeature,
  createMapService,
  createOrdersFeature,
  createPlacesFeature,
  createQuoteService,
  createQuotesFeature,
  frequentRoutesFeature,
} from './modules/booking';
import {
  createCarriersFeature,
  matchingFeature,
  receiptsFeature,
  tripsFeature,
} from './modules/dispatch';
import { createAccountsFeature } from './modules/identity';
import {
  alertsFeature,
  createAlertDeliveryFeature,
  createArrivalEstimator,
  createArrivalsFeature,
  createTelemetryFeature,
  detectionFeature,
  temperatureFeature,
} from './modules/monitoring';
import { messagesFeature } from './modules/notifications';
import type { Context } from './platform/context';
import type { Feature } from './platform/feature';
import { abandonedJobsFeature } from './platform/jobs/feature';
import { orderListFeature } from './views/order-list/feature';
import { reportsFeature } from './views/reports/feature';
import { createTrackingFeature } from './views/tracking/feature';
import { createAccountDeletionFeature } from './workflows/account-deletion/feature';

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
