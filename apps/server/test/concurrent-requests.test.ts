import { randomUUID } from 'node:crypto';

import {
  bookOrder,
  buildInvoiceRequest,
  buildOrderRequest,
  createCarrier,
  createMatchedShipment,
  createSettledShipment,
  createUnloadedShipment,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import countBy from 'lodash/countBy';
import omit from 'lodash/omit';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';
import { describe, expect } from 'vitest';

import { REQUEST_COUNT, test as clusterTest } from './support/cluster';
import { queryRows } from './support/database';
import { countOutcomes, getOutcome } from './support/fixtures';
import { listMessages } from './support/messages';
import { fillOfferSlots, listOffers } from './support/offers';
import { countSettlements, listPaymentStates, sendPaymentCallback } from './support/payments';

const test = clusterTest.extend({
  shipper: async ({ stack }, use) => use(await signInShipper(stack)),
});

// Keeps the vehicles and orders of earlier tests out of this test's offers.
test.beforeEach(async ({ stack }) => {
  await queryRows(stack, 'update vehicles set available = false');
  await stack.server.worker.drain();
});

const listOrders = async ({ api }) => (await api.listOrders({ query: { limit: 100 } })).items;

function acceptOffer(server, carrier, offer) {
  return server.createClient(carrier.key).acceptOffer({ params: { offerId: offer.id } });
}

async function createFleet(stack, vehicleCount) {
  const carrier = await createCarrier(stack);
  await Promise.all(times(vehicleCount, () => registerVehicle(carrier)));
  return carrier;
}

test('fifty claims grant one gift', async ({ shipper, sendAtOnce }) => {
  const requests = sendAtOnce((server) => server.createClient(shipper.token).claimGift());

  expect(await countOutcomes(requests)).toEqual({ ok: 1, gift_unavailable: 49 });
  expect(await shipper.api.listCoupons()).toHaveLength(3);
});

test('of fifty orders with one coupon, one is booked', async ({ stack, shipper, sendAtOnce }) => {
  const [coupon] = await shipper.api.claimGift();
  const request = await buildOrderRequest(stack, shipper, { couponId: coupon.id });

  const requests = sendAtOnce((server) =>
    server.createClient(shipper.token).bookOrder({ body: { ...request, requestId: randomUUID() } }),
  );

  expect(await countOutcomes(requests)).toEqual({ ok: 1, coupon_used: 49 });
  expect(await listOrders(shipper)).toHaveLength(1);
});

test('fifty submissions of one request all return one order', async ({
  stack,
  shipper,
  sendAtOnce,
}) => {
  const [coupon] = await shipper.api.claimGift();
  const body = await buildOrderRequest(stack, shipper, { couponId: coupon.id });

  const requests = sendAtOnce((server) => server.createClient(shipper.token).bookOrder({ body }));

  expect(uniqBy(await Promise.all(requests), 'id')).toHaveLength(1);
  expect(await listOrders(shipper)).toHaveLength(1);
});

test("fifty acceptances of an order's three offers assign one vehicle", async ({
  stack,
  shipper,
  sendAtOnce,
}) => {
  const carrier = await createFleet(stack, 3);
  const order = await bookOrder(stack, shipper);
  const offers = (await listOffers(carrier)).filter(({ orderId }) => orderId === order.id);

  const requests = sendAtOnce((server, index) => acceptOffer(server, carrier, offers[index % 3]));

  const trips = (await Promise.allSettled(requests)).flatMap(({ value }) => value ?? []);
  expect(uniqBy(trips, 'vehicleId')).toHaveLength(1);
  expect(await countOutcomes(requests)).toEqual({
    ok: trips.length,
    offer_closed: REQUEST_COUNT - trips.length,
  });
  expect(await listMessages(shipper)).toHaveLength(1);
});

test('fifty loads of 1 t fill an 8 t truck exactly', async ({ stack, sendAtOnce }) => {
  const carrier = await createFleet(stack, 1);
  await fillOfferSlots(stack, { serviceType: 'consolidated', weightKg: 1000, volumeM3: 1 });
  const offers = await listOffers(carrier);

  const requests = sendAtOnce((server, index) => acceptOffer(server, carrier, offers[index]));

  expect(await countOutcomes(requests)).toEqual({ ok: 8, offer_closed: 42 });
  expect((await carrier.api.listTrips({ query: {} })).items).toHaveLength(8);
});

describe.for(['shipper', 'carrier'])('when the %s sends first', (firstSender) => {
  /** Sends 25 requests for each side, on both servers, and counts the outcomes of each side. */
  async function raceRequests(sendAtOnce, senders) {
    const sides = firstSender === 'shipper' ? ['shipper', 'carrier'] : ['carrier', 'shipper'];
    const getSide = (index) => sides[Math.ceil(index / 2) % 2];
    const requests = sendAtOnce((server, index) => senders[getSide(index)](server));

    const outcomes = await Promise.all(requests.map(getOutcome));
    return countBy(outcomes.map((outcome, index) => `${getSide(index)} ${outcome}`));
  }

  test('either cancellation or pickup wins, and the other gets a conflict', async ({
    stack,
    shipper,
    sendAtOnce,
  }) => {
    const { carrier, params } = await createMatchedShipment(stack, { shipper });

    const outcomes = await raceRequests(sendAtOnce, {
      shipper: (server) => server.createClient(shipper.token).cancelOrder({ params }),
      carrier: (server) => server.createClient(carrier.key).recordPickup({ params }),
    });

    const { status } = await shipper.api.getOrder({ params });
    expect({ status, ...outcomes }).toBeOneOf([
      { status: 'cancelled', 'shipper ok': 25, 'carrier conflict': 25 },
      { status: 'picked_up', 'shipper conflict': 25, 'carrier ok': 25 },
    ]);
  });

  test('cancellation against acceptance leaves the vehicle free', async ({
    stack,
    shipper,
    sendAtOnce,
  }) => {
    const carrier = await createFleet(stack, 1);
    const params = { orderId: (await bookOrder(stack, shipper)).id };
    const offer = (await listOffers(carrier)).find(({ orderId }) => orderId === params.orderId);

    const outcomes = await raceRequests(sendAtOnce, {
      shipper: (server) => server.createClient(shipper.token).cancelOrder({ params }),
      carrier: (server) => acceptOffer(server, carrier, offer),
    });

    // A matched order can still be cancelled, so acceptances that come first succeed.
    expect(omit(outcomes, 'carrier ok', 'carrier offer_closed')).toEqual({ 'shipper ok': 25 });
    expect((await shipper.api.getOrder({ params })).status).toBe('cancelled');
    expect((await carrier.api.listTrips({ query: {} })).items).toEqual([]);
  });
});

test('fifty checkouts all return one payment', async ({ stack, shipper, sendAtOnce }) => {
  const shipment = await createUnloadedShipment(stack, { shipper });

  const requests = sendAtOnce((server) =>
    server.createClient(shipper.token).startPayment({ params: shipment.params }),
  );

  expect(uniqBy(await Promise.all(requests), 'payUrl')).toHaveLength(1);
  expect(await listPaymentStates(shipment)).toEqual(['created']);
});

test('fifty confirmations and callbacks settle the order once', async ({
  stack,
  servers,
  shipper,
  sendAtOnce,
}) => {
  const shipment = await createUnloadedShipment(stack, { shipper });
  const payment = await shipper.api.startPayment({ params: shipment.params });
  const params = { paymentId: payment.id };
  await stack.paymentGateway.approvePayment(payment.providerRef);

  await Promise.all([
    ...sendAtOnce((server) => server.createClient(shipper.token).confirmPayment({ params })),
    ...sendAtOnce((server) => sendPaymentCallback(server, payment)),
    ...servers.map((server) => server.drainWorker()),
  ]);
  await stack.server.worker.drain();

  expect(await countSettlements(shipment)).toBe(1);
  expect(await listPaymentStates(shipment)).toEqual(['paid']);
});

test('of fifty different invoice requests for the same orders, one succeeds', async ({
  stack,
  shipper,
  sendAtOnce,
}) => {
  const { order: firstOrder } = await createSettledShipment(stack, { shipper });
  const { order: secondOrder } = await createSettledShipment(stack, { shipper });
  const request = await buildInvoiceRequest(shipper, [firstOrder.id, secondOrder.id]);

  // Opposite sequences would deadlock if the orders were locked as listed.
  const requests = sendAtOnce((server, index) => {
    const orderIds = index % 2 === 0 ? request.orderIds : request.orderIds.toReversed();
    const body = { ...request, orderIds, email: `finance${index}@example.com` };
    return server.createClient(shipper.token).requestInvoice({ body });
  });

  expect(await countOutcomes(requests)).toEqual({ ok: 1, order_not_invoiceable: 49 });
});

test('fifty repeats of an invoice request all return one invoice', async ({
  stack,
  shipper,
  sendAtOnce,
}) => {
  const { order } = await createSettledShipment(stack, { shipper });
  const body = await buildInvoiceRequest(shipper, [order.id]);

  const requests = sendAtOnce((server) =>
    server.createClient(shipper.token).requestInvoice({ body }),
  );

  expect(uniqBy(await Promise.all(requests), 'id')).toMatchObject([{ amountFen: order.finalFen }]);
});
