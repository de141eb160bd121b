import {
  confirmBankTransfer,
  createOperationsClient,
  createUnloadedShipment,
  recordManualRefund,
  rejectBankTransfer,
  type Shipper,
} from '../scenarios';
import type { Stack } from '../stack';

/** Cancels one bank transfer and rejects another, whose money then arrives with a surplus. */
export async function callBankTransferEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const operations = createOperationsClient(stack);
  const { params } = await createUnloadedShipment(stack, { shipper });
  const request = { params, body: { provider: 'bank_transfer' } } as const;

  const { id: paymentId } = await shipper.api.startPayment(request);
  await shipper.api.cancelBankTransfer({ params: { paymentId } });

  const payment = await shipper.api.startPayment(request);
  await operations.listBankTransfers({ query: { reference: payment.providerRef } });
  await rejectBankTransfer(operations, payment);
  await confirmBankTransfer(operations, payment, { amountFen: payment.amountFen + 100 });

  const { items: refunds } = await operations.listManualRefunds({ query: {} });
  for (const refund of refunds) await recordManualRefund(operations, refund);
}
