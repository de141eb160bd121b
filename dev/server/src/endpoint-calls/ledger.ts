import { getPresetRanges } from '@coldchain/domain';

import {
  adjustOrder,
  createOperationsClient,
  createUnloadedShipment,
  payShipment,
  refundOrder,
  type Shipper,
} from '../scenarios';
import type { Stack } from '../stack';

const REASON = 'Benchmark';

/** Adjusts, pays and refunds an order, sets the account's exceptions, and exports the payables. */
export async function callLedgerEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const operations = createOperationsClient(stack);
  const shipment = await createUnloadedShipment(stack, { shipper });
  const { params } = shipment;

  await adjustOrder(operations, { ...params, amountFen: -100 });
  await payShipment(stack, shipment);
  await stack.paymentGateway.setRefusingRefunds(true);
  await refundOrder(operations, { ...params, amountFen: 100 });
  await stack.server.worker.drain();
  await stack.paymentGateway.setRefusingRefunds(false);
  await operations.retryRefunds({ params, body: { reason: REASON } });
  await operations.getLedgerForOperations({ params });
  await shipper.api.getLedger({ params });

  const accountParams = { accountId: shipper.user.id };
  await operations.setTermExceptions({
    params: accountParams,
    body: { exceptions: { pauseAfterDays: 30 }, reason: REASON },
  });
  await operations.listTermExceptions({ query: {} });
  await operations.getAccountStandingForOperations({ params: accountParams });
  await shipper.api.getAccountStanding();

  const { thisMonth } = getPresetRanges(stack.clock.now());
  await operations.getCarrierPayables({ query: thisMonth });
  await operations.getCarrierPayablesWorkbook({ query: { ...thisMonth, language: 'zh' } });
}
