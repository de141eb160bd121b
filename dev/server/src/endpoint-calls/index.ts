import { createShipmentInTransit, type Shipment } from '../scenarios';
import type { Stack } from '../stack';
import { callAccountEndpoints } from './accounts';
import { callAdministrationEndpoints } from './administration';
import { callBatchPaymentEndpoints } from './batch-payments';
import { callBankTransferEndpoints } from './bank-transfers';
import { callChangeEndpoints } from './changes';
import { callClaimEndpoints } from './claims';
import { callDeviceEndpoints } from './devices';
import { callImportEndpoints } from './imports';
import { callLedgerEndpoints } from './ledger';
import { callMemberEndpoints } from './members';
import { callOrderBatchEndpoints } from './order-batches';
import { callLifecycleEndpoints, callUnmatchedEndpoints } from './orders';
import { callPaperReceiptEndpoints } from './paper-receipts';
import { callPickupEndpoints } from './pickups';
import { callReadEndpoints } from './reads';
import { callTerminalEndpoints } from './terminals';
import { callTransferEndpoints } from './transfers';
import { callWechatPayEndpoints } from './wechat-pay';

export { callChangeEndpoints };
export { callInvoiceEndpoints } from './invoices';

/** For the `endpoints` benchmark and the audit test. Each write changes a row. `trip` is in transit. */
export async function callEveryEndpoint(stack: Stack, trip: Shipment): Promise<void> {
  const { shipper } = trip;

  await callReadEndpoints(stack, trip);
  await callLifecycleEndpoints(stack, shipper);
  await callChangeEndpoints(await createShipmentInTransit(stack, { shipper }));
  await callImportEndpoints(shipper);
  await callOrderBatchEndpoints(stack, shipper);
  await callPaperReceiptEndpoints(stack, shipper);
  await callUnmatchedEndpoints(stack, shipper);
  await callLedgerEndpoints(stack, shipper);
  await callBatchPaymentEndpoints(stack, shipper);
  await callWechatPayEndpoints(stack, shipper);
  await callBankTransferEndpoints(stack, shipper);
  await callClaimEndpoints(stack, shipper);
  await callPickupEndpoints(stack, shipper);
  await callTransferEndpoints(stack, shipper);
  await callTerminalEndpoints(stack);
  await callAccountEndpoints(stack, shipper);
  await callDeviceEndpoints(stack);
  await callMemberEndpoints(stack);
  await callAdministrationEndpoints(stack, trip);
}
