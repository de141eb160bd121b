import {
  acceptWithNewVehicle,
  bookOrder,
  createCarrier,
  createMatchedShipment,
  createOperationsClient,
  createShipmentInTransit,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { DAY, HOUR } from '@coldchain/domain';
import { describe, expect } from 'vitest';

import { expectErrorCode, test as serverTest } from '../support/fixtures';
import { listMessagesOfType } from '../support/messages';
import { listCarrierEvents, listOffers, toOfferParams } from '../support/offers';
import { getOrder } from '../support/orders';
import { REASON } from '../support/pickups';

const test = serverTest.extend({
  shipment: async ({ stack }, use) => use(await createMatchedShipment(stack)),

  /** The only vehicle has declined the order. */
  async unmatched({ stack }, use) {
    const carrier = await createCarrier(stack);
    await registerVehicle(carrier);
    const shipper = await signInShipper(stack);
    const params = { orderId: (await bookOrder(stack, shipper)).id };
    await carrier.api.declineOffer(toOfferParams((await listOffers(carrier))[0]));
    await use({ shipper, carrier, params });
  },
});

async function callOperations(stack, endpointName, { params }) {
  const order = await createOperationsClient(stack)[endpointName]({
    params,
    body: { reason: REASON },
  });
  await stack.server.worker.drain();
  return order;
}

const rematchOrder = (stack, shipment) => callOperations(stack, 'rematchOrder', shipment);
const cancelOrder = (stack, shipment) =>
  callOperations(stack, 'cancelOrderForOperations', shipment);

describe("operations' rematch", () => {
  test('returns the order to matching, with the reason', async ({ stack, shipment }) => {
    expect(await rematchOrder(stack, shipment)).toMatchObject({
      status: 'pending_match',
      statusNote: { cause: 'rematched', reason: REASON },
      carrierId: null,
    });
  });

  test('tells the shipper and the carrier once, although it is repeated', async ({
    stack,
    shipment,
  }) => {
    await rematchOrder(stack, shipment);
    await rematchOrder(stack, shipment);

    expect(await listMessagesOfType(shipment, 'rematched')).toHaveLength(1);
    expect(await listCarrierEvents(shipment.carrier, 'order_unassigned')).toMatchObject([
      { details: { endReason: 'rematched' } },
    ]);
  });

  test('repeated after the next acceptance is a conflict', async ({ stack, shipment }) => {
    await rematchOrder(stack, shipment);
    await acceptWithNewVehicle(stack, await createCarrier(stack), shipment.params);

    await expectErrorCode(rematchOrder(stack, shipment), 'conflict');
  });

  test('is a conflict after the pickup', async ({ stack }) => {
    await expectErrorCode(rematchOrder(stack, await createShipmentInTransit(stack)), 'conflict');
  });

  test('offers an unmatched order to a vehicle that declined', async ({ stack, unmatched }) => {
    await rematchOrder(stack, unmatched);

    expect(await listOffers(unmatched.carrier)).toHaveLength(1);
  });

  test("keeps an unmatched order's notice", async ({ stack, unmatched }) => {
    await stack.advanceTime(2 * HOUR);

    await rematchOrder(stack, unmatched);

    expect((await getOrder(unmatched)).matchNotice).toBe('no_taker');
  });

  test('is a conflict for an unmatched order whose window has passed', async ({
    stack,
    unmatched,
  }) => {
    await stack.advanceTime(DAY);

    await expectErrorCode(rematchOrder(stack, unmatched), 'conflict');
  });
});

describe("operations' cancellation", () => {
  test('stores the reason', async ({ stack, unmatched }) => {
    expect(await cancelOrder(stack, unmatched)).toMatchObject({
      status: 'cancelled',
      statusNote: { cause: 'cancelled', reason: REASON },
    });
  });

  test('tells the shipper and the carrier once, although it is repeated', async ({
    stack,
    shipment,
  }) => {
    await cancelOrder(stack, shipment);
    await cancelOrder(stack, shipment);

    expect(await listMessagesOfType(shipment, 'cancelled')).toHaveLength(1);
    expect(await listCarrierEvents(shipment.carrier, 'order_cancelled')).toHaveLength(1);
  });

  test('returns the coupon', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    const [coupon] = await shipper.api.claimGift();

    await cancelOrder(stack, await createMatchedShipment(stack, { shipper, couponId: coupon.id }));

    expect(await shipper.api.listCoupons()).toContainEqual(coupon);
  });

  test("adds no reason to the shipper's own cancellation", async ({ stack, shipment }) => {
    await shipment.shipper.api.cancelOrder({ params: shipment.params });

    expect((await cancelOrder(stack, shipment)).statusNote).toBeNull();
  });

  test('is a conflict after the pickup', async ({ stack }) => {
    await expectErrorCode(cancelOrder(stack, await createShipmentInTransit(stack)), 'conflict');
  });
});
