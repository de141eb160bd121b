import { createUnloadedShipment, signInShipper } from '@coldchain/dev-server';
import sumBy from 'lodash/sumBy';

/** One shipper's three unloaded orders, each at another price. */
export async function createBatch(stack) {
  const shipper = await signInShipper(stack);
  const shipments = [];
  for (const declaredValueFen of [100_300, 200_700, 301_100]) {
    shipments.push(await createUnloadedShipment(stack, { shipper, declaredValueFen }));
  }

  return {
    shipper,
    shipments,
    orderIds: shipments.map(({ order }) => order.id),
    totalFen: sumBy(shipments, 'order.finalFen'),
  };
}

export function startBatch({ shipper, orderIds }, overrides = {}) {
  return shipper.api.startBatchPayment({ body: { orderIds, ...overrides } });
}

export function approveAtGateway(stack, { provider, providerRef }, paidFen) {
  return stack.paymentGateways[provider].approvePayment(providerRef, paidFen);
}

export function getRefundedFen(stack, { provider, providerRef }) {
  const entries = stack.paymentGateways[provider].listEntries();
  return entries.find((entry) => entry.providerRef === providerRef).refundedFen;
}
