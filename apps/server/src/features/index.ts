import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { createAccountsFeature } from './accounts/feature';
import { alertsFeature } from './alerts/feature';
import { createCarriersFeature } from './carriers/feature';
import { configFeature } from './config/feature';
import { couponsFeature } from './coupons/feature';
import { detectionFeature } from './detection/feature';
import { matchingFeature } from './matching/feature';
import { messagesFeature } from './messages/feature';
import { orderListFeature } from './order-list/feature';
import { ordersFeature } from './orders/feature';
import { paymentsFeature } from './payments/feature';
import { placesFeature } from './places/feature';
import { quotesFeature } from './quotes/feature';
import { createTelemetryFeature } from './telemetry/feature';
import { temperatureFeature } from './temperature/feature';
import { tripsFeature } from './trips/feature';

/** Features that keep per-process state, such as a cache, are created from `context`. */
export function createFeatures(context: Context): Feature[] {
  return [
    createAccountsFeature(context),
    createCarriersFeature(context),
    createTelemetryFeature(context),
    alertsFeature,
    configFeature,
    couponsFeature,
    detectionFeature,
    matchingFeature,
    messagesFeature,
    orderListFeature,
    ordersFeature,
    paymentsFeature,
    placesFeature,
    quotesFeature,
    temperatureFeature,
    tripsFeature,
  ];
}
