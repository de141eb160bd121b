import { randomUUID } from 'node:crypto';

import { createUnloadedShipment } from '@coldchain/dev-server';
import { vi } from 'vitest';

import { adjustCharge } from '../../src/modules/billing';
import { test } from './fixtures';

export const GATEWAY_ERROR = new Error('The gateway is down');

export const startPayment = ({ shipper, params }) => shipper.api.startPayment({ params });
export const confirmPayment = ({ shipper }, { id }) =>
  shipper.api.confirmPayment({ params: { paymentId: id } });

/** `payment` is the pending payment of the unloaded `shipment`. */
export const paymentTest = test.extend({
  gateway: ({ stack }, use) => use(stack.paymentGateway),
  shipment: async ({ stack }, use) => use(await createUnloadedShipment(stack)),
  payment: async ({ shipment }, use) => use(await startPayment(shipment)),
});

/** Sends the gateway's callback for `payment` to `server`. */
export function sendPaymentCallback(
  server,
  { providerRef },
  contentType = 'application/x-www-form-urlencoded',
) {
  return server.createClient().receivePaymentCallback({
    contentType,
    body: Buffer.from(new URLSearchParams({ providerRef }).toString()),
  });
}

export function adjustShipment(stack, { params }, amountFen, id = randomUUID()) {
  return adjustCharge(stack.server.context, { ...params, id, amountFen, reason: 'Damaged goods' });
}

/** The gateway pays out the next refund, but the call rejects. */
export function loseNextRefundReply({ server, paymentGateway }) {
  server.http.log.level = 'silent';
  vi.spyOn(paymentGateway, 'refund').mockImplementationOnce(async (...args) => {
    await paymentGateway.refund(...args);
    throw GATEWAY_ERROR;
  });
}

/** Oldest first. */
export async function listPaymentStates({ shipper, params }) {
  const { items } = await shipper.api.listPayments({ query: params });
  return items.map(({ state }) => state).reverse();
}

export async function countSettlements({ shipper, params }) {
  const { timeline } = await shipper.api.getOrder({ params });
  return timeline.filter(({ status }) => status === 'settled').length;
}

export const listSettlementCounts = ({ shipments }) => Promise.all(shipments.map(countSettlements));
