import { randomUUID } from 'node:crypto';

import { buildBatchItem, omitPrice, type Shipper } from '../scenarios';
import type { Stack } from '../stack';

export async function callOrderBatchEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const { api } = shipper;
  const batchId = randomUUID();
  const reference = `PO-${batchId}`;
  // With the default `weightKg`, the item would be a duplicate of the shipper's other orders.
  const item = await buildBatchItem(stack, shipper, { reference, weightKg: 1234 });

  await api.quoteOrderBatch({ body: { batchId, orders: [omitPrice(item)] } });
  await api.bookOrderBatch({ body: { batchId, orders: [item] } });
  await api.lookUpReference({ query: { reference } });
  for (const { id: orderId } of await api.listBatchOrders({ query: { batchId } })) {
    await api.cancelOrder({ params: { orderId } });
  }
}
