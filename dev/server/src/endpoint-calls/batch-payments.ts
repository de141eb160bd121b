import { createUnloadedShipment, type Shipper } from '../scenarios';
import type { Stack } from '../stack';

/** Pays two orders in one checkout. */
export async function callBatchPaymentEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const { api } = shipper;
  const { order: firstOrder } = await createUnloadedShipment(stack, { shipper });
  const { order: secondOrder } = await createUnloadedShipment(stack, { shipper });
  await api.getAmountDue();
  await api.listUnpaidOrders();
  await api.listPaymentProviders();

  const payment = await api.startBatchPayment({
    body: { orderIds: [firstOrder.id, secondOrder.id] },
  });
  const params = { paymentId: payment.id };
  await stack.paymentGateway.approvePayment(payment.providerRef);
  await stack.createClient().getBatchReturnPage({ params });
  await api.confirmPayment({ params });
  await api.getPayment({ params });
}
