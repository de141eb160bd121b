import { abandonedJobEndpoints } from './abandoned-jobs';
import { accountDeletionEndpoints } from './account-deletion';
import { accountEndpoints } from './accounts';
import { addressEndpoints } from './addresses';
import { alertSettingsEndpoints } from './alert-settings';
import { alertEndpoints } from './alerts';
import { arrivalEndpoints } from './arrivals';
import { carrierEndpoints } from './carriers';
import { configEndpoints } from './config';
import { couponEndpoints } from './coupons';
import { frequentRouteEndpoints } from './frequent-routes';
import { invoiceEndpoints } from './invoices';
import { messageEndpoints } from './messages';
import { offerEndpoints } from './offers';
import { orderListEndpoints } from './order-list';
import { orderEndpoints } from './orders';
import { paymentEndpoints } from './payments';
import { placeEndpoints } from './places';
import { quoteEndpoints } from './quotes';
import { receiptEndpoints } from './receipts';
import { reportEndpoints } from './reports';
import { statementEndpoints } from './statements';
import { telemetryEndpoints } from './telemetry';
import { temperatureEndpoints } from './temperature';
import { trackingEndpoints } from './tracking';
import { tripEndpoints } from './trips';

/** The whole HTTP API. Routes, the typed client and the OpenAPI document derive from this table. */
export const ENDPOINTS = {
  ...abandonedJobEndpoints,
  ...accountDeletionEndpoints,
  ...accountEndpoints,
  ...addressEndpoints,
  ...alertEndpoints,
  ...alertSettingsEndpoints,
  ...arrivalEndpoints,
  ...carrierEndpoints,
  ...configEndpoints,
  ...couponEndpoints,
  ...frequentRouteEndpoints,
  ...invoiceEndpoints,
  ...messageEndpoints,
  ...offerEndpoints,
  ...orderEndpoints,
  ...orderListEndpoints,
  ...paymentEndpoints,
  ...placeEndpoints,
  ...quoteEndpoints,
  ...receiptEndpoints,
  ...reportEndpoints,
  ...statementEndpoints,
  ...telemetryEndpoints,
  ...temperatureEndpoints,
  ...trackingEndpoints,
  ...tripEndpoints,
};

export type Endpoints = typeof ENDPOINTS;
