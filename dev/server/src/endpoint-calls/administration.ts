import { ORDER_QUEUES } from '@coldchain/contract';

import {
  buildCouponGrant,
  createOperationsClient,
  signInShipper,
  type Shipment,
} from '../scenarios';
import type { Stack } from '../stack';

/** Calls each endpoint for keys, suspensions, grants, orders and the audit log. */
export async function callAdministrationEndpoints(stack: Stack, shipment: Shipment): Promise<void> {
  const { carrier, params } = shipment;
  const operations = createOperationsClient(stack);
  const accountId = (await signInShipper(stack)).user.id;
  const body = { reason: 'Sample' };

  const key = await operations.createOperationsKey({ body: { ...body, name: 'Sample' } });
  await operations.listOperationsKeys({ query: {} });
  await operations.revokeOperationsKey({ params: { keyId: key.id }, body });

  await operations.listShippers({ query: {} });
  await operations.suspendShipper({ params: { accountId }, body });
  await operations.reinstateShipper({ params: { accountId }, body });
  await operations.grantCoupons({ body: buildCouponGrant([accountId]) });

  await operations.listCarriers({ query: {} });
  await operations.suspendCarrier({ params: { carrierId: carrier.id }, body });
  await operations.reinstateCarrier({ params: { carrierId: carrier.id }, body });

  await operations.countQueuedOrders();
  await operations.listOrdersForOperations({ query: {} });
  for (const queue of ORDER_QUEUES) await operations.listOrdersForOperations({ query: { queue } });
  await operations.listOrdersForOperations({ query: { search: 'no such order' } });
  await operations.getOrderForOperations({ params });
  await operations.listAuditEntries({ query: params });
}
