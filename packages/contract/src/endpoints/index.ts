import { bankTransferEndpoints } from './billing/bank-transfers';
import { carrierPayableEndpoints } from './billing/carrier-payables';
import { claimEndpoints } from './billing/claims';
import { invoiceEndpoints } from './billing/invoices';
import { ledgerEndpoints } from './billing/ledger';
import { paymentEndpoints } from './billing/payments';
import { statementEndpoints } from './billing/statements';
import { wechatPayEndpoints } from './billing/wechat-pay';
import { addressEndpoints } from './booking/addresses';
import { configEndpoints } from './booking/config';
import { couponEndpoints } from './booking/coupons';
import { frequentRouteEndpoints } from './booking/frequent-routes';
import { orderEndpoints, orderSubmissionEndpoints } from './booking/orders';
import { orderImportEndpoints } from './booking/order-imports';
import { placeEndpoints } from './booking/places';
import { quoteEndpoints } from './booking/quotes';
import { timetableEndpoints } from './booking/timetable';
import { carrierDirectoryEndpoints } from './dispatch/carrier-directory';
import { assignmentEndpoints } from './dispatch/assignments';
import { carrierEventEndpoints } from './dispatch/carrier-events';
import { carrierEndpoints } from './dispatch/carriers';
import { offerEndpoints } from './dispatch/offers';
import { paperReceiptEndpoints } from './dispatch/paper-receipts';
import { receiptEndpoints } from './dispatch/receipts';
import { tripEndpoints } from './dispatch/trips';
import { accountEndpoints } from './identity/accounts';
import { deviceEndpoints } from './identity/devices';
import { memberNameEndpoints } from './identity/member-names';
import { memberEndpoints } from './identity/members';
import { operationsKeyEndpoints } from './identity/operations-keys';
import { alertEndpoints } from './monitoring/alerts';
import { arrivalEndpoints } from './monitoring/arrivals';
import { telemetryEndpoints } from './monitoring/telemetry';
import { temperatureEndpoints } from './monitoring/temperature';
import { terminalEndpoints } from './monitoring/terminals';
import { alertSettingsEndpoints } from './notifications/alert-settings';
import { messageEndpoints } from './notifications/messages';
import { abandonedJobEndpoints } from './platform/abandoned-jobs';
import { auditLogEndpoints } from './views/audit-log';
import { operationsOrderEndpoints } from './views/operations-orders';
import { orderListEndpoints } from './views/order-list';
import { reportEndpoints } from './views/reports';
import { trackingEndpoints } from './views/tracking';
import { accountDeletionEndpoints } from './workflows/account-deletion';
import { orderBatchEndpoints } from './workflows/order-batches';
import { orderChangeEndpoints } from './workflows/order-changes';
import { accountStandingEndpoints } from './workflows/account-standing';
import { pickupEndpoints } from './workflows/pickups';
import { shipperDirectoryEndpoints } from './workflows/shipper-directory';

/** The whole HTTP API. Routes, the typed client and the OpenAPI document derive from this table. */
export const ENDPOINTS = {
  ...abandonedJobEndpoints,
  ...accountDeletionEndpoints,
  ...accountEndpoints,
  ...accountStandingEndpoints,
  ...addressEndpoints,
  ...alertEndpoints,
  ...alertSettingsEndpoints,
  ...arrivalEndpoints,
  ...assignmentEndpoints,
  ...auditLogEndpoints,
  ...carrierDirectoryEndpoints,
  ...carrierEndpoints,
  ...carrierEventEndpoints,
  ...carrierPayableEndpoints,
  ...claimEndpoints,
  ...configEndpoints,
  ...couponEndpoints,
  ...deviceEndpoints,
  ...frequentRouteEndpoints,
  ...invoiceEndpoints,
  ...ledgerEndpoints,
  ...memberEndpoints,
  ...memberNameEndpoints,
  ...messageEndpoints,
  ...offerEndpoints,
  ...operationsKeyEndpoints,
  ...operationsOrderEndpoints,
  ...orderBatchEndpoints,
  ...orderChangeEndpoints,
  ...orderEndpoints,
  ...orderImportEndpoints,
  ...orderListEndpoints,
  ...orderSubmissionEndpoints,
  ...paperReceiptEndpoints,
  ...paymentEndpoints,
  ...wechatPayEndpoints,
  ...bankTransferEndpoints,
  ...pickupEndpoints,
  ...placeEndpoints,
  ...quoteEndpoints,
  ...receiptEndpoints,
  ...reportEndpoints,
  ...shipperDirectoryEndpoints,
  ...statementEndpoints,
  ...telemetryEndpoints,
  ...temperatureEndpoints,
  ...terminalEndpoints,
  ...timetableEndpoints,
  ...trackingEndpoints,
  ...tripEndpoints,
};

export type Endpoints = typeof ENDPOINTS;
