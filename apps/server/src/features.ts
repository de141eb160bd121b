import {
  createClaimsFeature,
  bankTransfersFeature,
  carrierPayablesFeature,
  invoicesFeature,
  ledgerFeature,
  paymentRemindersFeature,
  paymentsFeature,
  statementsFeature,
  wechatPayFeature,
} from './modules/billing';
import {
  addressesFeature,
  configFeature,
  couponsFeature,
  createMapService,
  createPlacesFeature,
  createQuoteService,
  createQuotesFeature,
  createRoutePlanner,
  frequentRoutesFeature,
  importsFeature,
  ordersFeature,
  timetableFeature,
} from './modules/booking';
import {
  carrierDirectoryFeature,
  createCarrierEventsFeature,
  createCarriersFeature,
  createOfferRetentionFeature,
  matchingFeature,
  paperReceiptsFeature,
  receiptsFeature,
} from './modules/dispatch';
import {
  createAccountsFeature,
  createMembersFeature,
  createOperationsKeysFeature,
  devicesFeature,
} from './modules/identity';
import {
  alertsFeature,
  createAlertDeliveryFeature,
  createArchiveFeature,
  createArrivalEstimator,
  createArrivalsFeature,
  createTelemetryFeature,
  createTerminalGateway,
  createTerminalsFeature,
  createTravelTimeSource,
  detectionFeature,
  temperatureFeature,
  type TerminalGateway,
} from './modules/monitoring';
import { createMessageRetentionFeature, messagesFeature } from './modules/notifications';
import type { Context } from './platform/context';
import type { Feature } from './platform/feature';
import { createMaintenanceFeature } from './platform/jobs/maintenance-feature';
import { auditLogFeature } from './views/audit-log/feature';
import { operationsOrdersFeature } from './views/operations-orders/feature';
import { orderListFeature } from './views/order-list/feature';
import { exportReport } from './views/reports/export-report';
import { reportsFeature } from './views/reports/feature';
import { createTrackingFeature } from './views/tracking/feature';
import { createAccountDeletionFeature } from './workflows/account-deletion/feature';
import { accountStandingFeature } from './workflows/account-standing/feature';
import { createAlertSettingsFeature } from './workflows/alert-settings/feature';
import { createOrderChangesFeature } from './workflows/order-changes/feature';
import { createOrderBatchesFeature } from './workflows/order-submission/batches-feature';
import { createOrderSubmissionFeature } from './workflows/order-submission/feature';
import { pickupsFeature } from './workflows/pickups/feature';
import { shipperDirectoryFeature } from './workflows/shipper-directory/feature';
import { assignmentsFeature } from './workflows/trips/assignments-feature';
import { tripsFeature } from './workflows/trips/feature';

/** Features that keep per-process state, such as a cache, are created from `context`. */
export function createFeatures(context: Context): {
  features: Feature[];
  terminalGateway: TerminalGateway;
} {
  const maps = createMapService(context);
  const quotes = createQuoteService(context, maps);
  // A cache of its own, because legs from moving vehicles would evict those of quotes.
  const measureTravelTimes = createTravelTimeSource(context, createMapService(context));
  const telemetry = createTelemetryFeature(context);

  const features = Object.values({
    platform: [createMaintenanceFeature()],
    identity: [
      createAccountsFeature(context),
      devicesFeature,
      createMembersFeature(),
      createOperationsKeysFeature(context),
    ],
    notifications: [messagesFeature, createMessageRetentionFeature()],
    booking: [
      addressesFeature,
      configFeature,
      couponsFeature,
      frequentRoutesFeature,
      importsFeature,
      ordersFeature,
      createPlacesFeature(maps),
      createQuotesFeature(quotes, maps),
      timetableFeature,
    ],
    dispatch: [
      carrierDirectoryFeature,
      createCarrierEventsFeature(),
      createCarriersFeature(context),
      matchingFeature,
      createOfferRetentionFeature(),
      paperReceiptsFeature,
      receiptsFeature,
    ],
    monitoring: [
      alertsFeature,
      detectionFeature,
      temperatureFeature,
      createTerminalsFeature(),
      createAlertDeliveryFeature(),
      createArchiveFeature(),
      createArrivalsFeature(measureTravelTimes),
      telemetry,
    ],
    billing: [
      createClaimsFeature(exportReport),
      bankTransfersFeature,
      carrierPayablesFeature,
      invoicesFeature,
      ledgerFeature,
      paymentRemindersFeature,
      paymentsFeature,
      statementsFeature,
      wechatPayFeature,
    ],
    workflows: [
      createAccountDeletionFeature(context),
      accountStandingFeature,
      createAlertSettingsFeature(context),
      createOrderBatchesFeature(quotes),
      createOrderChangesFeature(createRoutePlanner(context, maps)),
      createOrderSubmissionFeature(quotes),
      pickupsFeature,
      shipperDirectoryFeature,
      assignmentsFeature,
      tripsFeature,
    ],
    views: [
      auditLogFeature,
      operationsOrdersFeature,
      orderListFeature,
      reportsFeature,
      createTrackingFeature(context, createArrivalEstimator(measureTravelTimes)),
    ],
  }).flat();
  return { features, terminalGateway: createTerminalGateway(context, telemetry.ingestReports) };
}
