import { PLATFORM } from './0001-platform';
import { ACCOUNTS } from './0002-accounts';
import { CARRIERS } from './0003-carriers';
import { ORDERS } from './0004-orders';
import { TELEMETRY } from './0005-telemetry';
import { ALERTS } from './0006-alerts';
import { PAYMENTS } from './0007-payments';
import { ADDRESSES } from './0008-addresses';
import { ORDER_SEARCH } from './0009-order-search';
import { ALERT_DELIVERY } from './0010-alert-delivery';
import { RECEIPTS } from './0011-receipts';
import { INVOICES } from './0012-invoices';
import { TRACKING_LINKS } from './0013-tracking-links';
import { RUN_ENDS } from './0014-run-ends';
import { ORDER_SUMMARIES } from './0015-order-summaries';
import { CONFIG_VERSIONS } from './0016-config-versions';
import { ABANDONED_JOBS } from './0017-abandoned-jobs';
import { SMS_DELIVERY } from './0018-sms-delivery';
import { HASH_KEYS } from './0019-hash-keys';
import { DELETED_LOCATIONS } from './0020-deleted-locations';
import { MATCHING } from './0022-matching';
import { MAP_CALLS } from './0023-map-calls';
import { ADDRESS_PHONES } from './0024-address-phones';
import { INCREMENTAL_DETECTION } from './0025-incremental-detection';
import { LANGUAGE_CHOICE } from './0026-language-choice';
import { ADDRESS_VERSIONS } from './0027-address-versions';
import { MATCH_PROGRESS } from './0028-match-progress';
import { ORDER_SEARCH_FIELDS } from './0029-order-search-fields';
import { ACCOUNTS_AND_MEMBERS } from './0030-accounts';
import { ASSIGNMENTS_AND_EVENTS } from './0031-assignments';
import { LEDGER } from './0032-ledger';
import { CHANGE_EVENTS } from './0033-change-events';
import { AUDIT_LOG } from './0034-audit-log';
import { CARRIER_EVENTS } from './0035-carrier-events';
import { MISSED_PICKUPS } from './0036-missed-pickups';
import { TRANSFERS } from './0037-transfers';
import { ORDER_CHANGES } from './0038-order-changes';
import { DELIVERY_OUTCOMES } from './0039-delivery-outcomes';
import { CLAIMS } from './0040-claims';
import { BALANCES } from './0041-balances';
import { OPERATIONS } from './0042-operations';
import { DEPARTURES } from './0043-departures';
import { ARRIVALS } from './0044-arrivals';
import { WEIGHTS_AND_LENGTHS } from './0045-weights-and-lengths';
import { TEMP_RANGES } from './0046-temp-ranges';
import { DRIVER_DETAILS } from './0047-driver-details';
import { COLLEAGUES } from './0048-colleagues';
import { MEMBER_DATA } from './0049-member-data';
import { IMPORT_SETTINGS } from './0050-import-settings';
import { ORDER_BATCHES } from './0051-order-batches';
import { PAYMENT_ITEMS } from './0052-payment-items';
import { BANK_TRANSFERS } from './0053-bank-transfers';
import { INVOICE_DOCUMENTS } from './0054-invoice-documents';
import { VEHICLE_REPORTS } from './0055-vehicle-reports';
import { TERMINALS } from './0056-terminals';
import { ALERT_NOTIFICATIONS } from './0057-alert-notifications';
import { RETENTION } from './0058-retention';
import { BULK_TRIGGERS } from './0060-bulk-triggers';

/** Applied in key order. A released migration never changes. */
export const MIGRATIONS: Record<string, string> = {
  '0001-platform': PLATFORM,
  '0002-accounts': ACCOUNTS,
  '0003-carriers': CARRIERS,
  '0004-orders': ORDERS,
  '0005-telemetry': TELEMETRY,
  '0006-alerts': ALERTS,
  '0007-payments': PAYMENTS,
  '0008-addresses': ADDRESSES,
  '0009-order-search': ORDER_SEARCH,
  '0010-alert-delivery': ALERT_DELIVERY,
  '0011-receipts': RECEIPTS,
  '0012-invoices': INVOICES,
  '0013-tracking-links': TRACKING_LINKS,
  '0014-run-ends': RUN_ENDS,
  '0015-order-summaries': ORDER_SUMMARIES,
  '0016-config-versions': CONFIG_VERSIONS,
  '0017-abandoned-jobs': ABANDONED_JOBS,
  '0018-sms-delivery': SMS_DELIVERY,
  '0019-hash-keys': HASH_KEYS,
  '0020-deleted-locations': DELETED_LOCATIONS,
  '0022-matching': MATCHING,
  '0023-map-calls': MAP_CALLS,
  '0024-address-phones': ADDRESS_PHONES,
  '0025-incremental-detection': INCREMENTAL_DETECTION,
  '0026-language-choice': LANGUAGE_CHOICE,
  '0027-address-versions': ADDRESS_VERSIONS,
  '0028-match-progress': MATCH_PROGRESS,
  '0029-order-search-fields': ORDER_SEARCH_FIELDS,
  '0030-accounts': ACCOUNTS_AND_MEMBERS,
  '0031-assignments': ASSIGNMENTS_AND_EVENTS,
  '0032-ledger': LEDGER,
  '0033-change-events': CHANGE_EVENTS,
  '0034-audit-log': AUDIT_LOG,
  '0035-carrier-events': CARRIER_EVENTS,
  '0036-missed-pickups': MISSED_PICKUPS,
  '0037-transfers': TRANSFERS,
  '0038-order-changes': ORDER_CHANGES,
  '0039-delivery-outcomes': DELIVERY_OUTCOMES,
  '0040-claims': CLAIMS,
  '0041-balances': BALANCES,
  '0042-operations': OPERATIONS,
  '0043-departures': DEPARTURES,
  '0044-arrivals': ARRIVALS,
  '0045-weights-and-lengths': WEIGHTS_AND_LENGTHS,
  '0046-temp-ranges': TEMP_RANGES,
  '0047-driver-details': DRIVER_DETAILS,
  '0048-colleagues': COLLEAGUES,
  '0049-member-data': MEMBER_DATA,
  '0050-import-settings': IMPORT_SETTINGS,
  '0051-order-batches': ORDER_BATCHES,
  '0052-payment-items': PAYMENT_ITEMS,
  '0053-bank-transfers': BANK_TRANSFERS,
  '0054-invoice-documents': INVOICE_DOCUMENTS,
  '0055-vehicle-reports': VEHICLE_REPORTS,
  '0056-terminals': TERMINALS,
  '0057-alert-notifications': ALERT_NOTIFICATIONS,
  '0058-retention': RETENTION,
  '0060-bulk-triggers': BULK_TRIGGERS,
};
